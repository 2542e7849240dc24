import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildCalibration,
  buildDumbbellInventory,
  buildLoadContext,
  buildPerformance,
  prescribeLift,
} from '../../../../test/support/load-context.ts';
import {
  buildSessionExercise,
  buildSetLog,
  buildTrainingSession,
  type Workout,
} from '../../../../test/support/records/workout.ts';
import { EXERCISES, getExercise } from '../exercises/index.ts';
import {
  CHECK_INS,
  type CheckIn,
  type TrainingSession,
  trainingSessionSchema,
} from '../training-records/index.ts';
import { addSessionExercise, applySessionCheckIns, swapSessionExercise } from './session-edits.ts';

/** Builds a session of squats at 100 kg and curls, in which `squatSetCount` sets are logged. */
function buildStartedWorkout(
  squatSetCount: number,
  overrides: Partial<TrainingSession> = {},
): Workout {
  const exercises = [
    buildSessionExercise({ targetKg: 100 }),
    buildSessionExercise({ code: 'dumbbellCurl', role: 'accessory', targetKg: 10 }),
  ];
  const session = buildTrainingSession({ exercises, ...overrides });
  const setLogs = Array.from({ length: squatSetCount }, (_, index) =>
    buildSetLog({ sessionId: session.id, setNo: index + 1, kg: 100 }),
  );
  return { session, setLogs, changes: [] };
}

function applyCheckIns(workout: Workout, checkIns: CheckIn[]) {
  return applySessionCheckIns(workout.session, buildLoadContext({ workouts: [workout], checkIns }));
}

function swapSquat(workout: Workout) {
  const context = buildLoadContext({ workouts: [workout] });
  return swapSessionExercise(workout.session, 'backSquat', getExercise('gobletSquat'), context);
}

test('a swap replaces an exercise that has no sets', () => {
  expect(swapSquat(buildStartedWorkout(0)).exercises).toMatchObject([
    { code: 'gobletSquat', targetSets: 3 },
    { code: 'dumbbellCurl' },
  ]);
});

test('a swap keeps logged sets and transfers the remaining ones', () => {
  expect(swapSquat(buildStartedWorkout(1)).exercises).toMatchObject([
    { code: 'backSquat', isSkipped: true },
    { code: 'gobletSquat', targetSets: 2 },
    { code: 'dumbbellCurl' },
  ]);
});

test('an added exercise gets its load from its own history', () => {
  const context = buildLoadContext({
    workouts: [buildPerformance({ code: 'lateralRaise', targetReps: 15, targetKg: 5 })],
  });

  const { exercises } = addSessionExercise(
    buildTrainingSession(),
    getExercise('lateralRaise'),
    context,
  );

  expect(exercises.at(-1)).toMatchObject({ code: 'lateralRaise', targetKg: 7.5 });
});

test('tired removes one accessory set from a high-intensity session', () => {
  expect(applyCheckIns(buildStartedWorkout(0), ['tired'])).toMatchObject({
    intensity: 'moderate',
    exercises: [{ targetSets: 3, targetKg: 100 }, { targetSets: 2 }],
  });
});

test('tired turns a moderate session into two sets at 80%', () => {
  const { exercises } = applyCheckIns(buildStartedWorkout(0, { intensity: 'moderate' }), ['tired']);

  expect(exercises[0]).toMatchObject({ targetSets: 2, targetKg: 80 });
});

test('a check-in applies once', () => {
  const workout = buildStartedWorkout(0, { intensity: 'moderate', adjustments: ['tired'] });

  expect(applyCheckIns(workout, ['tired'])).toBe(workout.session);
});

test('a check-in leaves a completed exercise unchanged', () => {
  const workout = buildStartedWorkout(3);

  expect(applyCheckIns(workout, ['cold']).exercises[0]).toMatchObject(
    workout.session.exercises[0]!,
  );
});

test('at home gives the unlogged sets of a barbell lift to a bodyweight exercise', () => {
  const { exercises } = applyCheckIns(buildStartedWorkout(1), ['atHome']);

  expect(exercises.slice(0, 2)).toMatchObject([
    { code: 'backSquat', isSkipped: true },
    { code: 'bodyweightSquat', targetSets: 2, targetKg: 0 },
  ]);
});

test('any check-ins give a valid session with unique exercise codes', async () => {
  const codes = fc.shuffledSubarray(
    EXERCISES.map(({ code }) => code),
    { minLength: 1, maxLength: 10 },
  );
  await fc.assert(
    fc.property(codes, fc.shuffledSubarray([...CHECK_INS]), (sessionCodes, checkIns) => {
      const exercises = sessionCodes.map((code) => buildSessionExercise({ code }));
      const session = trainingSessionSchema.parse(
        applyCheckIns(buildStartedWorkout(1, { exercises }), checkIns),
      );
      return new Set(session.exercises.map(({ code }) => code)).size === session.exercises.length;
    }),
  );
});

test.each([
  [3, 105],
  [1, 100],
  [0, 20],
])(
  '%d sets logged before a session becomes light give a next load of %d kg',
  (setCount, expected) => {
    const workout = buildStartedWorkout(setCount, { intensity: 'moderate' });

    const session = { ...applyCheckIns(workout, ['tired']), status: 'done' as const };

    expect(prescribeLift({}, { workouts: [{ ...workout, session }] }).targetKg).toBe(expected);
  },
);

test('a lift that replaces a walk gets sets, a rest and its calibrated load', () => {
  const walk = buildSessionExercise({
    code: 'briskWalk',
    role: 'conditioning',
    targetSets: 1,
    restSeconds: 0,
  });
  const context = buildLoadContext({
    calibrations: [buildCalibration({ exerciseCode: 'deadlift' })],
  });

  const { exercises } = swapSessionExercise(
    buildTrainingSession({ exercises: [walk] }),
    'briskWalk',
    getExercise('deadlift'),
    context,
  );

  expect(exercises).toMatchObject([
    { role: 'accessory', targetSets: 3, restSeconds: 120, targetKg: 55 },
  ]);
});

test('at home moves a dumbbell lift to a load that is at home', () => {
  const context = buildLoadContext({
    member: { homeEquipment: ['dumbbells'], homeInventory: buildDumbbellInventory([4]) },
    checkIns: ['atHome'],
  });

  const { exercises } = applySessionCheckIns(buildStartedWorkout(0).session, context);

  expect(exercises.at(-1)).toMatchObject({ code: 'dumbbellCurl', targetKg: 4 });
});
