import { getMonth, groupByKey, sortByKey } from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import { type DatedSet, listDatedSets } from './best-sets.ts';
import type { ExerciseEntry } from './entries.ts';
import { getExerciseHistory, RECENT_ENTRY_COUNT, type TrainingHistory } from './history.ts';
import { findBestSet, type ScoredSet } from './scores.ts';

export interface ExerciseSummary {
  entryCount: number;
  /** Newest first. */
  recentEntries: ExerciseEntry[];
  bestSet: ScoredSet<DatedSet>;
  heaviestSet: DatedSet;
  /** The best set of each of `recentEntries`, oldest first. */
  recentBests: ScoredSet<DatedSet>[];
  /** The best set of each month, oldest first. */
  monthlyBests: ScoredSet<DatedSet>[];
}

/** Returns `null` if `history` has no completed repetition of `exercise`. */
export function summarizeExerciseHistory(
  exercise: Exercise,
  history: TrainingHistory,
): ExerciseSummary | null {
  const { entryCount, recentEntries, recordSets, monthlySets } = getExerciseHistory(
    history,
    exercise.code,
  );
  const bestSet = findBestSet(exercise, recordSets);
  const [heaviestSet] = sortByKey(recordSets, (set) => -set.kg);
  if (!bestSet || !heaviestSet) return null;

  const entries = recentEntries.slice(0, RECENT_ENTRY_COUNT);
  const setsByMonth = groupByKey(monthlySets, (set) => getMonth(set.date));
  return {
    entryCount,
    recentEntries: entries,
    bestSet,
    heaviestSet,
    recentBests: entries
      .flatMap((entry) => findBestSet(exercise, listDatedSets(entry)) ?? [])
      .reverse(),
    monthlyBests: [...setsByMonth.values()].flatMap((sets) => findBestSet(exercise, sets) ?? []),
  };
}
