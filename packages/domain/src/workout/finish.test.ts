import { expect, test } from 'vitest';
import { buildWorkoutInProgress } from '../../../../test/support/records/workout.ts';
import { getDurationMin } from './active-time.ts';
import { finishSession } from './finish.ts';

const FINISH_TIME = new Date('2027-01-07T08:34:00Z');

test('a session lasts until the member finishes it', () => {
  const { session, setLogs } = buildWorkoutInProgress({ sets: [{}] });

  expect(getDurationMin(finishSession(session, setLogs, FINISH_TIME))).toBe(34);
});

test('a session finished the next day ends at its last set', () => {
  const { session, setLogs } = buildWorkoutInProgress({
    sets: [{ at: '2027-01-07T08:20:00.000Z' }],
  });

  const { finishedAt } = finishSession(session, setLogs, new Date('2027-01-08T09:00:00Z'));

  expect(finishedAt).toBe('2027-01-07T08:20:00.000Z');
});

test('the duration of a session resumed the next day excludes the night', () => {
  const { session, setLogs } = buildWorkoutInProgress({
    sets: [{ at: '2027-01-07T08:20:00.000Z' }, { at: '2027-01-08T09:00:00.000Z' }],
  });

  expect(getDurationMin(finishSession(session, setLogs, new Date('2027-01-08T09:05:00Z')))).toBe(
    25,
  );
});
