import { roundToDecimals, sortByKey } from '../common/index.ts';

/** Half of the last displayed digit, so that a target equals its retyped display value. */
const LOAD_TOLERANCE_KG = 0.0501;

export function removeFloatError(value: number): number {
  return roundToDecimals(value, 9);
}

export function isLighter(loadKg: number, referenceKg: number): boolean {
  return loadKg < referenceKg - LOAD_TOLERANCE_KG;
}

export function isSameLoad(leftKg: number, rightKg: number): boolean {
  return Math.abs(leftKg - rightKg) <= LOAD_TOLERANCE_KG;
}

export function roundDownToStep(loadKg: number, stepKg: number): number {
  return removeFloatError(Math.floor(removeFloatError(loadKg / stepKg)) * stepKg);
}

/** A load halfway between two steps rounds up. */
export function roundToStep(loadKg: number, stepKg: number): number {
  return removeFloatError(Math.round(removeFloatError(loadKg / stepKg)) * stepKg);
}

/** Returns the median, the lower of two middle values, or 0 if `values` is empty. */
export function getLowerMedian(values: readonly number[]): number {
  return sortByKey(values, (value) => value)[Math.floor((values.length - 1) / 2)] ?? 0;
}
