import {
  findBestSet,
  getExerciseHistory,
  type ScoredSet,
  type SetMetric,
  type TrainingHistory,
} from '../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import { isProgressive } from '../loads/index.ts';
import { isLighter, type SetTarget, type TrainingSession } from '../training-records/index.ts';
import type { ExerciseLog } from './progress.ts';

interface Improvement extends ScoredSet {
  metric: SetMetric;
  previousScore: number;
}

export interface PersonalRecord extends Improvement {
  exercise: Exercise;
}

function findImprovement(
  metric: SetMetric,
  sets: readonly SetTarget[],
  earlierSets: readonly SetTarget[],
): Improvement | undefined {
  const previous = findBestSet(metric, earlierSets);
  const best = findBestSet(metric, sets);
  if (!previous || !best || !isLighter(previous.score, best.score)) return undefined;
  return { ...best, metric, previousScore: previous.score };
}

function listSetsFromLoad(sets: readonly SetTarget[], minKg: number): SetTarget[] {
  return sets.filter((set) => !isLighter(set.kg, minKg));
}

/** Prefers a higher estimated 1RM, then a heavier load, then more reps at a load. */
function findLoadedImprovement(
  sets: readonly SetTarget[],
  earlierSets: readonly SetTarget[],
): Improvement | undefined {
  const undominatedSets = sets.filter((set) =>
    listSetsFromLoad(earlierSets, set.kg).every((earlier) => earlier.reps < set.reps),
  );
  const heaviestKg = findBestSet('load', undominatedSets)?.score ?? Infinity;
  return (
    findImprovement('oneRepMax', undominatedSets, earlierSets) ??
    findImprovement('load', undominatedSets, earlierSets) ??
    findImprovement(
      'reps',
      listSetsFromLoad(undominatedSets, heaviestKg),
      listSetsFromLoad(earlierSets, heaviestKg),
    )
  );
}

/** Compares `log` with the sessions before `session`. A first session sets no record. */
export function findPersonalRecord(
  { exercise, prescription, sets }: ExerciseLog,
  session: TrainingSession,
  history: TrainingHistory,
): PersonalRecord | undefined {
  if (!isProgressive(exercise, prescription.role)) return undefined;
  const { recordSets } = getExerciseHistory(history, exercise.code);
  const earlierSets = recordSets.filter((set) => set.startedAt < session.startedAt);
  const improvement = hasLoad(exercise)
    ? findLoadedImprovement(sets, earlierSets)
    : findImprovement('reps', sets, earlierSets);
  return improvement && { ...improvement, exercise };
}
