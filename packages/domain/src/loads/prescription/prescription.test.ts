import { describe, expect, test } from 'vitest';
import {
  buildCalibration,
  buildExerciseSetting,
  buildPerformance,
  prescribeLift,
  repeatSet,
} from '../../../../../test/support/load-context.ts';
import { buildWorkoutInProgress } from '../../../../../test/support/records/workout.ts';
import { EXERCISES } from '../../exercises/index.ts';
import { formatLoad } from '../../training-records/index.ts';
import { RELATED_LIFT_GROUPS } from './related-lifts.ts';

const SQUAT = { code: 'backSquat', targetKg: 60 };
const CURL = {
  code: 'dumbbellCurl',
  targetReps: 15,
  targetKg: 10,
  repRange: { minReps: 10, expectedReps: 10 },
};

describe('source of the load', () => {
  test.each([
    ['backSquat', 20],
    ['dumbbellRow', 2.5],
    ['latPulldown', 5],
    ['pushUp', 0],
  ])('starts %s at %d kg without a calibration', (code, expected) => {
    expect(prescribeLift({ code }).targetKg).toBe(expected);
  });

  test('uses a calibration that is newer than the last session', () => {
    const options = { workouts: [buildPerformance(SQUAT)], calibrations: [buildCalibration()] };

    expect(prescribeLift(SQUAT, options).targetKg).toBe(55);
  });

  test('uses a session that is newer than the calibration', () => {
    const calibrations = [buildCalibration({ at: '2027-01-01T08:00:00.000Z' })];

    expect(
      prescribeLift(SQUAT, { workouts: [buildPerformance(SQUAT)], calibrations }).targetKg,
    ).toBe(65);
  });

  test.each([
    ['after', '2027-01-05T09:00:00.000Z', 61],
    ['before', '2027-01-04T09:00:00.000Z', 65],
  ])('with an override made %s the last session (%s), prescribes %d kg', (_order, at, expected) => {
    const settings = [buildExerciseSetting({ override: { type: 'target', kg: 61, reps: 8, at } })];

    expect(prescribeLift(SQUAT, { workouts: [buildPerformance(SQUAT)], settings }).targetKg).toBe(
      expected,
    );
  });

  test.each([
    ['light', buildPerformance({ targetKg: 50 }, { date: '2027-01-06', intensity: 'low' })],
    ['skipped', buildPerformance({ targetKg: 50 }, { date: '2027-01-06', sets: [] })],
    [
      'extra-set',
      buildPerformance({ targetKg: 50 }, { date: '2027-01-06', sets: [{ kind: 'extra' }] }),
    ],
    ['unfinished', buildWorkoutInProgress({ sets: [{ reps: 1 }] })],
  ])('ignores a later %s session', (_kind, laterWorkout) => {
    const workouts = [buildPerformance(SQUAT), laterWorkout];

    expect(prescribeLift(SQUAT, { workouts }).targetKg).toBe(65);
  });

  test.each(['warmUp', 'extra'] as const)('ignores a light set of the kind %s', (kind) => {
    const bench = { code: 'benchPress' };
    const workout = buildPerformance(bench, { sets: [{ kind, kg: 20, reps: 5 }, {}, {}, {}] });

    expect(prescribeLift(bench, { workouts: [workout] }).targetKg).toBe(62.5);
  });
});

describe('progression', () => {
  test('explains a target that is lighter than the heaviest set', () => {
    const workout = buildPerformance(SQUAT, { sets: [{ kg: 60 }, { kg: 70 }, { kg: 80 }] });

    expect(prescribeLift(SQUAT, { workouts: [workout] }).reason).toBe(
      'Every set at effort 8 or below, counting from your middle load',
    );
  });

  test('does not prescribe a variant that is not in the catalog', () => {
    const planned = { code: 'backSquat', targetReps: 8 };
    const workout = buildPerformance({ code: 'sledPush', targetKg: 10, planned });

    expect(prescribeLift(SQUAT, { workouts: [workout] }).code).toBe('backSquat');
  });

  test('raises a lower-body lift with two dumbbells by 2.5 kg a hand', () => {
    const lift = { code: 'dumbbellRomanianDeadlift', targetKg: 15 };

    expect(prescribeLift(lift, { workouts: [buildPerformance(lift)] }).targetKg).toBe(17.5);
  });

  test.each([
    [9, 7.5],
    [12, 10],
    [15, 12.5],
  ])('after curls of %d reps at 10 kg, prescribes %d kg', (reps, expected) => {
    const workout = buildPerformance(CURL, { sets: [{ reps }, { reps }, { reps }] });

    expect(prescribeLift(CURL, { workouts: [workout] }).targetKg).toBe(expected);
  });

  test.each([
    ['pushUp', 10, 11],
    ['plank', 30, 35],
  ])('raises the target of %s from %d to %d', (code, targetReps, expected) => {
    const workout = buildPerformance({ code, targetReps, targetKg: 0 });

    expect(prescribeLift({ code }, { workouts: [workout] }).targetReps).toBe(expected);
  });

  test('lowers a missed timed target to a multiple of 5 seconds', () => {
    const plank = { code: 'plank', targetReps: 45, targetKg: 0 };
    const workout = buildPerformance(plank, { sets: [{ reps: 38 }, { reps: 31 }] });

    expect(prescribeLift(plank, { workouts: [workout] }).targetReps).toBe(35);
  });

  test('adds a rep at the heaviest load owned', () => {
    const options = {
      workouts: [buildPerformance(SQUAT)],
      settings: [buildExerciseSetting({ maxLoadKg: 60 })],
    };

    expect(prescribeLift(SQUAT, options)).toMatchObject({ targetKg: 60, targetReps: 9 });
  });

  test('explains a load that the heaviest load owned has lowered', () => {
    const options = {
      workouts: [buildPerformance(SQUAT)],
      settings: [buildExerciseSetting({ maxLoadKg: 40 })],
    };

    expect(prescribeLift(SQUAT, options)).toMatchObject({
      targetKg: 40,
      reason: 'Limited to the heaviest load you have',
    });
  });

  test('converts the load to a new rep target through Epley', () => {
    const workout = buildPerformance(
      { targetKg: 100, targetReps: 5 },
      { sets: [{}, {}, { rpe: 9 }] },
    );

    expect(prescribeLift({ targetReps: 12 }, { workouts: [workout] }).targetKg).toBe(82.5);
  });

  test('rounds a kilogram history to 5 lb after a change of units', () => {
    const { targetKg } = prescribeLift(SQUAT, {
      workouts: [buildPerformance(SQUAT)],
      member: { units: 'imperial' },
    });

    expect(formatLoad(targetKg, 'imperial')).toBe('145 lb');
  });

  test.each([
    [[{}, {}, {}], 'Every set at effort 8 or below'],
    [[{}, {}, { rpe: 9 }], 'Effort reached 9'],
    [[{}, {}, { reps: 6 }], 'Missed 2 reps on set 3'],
    [repeatSet({ kg: 55 }), 'Follows what you lifted, which was under the target'],
    [[{}, {}], '2 of 3 sets done'],
    [[{}, {}, { rpe: null }], 'Effort wasn’t rated'],
  ])('explains the sets %j as "%s"', (sets, expected) => {
    expect(prescribeLift(SQUAT, { workouts: [buildPerformance(SQUAT, { sets })] }).reason).toBe(
      expected,
    );
  });
});

describe('first load', () => {
  const workouts = [buildPerformance({ code: 'benchPress', targetKg: 80, targetReps: 5 })];

  test('is 60% of a conservative maximum from a related lift, which it names', () => {
    expect(prescribeLift({ code: 'inclineBenchPress' }, { workouts })).toMatchObject({
      targetKg: 42.5,
      reason: 'A careful start, estimated from your bench presses',
    });
  });

  test('follows the calibration of a related lift', () => {
    expect(
      prescribeLift({ code: 'deadlift' }, { calibrations: [buildCalibration()] }).targetKg,
    ).toBe(65);
  });

  test.each(['machineChestPress', 'smithBenchPress', 'cableChestPress'])(
    'of %s is not estimated',
    (code) => {
      expect(prescribeLift({ code }, { workouts }).targetKg).toBe(5);
    },
  );

  test('has a ratio for exactly the free-weight lifts', () => {
    const lifts = EXERCISES.filter(
      ({ loadType }) => !['none', 'cable', 'machine'].includes(loadType),
    );

    expect(RELATED_LIFT_GROUPS.flatMap(Object.keys).sort()).toEqual(
      lifts.map(({ code }) => code).sort(),
    );
  });
});

describe('time without an exercise', () => {
  test('suggests a calibration after a year', () => {
    const workouts = [buildPerformance(SQUAT, { date: '2025-01-07' })];

    expect(prescribeLift(SQUAT, { workouts }).reason).toContain('calibration');
  });

  test.each([
    ['2026-12-11', 100],
    ['2026-12-10', 90],
    ['2026-10-15', 85],
    ['2026-07-09', 75],
    ['2026-01-08', 60],
  ])('after a session on %s whose next load is 100 kg, prescribes %d kg', (date, expected) => {
    const workout = buildPerformance({ targetKg: 95 }, { date });

    expect(prescribeLift(SQUAT, { workouts: [workout], today: '2027-01-07' }).targetKg).toBe(
      expected,
    );
  });

  test.each([
    ['2026-12-20', 100],
    ['2027-01-05', 90],
  ])('with only a light session on %s since 1 December, prescribes %d kg', (date, expected) => {
    const workouts = [
      buildPerformance({ targetKg: 95 }, { date: '2026-12-01' }),
      buildPerformance({ targetKg: 80 }, { date, intensity: 'low' }),
    ];

    expect(prescribeLift(SQUAT, { workouts, today: '2027-01-07' }).targetKg).toBe(expected);
  });
});

describe('intensity', () => {
  const workouts = [buildPerformance({ targetKg: 95 })];

  test.each([
    ['high', 'accessory', 3, 100],
    ['moderate', 'main', 3, 100],
    ['moderate', 'accessory', 2, 100],
    ['low', 'main', 2, 80],
  ] as const)(
    'at %s intensity, the role %s has %d sets at %d kg',
    (intensity, role, targetSets, targetKg) => {
      expect(prescribeLift({ role }, { workouts, intensity })).toMatchObject({
        targetSets,
        targetKg,
      });
    },
  );

  test.each([1, 2])('keeps all %d sets of an accessory at moderate intensity', (targetSets) => {
    expect(
      prescribeLift({ role: 'accessory', targetSets }, { intensity: 'moderate' }).targetSets,
    ).toBe(targetSets);
  });

  test('does not go under the empty bar at low intensity', () => {
    expect(prescribeLift(SQUAT, { intensity: 'low' }).targetKg).toBe(20);
  });
});
