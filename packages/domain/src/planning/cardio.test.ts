import { expect, test } from 'vitest';
import { buildHistory, buildPerformance } from '../../../../test/support/load-context.ts';
import { buildRecordFields } from '../../../../test/support/records/common.ts';
import {
  buildWeekPlanInput,
  listPlanWorkouts,
  planWeeks,
  sumPlannedMinutes,
  type TestMember,
} from '../../../../test/support/records/planning.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { suggestTrainingWeekdays } from '../profile/index.ts';
import { describeWalkRun } from './cardio.ts';
import { type Activity, countCardioMinutes, planWeek } from './index.ts';

function listWorkoutCodes(name: string, member: Partial<TestMember>) {
  const plan = planWeek(
    buildWeekPlanInput({ trainingWeekdays: suggestTrainingWeekdays(5), ...member }),
  );
  return listPlanWorkouts(plan)
    .find((workout) => workout.name === name)!
    .exercises.map(({ code }) => code);
}

function buildCardioScore(score: number): Partial<TestMember> {
  return { testedAreas: [{ domain: 'cardio', score, exerciseCodes: [], weeklyCount: 3 }] };
}

function buildWalk(date: string): Activity {
  return { ...buildRecordFields(), date, type: 'walk', durationMin: 30 };
}

test('the cardio of a 74-year-old with 20 minutes rises and never falls', () => {
  const plans = planWeeks(26, { age: 74, goalPath: 'health', equipment: [], sessionMin: 20 });

  const minutes = plans.map((plan) => sumPlannedMinutes(plan, 'cardio'));

  expect(minutes.filter((value, index) => value !== minutes[index - 1])).toEqual([12, 15]);
});

test.each<[string, Partial<TestMember>, string]>([
  ['a beginner', {}, 'walkRun'],
  ['a lifter who is new to running', { trainingExperience: 'advanced' }, 'walkRun'],
  ['a member with a low cardio score', buildCardioScore(10), 'briskWalk'],
  ['a fit, trained member', { trainingExperience: 'advanced', ...buildCardioScore(85) }, 'easyRun'],
  ['a member who has been running', { recentCodes: ['easyRun'] }, 'easyRun'],
  ['a member after 14 walk-runs', { recentCodes: ['walkRun'], walkRunCount: 14 }, 'walkRun'],
  ['a member after 15 walk-runs', { recentCodes: ['walkRun'], walkRunCount: 15 }, 'easyRun'],
])('the running day of %s', (_description, member, expected) => {
  expect(listWorkoutCodes('Steady cardio', member)[0]).toBe(expected);
});

test('the jogs of a walk-run lengthen', () => {
  expect(describeWalkRun({ walkRunCount: 9 })).toBe(
    'In the walk-run, jog for 5 minutes, walk for 2, and repeat.',
  );
});

test('the speed day has sprints, changes of direction and hamstring work', () => {
  const codes = listWorkoutCodes('Speed and stamina', {
    goalPath: 'sport',
    trainingExperience: 'advanced',
  });

  expect(codes.slice(0, 4)).toEqual(['easyRun', 'sprint', 'lateralShuffle', 'nordicCurl']);
});

test('the week’s minutes count its workouts and its activities', () => {
  const history = buildHistory(
    ['2027-01-03', '2027-01-05'].map((date) =>
      buildPerformance(
        { code: 'briskWalk', targetSets: 1, targetReps: 600, targetKg: 0 },
        { date },
      ),
    ),
  );

  const minutes = countCardioMinutes({
    weekStart: '2027-01-04',
    history,
    activities: [buildWalk('2027-01-03'), buildWalk('2027-01-04')],
    upcomingWorkouts: listPlanWorkouts(planWeek(buildWeekPlanInput())),
    catalog: BUILT_IN_CATALOG,
  });

  expect(minutes).toEqual({ doneMin: 40, upcomingMin: 15 });
});
