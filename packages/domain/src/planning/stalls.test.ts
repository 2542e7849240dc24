import { expect, test } from 'vitest';
import {
  buildBlock,
  buildMember,
  buildMemberFromRecords,
  buildWeekPlanInput,
  listChangeReasons,
  listPlanExercises,
  planNextWeek,
  type TestMember,
} from '../../../../test/support/records/planning.ts';
import {
  buildFinishedWorkout,
  buildSessionExercise,
} from '../../../../test/support/records/workout.ts';
import { addCalendarDays } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import { type PlanDraft, planWeek, replanExercise } from './index.ts';

const STALLED_KGS = [100, 100, 100, 100, 100];

function buildSquatWorkouts(loadKgs: number[], { targetReps = 8, startDate = '2026-12-28' } = {}) {
  return loadKgs.map((targetKg, index) =>
    buildFinishedWorkout({
      date: addCalendarDays(startDate, 2 * index),
      exercises: [buildSessionExercise({ targetKg, targetReps })],
    }),
  );
}

function planAfter(
  workouts: ReturnType<typeof buildSquatWorkouts>,
  answers: Partial<TestMember> = {},
  block = buildBlock(),
) {
  const member = buildMemberFromRecords({ workouts }, answers, '2027-01-11');
  return planNextWeek(planWeek(buildWeekPlanInput(member, { block })), member);
}

function getSquatReps(plan: PlanDraft) {
  return listPlanExercises(plan).find(({ code }) => code === 'backSquat')?.targetReps;
}

test.each([
  [STALLED_KGS, 5],
  [[100, 95, 100, 95, 100], 5],
  [[95, 100, 100, 100, 100], 8],
  [[100, 100, 100, 100, 105], 8],
])('squats at %j kg are followed by sets of %i', (loadKgs, expected) => {
  expect(getSquatReps(planAfter(buildSquatWorkouts(loadKgs)))).toBe(expected);
});

test('a new rep target has its reason', () => {
  expect(listChangeReasons(planAfter(buildSquatWorkouts(STALLED_KGS)))).toContain(
    'Back squat hasn’t moved in four workouts, so it changes to sets of 5.',
  );
});

test('one stall changes the rep target once', () => {
  const block = buildBlock({ alternateRepCodes: ['backSquat'] });

  expect(getSquatReps(planAfter(buildSquatWorkouts(STALLED_KGS), {}, block))).toBe(5);
});

test('a stall at the new rep target returns to the first', () => {
  const block = buildBlock({ alternateRepCodes: ['backSquat'] });

  expect(
    getSquatReps(planAfter(buildSquatWorkouts(STALLED_KGS, { targetReps: 5 }), {}, block)),
  ).toBe(8);
});

test('rebuilding a load after time off is not a stall', () => {
  const workouts = [
    ...buildSquatWorkouts([120], { startDate: '2026-09-01' }),
    ...buildSquatWorkouts([95, 100, 105, 110]),
  ];

  expect(getSquatReps(planAfter(workouts))).toBe(8);
});

test('a load that the effort ceiling holds is not a stall', () => {
  const workouts = buildSquatWorkouts(STALLED_KGS, { targetReps: 12 });

  expect(getSquatReps(planAfter(workouts, { screeningFlags: ['medicalCondition'] }))).toBe(12);
});

test.each([
  [
    'that adds reps at the heaviest load',
    { targetReps: 20, planned: { code: 'backSquat', targetReps: 8 } },
  ],
  ['whose reps the member chose', { isChosen: true }],
])('a lift %s keeps its planned reps', (_description, prescription) => {
  const exercises = [buildSessionExercise(prescription)];
  const workouts = STALLED_KGS.map((_, index) =>
    buildFinishedWorkout({ date: addCalendarDays('2027-01-01', index), exercises }),
  );

  expect(getSquatReps(planAfter(workouts))).toBe(8);
});

test('the next target of a lift keeps the reps that a stall gave it', () => {
  const last = buildSessionExercise({ targetReps: 5 });

  expect(replanExercise(getExercise('backSquat'), last, buildMember()).targetReps).toBe(5);
});
