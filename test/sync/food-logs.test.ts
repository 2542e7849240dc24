import { buildFoodLogId, createEatenEntry, resolveMealPlan } from '@fettle/domain/nutrition';
import { createUpsert } from '@fettle/domain/sync';
import { listPlanSaves, listSwapSaves } from '@fettle/mobile/hooks/nutrition/nutrition-store.ts';
import { resolveRecordConflicts } from '@fettle/mobile/storage/record-conflicts.ts';
import { expect, test } from 'vitest';
import { TEST_DATE } from '../support/records/common.ts';
import {
  buildFoodLog,
  buildMealPlanContext,
  buildNutritionPlan,
} from '../support/records/nutrition.ts';
import { createClientPair, type TestClient } from './support/client.ts';

const LUNCH_ENTRY = createEatenEntry(buildNutritionPlan().meals[1]!, TEST_DATE);

async function syncBoth(first: TestClient, second: TestClient) {
  for (const client of [first, second, first, second]) {
    await client.syncClient.runSync();
    await resolveRecordConflicts(client.store);
  }
}

async function tickLunch({ store, clock }: TestClient, name = LUNCH_ENTRY.name) {
  const id = buildFoodLogId(clock.getCurrentTime(), crypto.randomUUID());
  await store.saveRecord('foodLogs', { ...LUNCH_ENTRY, name, id });
}

async function untickLunch({ store }: TestClient) {
  const [log] = await store.loadRecords('foodLogs');
  await store.deleteRecord('foodLogs', log!);
}

async function loadContext({ store }: TestClient) {
  return buildMealPlanContext(store.getProfile()!, {
    storedPlans: await store.loadRecords('nutritionPlans'),
    swaps: await store.loadRecords('mealSwaps'),
  });
}

async function storeTodayPlan(client: TestClient) {
  await client.store.commitMutations(listPlanSaves(TEST_DATE, await loadContext(client)));
}

async function swapMeal(client: TestClient, code: 'breakfast' | 'dinner', recipeCode: string) {
  await client.store.commitMutations(
    listSwapSaves(TEST_DATE, { code, recipeCode }, await loadContext(client)),
  );
  await storeTodayPlan(client);
}

async function listTodayRecipes(client: TestClient) {
  return resolveMealPlan(TEST_DATE, await loadContext(client)).meals.map((meal) => meal.recipeCode);
}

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

test('a meal ticked on two phones has one log', async () => {
  const [first, second] = await createClientPair();

  await tickLunch(first);
  await tickLunch(second);
  await syncBoth(first, second);

  expect(await first.store.loadRecords('foodLogs')).toHaveLength(1);
});

test('a meal unticked on one phone can be ticked again on both, and has one log', async () => {
  const [first, second] = await createClientPair();
  await tickLunch(first);
  await untickLunch(first);
  await syncBoth(first, second);

  await tickLunch(first);
  await tickLunch(second);
  await syncBoth(first, second);

  expect(await second.store.loadRecords('foodLogs')).toHaveLength(1);
});

test('a meal ticked and unticked on one phone keeps the later tick of a stale phone', async () => {
  const [first, second] = await createClientPair();
  await tickLunch(first);
  await untickLunch(first);

  second.clock.advanceTime(60_000);
  await tickLunch(second);
  await syncBoth(first, second);

  expect(await first.store.loadRecords('foodLogs')).toHaveLength(1);
});

test('an untick that syncs late keeps the later tick of another phone', async () => {
  const [first, second] = await createClientPair();
  await tickLunch(first);
  await first.syncClient.runSync();
  await untickLunch(first);

  second.clock.advanceTime(60_000);
  await tickLunch(second);
  await syncBoth(second, first);

  expect(await second.store.loadRecords('foodLogs')).toHaveLength(1);
});

test('two different dishes ticked as one meal on two phones are both kept', async () => {
  const [first, second] = await createClientPair();

  await tickLunch(first);
  await tickLunch(second, 'Lentil dal');
  await syncBoth(first, second);

  expect(await first.store.loadRecords('foodLogs')).toHaveLength(2);
});

test('a dinner swapped on one phone survives a later weight change on a stale phone', async () => {
  const [first, second] = await createClientPair({
    changes: [createUpsert('nutritionPlans', buildNutritionPlan())],
  });
  await swapMeal(first, 'dinner', 'lentilKofta');

  second.clock.advanceTime(60_000);
  await second.store.updateProfile({ weightKg: 75 });
  await storeTodayPlan(second);
  await syncBoth(first, second);

  expect(await listTodayRecipes(second)).toContain('lentilKofta');
});

test('different meals of one day can be swapped on two phones', async () => {
  const [first, second] = await createClientPair();

  await swapMeal(first, 'dinner', 'lentilKofta');
  await swapMeal(second, 'breakfast', 'chiaPudding');
  await syncBoth(first, second);

  expect(await listTodayRecipes(first)).toEqual(
    expect.arrayContaining(['lentilKofta', 'chiaPudding']),
  );
});

test('dislikes reach a second phone', async () => {
  const [first, second] = await createClientPair();

  await first.store.updateProfile({ dislikedFoods: ['mushrooms'] });
  await first.syncClient.runSync();
  await second.syncClient.runSync();

  expect(second.store.getProfile()?.dislikedFoods).toEqual(['mushrooms']);
});
