import { expect, test } from 'vitest';
import {
  buildCalibration,
  buildExerciseSetting,
  buildLoadContext,
  buildPerformance,
  buildPlannedLift,
  prescribeLift,
} from '../../../../../test/support/load-context.ts';
import { TEST_INSTANT } from '../../../../../test/support/records/common.ts';
import { getExercise } from '../../exercises/index.ts';
import { findEasierOffer } from './next-options.ts';
import { prescribeExercises } from './prescription.ts';

const BENCH = { code: 'benchPress', targetReps: 8 };
const KNEE_PUSH_UP = { code: 'kneePushUp', targetReps: 10 };
const LIGHT_BENCH_CALIBRATION = buildCalibration({ exerciseCode: 'benchPress', weightKg: 22.5 });

function buildCappedPerformance(code: string) {
  return buildPerformance({ code, targetKg: 0, targetReps: getExercise(code).targetRange!.max });
}

test('splits a start load under the empty bar between two dumbbells', () => {
  expect(prescribeLift(BENCH, { calibrations: [LIGHT_BENCH_CALIBRATION] })).toMatchObject({
    code: 'dumbbellBenchPress',
    targetKg: 7.5,
  });
});

test('uses a bodyweight variant for a start load under the bar without dumbbells', () => {
  const prescription = prescribeLift(BENCH, {
    calibrations: [LIGHT_BENCH_CALIBRATION],
    member: { equipment: ['barbell', 'bench'] },
  });

  expect(prescription.code).toBe('inclinePushUp');
});

test('returns to the empty bar once the dumbbells would outweigh it', () => {
  const workout = buildPerformance({ code: 'dumbbellBenchPress', targetKg: 10, planned: BENCH });

  expect(prescribeLift(BENCH, { workouts: [workout] })).toMatchObject({
    code: 'benchPress',
    targetKg: 20,
  });
});

test('moves to the first target of the harder variant after a success at the cap', () => {
  const workouts = [buildCappedPerformance('kneePushUp')];

  expect(prescribeLift(KNEE_PUSH_UP, { workouts })).toMatchObject({
    code: 'pushUp',
    targetReps: 6,
    reason: 'You’ve outgrown knee push-ups',
  });
});

test('keeps progressing the harder variant while the plan names the easier one', () => {
  const workout = buildPerformance({ code: 'pushUp', targetKg: 0, planned: KNEE_PUSH_UP });

  expect(prescribeLift(KNEE_PUSH_UP, { workouts: [workout] })).toMatchObject({
    code: 'pushUp',
    targetReps: 9,
  });
});

test('moves to a harder variant after 20 reps at the heaviest load owned', () => {
  const planned = { code: 'gobletSquat', targetReps: 10 };
  const workouts = [
    buildPerformance({ code: 'gobletSquat', targetKg: 20, targetReps: 20, planned }),
  ];
  const settings = [buildExerciseSetting({ id: 'gobletSquat', maxLoadKg: 20 })];

  expect(prescribeLift(planned, { workouts, settings }).code).toBe('dumbbellSplitSquat');
});

test('does not move an older adult to a variant with a fall risk', () => {
  const options = {
    workouts: [buildCappedPerformance('wallSlide')],
    member: { age: 72, trainingExperience: 'advanced' as const },
  };

  expect(prescribeLift({ code: 'wallSlide' }, options).code).toBe('wallSlide');
});

test.each([
  ['kneePushUp', 'wallSlide'],
  ['pushUp', 'pikePushUp'],
])('a beginner on %s who has outgrown wall slides gets %s', (pressCode, expected) => {
  const workouts = [buildCappedPerformance('wallSlide'), buildCappedPerformance(pressCode)];

  expect(prescribeLift({ code: 'wallSlide' }, { workouts }).code).toBe(expected);
});

test('skips the harder variants whose equipment is not at home', () => {
  const prescription = prescribeLift(
    { code: 'doorwayRow' },
    { workouts: [buildCappedPerformance('doorwayRow')], checkIns: ['atHome'] },
  );

  expect(prescription.code).toBe('invertedRow');
});

test('does not move to a variant that the workout already has', () => {
  const planned = ['kneePushUp', 'pushUp'].map((code) => buildPlannedLift({ code }));
  const context = buildLoadContext({ workouts: [buildCappedPerformance('kneePushUp')] });

  expect(prescribeExercises(planned, 'high', context).map(({ code }) => code)).toEqual([
    'kneePushUp',
    'pushUp',
  ]);
});

test.each([
  [20, 'gobletSquat'],
  [22.5, undefined],
])('after a missed squat at %d kg, offers %s', (targetKg, expected) => {
  const workouts = [buildPerformance({ targetKg }, { sets: [{ reps: 4 }] })];

  expect(findEasierOffer(getExercise('backSquat'), buildLoadContext({ workouts }))?.code).toBe(
    expected,
  );
});

test('prescribes the easier variant once the user accepts it', () => {
  const workouts = [buildPerformance({ targetKg: 20 }, { sets: [{ reps: 4 }] })];
  const settings = [
    buildExerciseSetting({ override: { type: 'easierVariant', at: TEST_INSTANT } }),
  ];

  expect(prescribeLift({ code: 'backSquat' }, { workouts, settings }).code).toBe('gobletSquat');
});

test.each([
  ['kneePushUp', '2027-01-08', 'kneePushUp'],
  ['pushUp', '2027-01-08', 'kneePushUp'],
  ['kneePushUp', '2027-01-22', 'pushUp'],
])(
  'after a step back, a planned %s and capped knee push-ups on %s give %s',
  (code, date, expected) => {
    const cappedReps = getExercise('kneePushUp').targetRange!.max;
    const workouts = [
      buildPerformance(
        { code: 'pushUp', targetKg: 0, planned: KNEE_PUSH_UP },
        { sets: [{ reps: 2 }] },
      ),
      buildPerformance({ code: 'kneePushUp', targetKg: 0, targetReps: cappedReps }, { date }),
    ];
    const settings = [
      buildExerciseSetting({ id: 'pushUp', override: { type: 'easierVariant', at: TEST_INSTANT } }),
    ];

    expect(prescribeLift({ code }, { workouts, settings, today: '2027-01-25' }).code).toBe(
      expected,
    );
  },
);
