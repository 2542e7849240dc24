import { createUpsert } from '@fettle/domain/sync';
import { createSave } from '@fettle/mobile/storage/record-store.ts';
import { StorageWriteError } from '@fettle/mobile/storage/user-storage.ts';
import { expect, test, vi } from 'vitest';
import { buildSetLog, buildTrainingSession } from '../support/records/workout.ts';
import { createClientPair, type TestClient } from './support/client.ts';

async function corruptSetLogs(client: TestClient) {
  const key = [...client.keyValueStore.values.keys()].find((name) => name.includes('setLogs'))!;
  client.keyValueStore.values.set(key, '[{truncated');
  await client.restartApp();
}

function buildMonthlySetLogs() {
  return ['2026-11-05', '2026-12-05', '2027-01-05'].map((date) =>
    createUpsert('setLogs', buildSetLog({ date })),
  );
}

test('saving a set makes two storage writes', async () => {
  const [client] = await createClientPair();

  await client.store.saveRecord('setLogs', buildSetLog());

  expect(client.keyValueStore.writeCount).toBe(2);
});

test('a save rejects when the queue entry cannot be written', async () => {
  const [client] = await createClientPair();
  client.keyValueStore.writeLimit = 0;

  await expect(client.store.saveRecord('setLogs', buildSetLog())).rejects.toThrow(
    StorageWriteError,
  );
});

test('a commit with one invalid record stores nothing', async () => {
  const [{ store }] = await createClientPair();
  const mutations = [buildSetLog(), buildSetLog({ reps: -1 })].map((setLog) =>
    createSave('setLogs', setLog),
  );

  await store.commitMutations(mutations).catch(() => {});

  expect(await store.loadRecords('setLogs')).toEqual([]);
});

test('deleting a session deletes its set logs', async () => {
  const [{ store }] = await createClientPair();
  const session = buildTrainingSession();
  await store.saveRecord('setLogs', buildSetLog({ sessionId: session.id }));

  await store.deleteRecord('trainingSessions', session);

  expect(await store.loadRecords('setLogs')).toEqual([]);
});

test('an edit gets a later updatedAt although the clock is behind the stored version', async () => {
  const setLog = buildSetLog({ updatedAt: '2020-01-01T00:00:00.000Z' });
  const [{ store, clock }] = await createClientPair({ changes: [createUpsert('setLogs', setLog)] });
  clock.advanceTime(-Date.now());

  await store.saveRecord('setLogs', { ...setLog, reps: 9 });

  expect(await store.loadRecords('setLogs')).toMatchObject([
    { updatedAt: '2020-01-01T00:00:00.001Z' },
  ]);
});

test('a profile update queues only the changed fields', async () => {
  const [{ store, syncStore }] = await createClientPair();

  await store.updateProfile({ ...store.getProfile(), weightKg: 75 });

  expect(syncStore.getNextBatch()?.changes[0]).toHaveProperty('fields', { weightKg: 75 });
});

test('a launch reads only the two newest months of a collection', async () => {
  const [client] = await createClientPair({ changes: buildMonthlySetLogs() });

  await client.restartApp();

  const { store } = client;
  expect(
    store.listMonths('setLogs').filter((month) => store.getPartition('setLogs', month)),
  ).toEqual(['2026-12', '2027-01']);
});

test('a save into a month that is not in memory keeps the records of that month', async () => {
  const [client] = await createClientPair({ changes: buildMonthlySetLogs() });
  await client.restartApp();

  await client.store.saveRecord('setLogs', buildSetLog({ date: '2026-11-06' }));

  expect(await client.store.loadRecords('setLogs', { to: '2026-11-30' })).toHaveLength(2);
});

test('a save writes nothing when its partition cannot be read', async () => {
  const [client] = await createClientPair({ changes: buildMonthlySetLogs() });
  await client.restartApp();
  vi.spyOn(client.keyValueStore, 'multiGet').mockRejectedValue(new Error('I/O error'));

  await client.store.saveRecord('setLogs', buildSetLog({ date: '2026-11-06' })).catch(() => {});

  expect(client.keyValueStore.writeCount).toBe(0);
});

test('the text of a corrupt partition is preserved', async () => {
  const [client] = await createClientPair({ changes: [createUpsert('setLogs', buildSetLog())] });
  await corruptSetLogs(client);

  await client.store.saveRecord('setLogs', buildSetLog());

  expect(await client.storage.readValue('unreadable:records:setLogs:2027-01')).toBe('[{truncated');
});

test('the next sync restores a corrupt partition', async () => {
  const setLog = buildSetLog();
  const [client] = await createClientPair({ changes: [createUpsert('setLogs', setLog)] });
  await corruptSetLogs(client);

  await client.syncClient.runSync();

  expect(await client.store.loadRecords('setLogs')).toEqual([setLog]);
});

test.each(Array.from({ length: 14 }, (_, index) => index))(
  'every saved set reaches a second phone when the process ends after %i writes',
  async (writeLimit) => {
    const [client, otherClient] = await createClientPair();
    client.keyValueStore.writeLimit = writeLimit;
    const savedIds: string[] = [];
    for (const setLog of [buildSetLog(), buildSetLog(), buildSetLog()]) {
      await client.store.saveRecord('setLogs', setLog).then(
        () => savedIds.push(setLog.id),
        () => {},
      );
      await client.syncClient.runSync();
    }

    client.keyValueStore.writeLimit = Infinity;
    await client.restartApp();
    await client.syncClient.runSync();
    await otherClient.syncClient.runSync();

    expect((await otherClient.store.loadRecords('setLogs')).map((setLog) => setLog.id)).toEqual(
      savedIds,
    );
  },
);
