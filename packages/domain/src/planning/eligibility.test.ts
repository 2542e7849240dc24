import { expect, test } from 'vitest';
import { buildTrainee } from '../../../../test/support/records/planning.ts';
import { getExercise } from '../exercises/index.ts';
import { isExerciseAllowed, isExerciseSuitable, listAlternatives, type Trainee } from './index.ts';

function listAlternativeCodes(code: string, trainee: Partial<Trainee> = {}) {
  return listAlternatives(getExercise(code), buildTrainee(trainee)).map(
    (exercise) => exercise.code,
  );
}

test('lists the alternatives of the same pattern before related ones', () => {
  expect(listAlternativeCodes('barbellRow', { equipment: ['bands'] })).toEqual([
    'bandRow',
    'doorwayRow',
    'bandPulldown',
    'bentOverYRaise',
  ]);
});

test('lists only the same muscle for an isolation lift', () => {
  expect(listAlternativeCodes('dumbbellCurl')).toEqual(['bandCurl']);
});

test('requires every item of equipment', () => {
  expect(
    isExerciseAllowed(getExercise('benchPress'), buildTrainee({ equipment: ['barbell'] })),
  ).toBe(false);
});

test('lets an older adult choose an exercise with a fall risk', () => {
  expect(isExerciseAllowed(getExercise('pullUp'), buildTrainee({ age: 72 }))).toBe(true);
});

test('does not prescribe an exercise with a fall risk to an older adult', () => {
  expect(isExerciseSuitable(getExercise('pullUp'), buildTrainee({ age: 72 }))).toBe(false);
});
