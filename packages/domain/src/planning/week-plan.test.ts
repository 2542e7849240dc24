import { expect, test } from 'vitest';
import {
  buildMember,
  buildWeekPlanInput,
  listPlanCodes,
  listPlanWorkouts,
} from '../../../../test/support/records/planning.ts';
import { buildFinishedWorkout } from '../../../../test/support/records/workout.ts';
import {
  getDayCheckIns,
  isPlanCurrent,
  type PlanDraft,
  planWeek,
  setDayCheckIns,
} from './index.ts';

const latestPlan = planWeek(buildWeekPlanInput());

function buildSessions(...dates: string[]) {
  return dates.map((date) => buildFinishedWorkout({ date }).session);
}

function listDayNames(plan: PlanDraft) {
  return plan.days.map(({ workout }) => workout?.name.replace('Full body ', '') ?? '-').join('');
}

test('plans nothing before the day on which a member joins', () => {
  const plan = planWeek(buildWeekPlanInput({}, { today: '2027-01-07' }));

  expect(listDayNames(plan)).toBe('----A--');
});

test('repeats the workouts of a completed week', () => {
  const sessions = buildSessions('2027-01-04', '2027-01-06', '2027-01-08');
  const member = { recentCodes: listPlanCodes(latestPlan) };

  const plan = planWeek(buildWeekPlanInput(member, { today: '2027-01-11', latestPlan, sessions }));

  expect(listPlanWorkouts(plan)).toEqual(listPlanWorkouts(latestPlan));
});

test('starts a new week with the workout that was missed', () => {
  const sessions = buildSessions('2027-01-04', '2027-01-06');

  const plan = planWeek(buildWeekPlanInput({}, { today: '2027-01-11', latestPlan, sessions }));

  expect(listDayNames(plan)).toBe('C-A-B--');
});

test('starts a new week after the last workout of a completed partial week', () => {
  const partialPlan = planWeek(buildWeekPlanInput({}, { today: '2027-01-07' }));
  const sessions = buildSessions('2027-01-08');

  const plan = planWeek(
    buildWeekPlanInput({}, { today: '2027-01-11', latestPlan: partialPlan, sessions }),
  );

  expect(listDayNames(plan)).toBe('B-C-A--');
});

test('keeps a started workout after a change of equipment', () => {
  const sessions = buildSessions('2027-01-04');

  const plan = planWeek(
    buildWeekPlanInput({ equipment: [] }, { today: '2027-01-07', latestPlan, sessions }),
  );

  expect(plan.days[0]).toEqual(latestPlan.days[0]);
});

test('replans missed and future workouts after a change of equipment', () => {
  const plan = planWeek(buildWeekPlanInput({ equipment: [] }, { today: '2027-01-07', latestPlan }));

  expect(listPlanCodes(plan)).not.toContain('backSquat');
});

test('applies new weekdays from today and continues the rotation', () => {
  const sessions = buildSessions('2027-01-04');

  const plan = planWeek(
    buildWeekPlanInput(
      { trainingWeekdays: ['tuesday', 'thursday', 'saturday'] },
      { today: '2027-01-06', latestPlan, sessions },
    ),
  );

  expect(listDayNames(plan)).toBe('A--B-C-');
});

test('keeps the check-ins of a replanned week', () => {
  const checkedInPlan = setDayCheckIns(latestPlan, '2027-01-04', ['tired']);

  const plan = planWeek(buildWeekPlanInput({ sessionMin: 30 }, { latestPlan: checkedInPlan }));

  expect(getDayCheckIns(plan, '2027-01-04')).toEqual(['tired']);
});

test.each([
  ['a new week', '2027-01-11', true],
  ['a replanned week', '2027-01-07', false],
])('marks %s on %s as automatic: %s', (_description, today, expected) => {
  expect(planWeek(buildWeekPlanInput({}, { today, latestPlan })).isAutomatic).toBe(expected);
});

test.each([
  buildMember({ goalPath: 'sport' }),
  buildMember({ sessionMin: 30 }),
  buildMember({ trainingWeekdays: ['sunday'] }),
  buildMember({ equipment: ['bands'] }),
  buildMember({ screeningFlags: ['injury'] }),
  buildMember({ medications: [{ rxcui: null, name: 'semaglutide', classes: ['glp1'] }] }),
  buildMember({
    priorityAreas: [
      { domain: 'balance', score: 20, exerciseCodes: ['tandemStand'], weeklyCount: 4 },
    ],
  }),
  buildMember({ trainingExperience: 'advanced' }),
  buildMember({ hasWarningSymptom: true }),
  buildMember({ calibratedCodes: ['backSquat'] }),
  buildMember({ age: 65 }),
])('treats a plan as outdated after input change %#', (member) => {
  expect(isPlanCurrent(latestPlan, member, '2027-01-07')).toBe(false);
});

test('treats a plan as current after a workout', () => {
  expect(isPlanCurrent(latestPlan, buildMember({ recentCodes: ['pushUp'] }), '2027-01-10')).toBe(
    true,
  );
});

test('treats a plan as outdated in the next week', () => {
  expect(isPlanCurrent(latestPlan, buildMember(), '2027-01-11')).toBe(false);
});
