import { expect, test } from 'vitest';
import { buildMember } from '../../../../test/support/records/planning.ts';
import { buildSessionExercise } from '../../../../test/support/records/workout.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { describeIntensity, describeWorkoutSize, nameAdaptedWorkout } from './descriptions.ts';
import { decideIntensity } from './intensity.ts';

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

test.each([
  ['nothing', {}, 'you had more to give'],
  ['a tired check-in', { checkIns: ['tired'] }, 'you’re tired'],
  ['a cold', { checkIns: ['cold'] }, 'you have a cold'],
  ['an injury', { screening: buildMember({ screeningFlags: ['injury'] }) }, 'moderate at most'],
] as const)('an easy workout followed by %s explains the intensity', (_cause, input, expected) => {
  const lastEffort = { meanRpe: 6, elapsedHours: 48 };
  const defaults = { recoveryIntensity: null, screening: buildMember(), checkIns: [] };
  const decision = decideIntensity({ ...defaults, lastEffort, ...input });

  expect(describeIntensity({ ...decision, recovery: null, lastEffort }).summary).toBe(expected);
});
