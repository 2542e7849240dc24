import { type Exercise, EXERCISES, hasLoad } from '../../exercises/index.ts';
import { isExerciseAllowed, type Member } from '../../planning/index.ts';
import { fillSlots } from '../../planning/selection.ts';
import type { Slot } from '../../planning/slots.ts';
import { findExerciseRestriction } from '../../screening/index.ts';

const KEY_SLOTS: Slot[] = ['squat', 'chestPress', 'deadlift', 'row', 'overheadPress', 'hinge'];

/** Returns the loaded lifts that the planner picks for the main movements of `member`. */
export function listKeyLifts(member: Member): Exercise[] {
  return fillSlots(KEY_SLOTS, member).filter(hasLoad);
}

export function listCalibratableLifts(member: Member): Exercise[] {
  return EXERCISES.filter(
    (exercise) =>
      hasLoad(exercise) &&
      isExerciseAllowed(exercise, member) &&
      findExerciseRestriction(member.limits, exercise) === null,
  );
}
