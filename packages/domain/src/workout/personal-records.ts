import { type Exercise, hasLoad } from '../exercises/index.ts';
import { isProgressive } from '../loads/index.ts';
import { estimateOneRepMaxKg } from '../loads/one-rep-max.ts';
import { removeFloatError } from '../loads/steps.ts';
import type { ExerciseLog } from './progress.ts';
import type { SetLog } from './schema.ts';

export interface ScoredSet {
  set: SetLog;
  /** The estimated one-repetition maximum in kg, or the reps of an exercise without a load. */
  score: number;
}

export interface PersonalRecord extends ScoredSet {
  exercise: Exercise;
  previousScore: number;
}

function scoreSet(exercise: Exercise, { kg, reps }: SetLog): number {
  if (!hasLoad(exercise) || reps === 0) return reps;
  return removeFloatError(estimateOneRepMaxKg(kg, reps));
}

/** Returns the first set with the highest score. Warm-ups do not count. */
export function findBestSet(exercise: Exercise, setLogs: readonly SetLog[]): ScoredSet | undefined {
  let best: ScoredSet | undefined;
  for (const set of setLogs) {
    if (set.exerciseCode !== exercise.code || set.kind === 'warmUp') continue;
    const score = scoreSet(exercise, set);
    if (score > (best?.score ?? 0)) best = { set, score };
  }
  return best;
}

/** The first session of an exercise sets a baseline, not a record. */
export function findPersonalRecord({
  exercise,
  prescription,
  sets,
}: ExerciseLog): PersonalRecord | undefined {
  const previousScore = prescription.previousBestScore;
  if (previousScore === null || !isProgressive(prescription)) return undefined;
  const best = findBestSet(exercise, sets);
  return best && best.score > previousScore ? { ...best, exercise, previousScore } : undefined;
}
