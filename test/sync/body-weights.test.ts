import { saveBodyWeight } from '@fettle/mobile/hooks/weight/weight-store.ts';
import { expect, test } from 'vitest';
import { createClientPair } from './support/client.ts';

test('the newest weight becomes the weight of the profile', async () => {
  const [{ store }] = await createClientPair();

  await saveBodyWeight(store, '2027-01-07', 79);
  await saveBodyWeight(store, '2026-10-01', 84);

  expect(store.getProfile()?.weightKg).toBe(79);
});

test('removing the newest weight restores the previous one in the profile', async () => {
  const [{ store }] = await createClientPair();
  await saveBodyWeight(store, '2026-10-01', 84);
  await saveBodyWeight(store, '2027-01-07', 179);

  await saveBodyWeight(store, '2027-01-07', null);

  expect(store.getProfile()?.weightKg).toBe(84);
});

test('a day that is logged on two phones has one weight', async () => {
  const [first, second] = await createClientPair();
  await saveBodyWeight(first.store, '2027-01-07', 79);
  await saveBodyWeight(second.store, '2027-01-07', 79.2);

  await first.syncClient.runSync();
  await second.syncClient.runSync();

  expect(await second.store.loadRecords('bodyWeights')).toHaveLength(1);
});
