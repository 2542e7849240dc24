import { BUILT_IN_CATALOG, type Exercise, type ExerciseCatalog } from '../exercises/index.ts';
import type { Equipment } from '../profile/index.ts';
import { findExerciseRestriction, isExerciseExcluded } from '../screening/index.ts';
import type { Member } from './member.ts';
import { filterSimilarExercises } from './movements.ts';

export type EquippedMember = Pick<Member, 'equipment' | 'limits'>;

export function hasEquipmentFor(exercise: Exercise, equipment: readonly Equipment[]): boolean {
  return exercise.equipment.every((item) => equipment.includes(item));
}

/** True when `member` may choose `exercise`. */
export function isExerciseAllowed(exercise: Exercise, member: EquippedMember): boolean {
  return (
    hasEquipmentFor(exercise, member.equipment) && !isExerciseExcluded(member.limits, exercise)
  );
}

/** True when the app may prescribe `exercise` unasked. */
export function isExerciseSuitable(exercise: Exercise, member: EquippedMember): boolean {
  const { equipment, limits } = member;
  if (exercise.isPlaceholder || !hasEquipmentFor(exercise, equipment)) return false;
  if (findExerciseRestriction(limits, exercise) !== null) return false;
  return limits.isImpactPlanned || !(exercise.isJumping || exercise.hasFallRisk);
}

/** Returns the unrestricted replacements for `exercise`, those of the same pattern first. */
export function listAlternatives(
  exercise: Exercise,
  { equipment, limits }: EquippedMember,
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): Exercise[] {
  return filterSimilarExercises(catalog.exercises, exercise).filter(
    (candidate) =>
      hasEquipmentFor(candidate, equipment) && findExerciseRestriction(limits, candidate) === null,
  );
}
