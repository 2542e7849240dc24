import { BALANCE_EXERCISES } from './catalog/balance.ts';
import { BAND_EXERCISES } from './catalog/band.ts';
import { BARBELL_LOWER_EXERCISES } from './catalog/barbell-lower.ts';
import { BARBELL_UPPER_EXERCISES } from './catalog/barbell-upper.ts';
import { BODYWEIGHT_CORE_EXERCISES } from './catalog/bodyweight-core.ts';
import { BODYWEIGHT_POSTERIOR_EXERCISES } from './catalog/bodyweight-posterior.ts';
import { BODYWEIGHT_PULL_EXERCISES } from './catalog/bodyweight-pull.ts';
import { BODYWEIGHT_PUSH_EXERCISES } from './catalog/bodyweight-push.ts';
import { BODYWEIGHT_SQUAT_EXERCISES } from './catalog/bodyweight-squats.ts';
import { CABLE_ARM_EXERCISES } from './catalog/cable-arms.ts';
import { CABLE_TORSO_EXERCISES } from './catalog/cable-torso.ts';
import { CURL_BAR_EXERCISES } from './catalog/curl-bar.ts';
import { DUMBBELL_ARM_EXERCISES } from './catalog/dumbbell-arms.ts';
import { DUMBBELL_LOWER_EXERCISES } from './catalog/dumbbell-lower.ts';
import { DUMBBELL_PULL_EXERCISES } from './catalog/dumbbell-pull.ts';
import { DUMBBELL_PUSH_EXERCISES } from './catalog/dumbbell-push.ts';
import { INTERVAL_CARDIO_EXERCISES } from './catalog/interval-cardio.ts';
import { KETTLEBELL_EXERCISES } from './catalog/kettlebell.ts';
import { MACHINE_LOWER_EXERCISES } from './catalog/machine-lower.ts';
import { MACHINE_PULL_EXERCISES } from './catalog/machine-pull.ts';
import { MACHINE_PUSH_EXERCISES } from './catalog/machine-push.ts';
import { MOBILITY_EXERCISES } from './catalog/mobility.ts';
import { SMITH_MACHINE_EXERCISES } from './catalog/smith-machine.ts';
import { STEADY_CARDIO_EXERCISES } from './catalog/steady-cardio.ts';
import type { Exercise } from './exercise.ts';
import { buildUnknownExercise } from './unknown-exercise.ts';

export const EXERCISES: readonly Exercise[] = [
  ...BARBELL_LOWER_EXERCISES,
  ...BARBELL_UPPER_EXERCISES,
  ...DUMBBELL_LOWER_EXERCISES,
  ...DUMBBELL_PUSH_EXERCISES,
  ...DUMBBELL_PULL_EXERCISES,
  ...DUMBBELL_ARM_EXERCISES,
  ...CURL_BAR_EXERCISES,
  ...CABLE_TORSO_EXERCISES,
  ...CABLE_ARM_EXERCISES,
  ...MACHINE_LOWER_EXERCISES,
  ...MACHINE_PUSH_EXERCISES,
  ...MACHINE_PULL_EXERCISES,
  ...SMITH_MACHINE_EXERCISES,
  ...KETTLEBELL_EXERCISES,
  ...BAND_EXERCISES,
  ...BODYWEIGHT_SQUAT_EXERCISES,
  ...BODYWEIGHT_POSTERIOR_EXERCISES,
  ...BODYWEIGHT_PUSH_EXERCISES,
  ...BODYWEIGHT_PULL_EXERCISES,
  ...BODYWEIGHT_CORE_EXERCISES,
  ...STEADY_CARDIO_EXERCISES,
  ...INTERVAL_CARDIO_EXERCISES,
  ...BALANCE_EXERCISES,
  ...MOBILITY_EXERCISES,
];

/** The exercises that one member can use. */
export interface ExerciseCatalog {
  /** Omits archived exercises, which the functions below still find. */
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
    exercises: exercises.filter(({ isArchived }) => !isArchived),
    hasExercise: (code) => exercisesByCode.has(code),
    findExercise: (code) => exercisesByCode.get(code),
    getExercise: (code) => exercisesByCode.get(code) ?? buildUnknownExercise(code),
  };
}

export const BUILT_IN_CATALOG = createCatalog([]);

/** For a code that the source names. A code from a record needs the member's catalog. */
export const { findExercise, getExercise } = BUILT_IN_CATALOG;
