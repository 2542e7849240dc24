import { createUpsert } from '@fettle/domain/sync';
import { describe, expect, test } from 'vitest';
import { buildSetLog } from '../support/records/workout.ts';
import { createClientPair, damageValue, syncInOrder } from './support/client.ts';

const SET_LOG = buildSetLog();
const PARTITION_KEY = 'records:setLogs:2027-01';
const QUEUE_ENTRY_KEY = 'queue:0000000000';

const INVALID_TEXTS = ['[{"type":"ups', '{}', 'null', '[null]'];

function createPhones() {
  return createClientPair({ changes: [createUpsert('setLogs', SET_LOG)] });
}

describe.each([...INVALID_TEXTS, null])('with the stored text %j', (text) => {
  test('a partition is downloaded again', async () => {
    const [client] = await createPhones();
    await damageValue(client, PARTITION_KEY, text);

    await syncInOrder(client);

    expect(await client.store.loadRecords('setLogs')).toMatchObject([{ id: SET_LOG.id }]);
  });

  test('the profile is downloaded again, and keeps a pending edit', async () => {
    const [client] = await createPhones();
    await client.store.updateProfile({ weightKg: 75 });
    await damageValue(client, 'profile', text);

    await syncInOrder(client);

    expect(client.store.getProfile()).toMatchObject({ heightCm: 180, weightKg: 75 });
  });

  test.each(['checkpoint', 'format', 'history-index'])('sync works without its %s', async (key) => {
    const [client, otherClient] = await createPhones();
    await client.store.saveRecord('setLogs', buildSetLog());
    await damageValue(client, key, text);

    await syncInOrder(client, otherClient);

    expect(await otherClient.store.loadRecords('setLogs')).toHaveLength(2);
  });
});

describe.each(INVALID_TEXTS)('with the stored text %j', (text) => {
  test('the record of a queue entry is uploaded from its partition', async () => {
    const [client, otherClient] = await createPhones();
    await client.store.saveRecord('setLogs', buildSetLog());
    await damageValue(client, QUEUE_ENTRY_KEY, text);

    await syncInOrder(client, otherClient);

    expect(await otherClient.store.loadRecords('setLogs')).toHaveLength(2);
  });

  test('the deletion of a queue entry is uploaded from its tombstone', async () => {
    const [client, otherClient] = await createPhones();
    await client.store.deleteRecord('setLogs', SET_LOG);
    await damageValue(client, QUEUE_ENTRY_KEY, text);

    await syncInOrder(client, otherClient);

    expect(await otherClient.store.loadRecords('setLogs')).toEqual([]);
  });

  test('the profile edit of a queue entry is uploaded from the profile', async () => {
    const [client, otherClient] = await createPhones();
    await client.store.updateProfile({ allergies: ['peanuts'] });
    await damageValue(client, QUEUE_ENTRY_KEY, text);

    await syncInOrder(client, otherClient);

    expect(otherClient.store.getProfile()?.allergies).toEqual(['peanuts']);
  });

  test('a checkpoint does not make the app wait for a first sync', async () => {
    const [client] = await createPhones();

    await damageValue(client, 'checkpoint', text);

    expect(client.syncStore.getCheckpoint().lastSyncedAt).not.toBeNull();
  });
});

test.each(['[{"id', '{}', 'null'])(
  'a local value with the text %j has its default',
  async (text) => {
    const [client] = await createPhones();

    await damageValue(client, 'local:list', text);

    expect(client.localValues.getValue({ key: 'list', defaultValue: [] })).toEqual([]);
  },
);

test('a restart with intact storage keeps the cursor', async () => {
  const [client] = await createPhones();

  await client.restartApp();

  expect(client.syncStore.getCheckpoint().cursor).toBe(2);
});
