import { estimateLoggedOneRepMaxKg, type SetResult } from '../training-records/index.ts';

const SCORE_FUNCTIONS = {
  oneRepMax: ({ kg, reps }: SetResult) => estimateLoggedOneRepMaxKg(kg, reps),
  load: ({ kg }: SetResult) => kg,
  assistance: ({ assistanceKg }: SetResult) => assistanceKg ?? 0,
  reps: ({ reps }: SetResult) => reps,
  distance: ({ distanceM }: SetResult) => distanceM ?? 0,
};

/** What sets are compared by. A score is in kg, except for `reps`, and `distance` in metres. */
export type SetMetric = keyof typeof SCORE_FUNCTIONS;

export interface ScoredSet<Item extends SetResult = SetResult> {
  set: Item;
  score: number;
}

/** The lowest assistance is best. Any other score is best when highest, and must be positive. */
function isBetterScore(metric: SetMetric, score: number, bestScore: number | undefined): boolean {
  return metric === 'assistance' ? score < (bestScore ?? Infinity) : score > (bestScore ?? 0);
}

/** Returns the first of `sets` with the best score. A set of 0 reps has none. */
export function findBestSet<Item extends SetResult>(
  metric: SetMetric,
  sets: readonly Item[],
): ScoredSet<Item> | undefined {
  let best: ScoredSet<Item> | undefined;
  for (const set of sets) {
    const score = SCORE_FUNCTIONS[metric](set);
    if (set.reps > 0 && isBetterScore(metric, score, best?.score)) best = { set, score };
  }
  return best;
}
