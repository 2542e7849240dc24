import { expect, test } from 'vitest';
import {
  buildLoadContext,
  buildPerformance,
  buildPlannedLift,
  prescribeLift,
} from '../../../../test/support/load-context.ts';
import { TEST_INSTANT } from '../../../../test/support/records/common.ts';
import { buildFinishedWorkout, type Workout } from '../../../../test/support/records/workout.ts';
import { getExercise } from '../exercises/index.ts';
import { addPastExercise, createPastSession } from './past-session.ts';

/** Logs squats on `date`, with every set on target at RPE 7. */
function logPastSquats(date: string, workouts: Workout[]) {
  const template = { name: 'Legs', plannedDate: null, exercises: [buildPlannedLift()] };
  const session = createPastSession(
    { template, date, durationMin: 45 },
    crypto.randomUUID(),
    buildLoadContext({ workouts }),
    new Date(TEST_INSTANT),
  );
  return buildFinishedWorkout(session);
}

const EARLIER_WORKOUT = buildPerformance({ targetKg: 60 }, { date: '2026-12-28' });
const LATER_WORKOUT = buildPerformance({ targetKg: 100 }, { date: '2027-01-05' });

test('a past workout gets the target of its own day', () => {
  const { session } = logPastSquats('2026-12-31', [EARLIER_WORKOUT, LATER_WORKOUT]);

  expect(session.exercises[0]?.targetKg).toBe(65);
});

test('the newest past workout sets the next load', () => {
  const workouts = [EARLIER_WORKOUT, logPastSquats('2026-12-31', [EARLIER_WORKOUT])];

  expect(prescribeLift({}, { workouts }).targetKg).toBe(70);
});

test('a later workout still sets the next load', () => {
  const workouts = [LATER_WORKOUT, logPastSquats('2026-12-31', [LATER_WORKOUT])];

  expect(prescribeLift({}, { workouts }).targetKg).toBe(105);
});

test('an exercise added to a finished workout marks no later workout as misdated', () => {
  const { session } = buildPerformance({ code: 'benchPress' }, { date: '2026-12-31' });
  const context = buildLoadContext({ workouts: [LATER_WORKOUT] });

  const { exercises } = addPastExercise(session, getExercise('backSquat'), context);

  expect(exercises[1]?.derivation?.futureTimes).toEqual([]);
});
