import { roundToDecimals } from '../common/index.ts';

/** Loads closer than this are equal, such as a target in pounds and its retyped display value. */
const LOAD_TOLERANCE_KG = 0.01;

export function removeFloatError(value: number): number {
  return roundToDecimals(value, 9);
}

export function isLighter(loadKg: number, referenceKg: number): boolean {
  return loadKg < referenceKg - LOAD_TOLERANCE_KG;
}

export function roundDownToStep(loadKg: number, stepKg: number): number {
  return removeFloatError(Math.floor(removeFloatError(loadKg / stepKg)) * stepKg);
}

/** A load halfway between two steps rounds up. */
export function roundToStep(loadKg: number, stepKg: number): number {
  return removeFloatError(Math.round(removeFloatError(loadKg / stepKg)) * stepKg);
}

/** Returns the multiple of `stepKg` below `loadKg` that is nearest to `factor × loadKg`. */
export function reduceLoad(loadKg: number, factor: number, stepKg: number): number {
  const nearestKg = roundToStep(loadKg * factor, stepKg);
  return isLighter(nearestKg, loadKg) ? nearestKg : removeFloatError(nearestKg - stepKg);
}
