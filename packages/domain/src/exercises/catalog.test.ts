import { expect, test } from 'vitest';
import { EQUIPMENT } from '../profile/index.ts';
import { EXERCISES, findExercise, getExercise } from './catalog.ts';

test('has a unique code for each exercise', () => {
  const codes = EXERCISES.map((exercise) => exercise.code);

  expect(new Set(codes).size).toBe(codes.length);
});

test('has a target range exactly for the exercises without an external load', () => {
  const mismatches = EXERCISES.filter(
    (exercise) => (exercise.loadType === 'none') !== (exercise.targetRange !== undefined),
  );

  expect(mismatches).toEqual([]);
});

test.each(['easierCode', 'harderCode'] as const)('ends every %s chain without a cycle', (link) => {
  for (const exercise of EXERCISES) {
    const visitedCodes = [exercise.code];
    for (let code = exercise[link]; code; code = getExercise(code)[link]) {
      expect(visitedCodes).not.toContain(code);
      visitedCodes.push(code);
    }
  }
});

test('gives every barbell lift a dumbbell lift as its easier variant', () => {
  const barbellLifts = EXERCISES.filter((exercise) => exercise.loadType === 'barbell');

  for (const lift of barbellLifts) {
    expect(findExercise(lift.easierCode ?? '')?.equipment).toContain('dumbbells');
  }
});

test('links only to variants that are in the catalog', () => {
  const codes = EXERCISES.flatMap(({ easierCode, harderCode }) => [easierCode, harderCode]);

  expect(codes.filter((code) => code && !findExercise(code))).toEqual([]);
});

test.each(EQUIPMENT)('has an exercise for the equipment %s', (item) => {
  expect(EXERCISES.flatMap((exercise) => exercise.equipment)).toContain(item);
});

test('accepts added load or assistance only without an external load', () => {
  const loadTypes = EXERCISES.filter(
    (exercise) => exercise.acceptsAddedLoad || exercise.acceptsAssistance,
  ).map((exercise) => exercise.loadType);

  expect(new Set(loadTypes)).toEqual(new Set(['none']));
});

test('lists the knee and the ankle as stressed by every jump', () => {
  for (const jump of EXERCISES.filter((exercise) => exercise.isJumping)) {
    expect(jump.stressedAreas).toEqual(expect.arrayContaining(['knee', 'ankle']));
  }
});

test('names the placeholder of an unknown exercise after its code', () => {
  expect(getExercise('heavySledPush').name).toBe('Heavy sled push');
});
