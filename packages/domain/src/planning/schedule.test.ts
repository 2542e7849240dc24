import { expect, test } from 'vitest';
import { buildWeekPlanInput } from '../../../../test/support/records/planning.ts';
import {
  buildFinishedWorkout,
  buildTrainingSession,
} from '../../../../test/support/records/workout.ts';
import { buildWeekSchedule, planWeek } from './index.ts';

const plan = planWeek(buildWeekPlanInput());
const mondaySession = buildFinishedWorkout({ date: '2027-01-04' }).session;

test('derives the status of each day', () => {
  const { days } = buildWeekSchedule(plan, [mondaySession], '2027-01-07');

  expect(days.map(({ status }) => status)).toEqual([
    'done',
    'rest',
    'skipped',
    'rest',
    'planned',
    'rest',
    'rest',
  ]);
});

test('offers a missed workout on the next training day', () => {
  const { days } = buildWeekSchedule(plan, [mondaySession], '2027-01-07');

  expect(days[4]).toMatchObject({ workout: { name: 'Full body B', plannedDate: '2027-01-06' } });
});

test('restores the order after a missed workout is done on a rest day', () => {
  const lateSession = buildFinishedWorkout({
    date: '2027-01-07',
    plannedDate: '2027-01-06',
  }).session;

  const { days } = buildWeekSchedule(plan, [mondaySession, lateSession], '2027-01-07');

  expect(days[4]).toMatchObject({ workout: { name: 'Full body C' } });
});

test.each([
  ['an overdue workout', '2027-01-07', '2027-01-06'],
  ['the next day’s workout on a rest day', '2027-01-05', '2027-01-06'],
  ['no planned workout after a finished one', '2027-01-04', undefined],
])('an extra session can perform %s', (_description, today, expected) => {
  const { movableWorkout } = buildWeekSchedule(plan, [mondaySession], today);

  expect(movableWorkout?.plannedDate).toBe(expected);
});

test.each(['2027-01-05', '2027-01-06', '2027-01-07'])(
  'on %s, a day whose workout was done early is a rest day',
  (today) => {
    const { session } = buildFinishedWorkout({ date: '2027-01-05', plannedDate: '2027-01-06' });

    expect(buildWeekSchedule(plan, [mondaySession, session], today).days[2]!.status).toBe('rest');
  },
);

test('lists two sessions of one day', () => {
  const secondSession = buildFinishedWorkout({ date: '2027-01-04', plannedDate: null }).session;

  const { days } = buildWeekSchedule(plan, [mondaySession, secondSession], '2027-01-04');

  expect(days[0]).toMatchObject({ finishedSessions: [mondaySession, secondSession] });
});

test('shows a workout left open overnight as in progress', () => {
  const session = buildTrainingSession({ date: '2027-01-04', plannedDate: '2027-01-04' });

  expect(buildWeekSchedule(plan, [session], '2027-01-05').days[0]!.status).toBe('inProgress');
});
