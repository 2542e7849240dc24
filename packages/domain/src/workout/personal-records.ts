import {
  findBestSet,
  getExerciseHistory,
  type ScoredSet,
  type SetMetric,
  type TrainingHistory,
} from '../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import { hasOptionalLoad, isProgressive } from '../loads/index.ts';
import {
  getNetLoadKg,
  isLighter,
  type SetResult,
  type TrainingSession,
} from '../training-records/index.ts';
import type { ExerciseLog } from './progress.ts';

interface Improvement extends ScoredSet {
  /** The scores of `load` are net loads, so less assistance is an improvement. */
  metric: SetMetric;
  previousScore: number;
}

export interface PersonalRecord extends Improvement {
  exercise: Exercise;
}

function findImprovement(
  metric: SetMetric,
  sets: readonly SetResult[],
  earlierSets: readonly SetResult[],
): Improvement | undefined {
  const previous = findBestSet(metric, earlierSets);
  const best = findBestSet(metric, sets);
  if (!previous || !best || !isLighter(previous.score, best.score)) return undefined;
  return { ...best, metric, previousScore: previous.score };
}

function listSetsFromLoad(sets: readonly SetResult[], minKg: number): SetResult[] {
  return sets.filter((set) => !isLighter(getNetLoadKg(set), minKg));
}

function findHeaviestSet(sets: readonly SetResult[]): ScoredSet | undefined {
  const score = Math.max(...sets.map(getNetLoadKg));
  const set = sets.find((candidate) => getNetLoadKg(candidate) === score);
  return set && { set, score };
}

/** Prefers a higher estimated 1RM, then a heavier net load, then more reps at a load. */
function findLoadedImprovement(
  exercise: Exercise,
  sets: readonly SetResult[],
  earlierSets: readonly SetResult[],
): Improvement | undefined {
  const undominatedSets = sets.filter(
    (set) =>
      set.reps > 0 &&
      listSetsFromLoad(earlierSets, getNetLoadKg(set)).every((earlier) => earlier.reps < set.reps),
  );
  const estimate = hasLoad(exercise) && findImprovement('oneRepMax', undominatedSets, earlierSets);
  if (estimate) return estimate;

  const heaviest = findHeaviestSet(undominatedSets);
  const previous = findHeaviestSet(earlierSets);
  if (!heaviest || !previous) return undefined;
  if (isLighter(previous.score, heaviest.score)) {
    return { ...heaviest, metric: 'load', previousScore: previous.score };
  }
  return findImprovement(
    'reps',
    listSetsFromLoad(undominatedSets, heaviest.score),
    listSetsFromLoad(earlierSets, heaviest.score),
  );
}

function findExerciseImprovement(
  { exercise, prescription, sets }: ExerciseLog,
  earlierSets: readonly SetResult[],
): Improvement | undefined {
  const distanceImprovement = findImprovement('distance', sets, earlierSets);
  if (distanceImprovement) return distanceImprovement;
  if (!isProgressive(exercise, prescription.role)) return undefined;
  return hasLoad(exercise) || hasOptionalLoad(exercise)
    ? findLoadedImprovement(exercise, sets, earlierSets)
    : findImprovement('reps', sets, earlierSets);
}

/** Compares `log` with the sessions before `session`. A first session sets no record. */
export function findPersonalRecord(
  log: ExerciseLog,
  session: TrainingSession,
  history: TrainingHistory,
): PersonalRecord | undefined {
  const { recordSets } = getExerciseHistory(history, log.exercise.code);
  const earlierSets = recordSets.filter((set) => set.startedAt < session.startedAt);
  const improvement = findExerciseImprovement(log, earlierSets);
  return improvement && { ...improvement, exercise: log.exercise };
}
