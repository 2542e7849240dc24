import { saveBodyWeight } from '@fettle/mobile/hooks/weight/weight-store.ts';
import { resolveRecordConflicts } from '@fettle/mobile/storage/record-conflicts.ts';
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

test('an earlier day logged on a stale phone does not stay the weight of the profile', async () => {
  const [first, second] = await createClientPair();
  await saveBodyWeight(first.store, '2027-01-07', 79);
  await first.syncClient.runSync();
  second.clock.advanceTime(60_000);
  await saveBodyWeight(second.store, '2027-01-02', 84);

  await second.syncClient.runSync();
  await resolveRecordConflicts(second.store);

  expect(second.store.getProfile()?.weightKg).toBe(79);
});

test('a weight that release 1.0 saves only in the profile stands', async () => {
  const [{ store }] = await createClientPair();
  await saveBodyWeight(store, '2027-01-02', 84);
  await store.updateProfile({ weightKg: 82 });

  await resolveRecordConflicts(store);

  expect(store.getProfile()?.weightKg).toBe(82);
});
