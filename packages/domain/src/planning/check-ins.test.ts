import { expect, test } from 'vitest';
import { buildMember } from '../../../../test/support/records/planning.ts';
import { buildSessionExercise } from '../../../../test/support/records/workout.ts';
import type { CheckIn } from '../training-records/index.ts';
import { applyCheckInsToExercises, type Member } from './index.ts';

const exercises = ['backSquat', 'benchPress', 'barbellRow'].map((code) =>
  buildSessionExercise({ code }),
);

function adaptCodes(
  checkIns: CheckIn[],
  member: Partial<Member> = {},
  completedCodes: string[] = [],
) {
  return applyCheckInsToExercises(exercises, checkIns, buildMember(member), completedCodes).map(
    ({ code }) => code,
  );
}

test('swaps to the home equipment at home', () => {
  expect(adaptCodes(['atHome'], { homeEquipment: ['dumbbells'] })).toEqual([
    'gobletSquat',
    'dumbbellFloorPress',
    'dumbbellRow',
  ]);
});

test('swaps to bodyweight in a home without equipment', () => {
  expect(adaptCodes(['atHome'])).toEqual(['bodyweightSquat', 'kneePushUp', 'doorwayRow']);
});

test('gives full push-ups at home to a member who bench-presses', () => {
  expect(adaptCodes(['atHome'], { recentCodes: ['benchPress'] })).toContain('pushUp');
});

test('replaces leg work with a new upper-body movement for sore legs', () => {
  expect(adaptCodes(['soreLegs'])).toEqual(['overheadPress', 'benchPress', 'barbellRow']);
});

test('never chooses a completed exercise as a replacement', () => {
  expect(adaptCodes(['soreLegs'], {}, ['overheadPress'])).toEqual([
    'latPulldown',
    'benchPress',
    'barbellRow',
  ]);
});

test('switches to mobility for a cold', () => {
  expect(adaptCodes(['cold'])).toEqual([
    'armCircles',
    'catCow',
    'hipFlexorStretch',
    'hamstringStretch',
  ]);
});

test('keeps the exercises of a tired member', () => {
  expect(adaptCodes(['tired'])).toEqual(['backSquat', 'benchPress', 'barbellRow']);
});

test('replaces a supine lift that was planned before a pregnancy was reported', () => {
  expect(adaptCodes([], { screeningFlags: ['pregnancy'] })).toEqual([
    'backSquat',
    'cableChestPress',
    'barbellRow',
  ]);
});
