import { expect, test } from 'vitest';
import { buildEnergyHistory, buildFoodLog } from '../../../../test/support/records/nutrition.ts';
import { buildProfile } from '../../../../test/support/users.ts';
import { describeLowIntake, isDayFullyLogged } from './logged-days.ts';

const GLP1_PROFILE = buildProfile({ screeningFlags: ['glp1'] });
const LOGS_WITHOUT_BREAKFAST = [buildFoodLog({ slot: 'lunch' }), buildFoodLog({ slot: 'dinner' })];

test('a day without breakfast is not fully logged', () => {
  expect(isDayFullyLogged(LOGS_WITHOUT_BREAKFAST)).toBe(false);
});

test('the member can confirm a day without breakfast', () => {
  expect(
    isDayFullyLogged(LOGS_WITHOUT_BREAKFAST, { date: '2027-01-07', isFullyLogged: true }),
  ).toBe(true);
});

test('three days under the minimum on GLP-1 therapy give a prompt', () => {
  const diary = buildEnergyHistory({ dayCount: 3, dailyKcal: 1500 });

  expect(describeLowIntake(GLP1_PROFILE, diary)).toMatch('under 1,800 kcal');
});

test.each([
  ['two low days', { dayCount: 2, dailyKcal: 1500 }],
  ['days within rounding of the minimum', { dayCount: 3, dailyKcal: 1770 }],
])('%s give no prompt', (_description, options) => {
  expect(describeLowIntake(GLP1_PROFILE, buildEnergyHistory(options))).toBeNull();
});

test('a day that the member marks as incomplete is not a low day', () => {
  const { logs } = buildEnergyHistory({ dayCount: 3, dailyKcal: 1500 });
  const diaryDays = [{ date: '2027-01-06', isFullyLogged: false }];

  expect(describeLowIntake(GLP1_PROFILE, { logs, diaryDays })).toBeNull();
});
