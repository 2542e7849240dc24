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

/** Throws a `RangeError` when `code` is not in the catalog. */
export function getExercise(code: string): Exercise {
  const exercise = findExercise(code);
  if (!exercise) throw new RangeError(`code must identify a catalog exercise, got "${code}"`);
  return exercise;
}
