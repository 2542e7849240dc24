import { type DisplayUnit, roundToDecimals } from '../common/index.ts';

/** Returns the metric value of the last displayed digit of `unit`. */
export function getDisplayStep(unit: DisplayUnit): number {
  return unit.metricFactor / 10 ** unit.decimalCount;
}

/** Returns `value / step` without floating-point error. */
export function countSteps(value: number, step: number): number {
  return roundToDecimals(value / step, 4);
}

/**
 * Returns the first multiple of `step` from `start` to `end` that satisfies the monotonic
 * `predicate`, or `null`. `step` is negative for a search towards lower values.
 */
export function findFirstMultiple(
  { start, end, step }: { start: number; end: number; step: number },
  predicate: (value: number) => boolean,
): number | null {
  let low = Math.ceil(countSteps(start, step));
  let high = Math.floor(countSteps(end, step));
  if (low > high || !predicate(high * step)) return null;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle * step)) high = middle;
    else low = middle + 1;
  }
  return low * step;
}
