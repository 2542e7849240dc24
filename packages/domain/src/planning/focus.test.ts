import { expect, test } from 'vitest';
import { buildAssessmentResult } from '../../../../test/support/records/assessment.ts';
import {
  buildBlock,
  buildMemberFromRecords,
  buildWeekPlanInput,
  listChangeReasons,
  listPlanExercises,
  planNextWeek,
  sumPlannedMinutes,
  type TestMember,
} from '../../../../test/support/records/planning.ts';
import type { AssessmentResult } from '../assessment/index.ts';
import { sumValues } from '../common/index.ts';
import { findFocusWork, type PlanDraft, planWeek } from './index.ts';

const STIFF_ANKLE = { testCode: 'kneeToWall', rawValue: 5, score: 5 } as const;
const WEAK_ARMS = { testCode: 'armCurl', rawValue: 8, sex: 'female', age: 62, score: 5 } as const;

function buildTestedMember(result: Partial<AssessmentResult>, answers: Partial<TestMember> = {}) {
  return buildMemberFromRecords({ results: [buildAssessmentResult(result)] }, answers);
}

function planAfterTest(result: Partial<AssessmentResult>, answers: Partial<TestMember> = {}) {
  return planWeek(buildWeekPlanInput(buildTestedMember(result, answers)));
}

function countSets(plan: PlanDraft, code: string) {
  return sumValues(listPlanExercises(plan), (exercise) =>
    exercise.code === code ? exercise.targetSets : 0,
  );
}

test.each([
  ['kneeToWall', 'ankleRock'],
  ['sitAndReach', 'hamstringStretch'],
] as const)('a low %s score adds %s', (testCode, code) => {
  const plan = planAfterTest({ testCode, rawValue: 5, score: 5 });

  expect(findFocusWork(plan, 'flexibility')).toEqual({
    domain: 'flexibility',
    code,
    weeklyCount: 3,
  });
});

test.each([
  [2, 9],
  [45, 6],
  [85, 0],
])('an ankle score of %i gives %i weekly sets of ankle work', (score, expected) => {
  expect(countSets(planAfterTest({ ...STIFF_ANKLE, score }), 'ankleRock')).toBe(expected);
});

test.each([
  [2, 30],
  [45, 27],
  [85, 15],
])('a cardio score of %i gives %i weekly minutes of cardio', (score, expected) => {
  const plan = planAfterTest({ testCode: 'restingHeartRate', rawValue: 80, score });

  expect(sumPlannedMinutes(plan, 'cardio')).toBe(expected);
});

test('a focus on a planned lift adds sets to it', () => {
  const plan = planAfterTest(
    { testCode: 'sitToStand1Min', score: 5 },
    { equipment: [], goalPath: 'health' },
  );

  expect(countSets(plan, 'chairSitToStand')).toBe(12);
});

test('a chosen focus replaces the one from the test results', () => {
  const member = buildTestedMember(STIFF_ANKLE);
  const latestPlan = planWeek(buildWeekPlanInput(member));

  const plan = planWeek(
    buildWeekPlanInput(member, { latestPlan, block: buildBlock({ chosenDomains: ['balance'] }) }),
  );

  expect(listChangeReasons(plan)).toContain('Your focus is now balance, as you chose.');
});

test.each([
  [7, 'balance'],
  [8, 'flexibility'],
])('after week %i, a chosen focus on balance becomes %s', (weekNumber, domain) => {
  const member = buildTestedMember(STIFF_ANKLE);
  const block = buildBlock({ weekNumber, chosenDomains: ['balance'] });

  const plan = planNextWeek(planWeek(buildWeekPlanInput(member, { block })), member);

  expect(plan.focusWork).toMatchObject([{ domain }]);
});

const FOUR_DAYS = ['monday', 'tuesday', 'thursday', 'friday'] as const;

test('a loaded focus lift is added only to the days that train its half of the body', () => {
  const plan = planAfterTest(WEAK_ARMS, { trainingWeekdays: [...FOUR_DAYS] });

  expect(findFocusWork(plan, 'strength')?.weeklyCount).toBe(2);
});

test('a bodyweight focus lift has its advised three days in a split', () => {
  const plan = planAfterTest(
    { testCode: 'sitToStand1Min', score: 5 },
    { trainingWeekdays: [...FOUR_DAYS] },
  );

  expect(findFocusWork(plan, 'functional')?.weeklyCount).toBe(3);
});

test.each([
  [2, 'knees', 'female', 'wallPushUp'],
  [6, 'knees', 'female', 'inclinePushUp'],
  [4, 'toes', 'male', 'kneePushUp'],
  [12, 'toes', 'male', 'pushUp'],
] as const)(
  'a low score with %i push-ups from the %s (%s) starts on %s',
  (rawValue, variant, sex, code) => {
    const plan = planAfterTest({ testCode: 'pushUp', rawValue, variant, sex, score: 10 });

    expect(findFocusWork(plan, 'strength')?.code).toBe(code);
  },
);

test('a push-up test does not raise the starting variant of a flagged member', () => {
  const plan = planAfterTest(
    { testCode: 'pushUp', rawValue: 12, variant: 'toes', score: 10 },
    { screeningFlags: ['fall'] },
  );

  expect(findFocusWork(plan, 'strength')?.code).toBe('wallPushUp');
});

test('an accessory that a focus adds sets to has the priority of the focus', () => {
  const plan = planAfterTest(WEAK_ARMS, {
    goalPath: 'muscleGain',
    sessionMin: 75,
    trainingWeekdays: [...FOUR_DAYS],
  });

  expect(listPlanExercises(plan).find(({ code }) => code === 'dumbbellCurl')).toMatchObject({
    role: 'focus',
    targetSets: 5,
  });
});
