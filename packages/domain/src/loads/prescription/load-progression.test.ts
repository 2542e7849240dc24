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
import { getExercise } from '../../exercises/index.ts';
import { formatPrescription, type SetLog } from '../../training-records/index.ts';

const ROW = { code: 'dumbbellRow', targetReps: 12 };
const SUCCESS = repeatSet();
const MISS = repeatSet({ reps: 4 });
const UNRATED = repeatSet({ rpe: null });

function trainRows(...setsByWorkout: Partial<SetLog>[][]) {
  return trainLift(ROW, [repeatSet({ kg: 10 }), ...setsByWorkout]).next;
}

function trainSquats(setsByWorkout: Partial<SetLog>[][], options: ContextOptions = {}) {
  return trainLift({}, setsByWorkout, {
    workouts: [buildPerformance({ targetKg: 95 })],
    ...options,
  });
}

describe('rep ranges', () => {
  test('a dumbbell step of 10% or more gives a range from 60% of the target', () => {
    expect(formatPrescription(getExercise(ROW.code), trainRows(), 'metric')).toBe(
      '3 × 7–12 · 12.5 kg',
    );
  });

  test.each([
    ['dumbbellRow', 30],
    ['backSquat', 20],
  ])('%s gets no range after a success at %d kg', (code, targetKg) => {
    expect(
      prescribeLift({ code }, { workouts: [buildPerformance({ code, targetKg })] }).repRange,
    ).toBeNull();
  });

  test('the expected reps rise by one each workout', () => {
    expect(trainRows(repeatSet({ reps: 7 }), repeatSet({ reps: 8 }))).toMatchObject({
      targetKg: 12.5,
      repRange: { minReps: 7, expectedReps: 9 },
    });
  });

  test('the expected reps stay after a set at effort 10', () => {
    expect(trainRows(repeatSet({ reps: 8, rpe: 10 })).repRange?.expectedReps).toBe(8);
  });

  test('the load rises at the top of the range', () => {
    expect(trainRows(repeatSet({ reps: 12 })).targetKg).toBe(15);
  });

  test.each([
    [15, [MISS]],
    [18, [MISS, repeatSet({ reps: 15 }), MISS]],
    [20, [MISS, repeatSet({ reps: 15 }), MISS, repeatSet({ reps: 18 }), MISS]],
  ])('misses of a large step give the lighter load %d reps', (targetReps, setsByWorkout) => {
    expect(trainRows(...setsByWorkout)).toMatchObject({ targetKg: 10, targetReps });
  });

  test('the added reps are a range that starts one rep above the completed ones', () => {
    expect(trainRows(MISS).repRange).toEqual({ minReps: 9, expectedReps: 13 });
  });

  test('a miss of the added reps keeps the lighter load', () => {
    expect(trainRows(MISS, repeatSet({ reps: 8 }))).toMatchObject({
      targetKg: 10,
      targetReps: 12,
    });
  });

  test('a return to a missed barbell load gives a range', () => {
    expect(trainSquats([MISS, SUCCESS]).next).toMatchObject({
      targetKg: 100,
      repRange: { minReps: 5, expectedReps: 6 },
    });
  });

  test('the range ends once the missed load is completed', () => {
    expect(trainSquats([MISS, SUCCESS, SUCCESS]).next).toMatchObject({
      targetKg: 105,
      repRange: null,
    });
  });
});

describe('unrated workouts', () => {
  test('every second one earns the increase', () => {
    const { prescriptions } = trainSquats([UNRATED, UNRATED, UNRATED, UNRATED]);

    expect(prescriptions.map(({ targetKg }) => targetKg)).toEqual([100, 100, 105, 105, 110]);
  });

  test('two that store no derivation earn the increase', () => {
    const workouts = ['2027-01-02', '2027-01-05'].map((date) =>
      buildPerformance({}, { date, sets: UNRATED }),
    );

    expect(prescribeLift({}, { workouts }).targetKg).toBe(65);
  });
});

describe('a clock that was a year ahead', () => {
  const at = '2028-01-06T08:00:00.000Z';
  const workouts = [
    buildPerformance({ targetKg: 95 }),
    buildPerformance({ targetKg: 100 }, { date: '2028-01-06' }),
  ];

  test.each<[string, ContextOptions]>([
    ['workout', { workouts }],
    ['calibration', { calibrations: [buildCalibration({ at })] }],
    [
      'override',
      { settings: [buildExerciseSetting({ override: { type: 'target', kg: 50, reps: 8, at } })] },
    ],
  ])('seven workouts progress after a misdated %s', (_record, options) => {
    expect(
      trainSquats(
        Array.from({ length: 7 }, () => SUCCESS),
        options,
      ).next.targetKg,
    ).toBe(135);
  });

  test('the misdated workout does not reset the load when its date arrives', () => {
    expect(
      trainSquats(
        Array.from({ length: 52 }, () => SUCCESS),
        { workouts },
      ).next.targetKg,
    ).toBe(360);
  });

  test('a misdated calibration gives the load of a lift that has no other record', () => {
    expect(prescribeLift({}, { calibrations: [buildCalibration({ at })] }).targetKg).toBe(55);
  });
});
