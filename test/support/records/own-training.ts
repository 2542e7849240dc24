import { buildOwnExerciseCode, type OwnExercise } from '@fettle/domain/own-exercises';
import type { PlannedExercise, Routine, WorkoutEdit } from '@fettle/domain/training-records';
import { buildRecordFields, TEST_INSTANT } from './common.ts';

export function buildOwnExercise(overrides: Partial<OwnExercise> = {}): OwnExercise {
  return {
    id: buildOwnExerciseCode(crypto.randomUUID()),
    updatedAt: TEST_INSTANT,
    name: 'Belt squat',
    muscles: ['quadriceps'],
    equipment: 'machine',
    kind: 'weighted',
    isArchived: false,
    ...overrides,
  };
}

/** Builds 3 × 5 of `code`, as the member's choice. */
export function buildChosenLift(
  code: string,
  overrides: Partial<PlannedExercise> = {},
): PlannedExercise {
  return {
    code,
    role: 'main',
    targetSets: 3,
    targetReps: 5,
    restSeconds: 120,
    isChosen: true,
    ...overrides,
  };
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    ...buildRecordFields(),
    name: 'Heavy day',
    exercises: [buildChosenLift('backSquat')],
    weekdays: [],
    ...overrides,
  };
}

export function buildStoredEdit(overrides: Partial<WorkoutEdit> = {}): WorkoutEdit {
  return {
    id: 'full-body-a',
    updatedAt: TEST_INSTANT,
    name: 'Full body A',
    exercises: [buildChosenLift('frontSquat'), buildChosenLift('benchPress')],
    removedCodes: [],
    ...overrides,
  };
}
