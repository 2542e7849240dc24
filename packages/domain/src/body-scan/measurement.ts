import {
  estimateBodyFatPct,
  estimateGirthCm,
  getSiteHeightFraction,
  type GirthSite,
  type ScanSubject,
} from './equations.ts';
import {
  findPoseProblem,
  locateStance,
  type PhotoProblem,
  type ScanView,
  type Stance,
} from './photo-checks.ts';
import { type BodyEstimates, bodyEstimatesSchema } from './schema.ts';
import { findRowSpan, type Silhouette } from './silhouette.ts';

/** A width outside this range means that the mask lost part of the body or included an object. */
const PLAUSIBLE_WIDTH_CM = { front: { min: 19, max: 70 }, side: { min: 13, max: 55 } };

/** Breadths for the front view, and depths for the side view. */
export type SiteWidthsCm = Record<GirthSite, number>;

export type PhotoMeasurement = { widthsCm: SiteWidthsCm } | { problem: PhotoProblem };

function measureWidthCm(
  site: GirthSite,
  silhouette: Silhouette,
  { shoulder, hip, floorY, staturePx }: Stance,
  subject: ScanSubject,
): number {
  const y = floorY - staturePx * getSiteHeightFraction(site, subject.sex);
  const x = shoulder.x + ((hip.x - shoulder.x) * (y - shoulder.y)) / (hip.y - shoulder.y);
  const span = findRowSpan(silhouette, { x, y });
  return span ? ((span.right - span.left) * subject.heightCm) / staturePx : 0;
}

/** Measures the width of the trunk at each site, or returns why the photo must be retaken. */
export function measurePhoto(
  view: ScanView,
  silhouette: Silhouette,
  subject: ScanSubject,
): PhotoMeasurement {
  const stance = locateStance(silhouette);
  if ('problem' in stance) return stance;
  const problem = findPoseProblem(view, silhouette, stance);
  if (problem) return { problem };

  const chest = measureWidthCm('chest', silhouette, stance, subject);
  const waist = measureWidthCm('waist', silhouette, stance, subject);
  const hip = measureWidthCm('hip', silhouette, stance, subject);
  // From the front, the chest row can include the upper arms. No equation uses that width.
  const usedWidthsCm = view === 'front' ? [waist, hip] : [chest, waist, hip];
  const { min, max } = PLAUSIBLE_WIDTH_CM[view];
  const isPlausible = usedWidthsCm.every((widthCm) => widthCm >= min && widthCm <= max);
  return isPlausible ? { widthsCm: { chest, waist, hip } } : { problem: 'unclearOutline' };
}

/** Returns `null` if an estimate is outside the range that a scan can store. */
export function estimateBody(
  subject: ScanSubject,
  { front, side }: Record<ScanView, SiteWidthsCm>,
): BodyEstimates | null {
  function estimateSiteCm(site: GirthSite): number {
    return estimateGirthCm(site, subject, { breadthCm: front[site], depthCm: side[site] });
  }

  const waistCm = estimateSiteCm('waist');
  const result = bodyEstimatesSchema.safeParse({
    waistCm,
    hipCm: estimateSiteCm('hip'),
    chestCm: estimateSiteCm('chest'),
    estBodyFatPct: estimateBodyFatPct(subject, waistCm),
  });
  return result.data ?? null;
}
