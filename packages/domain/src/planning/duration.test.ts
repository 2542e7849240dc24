import { expect, test } from 'vitest';
import { buildSessionExercise } from '../../../../test/support/records/workout.ts';
import { estimateWorkoutSeconds, fitToSessionLength } from './duration.ts';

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

test('counts both sides of a one-sided exercise', () => {
  expect(estimateWorkoutSeconds([lunges])).toBe(615);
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
