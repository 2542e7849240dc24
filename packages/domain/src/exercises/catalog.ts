import { BALANCE_EXERCISES } from './catalog/balance.ts';
import { BAND_EXERCISES } from './catalog/band.ts';
import { BARBELL_EXERCISES } from './catalog/barbell.ts';
import { BODYWEIGHT_CORE_EXERCISES } from './catalog/bodyweight-core.ts';
import { BODYWEIGHT_LOWER_EXERCISES } from './catalog/bodyweight-lower.ts';
import { BODYWEIGHT_UPPER_EXERCISES } from './catalog/bodyweight-upper.ts';
import { CABLE_EXERCISES } from './catalog/cable.ts';
import { CARDIO_EXERCISES } from './catalog/cardio.ts';
import { DUMBBELL_EXERCISES } from './catalog/dumbbell.ts';
import { KETTLEBELL_EXERCISES } from './catalog/kettlebell.ts';
import { MOBILITY_EXERCISES } from './catalog/mobility.ts';
import type { Exercise } from './exercise.ts';
import { buildUnknownExercise } from './unknown-exercise.ts';

export const EXERCISES: readonly Exercise[] = [
  ...BARBELL_EXERCISES,
  ...DUMBBELL_EXERCISES,
  ...CABLE_EXERCISES,
  ...KETTLEBELL_EXERCISES,
  ...BAND_EXERCISES,
  ...BODYWEIGHT_LOWER_EXERCISES,
  ...BODYWEIGHT_UPPER_EXERCISES,
  ...BODYWEIGHT_CORE_EXERCISES,
  ...CARDIO_EXERCISES,
  ...BALANCE_EXERCISES,
  ...MOBILITY_EXERCISES,
];

const EXERCISES_BY_CODE = new Map(EXERCISES.map((exercise) => [exercise.code, exercise]));

export function findExercise(code: string): Exercise | undefined {
  return EXERCISES_BY_CODE.get(code);
}

/** False for a code in a record that a newer version of the app has synced. */
export function isCatalogExercise({ code }: Pick<Exercise, 'code'>): boolean {
  return EXERCISES_BY_CODE.has(code);
}

/** Returns a placeholder if `code` is not in the catalog, so that its records stay usable. */
export function getExercise(code: string): Exercise {
  return findExercise(code) ?? buildUnknownExercise(code);
}
