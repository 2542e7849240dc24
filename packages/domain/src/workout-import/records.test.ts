import { expect, test } from 'vitest';
import { prescribeLift, repeatSet, trainLift } from '../../../../test/support/load-context.ts';
import {
  buildStrongCsv,
  HEVY_HEADER,
  repeatWorkout,
  type StrongRow,
} from '../../../../test/support/workout-exports.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { buildSessionRoutine } from '../routines/index.ts';
import { getDurationMin } from '../workout/index.ts';
import { matchExercises } from './matches.ts';
import { buildImportedWorkout } from './records.ts';
import { listRepeatedWorkouts } from './repeated-workouts.ts';
import { parseWorkoutExport } from './workout-export.ts';

function parseRows(rows: StrongRow[]) {
  return parseWorkoutExport(buildStrongCsv(rows), { unitSystem: 'metric' }).workouts;
}

function importRows(rows: StrongRow[], options = {}) {
  return importCsv(buildStrongCsv(rows), options);
}

function importCsv(text: string, { isPairWeight = false } = {}) {
  const { workouts } = parseWorkoutExport(text, { unitSystem: 'metric' });
  const matches = new Map(
    matchExercises(workouts, BUILT_IN_CATALOG).map((match) => [match.key, match]),
  );
  const options = { importId: crypto.randomUUID(), matches, isPairWeight };
  return workouts.map((workout) => ({
    ...buildImportedWorkout(workout, crypto.randomUUID(), options),
    changes: [],
  }));
}

test.each([
  ['unrated sets', [{}, {}, {}]],
  ['easy sets', [{ rpe: 6 }, { rpe: 6 }, { rpe: 6 }]],
  ['falling reps', [{}, {}, { reps: 3 }]],
  ['unmarked warm-ups', [{ weight: 20 }, { weight: 50 }, { weight: 70 }, {}]],
  ['drop sets', [{}, { setOrder: 'D', weight: 60 }, { setOrder: 'D', weight: 40 }]],
])('three workouts at 100 kg with %s set the next load to 100 kg', (_sets, rows) => {
  const workouts = importRows(repeatWorkout(3, rows));

  expect(prescribeLift({ targetReps: 5 }, { workouts })).toMatchObject({
    targetKg: 100,
    reason: 'From the history you imported',
  });
});

test('an imported workout is not the first of two unrated ones', () => {
  const workouts = importRows(repeatWorkout(1));

  const { next } = trainLift({ targetReps: 5 }, [repeatSet({ rpe: null })], { workouts });

  expect(next.targetKg).toBe(100);
});

test('imported assistance sets the next assistance', () => {
  const workouts = importRows([{ exercise: 'Pull Up (Assisted)', weight: 20 }]);

  expect(prescribeLift({ code: 'pullUp', targetReps: 5 }, { workouts })).toMatchObject({
    targetKg: 0,
    targetAssistanceKg: 20,
  });
});

test('the weight of a pair is halved only for two dumbbells', () => {
  const rows = [
    { exercise: 'Bench Press (Dumbbell)', weight: 60 },
    { exercise: 'Goblet Squat', weight: 40 },
  ];

  const [workout] = importRows(rows, { isPairWeight: true });

  expect(workout?.setLogs.map(({ kg }) => kg)).toEqual([30, 40]);
});

test('two names of one exercise are numbered together', () => {
  const [workout] = importRows([
    { exercise: 'Pull Up', weight: 0 },
    { exercise: 'Pull Up (Weighted)', weight: 5 },
  ]);

  expect(workout?.setLogs).toMatchObject([
    { exerciseCode: 'pullUp', setNo: 1 },
    { exerciseCode: 'pullUp', setNo: 2 },
  ]);
});

test('a workout that was left running gets 3 minutes a set', () => {
  const [workout] = importRows([{ duration: '264h 1m' }, {}]);

  expect(getDurationMin(workout!.session)).toBe(6);
});

test('the last repetition of a workout is offered as a routine', () => {
  expect(listRepeatedWorkouts(parseRows(repeatWorkout(3)))).toMatchObject([
    { startTime: '2027-01-05T18:05' },
  ]);
});

test('a routine from an imported workout omits its unmarked warm-ups', () => {
  const [workout] = importRows([{ weight: 20 }, { weight: 60 }, {}, {}]);

  expect(buildSessionRoutine(workout!, BUILT_IN_CATALOG).exercises[0]?.targetSets).toBe(2);
});

test('workouts that share only their name are not offered as a routine', () => {
  const workouts = parseRows([{}, { date: '2027-01-03 18:05:00', exercise: 'Leg Press' }]);

  expect(listRepeatedWorkouts(workouts)).toEqual([]);
});

test('a routine keeps the supersets of a Hevy workout', () => {
  const rows = ['Squat (Barbell),', 'Leg Extension,0', 'Seated Leg Curl,0'].map(
    (cells) => `Legs,"5 Jan 2027, 18:05",,,${cells},,0,normal,100,5,,,`,
  );
  const [workout] = importCsv([HEVY_HEADER, ...rows].join('\n'));

  const { exercises } = buildSessionRoutine(workout!, BUILT_IN_CATALOG);

  expect(exercises.map(({ supersetNo }) => supersetNo)).toEqual([null, 1, 1]);
});
