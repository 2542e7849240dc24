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

/** The exercises that one member can use. */
export interface ExerciseCatalog {
  exercises: readonly Exercise[];
  /** False for a code in a record that a newer version of the app has synced. */
  hasExercise: (code: string) => boolean;
  findExercise: (code: string) => Exercise | undefined;
  /** Returns a placeholder if `code` is not in the catalog, so that its records stay usable. */
  getExercise: (code: string) => Exercise;
}

export function createCatalog(ownExercises: readonly Exercise[]): ExerciseCatalog {
  const exercises = [...EXERCISES, ...ownExercises];
  const exercisesByCode = new Map(exercises.map((exercise) => [exercise.code, exercise]));
  return {
    exercises,
    hasExercise: (code) => exercisesByCode.has(code),
    findExercise: (code) => exercisesByCode.get(code),
    getExercise: (code) => exercisesByCode.get(code) ?? buildUnknownExercise(code),
  };
}

export const BUILT_IN_CATALOG = createCatalog([]);

/** For a code that the source names. A code from a record needs the member's catalog. */
export const { findExercise, getExercise } = BUILT_IN_CATALOG;
