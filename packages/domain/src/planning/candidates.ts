import type { PlannedExercise } from '../training-records/index.ts';

/** Accepts each of `candidates` with which `isAllowed` holds. It replaces an entry with its code. */
export function acceptCandidates<Item extends PlannedExercise>(
  candidates: readonly Item[],
  isAllowed: (exercises: readonly Item[]) => boolean,
): Item[] {
  let accepted: Item[] = [];
  for (const candidate of candidates) {
    const proposed = [...accepted.filter(({ code }) => code !== candidate.code), candidate];
    if (isAllowed(proposed)) accepted = proposed;
  }
  return accepted;
}
