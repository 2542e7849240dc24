import { expect, test } from 'vitest';
import { buildPerformance, prescribeLift } from '../../../../test/support/load-context.ts';
import { buildOwnExercise } from '../../../../test/support/records/own-training.ts';
import { buildMember } from '../../../../test/support/records/planning.ts';
import { buildSetLog } from '../../../../test/support/records/workout.ts';
import { buildAiPlanRequest } from '../ai/index.ts';
import {
  findExerciseRestriction,
  hasEffortCeiling,
  isExerciseExcluded,
} from '../screening/index.ts';
import { convertOwnExercise, createMemberCatalog, findExerciseByName } from './index.ts';

test.each([
  [{ muscles: ['quadriceps'] }, { targetKg: 60 }, { targetKg: 65, targetReps: 8 }],
  [{ muscles: ['chest'] }, { targetKg: 60 }, { targetKg: 62.5, targetReps: 8 }],
  [{ kind: 'bodyweight' }, { targetKg: 0 }, { targetKg: 0, targetReps: 9 }],
  [{ kind: 'timed' }, { targetKg: 0, targetReps: 40 }, { targetKg: 0, targetReps: 45 }],
])('an own exercise with %o progresses from %o to %o', (fields, performed, expected) => {
  const exercise = buildOwnExercise(fields as object);
  const workouts = [buildPerformance({ code: exercise.id, ...performed })];
  const catalog = createMemberCatalog([exercise]);

  expect(prescribeLift({ code: exercise.id }, { catalog, workouts })).toMatchObject(expected);
});

test('an archived exercise is not listed', () => {
  const { exercises } = createMemberCatalog([buildOwnExercise({ isArchived: true })]);

  expect(exercises.filter(({ isOwn }) => isOwn)).toEqual([]);
});

test('an archived exercise keeps its name in records', () => {
  const exercise = buildOwnExercise({ isArchived: true });

  expect(createMemberCatalog([exercise]).getExercise(exercise.id).name).toBe('Belt squat');
});

test('a muscle of a newer release is ignored', () => {
  const exercise = buildOwnExercise({ muscles: ['neck' as never, 'traps'] });

  expect(convertOwnExercise(exercise).muscles).toEqual(['traps']);
});

test('pregnancy excludes an own exercise', () => {
  const { limits } = buildMember({ screeningFlags: ['pregnancy'], pregnancyTrimester: 2 });

  expect(isExerciseExcluded(limits, convertOwnExercise(buildOwnExercise()))).toBe(true);
});

test('a fall restricts an own exercise', () => {
  const { limits } = buildMember({ hasRecentFall: true });

  expect(findExerciseRestriction(limits, convertOwnExercise(buildOwnExercise()))).toBe(
    'We can’t check that your own exercise suits your health answers.',
  );
});

test.each([
  ['ankle', true],
  ['lowerBack', true],
  ['elbow', false],
] as const)('with an injured %s, the ceiling of an own leg machine is %s', (area, expected) => {
  const { limits } = buildMember({ screeningFlags: ['injury'], injuredAreas: [area] });

  expect(hasEffortCeiling(limits, convertOwnExercise(buildOwnExercise()))).toBe(expected);
});

test('the AI request omits the sets of an own exercise', () => {
  const sets = [buildSetLog({ exerciseCode: buildOwnExercise().id })];

  expect(buildAiPlanRequest(buildMember(), sets).recentActivity).toEqual([]);
});

test('a name matches regardless of case, spaces and hyphens', () => {
  expect(findExerciseByName(createMemberCatalog([]).exercises, ' PUSH up')?.code).toBe('pushUp');
});
