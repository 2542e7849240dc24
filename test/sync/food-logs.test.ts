import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from 'vitest';
import { buildFoodLog, buildNutritionPlan } from '../support/records/nutrition.ts';
import { createClientPair } from './support/client.ts';

test('a food log whose response was lost is stored once after the retry', async () => {
  const [sender, receiver] = await createClientPair();
  await sender.store.saveRecord('foodLogs', buildFoodLog({ kcal: 300 }));
  sender.network.fault = 'droppedResponse';
  await sender.syncClient.runSync();

  sender.network.fault = null;
  await sender.syncClient.runSync();
  await receiver.syncClient.runSync();

  expect(await receiver.store.loadRecords('foodLogs')).toMatchObject([{ kcal: 300 }]);
});

test('a deleted food log is removed from a stale phone', async () => {
  const log = buildFoodLog();
  const [sender, receiver] = await createClientPair({ changes: [createUpsert('foodLogs', log)] });

  await sender.store.deleteRecord('foodLogs', log);
  await sender.syncClient.runSync();
  await receiver.syncClient.runSync();

  expect(await receiver.store.loadRecords('foodLogs')).toEqual([]);
});

test('a swap is not replaced by a plan that another phone generated later', async () => {
  const [first, second] = await createClientPair();
  const swappedPlan = buildNutritionPlan({ code: 'dinner', recipeCode: 'lentilKofta' });
  await first.store.saveRecord('nutritionPlans', swappedPlan);
  await second.store.saveRecord('nutritionPlans', buildNutritionPlan());

  await first.syncClient.runSync();
  await second.syncClient.runSync();

  expect(await second.store.loadRecords('nutritionPlans')).toMatchObject([
    { meals: swappedPlan.meals },
  ]);
});
