import { expect, test } from 'vitest';
import { buildStrongCsv, type StrongRow } from '../../../../test/support/workout-exports.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { createMemberCatalog } from '../own-exercises/index.ts';
import { findCatalogCode } from './exercise-names.ts';
import { matchExercises } from './matches.ts';
import { EXPORTED_NAMES } from './name-table.ts';
import { parseWorkoutExport } from './workout-export.ts';

function matchRows(rows: StrongRow[], catalog = BUILT_IN_CATALOG) {
  const { workouts } = parseWorkoutExport(buildStrongCsv(rows), { unitSystem: 'metric' });
  return matchExercises(workouts, catalog);
}

test('the name table has only catalogue codes', () => {
  const unknownCodes = Object.keys(EXPORTED_NAMES).filter(
    (code) => !BUILT_IN_CATALOG.hasExercise(code),
  );

  expect(unknownCodes).toEqual([]);
});

test.each([
  ['Bench Press (Barbell)', 'benchPress'],
  ['Bench Press (Dumbbell)', 'dumbbellBenchPress'],
  ['Bench Press (Smith Machine)', 'smithBenchPress'],
  ['barbell bent-over rows', 'barbellRow'],
  ['Lat Pulldown (Custom)', 'latPulldown'],
  ['Pullups', 'pullUp'],
  ['Chest Dip (Assisted)', 'dip'],
  ['Lateral Raise (Machine)', 'machineLateralRaise'],
  ['Skullcrusher (Dumbbell)', 'dumbbellSkullCrusher'],
  ['Single Leg Extensions', 'singleLegExtension'],
  ['Squat (Assisted)', null],
  ['Decline Bench Press (Barbell)', null],
  ['Sumo Deadlift (Barbell)', null],
  ['Lateral Raise (Band)', null],
  ['Chest Supported Row', null],
  ['Reverse Wrist Curl', null],
  ['Triceps Extension', null],
  ['Bench Press 窄距', null],
])('%s has the code %s', (name, expected) => {
  expect(findCatalogCode(name)).toBe(expected);
});

test.each([
  [
    { exercise: 'Kelso Shrug (Smith Machine)' },
    { muscles: ['traps'], equipment: 'smithMachine', kind: 'weighted' },
  ],
  [
    { exercise: 'Squat', weight: 0 },
    { name: 'Squat', kind: 'bodyweight' },
  ],
  [
    { exercise: 'Step Up', weight: 20 },
    { name: 'Step Up (imported)', kind: 'weighted' },
  ],
  [{ exercise: 'Swimming', weight: 0, reps: 0, seconds: 1800 }, { kind: 'cardio' }],
])('%j becomes the own exercise %j', (row, expected) => {
  expect(matchRows([row])[0]?.newExercise).toMatchObject(expected);
});

test('the timed sets of a lift become a separate exercise', () => {
  const matches = matchRows([{}, {}, { reps: 0, seconds: 30 }]);

  expect(matches.map(({ exercise }) => exercise.measure)).toEqual(['reps', 'seconds']);
});

test('an own exercise with the same name is reused', () => {
  const rows = [{ exercise: 'Kelso Shrug' }];
  const stored = { ...matchRows(rows)[0]!.newExercise!, id: `own${'0'.repeat(32)}` };

  expect(matchRows(rows, createMemberCatalog([stored]))).toMatchObject([
    { exercise: { code: stored.id }, newExercise: null },
  ]);
});
