import { expect, test } from 'vitest';
import { buildSessionExercise } from '../../../../test/support/records/workout.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { describeWorkoutSize, nameAdaptedWorkout } from './descriptions.ts';

test.each([
  ['Lower body A', 'backSquat', 'soreLegs', 'Upper body'],
  ['Push A', 'benchPress', 'soreLegs', 'Push A'],
  ['Push A', 'benchPress', 'cold', 'Gentle mobility'],
  ['Lower body A', 'backSquat', 'atHome', 'Lower body A'],
] as const)('%s with %s after the %s check-in is named %s', (name, code, checkIn, expected) => {
  const workout = { name, exercises: [buildSessionExercise({ code })] };

  expect(nameAdaptedWorkout(workout, [checkIn], BUILT_IN_CATALOG)).toBe(expected);
});

test('describes the size of a workout in whole minutes', () => {
  const workout = { name: 'Lower body A', exercises: [buildSessionExercise()] };

  expect(describeWorkoutSize(workout)).toBe('1 exercise · 3 sets · about 8 min');
});
