import type { NumberRange } from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import type { SetValues } from '../loads/index.ts';
import { DISTANCE_M_RANGE, LOAD_KG_RANGE } from '../training-records/index.ts';
import { getRepsRules } from './inputs.ts';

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

function isInRange(value: number | null, { min, max, isInteger }: NumberRange): boolean {
  return value !== null && value >= min && value <= max && (!isInteger || Number.isInteger(value));
}

/** Applies the ranges of the set form's fields. */
export function isValidDraft(draft: DraftValues, exercise: Exercise): boolean {
  return (
    isInRange(draft.reps, getRepsRules(exercise, 'set').range) &&
    isInRange(draft.kg, LOAD_KG_RANGE) &&
    isInRange(draft.assistanceKg, LOAD_KG_RANGE) &&
    isInRange(draft.distanceM, DISTANCE_M_RANGE)
  );
}
