import { getMonth, groupByKey } from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import { type DatedSet, listDatedSets } from './best-sets.ts';
import type { ExerciseEntry } from './entries.ts';
import { getExerciseHistory, RECENT_ENTRY_COUNT, type TrainingHistory } from './history.ts';
import { findBestSet, type ScoredSet, type SetMetric } from './scores.ts';

export interface ExerciseSummary {
  entryCount: number;
  /** Newest first. */
  recentEntries: ExerciseEntry[];
  /** By estimated 1RM, or by reps without a load. Absent if no set has 1 to 10 reps. */
  bestSet: ScoredSet<DatedSet> | undefined;
  heaviestSet: DatedSet | undefined;
  /** The metric of `recentBests` and `monthlyBests`. */
  metric: SetMetric;
  /** The best set of each of `recentEntries`, oldest first. */
  recentBests: ScoredSet<DatedSet>[];
  /** The best set of each month, oldest first. */
  monthlyBests: ScoredSet<DatedSet>[];
}

/** A lift that is mostly done for more than 10 reps has too few estimates for a chart. */
function selectMetric(exercise: Exercise, entries: readonly ExerciseEntry[]): SetMetric {
  if (!hasLoad(exercise)) return 'reps';
  const estimatedCount = entries.filter(({ sets }) => findBestSet('oneRepMax', sets)).length;
  return 2 * estimatedCount > entries.length ? 'oneRepMax' : 'load';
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
  if (recordSets.length === 0) return null;

  const entries = recentEntries.slice(0, RECENT_ENTRY_COUNT);
  const metric = selectMetric(exercise, entries);
  const setsByMonth = groupByKey(monthlySets, (set) => getMonth(set.date));
  return {
    entryCount,
    recentEntries: entries,
    bestSet: findBestSet(hasLoad(exercise) ? 'oneRepMax' : 'reps', recordSets),
    heaviestSet: findBestSet('load', recordSets)?.set,
    metric,
    recentBests: entries
      .flatMap((entry) => findBestSet(metric, listDatedSets(entry)) ?? [])
      .reverse(),
    monthlyBests: [...setsByMonth.values()].flatMap((sets) => findBestSet(metric, sets) ?? []),
  };
}
