import { expect, test } from 'vitest';
import { buildPerformance } from '../../../../test/support/load-context.ts';
import {
  buildBlock,
  buildMemberFromRecords,
  buildWeekPlanInput,
  listChangeReasons,
  listPlanWorkouts,
  planNextWeek,
  type TestMember,
} from '../../../../test/support/records/planning.ts';
import { planWeek } from './index.ts';

const LIFT_CODES = ['chairSitToStand', 'wallPushUp', 'doorwayRow', 'hipHinge'];
const block = buildBlock({ weekNumber: 5, chosenDomains: ['balance'] });

/** Builds a 74-year-old with 20 minutes and no equipment, whose lifts last had `targetReps`. */
function buildOlderMember(targetReps: number, answers: Partial<TestMember> = {}) {
  const workouts = LIFT_CODES.map((code) =>
    buildPerformance({ code, targetReps, targetKg: 0 }, { date: '2027-01-01' }),
  );
  return buildMemberFromRecords(
    { workouts },
    { age: 74, goalPath: 'health', equipment: [], sessionMin: 20, ...answers },
  );
}

function planPeakWeek(targetReps: number, answers: Partial<TestMember> = {}) {
  return planWeek(buildWeekPlanInput(buildOlderMember(targetReps, answers), { block }));
}

function planMonday(targetReps: number, answers: Partial<TestMember> = {}) {
  return listPlanWorkouts(planPeakWeek(targetReps, answers))[0]!.exercises;
}

test.each([
  [12, [3, 3, 3, 3]],
  [16, [3, 3, 3, 2]],
  [22, [3, 2, 2, 2]],
])('at %i reps, the main lifts of a short workout have %j sets', (targetReps, expected) => {
  const mainLifts = planMonday(targetReps).filter(({ role }) => role === 'main');

  expect(mainLifts.map(({ targetSets }) => targetSets)).toEqual(expected);
});

test('a balance focus keeps its sets when the lifts have grown to 22 reps', () => {
  expect(planMonday(22).at(-1)).toMatchObject({ code: 'tandemStand', targetSets: 3 });
});

test('bodyweight main lifts form a superset before they lose a set', () => {
  const superset = planMonday(16).filter(({ supersetNo }) => supersetNo === 1);

  expect(superset.map(({ code }) => code)).toEqual(LIFT_CODES);
});

test.each<[string, Partial<TestMember>]>([
  ['enough time', { sessionMin: 60 }],
  ['loaded lifts', { equipment: ['dumbbells'] }],
  ['a screening flag', { screeningFlags: ['fall'] }],
])('a workout with %s has no superset', (_case, answers) => {
  expect(planMonday(16, answers).filter(({ supersetNo }) => supersetNo)).toEqual([]);
});

test('the plan gives the reason when longer sets change their number', () => {
  const plan = planNextWeek(planPeakWeek(12), buildOlderMember(22));

  expect(listChangeReasons(plan)).toEqual([
    'The number of sets has changed, so that your current reps and cardio fit 20 minutes.',
  ]);
});

test('the plan gives the reason for a new superset', () => {
  const member = buildOlderMember(12);
  const thirdWeek = planWeek(buildWeekPlanInput(member, { block: { ...block, weekNumber: 3 } }));

  expect(listChangeReasons(planNextWeek(thirdWeek, member))).toContain(
    'To fit 20 minutes, bodyweight lifts form a superset: one set of each, then a rest.',
  );
});
