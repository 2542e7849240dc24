import { clampToRange, type NumberRange, sortByKey, type UnitSystem } from '../common/index.ts';
import { getFitnessTest, getTestProtocol } from './catalog/index.ts';
import { listResultsBefore, sortResultsByTime } from './domain-scores.ts';
import { toDisplayedTestValue } from './format.ts';
import type { DatedValue } from './history.ts';
import {
  compareResults,
  computeUnchangedRange,
  isSameTest,
  type ResultComparison,
} from './real-change.ts';
import { type AssessmentResult, isScoredResult } from './schema.ts';

/** Each point of the chart has a label, and no more fit on a small phone. */
const MAX_CHART_RESULT_COUNT = 6;

export interface TestProgress {
  result: AssessmentResult;
  /** The results of the same test up to and including `result`, oldest first. */
  history: AssessmentResult[];
  previous: AssessmentResult | undefined;
  comparison: ResultComparison;
  /** The best scored result at any time. `null` for a test of a pulse or of body composition. */
  personalBest: AssessmentResult | null;
}

/** All values are in the display unit. */
interface ProgressChart {
  points: DatedValue[];
  /** The measurement error around the previous result, or around the only one. */
  unchangedRange: NumberRange;
  decimalCount: number;
}

/** `sortedResults` are oldest first. Of equal values, the earliest is the best. */
function findPersonalBest(
  { testCode, variant, domain }: AssessmentResult,
  sortedResults: readonly AssessmentResult[],
): AssessmentResult | null {
  if (domain === 'bodyComposition' || getTestProtocol(testCode, variant).usesHeartRate) return null;
  const direction = getFitnessTest(testCode).higherIsBetter ? 1 : -1;
  const scoredResults = sortedResults.filter(isScoredResult);
  return sortByKey(scoredResults, ({ rawValue }) => -direction * rawValue)[0] ?? null;
}

/** Compares `result` with those of `allResults` that are of the same test. */
export function computeTestProgress(
  result: AssessmentResult,
  allResults: readonly AssessmentResult[],
): TestProgress {
  const sameTestResults = sortResultsByTime(
    allResults.filter((other) => isSameTest(other, result)),
  );
  const earlierResults = listResultsBefore(result, sameTestResults);
  const previous = earlierResults.at(-1);
  return {
    result,
    history: [...earlierResults, result],
    previous,
    comparison: compareResults(previous, result),
    personalBest: findPersonalBest(result, sameTestResults),
  };
}

export function buildProgressChart(
  { result, history, previous = result }: TestProgress,
  unitSystem: UnitSystem,
): ProgressChart {
  const { code, displayUnits, plausibleRange } = getFitnessTest(result.testCode);
  const { min, max } = computeUnchangedRange(code, previous.rawValue);

  function toChartValue(rawValue: number): number {
    return toDisplayedTestValue(code, clampToRange(rawValue, plausibleRange), unitSystem);
  }

  return {
    points: history
      .slice(-MAX_CHART_RESULT_COUNT)
      .map(({ takenOn, rawValue }) => ({ date: takenOn, value: toChartValue(rawValue) })),
    unchangedRange: { min: toChartValue(min), max: toChartValue(max) },
    decimalCount: displayUnits[unitSystem].decimalCount,
  };
}
