import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from 'vitest';
import { TEST_DATE, TEST_INSTANT } from '../support/records/common.ts';
import { pullPage, pushChanges } from '../support/sync-requests.ts';
import { setUpFixtureServer } from './fixture-server.ts';
import { FORMAT_1 } from './phone-storage.ts';

const { member, openFixturePhone } = await setUpFixtureServer(FORMAT_1);

test('a migrated database has no derived session field', async () => {
  expect(JSON.stringify(await pullPage(member))).not.toMatch(
    /knownCodes|previousBestScore|isPerformed/,
  );
});

test('the coach preferences of storage format 1 move to the profile', async () => {
  const { store } = await openFixturePhone({
    'local:coach-listening': false,
    'local:coach-muted': true,
  });

  expect(store.getProfile()).toMatchObject({ isCoachListening: false, isCoachMuted: true });
});

test('a collection that storage format 1 pulled without knowing it is downloaded again', async () => {
  const bodyWeight = { id: TEST_DATE, date: TEST_DATE, weightKg: 80, updatedAt: TEST_INSTANT };
  await pushChanges(member, createUpsert('bodyWeights', bodyWeight));
  const { store, syncClient } = await openFixturePhone({
    'records:bodyWeights:all': [{ ...bodyWeight, weightKg: 90 }],
    checkpoint: { cursor: (await pullPage(member)).cursor, rejectedChanges: [] },
  });

  await syncClient.runSync();

  expect(await store.loadRecords('bodyWeights')).toMatchObject([bodyWeight]);
});
