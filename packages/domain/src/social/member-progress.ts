import {
  classifyResultChange,
  getFitnessTest,
  isKnownTest,
  type ResultChange,
} from '../assessment/index.ts';
import { groupByKey } from '../common/index.ts';
import type { Person } from './people.ts';
import type { SharedResult } from './shared-results.ts';

/** The results that one member shares with a group, newest first. */
export interface MemberProgress extends Person {
  results: SharedResult[];
}

export type Trend = ResultChange | 'mixed';

/**
 * Returns `null` for a first result. A real change of body composition or heart rate is `null`
 * too, because whether it is an improvement depends on screening answers that are not shared.
 */
export function getResultTrend({
  testCode,
  variant,
  rawValue,
  baselineValue,
}: SharedResult): ResultChange | null {
  if (baselineValue === null || !isKnownTest(testCode, variant)) return null;
  const change = classifyResultChange({
    testCode,
    previousValue: baselineValue,
    currentValue: rawValue,
  });
  return change === 'unchanged' || getFitnessTest(testCode).isPerformanceTest ? change : null;
}

/** `latestResults` holds a member's newest result of each test. */
export function getMemberTrend(latestResults: readonly SharedResult[]): Trend | null {
  const trends = latestResults.map(getResultTrend);
  if (trends.includes('improved')) return trends.includes('declined') ? 'mixed' : 'improved';
  if (trends.includes('declined')) return 'declined';
  return trends.includes('unchanged') ? 'unchanged' : null;
}

/** Returns one list for each test and variant, preserving the order of `results`. */
export function groupResultsByTest(results: readonly SharedResult[]): SharedResult[][] {
  return [...groupByKey(results, ({ testCode, variant }) => `${testCode} ${variant}`).values()];
}
