import {
  type DisplayUnit,
  formatQuantity,
  roundToDecimals,
  type UnitSystem,
} from '../common/index.ts';
import { getFitnessTest, getTestProtocol } from './catalog/index.ts';
import { formatTestAmount } from './format.ts';
import { computePercentile } from './percentile.ts';
import type { ScoredResult } from './schema.ts';
import { getScoringLimits, isInHealthyRange } from './scoring-limits.ts';

const SCORE_INTERVAL = 10;

interface ScoreTarget {
  /** The next multiple of ten above the result's score. */
  score: number;
  /** The nearest raw value, at the precision of the display unit, that gets at least `score`. */
  rawValue: number;
  /** The distance from the result's raw value, rounded up to the same precision. */
  rawDifference: number;
}

function getRawStep(unit: DisplayUnit): number {
  return unit.metricFactor / 10 ** unit.decimalCount;
}

/** Returns the least integer from `min` to `max` that satisfies the monotonic `predicate`. */
function findFirstMatch(
  min: number,
  max: number,
  predicate: (value: number) => boolean,
): number | null {
  if (min > max || !predicate(max)) return null;
  let low = min;
  let high = max;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns `null` if the next ten is unreachable, or the value is in a healthy range already. */
export function findScoreTarget(result: ScoredResult, unitSystem: UnitSystem): ScoreTarget | null {
  const { testCode, rawValue } = result;
  if (isInHealthyRange(testCode, rawValue)) return null;

  const { higherIsBetter, plausibleRange, displayUnits } = getFitnessTest(testCode);
  const { minScoredValue, lowGuard } = getScoringLimits(testCode);
  const lowestValue = minScoredValue ?? lowGuard?.limit ?? plausibleRange.min;
  const bestValue = higherIsBetter ? plausibleRange.max : lowestValue;
  const score = (Math.floor(result.score / SCORE_INTERVAL) + 1) * SCORE_INTERVAL;

  // The step is negative where lower is better, so a greater step index is always a better value.
  const step = getRawStep(displayUnits[unitSystem]) * (higherIsBetter ? 1 : -1);
  const currentIndex = roundToDecimals(rawValue / step, 6);
  const targetIndex = findFirstMatch(
    Math.ceil(currentIndex),
    Math.floor(roundToDecimals(bestValue / step, 6)),
    (index) => (computePercentile({ ...result, rawValue: index * step }) ?? 0) >= score,
  );
  if (targetIndex === null) return null;
  const rawDifference = Math.ceil(targetIndex - currentIndex) * Math.abs(step);
  return { score, rawValue: targetIndex * step, rawDifference };
}

/** States the target as a measurement, without urging the user towards it. */
function describeBodyTarget(
  result: ScoredResult,
  target: ScoreTarget,
  unitSystem: UnitSystem,
): string {
  const [input] = getTestProtocol(result.testCode, result.variant).inputs;
  const measurement = result.measurements[input.key];
  if (measurement === undefined) {
    return `${formatTestAmount(result.testCode, target.rawValue, unitSystem)} would reach ${target.score}`;
  }
  // At a fixed height, both raw values are proportional to their single input.
  const unit = input.displayUnits[unitSystem];
  const targetMeasurement = (measurement * target.rawValue) / result.rawValue;
  const stepCount = Math.floor(roundToDecimals(targetMeasurement / getRawStep(unit), 4));
  const quantity = formatQuantity(stepCount * getRawStep(unit), unit);
  return `A ${input.label.toLowerCase()} of ${quantity} would reach ${target.score}`;
}

/** Returns `3 more push-ups reach 80`, or a sentence that says why there is no target. */
export function describeScoreTarget(result: ScoredResult, unitSystem: UnitSystem): string {
  const target = findScoreTarget(result, unitSystem);
  if (!target) {
    return isInHealthyRange(result.testCode, result.rawValue)
      ? 'You’re in the healthy range'
      : 'You’re in the top band for this test';
  }
  if (result.domain === 'bodyComposition') return describeBodyTarget(result, target, unitSystem);

  const { plausibleRange, higherIsBetter, scaleLabels } = getFitnessTest(result.testCode);
  const amount = formatTestAmount(result.testCode, target.rawDifference, unitSystem);
  if (plausibleRange.isInteger) {
    const verb = target.rawDifference === 1 ? 'reaches' : 'reach';
    return `${amount.replace(' ', ' more ')} ${verb} ${target.score}`;
  }
  const comparative = higherIsBetter ? scaleLabels.high : scaleLabels.low;
  return `${amount} ${comparative.toLowerCase()} reaches ${target.score}`;
}
