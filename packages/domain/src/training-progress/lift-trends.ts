import { type LocalDate, sortByKey } from '../common/index.ts';
import {
  type ExerciseEntry,
  findBestSet,
  isCounted,
  type TrainingHistory,
} from '../exercise-history/index.ts';
import { type Exercise, type ExerciseCatalog, hasLoad } from '../exercises/index.ts';
import { getMovementGroup } from '../planning/movements.ts';
import { getProgressStart } from './calendar.ts';

const MAX_TREND_COUNT = 6;

export interface LiftTrend {
  exercise: Exercise;
  metric: 'oneRepMax' | 'load';
  /** The best value of each workout, oldest first. */
  valuesKg: number[];
}

/** Sets of over 10 reps have no estimate, so a lift last done for those shows its heaviest load. */
function buildTrend(exercise: Exercise, entries: readonly ExerciseEntry[]): LiftTrend {
  const metric = findBestSet('oneRepMax', entries[0]?.sets ?? []) ? 'oneRepMax' : 'load';
  const valuesKg = entries.flatMap(({ sets }) => findBestSet(metric, sets)?.score ?? []).reverse();
  return { exercise, metric, valuesKg };
}

/** Returns the most frequent loaded main or multi-joint lifts, without light sessions. */
export function listLiftTrends(
  history: TrainingHistory,
  catalog: ExerciseCatalog,
  today: LocalDate,
): LiftTrend[] {
  const from = getProgressStart(today);
  const trends: LiftTrend[] = [];
  for (const [code, { recentEntries }] of history) {
    const exercise = catalog.getExercise(code);
    const entries = recentEntries.filter(
      (entry) => entry.session.date >= from && entry.session.date <= today && isCounted(entry),
    );
    const isMain =
      getMovementGroup(exercise) !== undefined || entries[0]?.prescription.role === 'main';
    if (isMain && hasLoad(exercise)) trends.push(buildTrend(exercise, entries));
  }
  const repeatedTrends = trends.filter(({ valuesKg }) => valuesKg.length > 1);
  const heaviestFirst = sortByKey(repeatedTrends, ({ valuesKg }) => -Math.max(...valuesKg));
  return sortByKey(heaviestFirst, ({ valuesKg }) => -valuesKg.length).slice(0, MAX_TREND_COUNT);
}
