import { countDaysBetween, type LocalDate, sortByKey } from '../common/index.ts';
import { getClockHorizon } from '../training-records/index.ts';
import { type ExerciseEntry, isCounted } from './entries.ts';
import { type ExerciseHistory, getExerciseHistory, type TrainingHistory } from './history.ts';

/** Returns the recent counted entries of `code`, newest first, without those after `today`. */
export function listCountedEntries(
  history: TrainingHistory,
  code: string,
  today: LocalDate,
): ExerciseEntry[] {
  const horizon = getClockHorizon(today);
  return getExerciseHistory(history, code).recentEntries.filter(
    (entry) => entry.session.startedAt <= horizon && isCounted(entry),
  );
}

/** Returns the last counted entry up to `today` that was performed for `plannedCode`. */
export function findLastVariantEntry(
  history: TrainingHistory,
  plannedCode: string,
  today: LocalDate,
): ExerciseEntry | undefined {
  const horizon = getClockHorizon(today);
  const entries = [...history.values()].flatMap(
    ({ recentEntries }) =>
      recentEntries.find(
        (entry) =>
          entry.prescription.planned.code === plannedCode &&
          entry.session.startedAt <= horizon &&
          isCounted(entry),
      ) ?? [],
  );
  return sortByKey(entries, (entry) => entry.session.startedAt).at(-1);
}

/** Returns the recent entries of all exercises that are dated from `from` to `to`. */
export function listEntriesSince(
  history: TrainingHistory,
  from: LocalDate,
  to?: LocalDate,
): ExerciseEntry[] {
  return [...history.values()].flatMap(({ recentEntries }) =>
    recentEntries.filter(({ session: { date } }) => date >= from && (!to || date <= to)),
  );
}

export function listPerformedCodes(history: TrainingHistory, from: LocalDate): string[] {
  return [...new Set(listEntriesSince(history, from).map((entry) => entry.prescription.code))];
}

/** Returns the most consecutive days without an entry between `startDate` and `endDate`. */
export function countLongestLayoffDays(
  { recentEntries, layoffs }: ExerciseHistory,
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  const gaps = [...layoffs, { from: recentEntries[0]?.session.date ?? startDate, to: endDate }];
  const dayCounts = gaps
    .filter(({ from, to }) => to > startDate && from < endDate)
    .map(({ from, to }) =>
      countDaysBetween(from > startDate ? from : startDate, to < endDate ? to : endDate),
    );
  return Math.max(0, ...dayCounts);
}
