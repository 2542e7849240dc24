import { expect, test } from 'vitest';
import { buildWorkoutInProgress } from '../../../../test/support/records/workout.ts';
import { createCursor } from './cursor.ts';
import {
  createUndoStep,
  findSessionBeforeCheckIn,
  listUndoSteps,
  type WorkoutAction,
  type WorkoutChange,
} from './undo.ts';

const workout = buildWorkoutInProgress({ sets: [{}] });
const set = workout.setLogs[0]!;
const cursor = createCursor(set.id);

function buildStep(action: WorkoutAction, change: WorkoutChange) {
  return createUndoStep(action, change, { ...workout, cursor }, 'new-id')!;
}

const CHECK_IN_STEP = buildStep('checkIn', {
  session: { ...workout.session, adjustments: ['cold'] },
});
const NEXT_SET = { ...set, id: 'next', setNo: 2, at: '2027-01-07T23:00:00.000Z' };

test('the step of a correction restores the earlier values', () => {
  expect(buildStep('editSet', { editedSet: { ...set, reps: 9 } }).change).toEqual({
    editedSet: set,
  });
});

test('the step of a deletion restores the set under a new id', () => {
  expect(buildStep('deleteSet', { deletedSet: set }).change).toEqual({
    addedSet: { ...set, id: 'new-id' },
  });
});

test('a new last set needs no stored step', () => {
  expect(buildStep('logSet', { addedSet: NEXT_SET })).toBeNull();
});

test('an action after the last set is undone before that set', () => {
  expect(listUndoSteps([CHECK_IN_STEP], workout).map((step) => step.action)).toEqual([
    'logSet',
    'checkIn',
  ]);
});

test('a later set hides the steps before it', () => {
  const steps = listUndoSteps([CHECK_IN_STEP], { ...workout, setLogs: [set, NEXT_SET] });

  expect(steps).toMatchObject([{ change: { deletedSet: NEXT_SET } }]);
});

test('a step of another workout does not apply', () => {
  expect(listUndoSteps([CHECK_IN_STEP], buildWorkoutInProgress())).toEqual([]);
});

test('a check-in cannot be removed once an exercise change has followed it', () => {
  const swapStep = buildStep('changeExercises', { session: workout.session });

  expect(findSessionBeforeCheckIn([CHECK_IN_STEP, swapStep], 'cold')).toBeUndefined();
});
