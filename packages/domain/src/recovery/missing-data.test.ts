import { expect, test } from 'vitest';
import { listHealthDates } from './daily-health.ts';
import { describeMissingData } from './missing-data.ts';
import { buildRecoveryReport } from './report.ts';

const TODAY = '2027-01-07';

function describeHrvDays(dayCount: number) {
  const days = listHealthDates(TODAY)
    .slice(-dayCount)
    .map((date) => ({ date, sleepMin: null, restingHr: null, hrvMs: 50 }));
  return describeMissingData(buildRecoveryReport(days, TODAY).parts);
}

test('names the missing readings', () => {
  expect(describeHrvDays(15)).toBe(
    'A score needs your sleep, or both heart readings. Missing today: sleep and resting heart rate.',
  );
});

test('counts the days that a reading needs for its baseline', () => {
  expect(describeHrvDays(5)).toContain(
    'Your heart-rate variability needs 3 more days from the same device.',
  );
});
