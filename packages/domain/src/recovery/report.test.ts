import { expect, test } from 'vitest';
import { addCalendarDays } from '../common/index.ts';
import type { DailyHealth } from './daily-health.ts';
import { buildRecoveryReport } from './report.ts';

const TODAY = '2027-01-07';

function buildDay(daysAgo: number, overrides: Partial<DailyHealth> = {}): DailyHealth {
  const date = addCalendarDays(TODAY, -daysAgo);
  return { date, sleepMin: 460, restingHr: 60, hrvMs: 50, ...overrides };
}

function buildPreviousDays(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => buildDay(index + 1));
}

function getHrvPart(days: DailyHealth[]) {
  return buildRecoveryReport(days, TODAY).parts.find((part) => part.metric === 'hrvMs')!;
}

test('has no baseline with six previous days', () => {
  expect(getHrvPart(buildPreviousDays(6))).toMatchObject({ baseline: null, missingDayCount: 1 });
});

test('has a baseline with seven previous days', () => {
  expect(getHrvPart([...buildPreviousDays(6), buildDay(14, { hrvMs: 57 })]).baseline).toBe(50);
});

test('the baseline is the median, which an outlier does not move', () => {
  const days = [40, 42, 44, 46, 48, 50, 52, 200].map((hrvMs, index) =>
    buildDay(index + 1, { hrvMs }),
  );

  expect(getHrvPart(days).baseline).toBe(47);
});

test.each([
  ['HRV', { restingHr: null, hrvMs: 45 }],
  ['a resting heart rate', { hrvMs: null }],
])('%s alone gives no score', (_, values) => {
  const days = [buildDay(0, { sleepMin: null, ...values }), ...buildPreviousDays(14)];

  expect(buildRecoveryReport(days, TODAY).recovery).toBeNull();
});

test('a reading has no rating on a day without a score', () => {
  const days = [buildDay(0, { sleepMin: null, restingHr: null }), ...buildPreviousDays(14)];

  expect(getHrvPart(days).rating).toBeNull();
});

test('excludes today and older days from the baseline', () => {
  const days = [buildDay(0, { hrvMs: 10 }), ...buildPreviousDays(14), buildDay(15, { hrvMs: 99 })];

  expect(getHrvPart(days).baseline).toBe(50);
});

test('has no recovery when the latest values are from yesterday', () => {
  expect(buildRecoveryReport(buildPreviousDays(14), TODAY).recovery).toBeNull();
});

test.each([
  [{}, 'you slept 7 h 40 min'],
  [{ sleepMin: 300, hrvMs: 30 }, 'you slept 5 h'],
  [{ restingHr: 70, hrvMs: 46 }, 'your resting heart rate is up'],
  [{ restingHr: 63, hrvMs: 30 }, 'your heart-rate variability is down'],
  [{ sleepMin: null }, 'your resting heart rate is steady'],
])('summarizes %o as "%s"', (values, summary) => {
  const days = [buildDay(0, values), ...buildPreviousDays(14)];

  expect(buildRecoveryReport(days, TODAY).recovery?.summary).toBe(summary);
});
