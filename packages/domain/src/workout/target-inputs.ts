import { createUnit } from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import {
  REST_SECONDS_RANGE,
  type SessionExercise,
  TARGET_SETS_RANGE,
} from '../training-records/index.ts';
import type { StepperRules } from './inputs.ts';
import type { ExerciseTargets } from './session-edits.ts';

export const SET_COUNT_RULES: StepperRules = {
  label: 'Sets',
  caption: 'sets',
  unit: createUnit('sets'),
  range: TARGET_SETS_RANGE,
  step: 1,
};

export const REST_RULES: StepperRules = {
  label: 'Rest',
  caption: 's rest',
  unit: createUnit('seconds'),
  range: REST_SECONDS_RANGE,
  step: 15,
};

/** A lift shows its planned reps. Without a load, reps are what progresses, so it shows today's. */
export function getEditableTargets(
  exercise: Exercise,
  prescription: SessionExercise,
): ExerciseTargets {
  const { targetSets, restSeconds, planned } = prescription;
  const { targetReps } = hasLoad(exercise) ? planned : prescription;
  return { targetSets, targetReps, restSeconds };
}
