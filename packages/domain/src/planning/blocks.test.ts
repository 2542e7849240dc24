import { expect, test } from 'vitest';
import {
  buildBlock,
  buildMemberFromRecords,
  buildPlan,
  buildWeekPlanInput,
  listChangeReasons,
  listPlanCodes,
  listPlanExercises,
  listPlanWorkouts,
  planNextWeek,
  planWeeks,
} from '../../../../test/support/records/planning.ts';
import { buildFinishedWorkout } from '../../../../test/support/records/workout.ts';
import { suggestTrainingWeekdays } from '../profile/index.ts';
import {
  capIntensity,
  getBlock,
  getEasierWeekStart,
  getWorkoutKey,
  type PlanDraft,
  planWeek,
  startNextBlock,
} from './index.ts';

const lifter = { goalPath: 'muscleGain', sessionMin: 75 } as const;
const plans = planWeeks(9, lifter);
const [firstWeek, thirdWeek, fourthWeek, easierWeek, ninthWeek] = [0, 2, 3, 7, 8].map(
  (index) => plans[index]!,
);

function listCodes(plan: PlanDraft, role: string) {
  return listPlanExercises(plan)
    .filter((exercise) => exercise.role === role)
    .map(({ code }) => code);
}

test('a block has eight weeks', () => {
  expect(plans.map((plan) => getBlock(plan).weekNumber)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 1]);
});

test('a week without training is repeated, with its reason', () => {
  const plan = planWeek(buildWeekPlanInput(lifter, { today: '2027-01-25', latestPlan: thirdWeek }));

  expect(listChangeReasons(plan)).toEqual([
    'This is week 3 again, because a block counts only the weeks you train.',
  ]);
});

test('a block continues after months away', () => {
  const sessions = [buildFinishedWorkout({ date: '2027-01-18' }).session];

  const plan = planWeek(
    buildWeekPlanInput(lifter, { today: '2027-06-07', latestPlan: thirdWeek, sessions }),
  );

  expect(getBlock(plan)).toMatchObject({ number: 1, weekNumber: 4 });
});

test('replanning a week does not advance the block', () => {
  const sessions = [buildFinishedWorkout({ date: '2027-01-18' }).session];

  const plan = planWeek(
    buildWeekPlanInput(lifter, { today: '2027-01-20', latestPlan: thirdWeek, sessions }),
  );

  expect(getBlock(plan).weekNumber).toBe(3);
});

test('a plan that was stored without a block is followed by the first week', () => {
  expect(getBlock(planNextWeek(buildPlan()))).toMatchObject({ number: 1, weekNumber: 1 });
});

test('only the eighth week has low intensity', () => {
  const { member } = buildWeekPlanInput(lifter);

  expect(plans.slice(6).map((plan) => capIntensity('high', member, plan))).toEqual([
    'high',
    'low',
    'high',
  ]);
});

test('the third week expects the easier week five weeks later', () => {
  expect(getEasierWeekStart(thirdWeek!)).toBe('2027-02-22');
});

test('skipping the easier week replaces its reason with that of a new block', () => {
  const block = startNextBlock(getBlock(easierWeek!));

  const plan = planWeek(
    buildWeekPlanInput(lifter, { today: '2027-02-22', latestPlan: easierWeek, block }),
  );

  expect(listChangeReasons(plan)).toEqual([
    'A new block starts at your usual targets, with the same main lifts and new smaller exercises where you have the choice.',
  ]);
});

function countSquatSets(plan: PlanDraft) {
  return listPlanExercises(plan).find(({ code }) => code === 'backSquat')?.targetSets;
}

test('a beginner’s main lift has one more set in weeks 4 to 7 of the first block', () => {
  expect(plans.slice(0, 8).map(countSquatSets)).toEqual([4, 4, 4, 5, 5, 5, 5, 4]);
});

test('a main lift has one more set in weeks 2 to 7 of a later block', () => {
  expect(planWeeks(16, lifter).slice(8).map(countSquatSets)).toEqual([4, 5, 5, 5, 5, 5, 5, 4]);
});

test('an experienced lifter’s main lift has one more set from week 2 of the first block', () => {
  const weeks = planWeeks(2, { ...lifter, trainingExperience: 'intermediate' });

  expect(weeks.map(countSquatSets)).toEqual([4, 5]);
});

test.each([
  ['latPulldown', 'a main lift’s muscle', 4],
  ['overheadPress', 'another muscle', 3],
  ['dumbbellCurl', 'one joint', 3],
])('in a peak week, the accessory %s for %s has %i sets', (code, _case, expected) => {
  const member = { ...lifter, trainingWeekdays: suggestTrainingWeekdays(4) };

  const plan = planWeek(buildWeekPlanInput(member, { block: buildBlock({ weekNumber: 4 }) }));

  expect(listPlanExercises(plan).find((lift) => lift.code === code)?.targetSets).toBe(expected);
});

test('the added set removes no accessory', () => {
  expect(listCodes(fourthWeek!, 'accessory')).toEqual(listCodes(firstWeek!, 'accessory'));
});

test('a new block rotates the accessories', () => {
  expect(listPlanCodes(firstWeek!)).toContain('lateralRaise');
  expect(listPlanCodes(ninthWeek!)).toContain('cableLateralRaise');
});

test('a workout keeps its key in a new block', () => {
  expect(listPlanWorkouts(ninthWeek!).map(getWorkoutKey)).toEqual([
    'full-body-a',
    'full-body-b',
    'full-body-c',
  ]);
});

test.each(['fatLoss', 'muscleGain', 'general', 'sport', 'health'] as const)(
  'each week of the %s goal that differs from the last has a reason',
  (goalPath) => {
    const weeks = planWeeks(18, { goalPath });

    const unexplainedWeeks = weeks
      .slice(1)
      .filter(
        (plan, index) =>
          JSON.stringify(listPlanWorkouts(plan)) !==
            JSON.stringify(listPlanWorkouts(weeks[index]!)) && listChangeReasons(plan).length === 0,
      );
    expect(unexplainedWeeks.map(({ weekStart }) => weekStart)).toEqual([]);
  },
);

test('new settings add their reason to those of the week', () => {
  const plan = planWeek(
    buildWeekPlanInput({ ...lifter, sessionMin: 30 }, { latestPlan: firstWeek }),
  );

  expect(listChangeReasons(plan)).toEqual([
    'Your first block builds for seven weeks, then eases off for a check-up.',
    'Your workouts were rebuilt for your new plan settings.',
  ]);
});

function planAfterTimeOff() {
  const workouts = [buildFinishedWorkout({ date: '2026-10-12' })];
  const block = buildBlock({ weekNumber: 6, cardioWeekCount: 5 });
  const plan = planWeek(buildWeekPlanInput({}, { block }));
  return planNextWeek(plan, buildMemberFromRecords({ workouts }, {}, '2027-01-11'));
}

test('twelve weeks without training restart the cardio', () => {
  expect(getBlock(planAfterTimeOff()).cardioWeekCount).toBe(0);
});

test('week 6 has no extra sets after twelve weeks without training', () => {
  expect(listPlanExercises(planAfterTimeOff())[0]?.targetSets).toBe(3);
});
