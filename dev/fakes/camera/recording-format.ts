import { sumValues } from '@fettle/domain/common';

export const PHOTO_NAMES = ['front', 'side', 'armsDown', 'emptyRoom'] as const;
export type PhotoName = (typeof PHOTO_NAMES)[number];

/** Returns the lengths of alternating runs of background and body pixels, background first. */
export function encodeMask(mask: Float32Array): number[] {
  const runLengths: number[] = [];
  let runLength = 0;
  for (const probability of mask) {
    if (Math.round(probability) !== runLengths.length % 2) {
      runLengths.push(runLength);
      runLength = 0;
    }
    runLength++;
  }
  return [...runLengths, runLength];
}

export function decodeMask(runLengths: readonly number[]): Float32Array {
  const mask = new Float32Array(sumValues(runLengths, (runLength) => runLength));
  let offset = 0;
  for (const [runIndex, runLength] of runLengths.entries()) {
    mask.fill(runIndex % 2, offset, offset + runLength);
    offset += runLength;
  }
  return mask;
}
