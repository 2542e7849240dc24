import { estimateLoggedOneRepMaxKg, type SetTarget } from '../training-records/index.ts';

const SCORE_FUNCTIONS = {
  oneRepMax: ({ kg, reps }: SetTarget) => estimateLoggedOneRepMaxKg(kg, reps),
  load: ({ kg, reps }: SetTarget) => (reps > 0 ? kg : 0),
  reps: ({ reps }: SetTarget) => reps,
};

/** What sets are compared by: the estimated one-repetition maximum or the load in kg, or reps. */
export type SetMetric = keyof typeof SCORE_FUNCTIONS;

export interface ScoredSet<Item extends SetTarget = SetTarget> {
  set: Item;
  score: number;
}

/** Returns the first of `sets` with the highest score, if any has one. */
export function findBestSet<Item extends SetTarget>(
  metric: SetMetric,
  sets: readonly Item[],
): ScoredSet<Item> | undefined {
  let best: ScoredSet<Item> | undefined;
  for (const set of sets) {
    const score = SCORE_FUNCTIONS[metric](set);
    if (score > (best?.score ?? 0)) best = { set, score };
  }
  return best;
}
