import { formatNumber } from '@fettle/domain/common';

const STEP_MULTIPLIERS = [1, 2, 5];
const MAX_SECTION_COUNT = 3;

export interface Axis {
  min: number;
  step: number;
  sectionCount: number;
}

/** Returns an axis with round tick values that contains `minValue` and `maxValue`. */
export function computeAxis(minValue: number, maxValue: number): Axis {
  const minStep = Math.max(1, (maxValue - minValue) / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const min = Math.floor(minValue / step) * step;
  return { min, step, sectionCount: Math.max(2, Math.ceil((maxValue - min) / step)) };
}

/** Leaves a margin below the lowest of `values`, because the x axis would clip its marker. */
export function computeTrendAxis(values: readonly number[], minSpan = 0): Axis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const margin = Math.max(0.2, (maxValue - minValue) / 10);
  const paddedMin = Math.min(minValue - margin, maxValue - minSpan);
  const lowerBound = minValue < 0 ? paddedMin : Math.max(0, paddedMin);
  return computeAxis(lowerBound, Math.max(maxValue, lowerBound + minSpan));
}

/** Returns the label of each tick, from the bottom: `0`, `5k`, `10k`. */
export function listAxisLabels({ min, step, sectionCount }: Axis): string[] {
  return Array.from({ length: sectionCount + 1 }, (_, index) => {
    const value = min + index * step;
    return step >= 500 && value > 0 ? `${formatNumber(value / 1000, 1)}k` : String(value);
  });
}
