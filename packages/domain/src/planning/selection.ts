import { type Exercise, getExercise } from '../exercises/index.ts';
import { isWithinAbility } from './ability.ts';
import { isExerciseSuitable } from './eligibility.ts';
import type { Member } from './member.ts';
import { filterSimilarExercises, getMovementGroup, isMainLift } from './movements.ts';
import { ACCESSORY_ALTERNATIVES, type Slot, SLOT_CANDIDATES } from './slots.ts';

/** Bodyweight variants of one movement progress into each other, so a workout has only one. */
export function isDuplicate(left: Exercise, right: Exercise): boolean {
  if (left.code === right.code) return true;
  if (left.pattern !== right.pattern) return false;
  if (left.equipment.length > 0 || right.equipment.length > 0) return false;
  return left.pattern === 'balance' || getMovementGroup(left) !== undefined;
}

function isSelectable(candidate: Exercise, member: Member, selected: readonly Exercise[]): boolean {
  return (
    isExerciseSuitable(candidate, member) &&
    isWithinAbility(candidate, member) &&
    !selected.some((exercise) => isDuplicate(exercise, candidate))
  );
}

/** Returns the first exercise of `codes` that suits `member` and does not duplicate `selected`. */
export function selectExercise(
  codes: readonly string[],
  member: Member,
  selected: readonly Exercise[] = [],
): Exercise | undefined {
  return codes.map(getExercise).find((candidate) => isSelectable(candidate, member, selected));
}

interface FilledSlot {
  slot: Slot;
  exercise: Exercise;
}

function listFilledSlots(
  slots: readonly Slot[],
  member: Member,
  selected: readonly Exercise[],
): FilledSlot[] {
  const filledSlots: FilledSlot[] = [];
  const usedExercises = [...selected];
  for (const slot of slots) {
    const exercise = selectExercise(SLOT_CANDIDATES[slot], member, usedExercises);
    if (!exercise) continue;
    filledSlots.push({ slot, exercise });
    usedExercises.push(exercise);
  }
  return filledSlots;
}

/** Returns the best exercise for each slot that has one. None duplicates `selected`. */
export function fillSlots(
  slots: readonly Slot[],
  member: Member,
  selected: readonly Exercise[] = [],
): Exercise[] {
  return listFilledSlots(slots, member, selected).map(({ exercise }) => exercise);
}

/** Like `fillSlots`, but each block takes the next alternative of every accessory. */
export function selectBlockLifts(
  slots: readonly Slot[],
  member: Member,
  blockNumber: number,
): Exercise[] {
  const filledSlots = listFilledSlots(slots, member, []);
  const lifts = filledSlots.map(({ exercise }) => exercise);
  for (const [index, { slot, exercise }] of filledSlots.entries()) {
    if (isMainLift(exercise, lifts)) continue;
    const alternatives = (ACCESSORY_ALTERNATIVES[slot] ?? [])
      .map(getExercise)
      .filter((candidate) => isSelectable(candidate, member, lifts));
    const options = [exercise, ...alternatives];
    lifts[index] = options[(blockNumber - 1) % options.length] ?? exercise;
  }
  return lifts;
}

/** Returns `exercise` if it suits `member`, otherwise the best similar exercise. */
export function selectClosestExercise(
  exercise: Exercise,
  member: Member,
  selected: readonly Exercise[],
): Exercise | undefined {
  const rankedExercises = Object.values(SLOT_CANDIDATES).flat().map(getExercise);
  return [exercise, ...filterSimilarExercises(rankedExercises, exercise)].find((candidate) =>
    isSelectable(candidate, member, selected),
  );
}
