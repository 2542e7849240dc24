import { expect, test } from 'vitest';
import { buildSessionExercise } from '../../../../test/support/records/workout.ts';
import { fitToSessionLength } from './session-length.ts';

const squats = buildSessionExercise({ targetSets: 4, targetReps: 10, restSeconds: 90 });
const lunges = buildSessionExercise({
  code: 'reverseLunge',
  targetSets: 4,
  targetReps: 15,
  restSeconds: 60,
});
const walk = buildSessionExercise({
  code: 'briskWalk',
  targetSets: 1,
  targetReps: 900,
  restSeconds: 0,
});

test('removes sets and keeps the minutes of steady cardio', () => {
  expect(fitToSessionLength([squats, walk], 22)).toEqual([{ ...squats, targetSets: 2 }, walk]);
});

test('shortens steady cardio that alone exceeds the session', () => {
  expect(fitToSessionLength([walk], 10)).toEqual([{ ...walk, targetReps: 540 }]);
});

test('removes sets from the end of a workout without cardio', () => {
  expect(fitToSessionLength([squats, lunges], 20)).toEqual([squats, { ...lunges, targetSets: 3 }]);
});

const curls = buildSessionExercise({
  code: 'dumbbellCurl',
  role: 'accessory',
  targetSets: 3,
  targetReps: 15,
  restSeconds: 60,
});
const balance = buildSessionExercise({
  code: 'singleLegBalance',
  role: 'focus',
  targetSets: 3,
  targetReps: 30,
  restSeconds: 15,
});

test.each([
  ['the third set of an accessory', 19, { backSquat: 4, dumbbellCurl: 2, singleLegBalance: 3 }],
  ['the later sets of a main lift', 15, { backSquat: 2, dumbbellCurl: 2, singleLegBalance: 3 }],
  ['a whole accessory', 10, { backSquat: 2, singleLegBalance: 3 }],
  ['the later sets of a focus', 8, { backSquat: 2, singleLegBalance: 1 }],
])('removes up to %s to fit %i minutes', (_case, sessionMin, expected) => {
  const fitted = fitToSessionLength([squats, curls, balance], sessionMin);

  expect(Object.fromEntries(fitted.map(({ code, targetSets }) => [code, targetSets]))).toEqual(
    expected,
  );
});

test('removes a set from the main lift that has the most', () => {
  const presses = { ...squats, code: 'benchPress', targetSets: 3 };

  expect(fitToSessionLength([squats, presses], 16)).toEqual([
    { ...squats, targetSets: 3 },
    presses,
  ]);
});
