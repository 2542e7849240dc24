import { expect, test } from 'vitest';
import { buildEnergyHistory } from '../../../../test/support/records/nutrition.ts';
import { estimateExpenditure } from './expenditure.ts';

const TODAY = '2027-01-07';

test('the estimate is the intake plus 7,700 kcal for each kilogram lost, at today’s weight', () => {
  const history = buildEnergyHistory({ dayCount: 21, dailyKcal: 1800, kgPerDay: -0.05 });

  // 1,800 + 385, less 7 for the half kilogram lost since the middle of the window.
  expect(estimateExpenditure(history, TODAY)?.kcal).toBeCloseTo(2178, 0);
});

test('20 days give no estimate', () => {
  expect(estimateExpenditure(buildEnergyHistory({ dayCount: 20 }), TODAY)).toBeNull();
});

test('one weight a week gives no estimate', () => {
  const history = buildEnergyHistory();
  const weighIns = history.weighIns.filter((_, index) => index % 7 === 0);

  expect(estimateExpenditure({ ...history, weighIns }, TODAY)).toBeNull();
});

test('a partly logged day does not lower the estimate', () => {
  const history = buildEnergyHistory({ dailyKcal: 1800 });
  history.logs.pop();

  expect(estimateExpenditure(history, TODAY)?.kcal).toBeCloseTo(1800, 0);
});

test('water lost in the first fortnight does not raise the estimate', () => {
  const history = buildEnergyHistory({ dayCount: 35, dailyKcal: 1800 });
  for (const weighIn of history.weighIns.slice(0, 7)) weighIn.weightKg += 2;

  expect(estimateExpenditure(history, TODAY)?.kcal).toBeCloseTo(1800, 0);
});
