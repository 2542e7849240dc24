import { getFitnessTest, isKnownTest } from '../assessment/index.ts';
import { groupByKey } from '../common/index.ts';
import type { Person } from './people.ts';
import type { SharedResult } from './shared-results.ts';

/** The results that one member shares with a group, newest first. */
export interface MemberProgress extends Person {
  results: SharedResult[];
}

export type Trend = 'improved' | 'declined' | 'mixed' | 'same';

/** Returns `null` for a first result, and for a test in which neither direction is better. */
export function getResultTrend({
  testCode,
  variant,
  rawValue,
  previousValue,
}: SharedResult): Trend | null {
  if (previousValue === null) return null;
  if (rawValue === previousValue) return 'same';
  const { domain, higherIsBetter } = getFitnessTest(testCode);
  if (domain === 'bodyComposition' || !isKnownTest(testCode, variant)) return null;
  const isHigher = rawValue > previousValue;
  return isHigher === higherIsBetter ? 'improved' : 'declined';
}

/** `latestResults` holds a member's newest result of each test. */
export function getMemberTrend(latestResults: readonly SharedResult[]): Trend | null {
  const trends = latestResults.map(getResultTrend);
  if (trends.includes('improved')) return trends.includes('declined') ? 'mixed' : 'improved';
  if (trends.includes('declined')) return 'declined';
  return trends.includes('same') ? 'same' : null;
}

/** Returns one list for each test and variant, preserving the order of `results`. */
export function groupResultsByTest(results: readonly SharedResult[]): SharedResult[][] {
  return [...groupByKey(results, ({ testCode, variant }) => `${testCode} ${variant}`).values()];
}
