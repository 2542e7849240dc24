import { expect, test } from 'vitest';
import { buildWorkoutInProgress } from '../../../../test/support/records/workout.ts';
import { isMisdated, redateWorkout } from './start.ts';

const CURRENT_TIME = new Date('2027-01-08T00:30');

function buildStartedWorkout(localTime: string, setCount: number) {
  return buildWorkoutInProgress({
    date: localTime.slice(0, 10),
    startedAt: new Date(localTime).toISOString(),
    sets: Array.from({ length: setCount }, () => ({})),
  });
}

test.each([
  ['2027-01-06T18:00', 0, true],
  ['2027-01-06T18:00', 1, false],
  ['2027-01-07T23:50', 0, false],
  ['2028-01-08T00:10', 1, true],
])(
  'for a workout started at %s with %d sets, isMisdated is %s',
  (localTime, setCount, expected) => {
    expect(isMisdated(buildStartedWorkout(localTime, setCount), CURRENT_TIME)).toBe(expected);
  },
);

test('a workout from the future keeps its sets, the last at the current time', () => {
  const workout = buildStartedWorkout('2028-01-08T00:10', 1);

  const { session, setLogs } = redateWorkout(workout, CURRENT_TIME, () => crypto.randomUUID());

  expect(setLogs).toMatchObject([
    { sessionId: session.id, date: '2027-01-08', at: CURRENT_TIME.toISOString() },
  ]);
});
