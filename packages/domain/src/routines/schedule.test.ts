import { expect, test } from 'vitest';
import { buildRoutine } from '../../../../test/support/records/own-training.ts';
import { buildMember, buildWeekPlanInput } from '../../../../test/support/records/planning.ts';
import { buildWeekSchedule, isPlanCurrent, type PlanDraft, planWeek } from '../planning/index.ts';
import { listDisplacedRoutines, offerRoutine } from './schedule.ts';

const UPPER = buildRoutine({ name: 'Upper', weekdays: ['monday'] });
const LOWER = buildRoutine({ name: 'Lower', weekdays: ['tuesday', 'saturday'] });
const routines = [UPPER, LOWER];

function listDayNames({ days }: PlanDraft) {
  return days.map(({ workout }) => workout?.name ?? null);
}

test('a routine replaces the planned workout or the rest of its weekday', () => {
  const plan = planWeek(buildWeekPlanInput({ routines }));

  expect(listDayNames(plan)).toEqual([
    'Upper',
    'Lower',
    'Full body A',
    null,
    'Full body B',
    'Lower',
    null,
  ]);
});

test('a new routine leaves the days that are over unchanged', () => {
  const latestPlan = planWeek(buildWeekPlanInput());

  const plan = planWeek(buildWeekPlanInput({ routines }, { today: '2027-01-07', latestPlan }));

  expect(listDayNames(plan).slice(0, 3)).toEqual(['Full body A', null, 'Full body B']);
});

test('a missed routine does not displace the next day’s routine', () => {
  const plan = planWeek(buildWeekPlanInput({ routines }));

  expect(buildWeekSchedule(plan, [], '2027-01-05').days[1]).toMatchObject({
    workout: { name: 'Lower' },
  });
});

test('a missed routine is offered as the extra workout', () => {
  const plan = planWeek(buildWeekPlanInput({ routines }));

  expect(buildWeekSchedule(plan, [], '2027-01-07').movableWorkout?.name).toBe('Lower');
});

test.each([
  ['2027-01-04', '2027-01-05'],
  ['2027-01-07', '2027-01-05'],
  ['2027-01-09', '2027-01-09'],
])('a routine started on %s counts for %s', (today, expectedDate) => {
  const plan = planWeek(buildWeekPlanInput({ routines }));

  expect(offerRoutine(LOWER, { plan, sessions: [], today }).plannedDate).toBe(expectedDate);
});

test.each([
  [['monday'], false],
  [[], true],
] as const)('with a new routine on %j, the plan is current: %s', (weekdays, expected) => {
  const member = buildMember({ routines: [buildRoutine({ weekdays: [...weekdays] })] });

  expect(isPlanCurrent(planWeek(buildWeekPlanInput()), member, '2027-01-04')).toBe(expected);
});

test('a routine takes its weekday from another routine', () => {
  const saved = buildRoutine({ weekdays: ['saturday'] });

  expect(listDisplacedRoutines(routines, saved)).toEqual([{ ...LOWER, weekdays: ['tuesday'] }]);
});
