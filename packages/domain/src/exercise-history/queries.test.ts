import { expect, test } from 'vitest';
import { buildHistory } from '../../../../test/support/load-context.ts';
import { buildFinishedWorkout } from '../../../../test/support/records/workout.ts';
import { listEntriesSince } from './queries.ts';

test('an end date excludes a workout dated a year ahead', () => {
  const history = buildHistory(
    ['2027-01-06', '2028-01-06'].map((date) => buildFinishedWorkout({ date })),
  );

  expect(listEntriesSince(history, '2027-01-06', '2027-01-07')).toMatchObject([
    { session: { date: '2027-01-06' } },
  ]);
});
