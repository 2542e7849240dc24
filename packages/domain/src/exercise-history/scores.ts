import { type Exercise, hasLoad } from '../exercises/index.ts';
import {
  estimateOneRepMaxKg,
  removeFloatError,
  type SetTarget,
} from '../training-records/index.ts';

export interface ScoredSet<Item extends SetTarget = SetTarget> {
  set: Item;
  /** The estimated one-repetition maximum in kg, or the reps of an exercise without a load. */
  score: number;
}

function scoreSet(exercise: Exercise, { kg, reps }: SetTarget): number {
  if (!hasLoad(exercise) || reps === 0) return reps;
  return removeFloatError(estimateOneRepMaxKg(kg, reps));
}

/** Returns the first of `sets` with the highest score. */
export function findBestSet<Item extends SetTarget>(
  exercise: Exercise,
  sets: readonly Item[],
): ScoredSet<Item> | undefined {
  let best: ScoredSet<Item> | undefined;
  for (const set of sets) {
    const score = scoreSet(exercise, set);
    if (score > (best?.score ?? 0)) best = { set, score };
  }
  return best;
}
