import { expect, test } from 'vitest';
import { buildSetLog } from '../../../../test/support/records/workout.ts';
import { computeWeeklyVolume } from './weekly-volume.ts';

const THURSDAY = '2027-01-07';

test('sums reps × load for each of six weeks that start on Monday', () => {
  const setLogs = [
    buildSetLog({ date: '2027-01-03', reps: 10, kg: 50 }),
    buildSetLog({ date: '2027-01-04', reps: 8, kg: 60 }),
  ];

  const { weeks } = computeWeeklyVolume(setLogs, THURSDAY);

  expect(weeks.map((week) => week.volumeKg)).toEqual([0, 0, 0, 0, 500, 480]);
});

test('excludes warm-ups', () => {
  expect(computeWeeklyVolume([buildSetLog({ kind: 'warmUp' })], THURSDAY).currentKg).toBe(0);
});

test('compares with last week only up to the weekday of the last set', () => {
  const setLogs = [
    buildSetLog({ date: '2026-12-29', kg: 50 }),
    buildSetLog({ date: '2026-12-31', kg: 50 }),
    buildSetLog({ date: '2027-01-05', kg: 55 }),
  ];

  expect(computeWeeklyVolume(setLogs, THURSDAY).changePercent).toBe(10);
});

test('has no comparison after a week without volume', () => {
  expect(computeWeeklyVolume([buildSetLog()], THURSDAY).changePercent).toBeNull();
});

test.each([
  ['gobletSquat', 100],
  ['dumbbellCurl', 200],
  ['dumbbellSplitSquat', 400],
])('counts 10 reps of %s at 10 kg as %d kg', (exerciseCode, expected) => {
  const setLogs = [buildSetLog({ exerciseCode, reps: 10, kg: 10 })];

  expect(computeWeeklyVolume(setLogs, THURSDAY).currentKg).toBe(expected);
});
