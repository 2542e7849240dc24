import type { ImagePoint, ImageSize, Pose } from '../pose/index.ts';

/** The size to which a scan photo is reduced. */
export const SCAN_PHOTO_SIZE: ImageSize = { width: 480, height: 640 };

const MIN_BODY_PROBABILITY = 0.5;

/** The models' output for one photo. */
export interface Silhouette extends ImageSize {
  /** For each pixel in row-major order, the probability that it belongs to a person. */
  mask: Float32Array;
  pose: Pose;
}

/** Consecutive body pixels of one row. `right` is exclusive. */
interface RowSpan {
  left: number;
  right: number;
}

/** Returns 0 outside the image. */
function getProbability({ mask, width }: Silhouette, x: number, y: number): number {
  return x >= 0 && x < width ? (mask[y * width + x] ?? 0) : 0;
}

/** Returns the span that contains `point`, or `null` if `point` is background. */
export function findRowSpan(
  silhouette: Silhouette,
  point: ImagePoint,
  minProbability = MIN_BODY_PROBABILITY,
): RowSpan | null {
  const x = Math.round(point.x);
  const y = Math.round(point.y);
  if (getProbability(silhouette, x, y) < minProbability) return null;
  const span = { left: x, right: x + 1 };
  while (getProbability(silhouette, span.left - 1, y) >= minProbability) span.left--;
  while (getProbability(silhouette, span.right, y) >= minProbability) span.right++;
  return span;
}

/** Returns the top row of the body in the column of `point`, or `null` if it is background. */
export function findColumnTop(silhouette: Silhouette, point: ImagePoint): number | null {
  const x = Math.round(point.x);
  let y = Math.round(point.y);
  if (getProbability(silhouette, x, y) < MIN_BODY_PROBABILITY) return null;
  while (getProbability(silhouette, x, y - 1) >= MIN_BODY_PROBABILITY) y--;
  return y;
}
