import { type Exercise, EXERCISES, isCatalogExercise } from '../exercises/index.ts';
import { hasScreeningFlag } from '../profile/index.ts';
import { filterSimilarExercises } from './movements.ts';
import { isOlderAdult, isPregnantTrainee, type Trainee } from './trainee.ts';

export type ExerciseLimits = Pick<Trainee, 'equipment' | 'screeningFlags'>;

/** True when a member may choose `exercise`: they have its equipment, and pregnancy permits it. */
export function isExerciseAllowed(exercise: Exercise, limits: ExerciseLimits): boolean {
  if (!exercise.equipment.every((item) => limits.equipment.includes(item))) return false;
  if (!isPregnantTrainee(limits)) return true;
  return !exercise.isSupine && !exercise.isJumping && !exercise.hasFallRisk;
}

/**
 * True when the app may prescribe `exercise` unasked. In addition to `isExerciseAllowed`, an older
 * adult or a member with a screening flag gets no jumping and no exercise with a fall risk.
 */
export function isExerciseSuitable(
  exercise: Exercise,
  limits: ExerciseLimits & Pick<Trainee, 'medications' | 'age'>,
): boolean {
  if (!isCatalogExercise(exercise) || !isExerciseAllowed(exercise, limits)) return false;
  if (!exercise.isJumping && !exercise.hasFallRisk) return true;
  return !isOlderAdult(limits) && !hasScreeningFlag(limits);
}

/** Returns the allowed replacements for `exercise`, those of the same movement pattern first. */
export function listAlternatives(exercise: Exercise, limits: ExerciseLimits): Exercise[] {
  return filterSimilarExercises(EXERCISES, exercise).filter((candidate) =>
    isExerciseAllowed(candidate, limits),
  );
}
