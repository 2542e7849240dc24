import { expect, test } from 'vitest';
import { EXERCISES, getExercise } from '../exercises/index.ts';
import type { Equipment } from '../profile/index.ts';
import { type ExerciseFilter, filterExercises, formatExerciseSubtitle } from './filters.ts';

function listNames(filter: Partial<ExerciseFilter>, ownedEquipment: Equipment[] = []) {
  const exercises = filterExercises({ category: null, equipment: null, ...filter }, ownedEquipment);
  return exercises.map((exercise) => exercise.name);
}

test('an empty filter matches the whole catalog', () => {
  expect(listNames({})).toHaveLength(EXERCISES.length);
});

test('a category lists its exercises alphabetically', () => {
  expect(listNames({ category: 'core' }).slice(0, 3)).toEqual([
    'Ab wheel rollout',
    'Bird dog',
    'Cable crunch',
  ]);
});

test('a cardio exercise is not in the category of its muscles', () => {
  expect(listNames({ category: 'legs' })).not.toContain('Easy run');
});

test('an exercise must match both the category and the equipment', () => {
  expect(listNames({ category: 'arms', equipment: 'bands' })).toEqual(['Band curl']);
});

test('the bodyweight filter excludes an exercise that needs a pull-up bar', () => {
  expect(listNames({ equipment: 'bodyweight' })).not.toContain('Pull-up');
});

test.each<[Equipment[], boolean]>([
  [['dumbbells'], false],
  [['dumbbells', 'bench'], true],
])('with %j owned, the dumbbell bench press is listed: %s', (ownedEquipment, isListed) => {
  const names = listNames({ equipment: 'owned' }, ownedEquipment);

  expect(names.includes('Dumbbell bench press')).toBe(isListed);
});

test.each([
  ['dumbbellBenchPress', 'Chest · Dumbbells · Bench'],
  ['briskWalk', 'Cardio · Bodyweight'],
])('the subtitle of %s is "%s"', (code, expectedSubtitle) => {
  expect(formatExerciseSubtitle(getExercise(code))).toBe(expectedSubtitle);
});
