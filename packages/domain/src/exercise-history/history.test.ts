import { expect, test } from 'vitest';
import { buildHistory, buildPerformance } from '../../../../test/support/load-context.ts';
import { addCalendarDays } from '../common/index.ts';
import { getEarlierHistory, getExerciseHistory, listConsecutiveEntries } from './history.ts';

const substitution = buildPerformance(
  { planned: { code: 'frontSquat', targetReps: 8 } },
  { date: '2026-06-01' },
);
const decemberWorkouts = Array.from({ length: 20 }, (_, index) =>
  buildPerformance({}, { date: addCalendarDays('2026-12-01', index) }),
);
const history = getExerciseHistory(buildHistory([substitution, ...decemberWorkouts]), 'backSquat');

test('consecutive entries omit an old one that is kept for another planned exercise', () => {
  expect(listConsecutiveEntries(history).at(-1)?.session.date).toBe('2026-12-09');
});

test('the consecutive entries of an earlier history omit it too', () => {
  const earlierHistory = getEarlierHistory(history, '2026-12-15T00:00:00.000Z');

  expect(listConsecutiveEntries(earlierHistory).at(-1)?.session.date).toBe('2026-12-09');
});

test('an earlier history keeps the old entry if it has no other', () => {
  const { recentEntries } = getEarlierHistory(history, '2026-07-01T00:00:00.000Z');

  expect(recentEntries.map(({ session }) => session.date)).toEqual(['2026-06-01']);
});
