import { BUILT_IN_CATALOG, type Exercise, type ExerciseCatalog } from '../exercises/index.ts';
import type { Equipment } from '../profile/index.ts';
import { findExerciseRestriction, isExerciseExcluded } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import type { Member } from './member.ts';
import { filterSimilarExercises } from './movements.ts';

export type EquippedMember = Pick<Member, 'equipment' | 'limits' | 'dislikedExercises'>;

export function hasEquipmentFor(exercise: Exercise, equipment: readonly Equipment[]): boolean {
  return exercise.equipment.every((item) => equipment.includes(item));
}

/** True when `member` may choose `exercise`. */
export function isExerciseAllowed(exercise: Exercise, member: EquippedMember): boolean {
  return (
    hasEquipmentFor(exercise, member.equipment) && !isExerciseExcluded(member.limits, exercise)
  );
}

/** Returns the sentence that says why an exercise that the member chose is left out, or `null`. */
export function findChoiceRestriction(
  exercise: Exercise,
  { acceptedRestriction }: PlannedExercise,
  { limits }: Pick<Member, 'limits'>,
): string | null {
  const restriction = findExerciseRestriction(limits, exercise);
  const isAccepted = restriction === acceptedRestriction && !isExerciseExcluded(limits, exercise);
  return isAccepted ? null : restriction;
}

function isExerciseDisliked(
  { code }: Exercise,
  { dislikedExercises }: Pick<Member, 'dislikedExercises'>,
): boolean {
  return dislikedExercises?.includes(code) ?? false;
}

/** True when the app may prescribe `exercise` unasked. */
export function isExerciseSuitable(exercise: Exercise, member: EquippedMember): boolean {
  const { equipment, limits } = member;
  if (exercise.isPlaceholder || !hasEquipmentFor(exercise, equipment)) return false;
  if (isExerciseDisliked(exercise, member)) return false;
  if (findExerciseRestriction(limits, exercise) !== null) return false;
  return limits.isImpactPlanned || !(exercise.isJumping || exercise.hasFallRisk);
}

/** Returns the unrestricted replacements for `exercise`, those of the same pattern first. */
export function listAlternatives(
  exercise: Exercise,
  member: EquippedMember,
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): Exercise[] {
  return filterSimilarExercises(catalog.exercises, exercise).filter(
    (candidate) =>
      hasEquipmentFor(candidate, member.equipment) &&
      !isExerciseDisliked(candidate, member) &&
      findExerciseRestriction(member.limits, candidate) === null,
  );
}
