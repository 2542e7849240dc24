import { expect, test } from 'vitest';
import { buildFoodLog, buildNutritionPlan } from '../../../../test/support/records/nutrition.ts';
import { listWeekDates } from '../common/index.ts';
import {
  buildFoodEntry,
  createEatenEntry,
  listDiaryRows,
  listRecentFoods,
  suggestMealSlot,
  summarizeIntake,
  validateFoodEnergy,
} from './diary.ts';

const plan = buildNutritionPlan();
const lunch = plan.meals[1]!;
const lunchEntry = createEatenEntry(lunch, plan.date);

test('an eaten meal shares a row with its log', () => {
  const log = buildFoodLog(lunchEntry);

  expect(listDiaryRows(plan, [log])[1]).toEqual({ meal: lunch, log });
});

test('a meal that was replanned after it was eaten is replaced by its log', () => {
  const log = buildFoodLog({ ...lunchEntry, name: 'The previous recipe' });

  expect(listDiaryRows(plan, [log])[1]).toEqual({ meal: null, log });
});

test('a meal with two logs has a row for each', () => {
  const rows = listDiaryRows(plan, [buildFoodLog(lunchEntry), buildFoodLog(lunchEntry)]);

  expect(rows.filter((row) => row.log)).toHaveLength(2);
});

test('a planned meal with edited calories stays on plan', () => {
  const entry = buildFoodEntry({ ...lunchEntry, kcal: 740 }, buildFoodLog(lunchEntry));

  expect(entry).toMatchObject({ offPlan: false, mealCode: 'lunch' });
});

test('a planned meal moved to another slot is still the planned meal', () => {
  const entry = buildFoodEntry({ ...lunchEntry, slot: 'dinner' }, buildFoodLog(lunchEntry));

  expect(entry).toMatchObject({ slot: 'dinner', offPlan: false, mealCode: 'lunch' });
});

test('a planned meal moved to another day is off-plan', () => {
  const entry = buildFoodEntry({ ...lunchEntry, date: '2027-01-06' }, buildFoodLog(lunchEntry));

  expect(entry).toMatchObject({ offPlan: true, mealCode: null });
});

test('recent foods are the latest off-plan log of each name', () => {
  const logs = [
    buildFoodLog({ name: 'latte', kcal: 100, updatedAt: '2027-01-01T08:00:00.000Z' }),
    buildFoodLog({ name: 'Scone', kcal: 200, updatedAt: '2027-01-02T08:00:00.000Z' }),
    buildFoodLog({ name: 'Latte', kcal: 150, updatedAt: '2027-01-03T08:00:00.000Z' }),
    buildFoodLog(lunchEntry),
  ];

  expect(listRecentFoods(logs, '').map((log) => log.kcal)).toEqual([150, 200]);
});

test.each([
  ['LAT', 'Iced latte'],
  ['the glace', 'Thé glacé'],
  ['eggs boiled', 'Egg, boiled'],
  ['shepherds pie', 'Shepherd’s pie'],
  ['200 g yogurt', 'Greek yoghurt'],
  ['борщ', 'Борщ'],
])('the query "%s" finds the recent food %s', (query, name) => {
  const logs = [buildFoodLog({ name }), buildFoodLog({ name: 'Scone' })];

  expect(listRecentFoods(logs, query).map((log) => log.name)).toEqual([name]);
});

test('macronutrients with more energy than the calories get a message', () => {
  expect(validateFoodEnergy({ kcal: 10, proteinG: 900, carbsG: 0, fatG: 0 })).toBe(
    'This much protein, carbs and fat is about 3,600 kcal. Check the numbers.',
  );
});

test.each([
  [8, 'breakfast'],
  [13, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
])('the slot at hour %i is %s', (hour, expectedSlot) => {
  expect(suggestMealSlot(hour)).toBe(expectedSlot);
});

test('the daily mean omits today and days without a log', () => {
  const logs = [
    buildFoodLog({ date: '2027-01-04', kcal: 2000 }),
    buildFoodLog({ date: '2027-01-06', kcal: 2400 }),
    buildFoodLog({ date: '2027-01-07', kcal: 300 }),
  ];

  expect(summarizeIntake(listWeekDates('2027-01-04'), logs, '2027-01-07').dailyMean?.kcal).toBe(
    2200,
  );
});
