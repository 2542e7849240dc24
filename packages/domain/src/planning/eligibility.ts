import { BUILT_IN_CATALOG, type Exercise, type ExerciseCatalog } from '../exercises/index.ts';
import { hasScreeningFlag } from '../profile/index.ts';
import { isOlderAdult, isPregnantMember, type Member } from './member.ts';
import { filterSimilarExercises } from './movements.ts';

export type ExerciseLimits = Pick<Member, 'equipment' | 'screeningFlags'>;

/** True when a member may choose `exercise`: they have its equipment, and pregnancy permits it. */
export function isExerciseAllowed(exercise: Exercise, limits: ExerciseLimits): boolean {
  if (!exercise.equipment.every((item) => limits.equipment.includes(item))) return false;
  if (!isPregnantMember(limits)) return true;
  return !exercise.isSupine && !exercise.isJumping && !exercise.hasFallRisk;
}

/**
 * True when the app may prescribe `exercise` unasked. In addition to `isExerciseAllowed`, an older
 * adult or a member with a screening flag gets no jumping and no exercise with a fall risk.
 */
export function isExerciseSuitable(
  exercise: Exercise,
  limits: ExerciseLimits & Pick<Member, 'medications' | 'age'>,
): boolean {
  if (exercise.isPlaceholder || !isExerciseAllowed(exercise, limits)) return false;
  if (!exercise.isJumping && !exercise.hasFallRisk) return true;
  return !isOlderAdult(limits) && !hasScreeningFlag(limits);
}

/** Returns the allowed replacements for `exercise`, those of the same movement pattern first. */
export function listAlternatives(
  exercise: Exercise,
  limits: ExerciseLimits,
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): Exercise[] {
  return filterSimilarExercises(catalog.exercises, exercise).filter((candidate) =>
    isExerciseAllowed(candidate, limits),
  );
}
