import { EXERCISES } from '@fettle/domain/exercises';
import { createUpsert } from '@fettle/domain/sync';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { TEST_INSTANT } from '../support/records/common.ts';
import { buildFoodLog } from '../support/records/nutrition.ts';
import {
  buildSessionExercise,
  buildSetLog,
  buildTrainingSession,
} from '../support/records/workout.ts';
import { buildProfile } from '../support/users.ts';
import { createClientPair, NETWORK_FAULTS } from './support/client.ts';

afterEach(() => vi.useRealTimers());

/** The server rejects a change to the date of a stored record. */
async function createClientWithRejection() {
  const setLog = buildSetLog({ date: '2027-01-07' });
  const [client] = await createClientPair({ changes: [createUpsert('setLogs', setLog)] });
  await client.store.saveRecord('setLogs', { ...setLog, date: '2027-01-08' });
  await client.syncClient.runSync();
  return client;
}

test.each(NETWORK_FAULTS)('the queue is kept after the fault %s', async (fault) => {
  const [client] = await createClientPair();
  await client.store.saveRecord('setLogs', buildSetLog());
  client.network.fault = fault;

  await client.syncClient.runSync();

  expect(client.syncStore.countPendingChanges()).toBe(1);
});

test('a week offline with 4 workouts and 28 meals syncs in one request', async () => {
  const [{ store, syncClient, network }] = await createClientPair();
  for (let index = 0; index < 4; index++)
    await store.saveRecord('trainingSessions', buildTrainingSession());
  for (let index = 0; index < 80; index++) await store.saveRecord('setLogs', buildSetLog());
  for (let index = 0; index < 28; index++) await store.saveRecord('foodLogs', buildFoodLog());

  await syncClient.runSync();

  expect(network.requestCount).toBe(1);
});

test('a queue that exceeds the body limit of a proxy is sent in several requests', async () => {
  const [{ store, syncStore, syncClient }] = await createClientPair();
  const session = buildTrainingSession({
    exercises: EXERCISES.slice(0, 20).map(({ code }) => buildSessionExercise({ code })),
  });
  for (let index = 0; index < 300; index++) await store.saveRecord('trainingSessions', session);

  await syncClient.runSync();

  expect(syncStore.countPendingChanges()).toBe(0);
});

test('a response that arrives after sign-out does not change the stored queue', async () => {
  const [client] = await createClientPair();
  await client.store.saveRecord('setLogs', buildSetLog());

  const syncRun = client.syncClient.runSync();
  client.storage.close();
  await syncRun;

  await client.restartApp();
  expect(client.syncStore.countPendingChanges()).toBe(1);
});

test('the sets of two offline phones are all kept', async () => {
  const [first, second] = await createClientPair();
  for (const client of [first, first, first, second, second])
    await client.store.saveRecord('setLogs', buildSetLog());

  await first.syncClient.runSync();
  await second.syncClient.runSync();

  expect(await second.store.loadRecords('setLogs')).toHaveLength(5);
});

test('a stale phone’s edit does not restore a deleted session', async () => {
  const session = buildTrainingSession();
  const [first, stale] = await createClientPair({
    changes: [createUpsert('trainingSessions', session)],
  });
  await first.store.deleteRecord('trainingSessions', session);
  await first.syncClient.runSync();
  await stale.store.saveRecord('trainingSessions', { ...session, name: 'Renamed' });

  await stale.syncClient.runSync();

  expect(await stale.store.loadRecords('trainingSessions')).toEqual([]);
});

test('a pull does not overwrite a pending record', async () => {
  const [{ store, syncStore }] = await createClientPair();
  const setLog = buildSetLog({ reps: 10 });
  await store.saveRecord('setLogs', setLog);
  const changes = [createUpsert('setLogs', { ...setLog, reps: 5 })];

  await syncStore.applyPage(1, { changes, cursor: 2, hasMore: false }, TEST_INSTANT);

  expect(await store.loadRecords('setLogs')).toMatchObject([{ reps: 10 }]);
});

test('a pull changes only the profile fields that are not pending', async () => {
  const [{ store, syncStore }] = await createClientPair();
  await store.updateProfile({ weightKg: 75 });
  const fields = buildProfile({ weightKg: 90, goalPath: 'sport' });

  await syncStore.applyPage(
    1,
    { changes: [{ type: 'profile', fields, updatedAt: TEST_INSTANT }], cursor: 2, hasMore: false },
    TEST_INSTANT,
  );

  expect(store.getProfile()).toMatchObject({ weightKg: 75, goalPath: 'sport' });
});

test('a rejected change is listed with its reason after a restart', async () => {
  const client = await createClientWithRejection();

  await client.restartApp();

  expect(client.syncStore.getCheckpoint().rejectedChanges).toMatchObject([
    { reason: 'date: The date of a stored record cannot change' },
  ]);
});

test('deleting a record removes its rejected change', async () => {
  const { store, syncStore, syncClient } = await createClientWithRejection();
  const [setLog] = await store.loadRecords('setLogs');

  await store.deleteRecord('setLogs', setLog!);
  await syncClient.runSync();

  expect(syncStore.getCheckpoint().rejectedChanges).toEqual([]);
});

test('discarding a rejected change restores the server’s version', async () => {
  const { store, syncStore, syncClient } = await createClientWithRejection();

  await syncStore.discardRejectedChange(syncStore.getCheckpoint().rejectedChanges[0]!);
  await syncClient.runSync();

  expect(await store.loadRecords('setLogs')).toMatchObject([{ date: '2027-01-07' }]);
});

test('a write starts a sync after one second', async () => {
  const [{ store, syncStore, syncClient }] = await createClientPair();
  vi.useFakeTimers();
  onTestFinished(syncClient.startScheduling());
  await syncClient.runSync();

  await store.saveRecord('setLogs', buildSetLog());
  await vi.advanceTimersByTimeAsync(1000);

  expect(syncStore.countPendingChanges()).toBe(0);
});

test('a failed sync is retried after 2, 4 and 8 seconds', async () => {
  const [{ syncClient, network }] = await createClientPair();
  vi.useFakeTimers();
  network.fault = 500;
  onTestFinished(syncClient.startScheduling());

  await vi.advanceTimersByTimeAsync(14_000);

  expect(network.requestCount).toBe(4);
});

/** Logs a workout with three minutes for each set, while the sync scheduler runs. */
async function logTimedWorkout(setCount: number) {
  const [client] = await createClientPair();
  const session = buildTrainingSession();
  vi.useFakeTimers();
  await client.store.saveRecord('trainingSessions', session);
  onTestFinished(client.syncClient.startScheduling());
  for (let index = 0; index < setCount; index++) {
    await vi.advanceTimersByTimeAsync(180_000);
    await client.store.saveRecord('setLogs', buildSetLog({ sessionId: session.id }));
  }

  async function finishWorkout() {
    await client.store.saveRecord('trainingSessions', {
      ...session,
      status: 'done',
      finishedAt: TEST_INSTANT,
    });
    await vi.advanceTimersByTimeAsync(1000);
  }
  return { ...client, finishWorkout };
}

test('a workout of 21 sets makes four requests', async () => {
  const { network, finishWorkout } = await logTimedWorkout(21);

  await finishWorkout();

  expect(network.requestCount).toBe(4);
});

test('finishing a workout syncs its sets after one second', async () => {
  const { syncStore, finishWorkout } = await logTimedWorkout(2);

  await finishWorkout();

  expect(syncStore.countPendingChanges()).toBe(0);
});

test('the sets of a workout in progress sync after 20 minutes', async () => {
  const { syncStore } = await logTimedWorkout(1);

  await vi.advanceTimersByTimeAsync(20 * 60_000);

  expect(syncStore.countPendingChanges()).toBe(0);
});
