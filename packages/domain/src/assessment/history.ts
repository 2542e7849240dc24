import {
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  type LocalDate,
} from '../common/index.ts';
import { type AssessmentResult, isScoredResult } from './schema.ts';
import type { WellnessAge } from './wellness-age.ts';
import { toDisplayedWellnessAge } from './wellness-format.ts';

const MAX_CHART_POINT_COUNT = 24;
const MAX_RECENT_DATE_AGE_DAYS = 300;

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

/** Ends `history` at `wellnessAge`, which a birthday moves without a new result. */
export function appendCurrentWellnessAge(
  history: readonly DatedValue[],
  wellnessAge: number,
  today: LocalDate,
): readonly DatedValue[] {
  const value = toDisplayedWellnessAge(wellnessAge);
  if (history.at(-1)?.value === value) return history;
  return [...history.filter(({ date }) => date !== today), { date: today, value }];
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

/** Formats `3 Jan`, or `Jan ’25` for an older date, whose full form is too wide for an axis. */
export function formatHistoryDate(date: LocalDate, today: LocalDate): string {
  const isRecent = countDaysBetween(date, today) <= MAX_RECENT_DATE_AGE_DAYS;
  return isRecent ? formatRelativeDate(date, today) : formatDate(date, 'MMM ’yy');
}
