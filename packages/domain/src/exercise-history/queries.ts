import { countDaysBetween, type LocalDate, sortByKey } from '../common/index.ts';
import { type ExerciseEntry, isCounted } from './entries.ts';
import { type ExerciseHistory, getExerciseHistory, type TrainingHistory } from './history.ts';

/** Returns the last counted entry of `code`. */
export function findLastEntry(history: TrainingHistory, code: string): ExerciseEntry | undefined {
  return getExerciseHistory(history, code).recentEntries.find(isCounted);
}

/** Returns the last counted entry that was performed for `plannedCode`, in any variant. */
export function findLastVariantEntry(
  history: TrainingHistory,
  plannedCode: string,
): ExerciseEntry | undefined {
  const entries = [...history.values()].flatMap(
    ({ recentEntries }) =>
      recentEntries.find(
        (entry) => entry.prescription.planned.code === plannedCode && isCounted(entry),
      ) ?? [],
  );
  return sortByKey(entries, (entry) => entry.session.startedAt).at(-1);
}

/** Returns the recent entries of all exercises that are dated `from` or later. */
export function listEntriesSince(history: TrainingHistory, from: LocalDate): ExerciseEntry[] {
  return [...history.values()].flatMap(({ recentEntries }) =>
    recentEntries.filter((entry) => entry.session.date >= from),
  );
}

export function listPerformedCodes(history: TrainingHistory, from: LocalDate): string[] {
  return [...new Set(listEntriesSince(history, from).map((entry) => entry.prescription.code))];
}

/** Returns the most days since `startDate` that a layoff, or the time since the last entry, took. */
export function countLongestLayoffDays(
  { recentEntries, layoffs }: ExerciseHistory,
  startDate: LocalDate,
  today: LocalDate,
): number {
  const gaps = [...layoffs, { from: recentEntries[0]?.session.date ?? startDate, to: today }];
  return Math.max(
    ...gaps.map(({ from, to }) => countDaysBetween(from > startDate ? from : startDate, to)),
  );
}
