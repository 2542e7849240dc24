import { expect, test } from 'vitest';
import { buildChosenLift } from '../../../../test/support/records/own-training.ts';
import {
  buildFinishedWorkout,
  buildSessionExercise,
} from '../../../../test/support/records/workout.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { type PlannedExercise, setSupersetLink } from '../training-records/index.ts';
import { assignLiftRoles, buildSessionRoutine, moveEntry, removeEntry } from './index.ts';

const ENTRIES = ['benchPress', 'barbellRow', 'overheadPress', 'dumbbellCurl'].map((code) =>
  buildChosenLift(code),
);

function listSupersetNos(entries: PlannedExercise[]) {
  return entries.map(({ supersetNo }) => supersetNo);
}

test('two separate links make two supersets', () => {
  const entries = setSupersetLink(setSupersetLink(ENTRIES, 0, true), 2, true);

  expect(listSupersetNos(entries)).toEqual([1, 1, 2, 2]);
});

test('two adjacent links make one superset of three', () => {
  const entries = setSupersetLink(setSupersetLink(ENTRIES, 0, true), 1, true);

  expect(listSupersetNos(entries)).toEqual([1, 1, 1, null]);
});

test('removing one exercise of a pair ends the superset', () => {
  const entries = removeEntry(setSupersetLink(ENTRIES, 0, true), 'barbellRow');

  expect(listSupersetNos(entries)).toEqual([null, null, null]);
});

test.each([
  ['within', 0, [1, 1, null, null]],
  ['out of', 2, [null, null, null, null]],
])('moving an exercise %s its superset gives the numbers for index %i', (_, toIndex, expected) => {
  const entries = moveEntry(setSupersetLink(ENTRIES, 0, true), 1, toIndex);

  expect(listSupersetNos(entries)).toEqual(expected);
});

test('the first lift of each movement group is a main lift', () => {
  const roles = assignLiftRoles(ENTRIES, BUILT_IN_CATALOG).map(({ role }) => role);

  expect(roles).toEqual(['main', 'main', 'accessory', 'accessory']);
});

test('a routine from a workout has the performed set count and median reps', () => {
  const workout = buildFinishedWorkout({
    sets: [{ reps: 6 }, { reps: 5 }, { reps: 5 }, { reps: 4, kind: 'extra' }],
  });

  expect(buildSessionRoutine(workout, BUILT_IN_CATALOG).exercises).toMatchObject([
    { code: 'backSquat', targetSets: 4, targetReps: 5, restSeconds: 90, isChosen: true },
  ]);
});

test('a routine from a workout omits an exercise without sets', () => {
  const { session, setLogs } = buildFinishedWorkout();
  const exercises = [buildSessionExercise({ code: 'deadlift' }), ...session.exercises];

  const routine = buildSessionRoutine(
    { session: { ...session, exercises }, setLogs },
    BUILT_IN_CATALOG,
  );

  expect(routine.exercises.map(({ code }) => code)).toEqual(['backSquat']);
});
