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

/** Returns the loaded main lifts, then the most frequent multi-joint ones, without light sessions. */
export function listLiftTrends(
  history: TrainingHistory,
  catalog: ExerciseCatalog,
  today: LocalDate,
): LiftTrend[] {
  const from = getProgressStart(today);
  const mainTrends: LiftTrend[] = [];
  const otherTrends: LiftTrend[] = [];
  for (const [code, { recentEntries }] of history) {
    const exercise = catalog.getExercise(code);
    const entries = recentEntries.filter(
      (entry) => entry.session.date >= from && entry.session.date <= today && isCounted(entry),
    );
    const trend = buildTrend(exercise, entries);
    if (!hasLoad(exercise) || trend.valuesKg.length < 2) continue;
    if (entries.some(({ prescription }) => prescription.role === 'main')) mainTrends.push(trend);
    else if (getMovementGroup(exercise)) otherTrends.push(trend);
  }
  return [
    ...sortByKey(mainTrends, ({ valuesKg }) => -Math.max(...valuesKg)),
    ...sortByKey(otherTrends, ({ valuesKg }) => -valuesKg.length),
  ].slice(0, MAX_TREND_COUNT);
}
