import { expect, test } from 'vitest';
import { buildHistory } from '../../../../test/support/load-context.ts';
import { buildFinishedWorkout } from '../../../../test/support/records/workout.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import type { SetLog } from '../training-records/index.ts';
import { describePersonalRecord } from './descriptions.ts';
import { findPersonalRecord } from './personal-records.ts';
import { listExerciseLogs } from './progress.ts';

function findRecordAfter(earlierSets: Partial<SetLog>[], sets: Partial<SetLog>[]) {
  const workout = buildFinishedWorkout({ date: '2027-01-07', sets });
  const history = buildHistory([buildFinishedWorkout({ sets: earlierSets }), workout]);
  const [log] = listExerciseLogs(workout.session, workout.setLogs, BUILT_IN_CATALOG);
  return findPersonalRecord(log!, workout.session, history);
}

test('a higher estimated maximum is a personal record', () => {
  const record = findRecordAfter([{ kg: 55 }], [{ kg: 60 }]);

  expect(describePersonalRecord(record!, 'metric')).toBe('Estimated 1RM 76.0 kg, up 6.3 kg');
});

test.each([
  [{ kg: 60, reps: 30 }, 'Up from 5 reps at this load or more'],
  [{ kg: 105, reps: 1 }, 'Your heaviest, up from 100 kg'],
  [{ kg: 120, reps: 1 }, 'Estimated 1RM 120.0 kg, up 3.3 kg'],
])('after 100 kg × 5, %j is the record "%s"', (set, expected) => {
  const record = findRecordAfter([{ kg: 100, reps: 5 }], [set]);

  expect(describePersonalRecord(record!, 'metric')).toBe(expected);
});

test.each<[string, Partial<SetLog>[], Partial<SetLog>[]]>([
  ['the first session', [], [{ kg: 60 }]],
  ['an equal set', [{ kg: 60 }], [{ kg: 60 }]],
  ['an equal set typed in pounds', [{ kg: 60 }], [{ kg: 60.01 }]],
  ['a failed attempt', [{ kg: 60 }], [{ kg: 100, reps: 0 }]],
  ['a warm-up', [{ kg: 60 }], [{ kg: 100, kind: 'warmUp' }]],
])('%s is not a personal record', (_case, earlierSets, sets) => {
  expect(findRecordAfter(earlierSets, sets)).toBeUndefined();
});
