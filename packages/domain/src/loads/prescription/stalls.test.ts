import { expect, test } from 'vitest';
import {
  buildDumbbellInventory,
  buildLoadContext,
  buildPerformance,
  buildPlannedLift,
  type ContextOptions,
  prescribeLift,
  repeatSet,
  trainLift,
} from '../../../../../test/support/load-context.ts';
import type { SetLog } from '../../training-records/index.ts';
import { prescribeExercises } from './prescription.ts';

const SUCCESS = repeatSet();
const ROW = { code: 'dumbbellRow', targetReps: 10 };

/** The first workout sets the best result, so five make a stall. */
function listHardWorkouts(workoutCount = 5) {
  return Array.from({ length: workoutCount }, () => repeatSet({ rpe: 9 }));
}

/** The first target is 100 kg × 8. */
function trainSquats(setsByWorkout: Partial<SetLog>[][], options: ContextOptions = {}) {
  return trainLift({}, setsByWorkout, {
    workouts: [buildPerformance({ targetKg: 95 })],
    ...options,
  });
}

test('the workout after four without progress has a new rep target and its reason', () => {
  expect(trainSquats(listHardWorkouts()).prescriptions.slice(-2)).toMatchObject([
    { targetKg: 100, targetReps: 8 },
    { targetKg: 107.5, targetReps: 5, reason: 'No progress in four workouts, so sets of 5' },
  ]);
});

test('the new rep target stays while the load rises', () => {
  expect(trainSquats([...listHardWorkouts(), SUCCESS]).next).toMatchObject({
    targetKg: 112.5,
    targetReps: 5,
  });
});

test('a stall at the new rep target returns to the planned one', () => {
  expect(trainSquats(listHardWorkouts(10)).next).toMatchObject({ targetKg: 97.5, targetReps: 8 });
});

test('an increase that the fourth workout earned is kept', () => {
  expect(trainSquats([...listHardWorkouts(4), SUCCESS]).next).toMatchObject({
    targetKg: 105,
    targetReps: 8,
  });
});

test('an older adult gets more reps with a lighter load', () => {
  expect(trainSquats(listHardWorkouts(), { member: { age: 70 } }).next).toMatchObject({
    targetKg: 90,
    targetReps: 12,
  });
});

test.each([
  [5, 8],
  [10, 6],
  [12, 8],
])('a stall at sets of %i changes to sets of %i', (targetReps, expected) => {
  const planned = { code: 'latPulldown', targetReps };
  const workouts = [buildPerformance({ ...planned, targetKg: 60, planned })];

  expect(trainLift(planned, listHardWorkouts(), { workouts }).next.targetReps).toBe(expected);
});

test.each([
  ['without a derivation', false, 5],
  ['from another app', true, 8],
])(
  'five equal workouts %s (imported: %s) are followed by sets of %d',
  (_description, isImported, expected) => {
    const workouts = [1, 2, 3, 4, 5].map((day) =>
      buildPerformance(
        { targetKg: 100, isImported },
        { date: `2027-01-0${day}`, sets: repeatSet({ rpe: 9 }) },
      ),
    );

    expect(prescribeLift({}, { workouts }).targetReps).toBe(expected);
  },
);

test('a bodyweight variant of the planned lift builds up from fewer reps', () => {
  const planned = { code: 'kneePushUp', targetReps: 10 };
  const workouts = [buildPerformance({ code: 'pushUp', targetKg: 0, targetReps: 19, planned })];

  expect(trainLift(planned, listHardWorkouts(), { workouts }).next).toMatchObject({
    code: 'pushUp',
    targetReps: 18,
    reason: 'No progress in four workouts, so lower slowly and build up from 18 reps',
  });
});

test('a lift at the heaviest load builds up from fewer reps', () => {
  const member = { inventory: buildDumbbellInventory([5]) };
  const workouts = [buildPerformance({ ...ROW, targetKg: 5, targetReps: 17, planned: ROW })];

  expect(trainLift(ROW, listHardWorkouts(), { member, workouts }).next).toMatchObject({
    targetReps: 18,
    repRange: { expectedReps: 16 },
  });
});

test('a load that the effort ceiling holds is not a stall', () => {
  const setsByWorkout = Array.from({ length: 5 }, () => repeatSet({ rpe: 6 }));

  const { next } = trainSquats(setsByWorkout, { member: { screeningFlags: ['medicalCondition'] } });

  expect(next.reason).toContain('Goes up after effort 5 or below');
});

test.each([
  ['an accessory', { role: 'accessory' as const }, 5],
  ['a lift whose reps the member chose', { isChosen: true }, 5],
  ['a lift whose reps the member chose after a stall', { isChosen: true }, 6],
])('%s has its planned reps', (_description, fields, workoutCount) => {
  const { workouts, today } = trainSquats(listHardWorkouts(workoutCount));
  const planned = { ...buildPlannedLift(), ...fields };

  const [next] = prescribeExercises([planned], 'high', buildLoadContext({ workouts, today }));

  expect(next?.targetReps).toBe(8);
});
