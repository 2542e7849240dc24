import { describe, expect, test } from 'vitest';
import {
  buildCalibration,
  buildExerciseSetting,
  buildPerformance,
  type ContextOptions,
  prescribeLift,
  repeatSet,
  trainLift,
} from '../../../../../test/support/load-context.ts';
import { TEST_INSTANT } from '../../../../../test/support/records/common.ts';

const DEADLIFT = { code: 'deadlift', targetReps: 12 };
const PREGNANT_LIFTER: ContextOptions = {
  member: { screeningFlags: ['pregnancy'] },
  workouts: [buildPerformance({ code: 'deadlift', targetKg: 82.5 })],
};

describe('effort ceiling', () => {
  test('starts at no more than 60% of the maximum, and says why', () => {
    expect(prescribeLift(DEADLIFT, PREGNANT_LIFTER)).toMatchObject({
      targetKg: 62.5,
      targetReps: 12,
      reason: 'Stop with 4 reps to spare. Kept moderate because you told us about pregnancy',
    });
  });

  test('prescribes at least 10 reps', () => {
    expect(prescribeLift({ code: 'deadlift', targetReps: 5 }, PREGNANT_LIFTER).targetReps).toBe(10);
  });

  test('keeps the starting load of a calibration', () => {
    const calibrations = [buildCalibration({ exerciseCode: 'deadlift' })];

    expect(prescribeLift(DEADLIFT, { ...PREGNANT_LIFTER, calibrations }).targetKg).toBe(55);
  });

  test.each([
    [5, 65, 11],
    [6, 62.5, 12],
    [7, 62.5, 12],
    [8, 62.5, 10],
    [10, 57.5, 10],
  ])('after RPE %d, prescribes %d kg for %d reps', (rpe, targetKg, targetReps) => {
    expect(trainLift(DEADLIFT, [repeatSet({ rpe })], PREGNANT_LIFTER).next).toMatchObject({
      targetKg,
      targetReps,
    });
  });

  test('adds a rep when the next load leaves fewer than 10', () => {
    const row = { code: 'dumbbellRow', targetReps: 12 };

    const { next } = trainLift(row, [repeatSet({ kg: 10, rpe: 5 })], PREGNANT_LIFTER);

    expect(next).toMatchObject({ targetKg: 10, targetReps: 13 });
  });

  test('unrated workouts earn no increase', () => {
    const unrated = repeatSet({ rpe: null });

    expect(trainLift(DEADLIFT, [unrated, unrated], PREGNANT_LIFTER).next.targetKg).toBe(62.5);
  });

  test.each([
    [false, 62.5],
    [true, 80],
  ])('an override of 80 kg with hasEffortCeiling %s gives %d kg', (hasEffortCeiling, expected) => {
    const override = {
      type: 'target' as const,
      kg: 80,
      reps: 12,
      at: TEST_INSTANT,
      hasEffortCeiling,
    };
    const settings = [buildExerciseSetting({ id: 'deadlift', override })];

    expect(prescribeLift(DEADLIFT, { ...PREGNANT_LIFTER, settings }).targetKg).toBe(expected);
  });

  test('replaces a barbell lift whose start is under the empty bar', () => {
    const workouts = [buildPerformance({ targetKg: 20 })];

    expect(prescribeLift({}, { ...PREGNANT_LIFTER, workouts }).code).toBe('gobletSquat');
  });

  test('does not apply to GLP-1 therapy alone', () => {
    const { targetKg } = prescribeLift(
      { code: 'deadlift' },
      { ...PREGNANT_LIFTER, member: { screeningFlags: ['glp1'] } },
    );

    expect(targetKg).toBe(87.5);
  });
});

test.each([
  [5, 6],
  [7, 5],
  [8, 3],
])('power work of 5 reps at RPE %d is followed by %d reps', (rpe, expected) => {
  const jumps = { code: 'jumpSquat', targetReps: 5 };

  expect(trainLift(jumps, [repeatSet({ rpe })]).next.targetReps).toBe(expected);
});
