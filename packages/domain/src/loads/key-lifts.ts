import { type Exercise, EXERCISES, hasLoad } from '../exercises/index.ts';
import { isExerciseAllowed, type Trainee } from '../planning/index.ts';
import { fillSlots } from '../planning/selection.ts';
import type { Slot } from '../planning/slots.ts';

const KEY_SLOTS: Slot[] = ['squat', 'chestPress', 'deadlift', 'row', 'overheadPress', 'hinge'];

/** Returns the loaded lifts that the planner picks for the main movements of `trainee`. */
export function listKeyLifts(trainee: Trainee): Exercise[] {
  return fillSlots(KEY_SLOTS, trainee).filter(hasLoad);
}

export function listCalibratableLifts(trainee: Trainee): Exercise[] {
  return EXERCISES.filter((exercise) => hasLoad(exercise) && isExerciseAllowed(exercise, trainee));
}
