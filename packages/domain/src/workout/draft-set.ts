import type { SetValues } from '../loads/index.ts';

/** The fields of a set before it is saved. A blank field is `null`, and an unused one is 0. */
export type DraftValues = Record<keyof SetValues, number | null>;

export function toDraftValues(set: Partial<SetValues> = {}): DraftValues {
  return {
    reps: set.reps ?? null,
    kg: set.kg ?? null,
    assistanceKg: set.assistanceKg ?? 0,
    distanceM: set.distanceM ?? 0,
    rpe: set.rpe ?? null,
  };
}

/** Returns the values to store, or `null` if the reps or the load are blank. */
export function toSetValues({
  reps,
  kg,
  assistanceKg,
  distanceM,
  rpe,
}: DraftValues): SetValues | null {
  if (reps === null || kg === null) return null;
  return {
    reps,
    kg,
    assistanceKg: assistanceKg === 0 ? null : assistanceKg,
    distanceM: distanceM === 0 ? null : distanceM,
    rpe,
  };
}
