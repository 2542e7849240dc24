import { expect, test } from 'vitest';
import { buildEnergyHistory } from '../../../../test/support/records/nutrition.ts';
import { computeWeeklyChangeKg, computeWeightTrend } from './trend.ts';

const TODAY = '2027-01-07';

test.each([
  ['2027-01-06', 80.2],
  ['2026-12-31', 81.04],
])('after 80 kg on %s, 82 kg today moves the trend to %d kg', (previousDate, expectedKg) => {
  const points = computeWeightTrend([
    { date: previousDate, weightKg: 80 },
    { date: TODAY, weightKg: 82 },
  ]);

  expect(points[1]?.trendKg).toBeCloseTo(expectedKg);
});

test('the weekly change is the slope of the raw weights', () => {
  expect(
    computeWeeklyChangeKg(buildEnergyHistory({ kgPerDay: -0.05 }).weighIns, TODAY),
  ).toBeCloseTo(-0.35);
});

test('one week of weights gives no weekly change', () => {
  expect(computeWeeklyChangeKg(buildEnergyHistory({ dayCount: 7 }).weighIns, TODAY)).toBeNull();
});
