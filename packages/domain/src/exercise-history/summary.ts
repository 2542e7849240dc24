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
  /** By estimated 1RM, which needs 1 to 10 reps. Without a load, the unassisted set with most reps. */
  bestSet: ScoredSet<DatedSet> | undefined;
  heaviestSet: DatedSet | undefined;
  /** The best of all sets by `metric`. */
  metricBest: ScoredSet<DatedSet> | undefined;
  /** The metric of `recentBests` and `monthlyBests`. */
  metric: SetMetric;
  /** The best set of each of `recentEntries`, oldest first. */
  recentBests: ScoredSet<DatedSet>[];
  /** The best set of each month, oldest first. */
  monthlyBests: ScoredSet<DatedSet>[];
}

/** The last workout decides, so that the chart follows a move to or from assistance or a load. */
function selectBodyweightMetric(exercise: Exercise, entries: readonly ExerciseEntry[]): SetMetric {
  const sets = entries[0]?.sets ?? [];
  if (sets.some((set) => set.distanceM)) return 'distance';
  if (exercise.acceptsAddedLoad && sets.some((set) => set.kg > 0)) return 'load';
  return sets.every((set) => set.assistanceKg) ? 'assistance' : 'reps';
}

/** Assisted reps are not comparable with unassisted ones. */
function findComparableBest(
  metric: SetMetric,
  sets: readonly DatedSet[],
): ScoredSet<DatedSet> | undefined {
  return findBestSet(metric, metric === 'reps' ? sets.filter((set) => !set.assistanceKg) : sets);
}

/** A lift that is mostly done for more than 10 reps has too few estimates for a chart. */
function selectMetric(exercise: Exercise, entries: readonly ExerciseEntry[]): SetMetric {
  if (!hasLoad(exercise)) return selectBodyweightMetric(exercise, entries);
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
    bestSet: findComparableBest(hasLoad(exercise) ? 'oneRepMax' : 'reps', recordSets),
    heaviestSet: findBestSet('load', recordSets)?.set,
    metricBest: findComparableBest(metric, recordSets),
    metric,
    recentBests: entries
      .flatMap((entry) => findComparableBest(metric, listDatedSets(entry)) ?? [])
      .reverse(),
    monthlyBests: [...setsByMonth.values()].flatMap(
      (sets) => findComparableBest(metric, sets) ?? [],
    ),
  };
}
