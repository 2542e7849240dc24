import { expect, test } from 'vitest';
import { buildSessionExercise } from '../../../../test/support/records/workout.ts';
import { estimateWorkoutSeconds } from './duration.ts';

const targets = { targetSets: 4, targetReps: 15, restSeconds: 60 };

test('counts both sides of a one-sided exercise', () => {
  const lunges = buildSessionExercise({ code: 'reverseLunge', ...targets });

  expect(estimateWorkoutSeconds([lunges])).toBe(615);
});

test('counts one rest for each round of a superset, and the transitions within it', () => {
  const superset = ['pushUp', 'doorwayRow'].map((code) =>
    buildSessionExercise({ code, ...targets, supersetNo: 1 }),
  );

  expect(estimateWorkoutSeconds(superset)).toBe(675);
});
