import type { UnitSystem } from '../common/index.ts';
import { getFitnessTest, isKnownTest } from './catalog/index.ts';
import { formatTestAmount, formatTestDifference, formatTestNumber } from './format.ts';
import {
  findMeasuredQuantity,
  findMeasuredValue,
  formatMeasuredAmount,
  formatMeasuredDifference,
} from './measured-quantity.ts';
import { computePercentile } from './percentile.ts';
import type { ScoredResult } from './schema.ts';
import { getScoringLimits, isInHealthyRange } from './scoring-limits.ts';
import { countSteps, findFirstMultiple, getDisplayStep } from './step-search.ts';

const SCORE_INTERVAL = 10;

interface ScoreTarget {
  /** The next multiple of ten above the result's score. */
  score: number;
  /** The nearest raw value, at the precision of the display unit, that gets at least `score`. */
  rawValue: number;
  /** The distance from the result's raw value, rounded up to the same precision. */
  rawDifference: number;
}

/** Returns `null` if the next ten is unreachable, or the value is in a healthy range already. */
export function findScoreTarget(result: ScoredResult, unitSystem: UnitSystem): ScoreTarget | null {
  const { testCode, rawValue } = result;
  if (!isKnownTest(testCode, result.variant) || isInHealthyRange(testCode, rawValue)) return null;

  const { higherIsBetter, plausibleRange, displayUnits } = getFitnessTest(testCode);
  const { minScoredValue, lowGuard } = getScoringLimits(testCode);
  const lowestValue = minScoredValue ?? lowGuard?.limit ?? plausibleRange.min;
  const bestValue = higherIsBetter ? plausibleRange.max : lowestValue;
  const score = (Math.floor(result.score / SCORE_INTERVAL) + 1) * SCORE_INTERVAL;

  const stepSize = getDisplayStep(displayUnits[unitSystem]);
  const step = higherIsBetter ? stepSize : -stepSize;
  const targetValue = findFirstMultiple(
    { start: rawValue, end: bestValue, step },
    (value) => (computePercentile({ ...result, rawValue: value }) ?? 0) >= score,
  );
  if (targetValue === null) return null;
  const rawDifference = Math.ceil(countSteps(targetValue - rawValue, step)) * stepSize;
  return { score, rawValue: targetValue, rawDifference };
}

function describeMissingTarget(
  { testCode, rawValue }: ScoredResult,
  unitSystem: UnitSystem,
): string {
  const { healthyBelow } = getScoringLimits(testCode);
  if (healthyBelow === undefined) return 'You’re in the top band for this test';
  if (isInHealthyRange(testCode, rawValue)) return 'You’re in the healthy range';
  return `The healthy range is under ${formatTestNumber(testCode, healthyBelow, unitSystem)}`;
}

/** Returns `null` unless the raw value is derived, and a possible measurement reaches `target`. */
function describeMeasuredTarget(
  result: ScoredResult,
  target: ScoreTarget,
  unitSystem: UnitSystem,
): string | null {
  const quantity = findMeasuredQuantity(result);
  if (!quantity) return null;
  const value = findMeasuredValue(quantity, target.rawValue, unitSystem);
  if (value === null) return null;
  if (result.domain !== 'bodyComposition') {
    return `${formatMeasuredDifference(quantity, value, unitSystem)} reaches ${target.score}`;
  }
  // A body measurement is stated without urging the member towards it.
  const amount = formatMeasuredAmount(quantity, value, unitSystem);
  return `A ${quantity.input.label.toLowerCase()} of ${amount} would reach ${target.score}`;
}

function describeRawTarget(
  { testCode, domain }: ScoredResult,
  { score, rawValue, rawDifference }: ScoreTarget,
  unitSystem: UnitSystem,
): string {
  if (domain === 'bodyComposition') {
    return `${formatTestAmount(testCode, rawValue, unitSystem)} would reach ${score}`;
  }
  const { plausibleRange, higherIsBetter } = getFitnessTest(testCode);
  const difference = higherIsBetter ? rawDifference : -rawDifference;
  const verb = plausibleRange.isInteger && rawDifference > 1 ? 'reach' : 'reaches';
  return `${formatTestDifference(testCode, difference, unitSystem)} ${verb} ${score}`;
}

/** Returns `3 more push-ups reach 80`, or a sentence that says why there is no target. */
export function describeScoreTarget(result: ScoredResult, unitSystem: UnitSystem): string {
  const target = findScoreTarget(result, unitSystem);
  if (!target) return describeMissingTarget(result, unitSystem);
  return (
    describeMeasuredTarget(result, target, unitSystem) ??
    describeRawTarget(result, target, unitSystem)
  );
}
