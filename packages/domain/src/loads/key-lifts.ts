import { type Exercise, EXERCISES } from '../exercises/index.ts';
import { isExerciseAllowed, type Trainee } from '../planning/index.ts';
import { fillSlots } from '../planning/selection.ts';
import type { Slot } from '../planning/slots.ts';

const KEY_SLOTS: Slot[] = ['squat', 'chestPress', 'deadlift', 'row', 'overheadPress', 'hinge'];

function isLoaded(exercise: Exercise): boolean {
  return exercise.loadType !== 'none';
}

/** Returns the loaded lifts that the planner picks for the main movements of `trainee`. */
export function listKeyLifts(trainee: Trainee): Exercise[] {
  return fillSlots(KEY_SLOTS, trainee).filter(isLoaded);
}

export function listCalibratableLifts(trainee: Trainee): Exercise[] {
  return EXERCISES.filter((exercise) => isLoaded(exercise) && isExerciseAllowed(exercise, trainee));
}
