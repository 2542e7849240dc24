import { expect, test } from 'vitest';
import {
  buildBlock,
  buildMember,
  buildWeekPlanInput,
  listPlanCodes,
  listPlanWorkouts,
} from '../../../../test/support/records/planning.ts';
import { buildSetLog } from '../../../../test/support/records/workout.ts';
import { estimateWorkoutSeconds, type Member } from '../planning/index.ts';
import { buildAiPlanRequest, buildValidAiPlanSchema, planWeekWithAi } from './index.ts';

const BARBELL_CODES = ['backSquat', 'benchPress', 'barbellRow', 'deadlift'];
const ANKLE_AREA = {
  domain: 'flexibility',
  score: 5,
  exerciseCodes: ['ankleRock'],
  weeklyCount: 4,
} as const;
const member = buildMember({
  trainingWeekdays: ['monday', 'thursday'],
  equipment: ['barbell', 'bench'],
});

function buildAiPlan(...workouts: string[][]) {
  return { workouts: workouts.map((exerciseCodes) => ({ exerciseCodes })) };
}

function planBarbellWeek(overrides: Partial<Member>) {
  return planWeekWithAi(
    buildWeekPlanInput({ ...member, ...overrides }),
    buildAiPlan(BARBELL_CODES, BARBELL_CODES),
  );
}

test('a request has preferences and activity, but no age, screening or test result', () => {
  const screenedMember: Member = {
    ...member,
    screeningFlags: ['pregnancy'],
    medications: [{ rxcui: null, name: 'semaglutide', classes: ['glp1'] }],
    priorityAreas: [ANKLE_AREA],
  };
  const sets = [
    buildSetLog({ kind: 'warmUp' }),
    buildSetLog({ kg: 60, rpe: 7 }),
    buildSetLog({ kg: 65, rpe: 8 }),
  ];

  expect(buildAiPlanRequest(screenedMember, sets)).toEqual({
    goalPath: 'general',
    equipment: ['barbell', 'bench'],
    sessionMin: 45,
    workoutCount: 2,
    recentActivity: [{ code: 'backSquat', setCount: 2, heaviestKg: 65, meanRpe: 7.5 }],
  });
});

test.each([
  ['workouts must have 2 entries, got 1', []],
  ['exercise moonWalk is not available', [[...BARBELL_CODES, 'moonWalk']]],
  ['exercise latPulldown is not available', [[...BARBELL_CODES, 'latPulldown']]],
  ['exerciseCodes must be unique', [[...BARBELL_CODES, 'deadlift']]],
  ['each workout must have a multi-joint lift', [['plank', 'birdDog', 'calfRaise']]],
  ['chest must be in 2 workouts, got 1', [['backSquat', 'barbellRow', 'deadlift']]],
])('validation reports "%s"', (expected, otherWorkouts) => {
  const schema = buildValidAiPlanSchema(buildAiPlanRequest(member, []));

  expect(
    schema.safeParse(buildAiPlan(BARBELL_CODES, ...otherWorkouts)).error?.issues[0]?.message,
  ).toBe(expected);
});

test('the planner names the workouts of an AI plan', () => {
  expect(listPlanWorkouts(planBarbellWeek({})).map(({ name }) => name)).toEqual([
    'Full body A',
    'Full body B',
  ]);
});

test('a supine lift of an AI plan is replaced in pregnancy', () => {
  expect(listPlanCodes(planBarbellWeek({ screeningFlags: ['pregnancy'] }))).not.toContain(
    'benchPress',
  );
});

test('a screening flag sets the reps of an AI plan', () => {
  const [workout] = listPlanWorkouts(
    planBarbellWeek({ goalPath: 'sport', screeningFlags: ['injury'] }),
  );

  expect(workout!.exercises).toContainEqual(
    expect.objectContaining({ code: 'backSquat', targetReps: 12 }),
  );
});

test('an AI plan fits the session length', () => {
  const [workout] = listPlanWorkouts(planBarbellWeek({ sessionMin: 20 }));

  expect(estimateWorkoutSeconds(workout!.exercises)).toBeLessThanOrEqual(1200);
});

test('advanced lifts of an AI plan are replaced for an older adult', () => {
  const codes = ['bulgarianSplitSquat', 'pushUp', 'doorwayRow', 'singleLegGluteBridge'];
  const input = buildWeekPlanInput({ age: 72, equipment: [], trainingWeekdays: ['monday'] });

  expect(listPlanCodes(planWeekWithAi(input, buildAiPlan(codes))).slice(0, 4)).toEqual([
    'chairSitToStand',
    'wallPushUp',
    'doorwayRow',
    'hipHinge',
  ]);
});

test('an AI plan has the focus work of the member', () => {
  expect(listPlanCodes(planBarbellWeek({ priorityAreas: [ANKLE_AREA] }))).toContain('ankleRock');
});

test('an AI plan keeps the block of the plan that it replaces', () => {
  const block = buildBlock({ number: 2, weekNumber: 5 });
  const latestPlan = { ...planBarbellWeek({}), block };

  const plan = planWeekWithAi(
    buildWeekPlanInput(member, { latestPlan }),
    buildAiPlan(BARBELL_CODES, BARBELL_CODES),
  );

  expect(plan.block).toEqual(block);
});

test('three full-body workouts of an AI plan are split on consecutive days', () => {
  const input = buildWeekPlanInput({ trainingWeekdays: ['friday', 'saturday', 'sunday'] });

  const plan = planWeekWithAi(input, buildAiPlan(BARBELL_CODES, BARBELL_CODES, BARBELL_CODES));

  expect(listPlanWorkouts(plan).map(({ name }) => name)).toEqual([
    'Lower body A',
    'Upper body A',
    'Full body A',
  ]);
});
