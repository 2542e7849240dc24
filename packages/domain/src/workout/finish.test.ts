import { expect, test } from 'vitest';
import { buildLoadContext, buildPerformance } from '../../../../test/support/load-context.ts';
import {
  buildFinishedWorkout,
  buildWorkoutInProgress,
} from '../../../../test/support/records/workout.ts';
import { indexSessions } from '../loads/index.ts';
import { describePersonalRecord } from './descriptions.ts';
import { getDurationMin } from './active-time.ts';
import { finishSession } from './finish.ts';
import { findPersonalRecord } from './personal-records.ts';
import { listExerciseLogs } from './progress.ts';
import type { SetLog, TrainingSession } from './schema.ts';

const FINISH_TIME = new Date('2027-01-07T08:34:00Z');

function finishWithSets(session: TrainingSession, setLogs: SetLog[], time: Date) {
  return finishSession(session, { index: indexSessions([]), setLogs }, time);
}

function findRecordAfter(earlierSets: Partial<SetLog>[], sets: Partial<SetLog>[]) {
  const { session, setLogs } = buildWorkoutInProgress({ sets });
  const allSetLogs = [...buildFinishedWorkout({ sets: earlierSets }).setLogs, ...setLogs];
  const [log] = listExerciseLogs(finishWithSets(session, allSetLogs, FINISH_TIME), setLogs);
  return findPersonalRecord(log!);
}

test('a session lasts until the user finishes it', () => {
  const { session, setLogs } = buildWorkoutInProgress({ sets: [{}] });

  expect(getDurationMin(finishWithSets(session, setLogs, FINISH_TIME))).toBe(34);
});

test('a session finished the next day ends at its last set', () => {
  const { session, setLogs } = buildWorkoutInProgress({
    sets: [{ at: '2027-01-07T08:20:00.000Z' }],
  });

  const { finishedAt } = finishWithSets(session, setLogs, new Date('2027-01-08T09:00:00Z'));

  expect(finishedAt).toBe('2027-01-07T08:20:00.000Z');
});

test('the duration of a session resumed the next day excludes the night', () => {
  const { session, setLogs } = buildWorkoutInProgress({
    sets: [{ at: '2027-01-07T08:20:00.000Z' }, { at: '2027-01-08T09:00:00.000Z' }],
  });

  expect(getDurationMin(finishWithSets(session, setLogs, new Date('2027-01-08T09:05:00Z')))).toBe(
    25,
  );
});

test('an exercise with only a warm-up is not performed', () => {
  const { session, setLogs } = buildWorkoutInProgress({ sets: [{ kind: 'warmUp' }] });

  expect(finishWithSets(session, setLogs, FINISH_TIME).exercises[0]?.isPerformed).toBe(false);
});

test('a higher estimated maximum is a personal record', () => {
  const record = findRecordAfter([{ kg: 55 }], [{ kg: 60 }]);

  expect(describePersonalRecord(record!, 'metric')).toBe('Estimated 1RM 76.0 kg, up 6.3 kg');
});

test.each<[string, Partial<SetLog>[], Partial<SetLog>[]]>([
  ['the first session', [], [{ kg: 60 }]],
  ['an equal set', [{ kg: 60 }], [{ kg: 60 }]],
  ['a failed attempt', [{ kg: 60 }], [{ kg: 100, reps: 0 }]],
  ['a warm-up', [{ kg: 60 }], [{ kg: 100, kind: 'warmUp' }]],
])('%s is not a personal record', (_case, earlierSets, sets) => {
  expect(findRecordAfter(earlierSets, sets)).toBeUndefined();
});

test('a finished session lists the counted variants and their planned codes', () => {
  const earlier = buildPerformance({
    code: 'pushUp',
    planned: { code: 'kneePushUp', targetReps: 10 },
  });
  const { history } = buildLoadContext({ workouts: [earlier] });

  const { knownCodes } = finishSession(buildWorkoutInProgress().session, history, FINISH_TIME);

  expect(knownCodes).toEqual(['pushUp', 'kneePushUp']);
});
