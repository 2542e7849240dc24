import { resolveWeekMenu } from '@fettle/domain/nutrition';
import { createUpsert } from '@fettle/domain/sync';
import { buildJsonExport } from '@fettle/mobile/storage/data-export.ts';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { TEST_DATE, TEST_INSTANT } from '../support/records/common.ts';
import {
  buildFoodLog,
  buildMealPlanContext,
  buildSavedFood,
} from '../support/records/nutrition.ts';
import { createClientPair } from './support/client.ts';

const backend = await setUpRealBackend();

const WEEK_START = '2027-01-04';
const DAY = { id: TEST_DATE, date: TEST_DATE, updatedAt: TEST_INSTANT };
const MEAL = { ...DAY, id: '2027-01-07:lunch', mealCode: 'lunch' } as const;
const WEEK = { id: WEEK_START, weekStart: WEEK_START, updatedAt: TEST_INSTANT };

const UPSERTS = [
  createUpsert('bodyWeights', { ...DAY, weightKg: 79.5 }),
  createUpsert('targetCheckIns', { ...DAY, id: WEEK_START, correctionKcal: -100 }),
  createUpsert('diaryDays', { ...DAY, isFullyLogged: true }),
  createUpsert('savedFoods', buildSavedFood()),
  createUpsert('foodLogs', buildFoodLog({ amount: { quantity: 150, label: 'grams', grams: 1 } })),
  createUpsert('mealSwaps', { ...MEAL, recipeCode: 'lentilDal' }),
  createUpsert('mealTicks', { ...MEAL, tickCount: 2 }),
  createUpsert('weekMenus', {
    ...resolveWeekMenu(WEEK_START, buildMealPlanContext()),
    ...WEEK,
    isAutomatic: true,
  }),
  createUpsert('shoppingTicks', {
    ...WEEK,
    id: '2027-01-04:rice',
    ingredientCode: 'rice',
    boughtGrams: 500,
  }),
];

test.each(UPSERTS)(
  '$collection reach the export of a second phone',
  async ({ collection, record }) => {
    const [first, second] = await createClientPair({}, backend);
    await first.store.saveRecord(collection, record);
    await first.syncClient.runSync();
    await second.syncClient.runSync();

    const { content } = await buildJsonExport(second, null, TEST_INSTANT);

    expect(JSON.parse(content)[collection]).toEqual([{ ...record, updatedAt: expect.any(String) }]);
  },
);

test('dislikes reach a second phone', async () => {
  const [first, second] = await createClientPair({}, backend);

  await first.store.updateProfile({ dislikedFoods: ['mushrooms'] });
  await first.syncClient.runSync();
  await second.syncClient.runSync();

  expect(second.store.getProfile()?.dislikedFoods).toEqual(['mushrooms']);
});
