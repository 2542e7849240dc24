import type { LocalDate } from '../common/index.ts';
import { type AssessmentResult, isScoredResult } from './schema.ts';
import type { WellnessAge } from './wellness-age.ts';
import { toDisplayedWellnessAge } from './wellness-format.ts';

const MAX_CHART_POINT_COUNT = 24;

export interface DatedValue {
  date: LocalDate;
  value: number;
}

export function listScoreHistory(results: readonly AssessmentResult[]): DatedValue[] {
  return results
    .filter(isScoredResult)
    .map(({ takenOn, score }) => ({ date: takenOn, value: score }));
}

/** Returns the last displayed estimate of each day, so that a check-up is one point. */
export function listDailyWellnessAges(wellnessAges: readonly WellnessAge[]): DatedValue[] {
  const valuesByDate = new Map(wellnessAges.map(({ computedOn, value }) => [computedOn, value]));
  return [...valuesByDate].map(([date, value]) => ({ date, value: toDisplayedWellnessAge(value) }));
}

/** Returns at most 24 evenly spaced items of `history`, including the first and the last. */
export function sampleHistory(history: readonly DatedValue[]): readonly DatedValue[] {
  if (history.length <= MAX_CHART_POINT_COUNT) return history;
  const stride = (history.length - 1) / (MAX_CHART_POINT_COUNT - 1);
  const indexes = Array.from({ length: MAX_CHART_POINT_COUNT }, (_, index) =>
    Math.round(index * stride),
  );
  return indexes.flatMap((index) => history[index] ?? []);
}
