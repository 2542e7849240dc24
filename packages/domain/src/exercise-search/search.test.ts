import { expect, test } from 'vitest';
import { EXERCISES, getExercise } from '../exercises/index.ts';
import { searchExercises } from './search.ts';

function searchNames(query: string, exercises = EXERCISES) {
  return searchExercises(exercises, query).map((exercise) => exercise.name);
}

function buildOwnExercise(name: string) {
  return { ...getExercise('legPress'), code: 'own', name };
}

test('every exercise is the first result for its own name', () => {
  const names = EXERCISES.map((exercise) => exercise.name);

  expect(names.map((name) => searchNames(name)[0])).toEqual(names);
});

test.each([
  ['pushup', 'Push-up'],
  ['  PUSH   UPS ', 'Push-up'],
  ['press-ups', 'Push-up'],
  ['pullups', 'Pull-up'],
  ['dead lift', 'Deadlift'],
  ['lat pull down', 'Lat pulldown'],
  ['kettle bell swing', 'Kettlebell swing'],
  ['rdl', 'Romanian deadlift'],
  ['db curls', 'Dumbbell curl'],
  ['dumbell row', 'Dumbbell row'],
  ['goblet sqaut', 'Goblet squat'],
  ['bulg', 'Bulgarian split squat'],
  ['press bench', 'Bench press'],
  ['squat', 'Back squat'],
  ['running', 'Easy run'],
  ['jog', 'Easy run'],
  ['walking', 'Brisk walk'],
  ['rowing', 'Rowing machine'],
  ['bike', 'Exercise bike'],
  ['cycling', 'Exercise bike'],
  ['ohp', 'Overhead press'],
  ['db rdl', 'Dumbbell deadlift'],
  ['incline db press', 'Incline dumbbell press'],
  ['pec deck', 'Machine chest fly'],
  ['skullcrushers', 'Skull crusher'],
  ['one arm db row', 'Single-arm dumbbell row'],
  ['leg ext', 'Leg extension'],
  ['glute drive', 'Machine hip thrust'],
  ['smith ohp', 'Smith machine shoulder press'],
  ['rope curl', 'Cable hammer curl'],
  ['crunches', 'Crunch'],
  ['kegels', 'Pelvic floor squeeze'],
  ["captain's chair", 'Dip-bar knee raise'],
])('the first result for "%s" is %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test.each([
  ['hamstrings', 'Romanian deadlift'],
  ['quadriceps', 'Leg extension'],
  ['quads', 'Leg press'],
  ['inner thighs', 'Hip adduction'],
  ['rear delts', 'Face pull'],
  ['abs', 'Plank'],
  ['cable', 'Face pull'],
  ['cardio', 'Brisk walk'],
])('the keyword "%s" matches %s', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

test('a correctly spelled word does not match similar words', () => {
  expect(searchNames('row')).not.toContain('Cat-cow');
});

test.each(['swimming', 'приседания'])('"%s" matches nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test.each(['', '  ', '(*'])('"%s" has no words and keeps the list unchanged', (query) => {
  expect(searchExercises(EXERCISES, query)).toEqual(EXERCISES);
});

test('results are limited to the given exercises', () => {
  const exercises = [getExercise('gobletSquat'), getExercise('plank')];

  expect(searchNames('squat', exercises)).toEqual(['Goblet squat']);
});

test.each([
  ['pendulum', 'Pendulum squat'],
  ['developpe', 'Développé couché'],
  ['dumbbell thruster', 'DB thruster'],
  ['жим', 'Жим ногами'],
])('"%s" matches an own exercise named %s', (query, name) => {
  expect(searchNames(query, [...EXERCISES, buildOwnExercise(name)])).toEqual([name]);
});

test('a renamed exercise does not match its earlier name', () => {
  searchNames('sled', [buildOwnExercise('Sled push')]);

  expect(searchNames('sled', [buildOwnExercise('Prowler')])).toEqual([]);
});
