import { type NumberRange, roundToDecimals } from '../common/index.ts';
import { findFitnessTest, isKnownTest } from './catalog/index.ts';
import type { TestCode } from './fitness-test.ts';
import { type AssessmentResult, hasNorms } from './schema.ts';
import { findGuardReason, isInHealthyRange } from './scoring-limits.ts';

export type ResultChange = 'improved' | 'unchanged' | 'declined';

/** `changed` is a real change that is neither better nor worse. */
export type ResultComparison = ResultChange | 'changed' | 'differentTest' | 'first';

export const RESULT_COMPARISON_LABELS: Record<ResultComparison, string> = {
  improved: 'Improved',
  unchanged: 'About the same',
  declined: 'Declined',
  changed: 'Changed',
  differentTest: 'Different test',
  first: 'First result',
};

/** A real change is at least `amount`, and at least the given fraction of the previous value. */
interface MinRealChange {
  amount: number;
  increaseFraction?: number;
  decreaseFraction?: number;
}

/** Each is near the test's minimal detectable change at 90% confidence. See docs/scoring.md. */
const MIN_REAL_CHANGES: Record<TestCode, MinRealChange> = {
  pushUp: { amount: 5 },
  armCurl: { amount: 3 },
  gripStrength: { amount: 5 },
  benchPressRatio: { amount: 0, increaseFraction: 0.1, decreaseFraction: 0.1 },
  twoMinuteStep: { amount: 13 },
  restingHeartRate: { amount: 12 },
  vo2Max: { amount: 3.5 },
  sitAndReach: { amount: 4 },
  chairSitAndReach: { amount: 6 },
  kneeToWall: { amount: 2 },
  singleLegStanceEyesOpen: { amount: 24 },
  singleLegStanceEyesClosed: { amount: 5, increaseFraction: 1, decreaseFraction: 0.5 },
  functionalReach: { amount: 7 },
  waistToHeightRatio: { amount: 0.025 },
  bmi: { amount: 0, increaseFraction: 0.015, decreaseFraction: 0.015 },
  sitToStand1Min: { amount: 4, increaseFraction: 0.2, decreaseFraction: 0.2 },
  chairStand30s: { amount: 3 },
  squat60s: { amount: 4, increaseFraction: 0.2, decreaseFraction: 0.2 },
};

/** Removes floating-point error, so that a difference of exactly the minimum is a real change. */
const COMPARISON_DECIMAL_COUNT = 6;

/** Returns the bounds of measurement error around `previousValue`. Each is a real change itself. */
export function computeUnchangedRange(testCode: TestCode, previousValue: number): NumberRange {
  const { amount, increaseFraction = 0, decreaseFraction = 0 } = MIN_REAL_CHANGES[testCode];
  const min = previousValue - Math.max(amount, previousValue * decreaseFraction);
  const max = previousValue + Math.max(amount, previousValue * increaseFraction);
  return {
    min: roundToDecimals(min, COMPARISON_DECIMAL_COUNT),
    max: roundToDecimals(max, COMPARISON_DECIMAL_COUNT),
  };
}

/** Classifies the difference between two raw values of one test. */
export function classifyResultChange({
  testCode,
  previousValue,
  currentValue,
}: {
  testCode: TestCode;
  previousValue: number;
  currentValue: number;
}): ResultChange {
  const test = findFitnessTest(testCode);
  if (!test) return 'unchanged';
  const { min, max } = computeUnchangedRange(testCode, previousValue);
  const value = roundToDecimals(currentValue, COMPARISON_DECIMAL_COUNT);
  if (value > min && value < max) return 'unchanged';

  const isUnderweight =
    findGuardReason(testCode, Math.min(previousValue, currentValue)) === 'lowWeight';
  const isIncreaseBetter = test.higherIsBetter || isUnderweight;
  const hasIncreased = currentValue > previousValue;
  return hasIncreased === isIncreaseBetter ? 'improved' : 'declined';
}

/** A scan and a tape give different waists for one body, so they count as different tests. */
export function isSameTest(left: AssessmentResult, right: AssessmentResult): boolean {
  return (
    left.testCode === right.testCode &&
    left.variant === right.variant &&
    Boolean(left.isFromScan) === Boolean(right.isFromScan)
  );
}

function isUnscoredForHealth(result: AssessmentResult): boolean {
  return result.score === null && hasNorms(result);
}

/** Compares two results of one domain. */
export function compareResults(
  previous: AssessmentResult | undefined,
  current: AssessmentResult,
): ResultComparison {
  const { testCode, variant, rawValue: currentValue } = current;
  if (!previous) return 'first';
  if (!isSameTest(previous, current) || !isKnownTest(testCode, variant)) return 'differentTest';

  const change = classifyResultChange({ testCode, previousValue: previous.rawValue, currentValue });
  const results = [previous, current];
  const isNeutral =
    results.some(isUnscoredForHealth) ||
    results.every(({ rawValue }) => isInHealthyRange(testCode, rawValue));
  return isNeutral && change !== 'unchanged' ? 'changed' : change;
}

/** Returns the points that a real change gained or lost, or 0 if anything else moved the score. */
export function countRealPoints(
  previous: AssessmentResult | undefined,
  current: AssessmentResult,
): number {
  const comparison = compareResults(previous, current);
  if (!previous || previous.score === null || current.score === null) return 0;
  // A new age band can move a score in the opposite direction to its raw value.
  if (comparison === 'improved') return Math.max(current.score - previous.score, 0);
  return comparison === 'declined' ? Math.min(current.score - previous.score, 0) : 0;
}
