import { readFileSync } from 'node:fs';
import { migrateDatabase } from '@fettle/db';
import { sortByKey } from '@fettle/domain/common';
import { type CollectionName, createUpsert, type DatedCollection } from '@fettle/domain/sync';
import { openUserSession, type UserSession } from '@fettle/mobile/providers/user-session.ts';
import { expect, test } from 'vitest';
import { createBackendFetch } from '../../dev/backend.ts';
import { FakeKeyValueStore } from '../../dev/fakes/key-value-store.ts';
import { setUpRealBackend } from '../support/backends.ts';
import { TEST_DATE, TEST_INSTANT } from '../support/records/common.ts';
import { toSocialUser } from '../support/social.ts';
import { pullPage, pushChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';
import { createClient } from '../sync/support/client.ts';
import { FIXTURE_ACCOUNT, FIXTURE_ENTRIES, listFixtureRecords } from './phone-storage.ts';

const FORMAT_1_COLLECTIONS: CollectionName[] = [
  'assessmentResults',
  'bodyScans',
  'calibrations',
  'exerciseSettings',
  'plans',
  'trainingSessions',
  'setLogs',
  'nutritionPlans',
  'foodLogs',
];

const backend = await setUpRealBackend();
await backend.database.$client.query('drop schema public, drizzle cascade; create schema public');
await backend.database.$client.query(
  readFileSync(`${import.meta.dirname}/fixtures/database-0000.sql`, 'utf8'),
);
await migrateDatabase(backend.database);
const member = await createUser(backend, { email: FIXTURE_ACCOUNT.email, profile: null });

function openFixturePhone(extraValues: Record<string, unknown> = {}) {
  const keyValueStore = new FakeKeyValueStore();
  for (const [key, text] of FIXTURE_ENTRIES) keyValueStore.values.set(key, text);
  for (const [key, value] of Object.entries(extraValues)) {
    keyValueStore.values.set(`fettle:v1:${FIXTURE_ACCOUNT.id}:${key}`, JSON.stringify(value));
  }
  return openUserSession(
    { apiUrl: '', fetch: createBackendFetch(backend), clock: backend.clock, keyValueStore },
    member,
  );
}

async function loadSortedRecords({ store }: UserSession, collection: CollectionName) {
  return sortByKey(await store.loadRecords(collection as DatedCollection), (record) => record.id);
}

test.each(FORMAT_1_COLLECTIONS)('the phone fixture contains %s', (collection) => {
  expect(listFixtureRecords(collection)).not.toEqual([]);
});

test.each(FORMAT_1_COLLECTIONS)('storage format 1 opens with all its %s', async (collection) => {
  expect(await loadSortedRecords(await openFixturePhone(), collection)).toMatchObject(
    listFixtureRecords(collection),
  );
});

test('the server accepts the queue of storage format 1', async () => {
  const { syncClient, syncStore } = await openFixturePhone();

  await syncClient.runSync();

  expect([syncStore.countPendingChanges(), syncStore.getCheckpoint().rejectedChanges]).toEqual([
    0,
    [],
  ]);
});

test.each(FORMAT_1_COLLECTIONS)(
  'a new phone gets all %s from a database of migration 0000',
  async (collection) => {
    await (await openFixturePhone()).syncClient.runSync();

    const newPhone = await createClient(backend, member);

    expect(await loadSortedRecords(newPhone, collection)).toMatchObject(
      listFixtureRecords(collection),
    );
  },
);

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

test('a database of migration 0000 keeps its accounts', () => {
  expect(member.account).toEqual(FIXTURE_ACCOUNT);
});

test('a database of migration 0000 keeps its groups', async () => {
  const groups = await toSocialUser(member).social.listGroups();

  expect(groups.map((group) => group.name)).toEqual(['Northside Gym', 'Sunday Runners']);
});
