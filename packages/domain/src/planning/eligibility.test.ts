import { expect, test } from 'vitest';
import { buildMember } from '../../../../test/support/records/planning.ts';
import { getExercise } from '../exercises/index.ts';
import { isExerciseAllowed, isExerciseSuitable, listAlternatives, type Member } from './index.ts';

function listAlternativeCodes(code: string, member: Partial<Member> = {}) {
  return listAlternatives(getExercise(code), buildMember(member)).map((exercise) => exercise.code);
}

test('lists the alternatives of the same pattern before related ones', () => {
  expect(listAlternativeCodes('barbellRow', { equipment: ['bands'] })).toEqual([
    'bandRow',
    'doorwayRow',
    'invertedRow',
    'bandPulldown',
    'bentOverYRaise',
  ]);
});

test('lists only the same muscle for an isolation lift', () => {
  expect(listAlternativeCodes('dumbbellCurl', { equipment: ['bands'] })).toEqual(['bandCurl']);
});

test('requires every item of equipment', () => {
  expect(
    isExerciseAllowed(getExercise('benchPress'), buildMember({ equipment: ['barbell'] })),
  ).toBe(false);
});

test('lets an older adult choose an exercise with a fall risk', () => {
  expect(isExerciseAllowed(getExercise('pullUp'), buildMember({ age: 72 }))).toBe(true);
});

test('does not prescribe an exercise with a fall risk to an older adult', () => {
  expect(isExerciseSuitable(getExercise('pullUp'), buildMember({ age: 72 }))).toBe(false);
});
