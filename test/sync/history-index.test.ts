import { indexSessions } from '@fettle/domain/exercise-history';
import { expect, test } from 'vitest';
import { buildFinishedWorkout } from '../support/records/workout.ts';
import { createClientPair, type TestClient } from './support/client.ts';

const DATES = ['2026-08-05', '2026-09-05', '2026-11-05', '2026-12-05', '2027-01-05'];

async function createRestartedClient() {
  const workouts = DATES.map((date, index) =>
    buildFinishedWorkout({ date, sets: [{ kg: 60 + index }] }),
  );
  const [client] = await createClientPair({ changes: workouts.flatMap(({ changes }) => changes) });
  await client.restartApp();
  return { client, oldestWorkout: workouts[0]! };
}

async function indexAllRecords({ store }: TestClient) {
  return indexSessions(
    await store.loadRecords('trainingSessions'),
    await store.loadRecords('setLogs'),
  );
}

test('a launch has the history of months that it does not read', async () => {
  const { store } = (await createRestartedClient()).client;

  expect([
    store.getPartition('setLogs', '2026-08'),
    store.getTrainingHistory().get('backSquat')?.entryCount,
  ]).toEqual([undefined, 5]);
});

test('the stored index equals the index of all records', async () => {
  const { client } = await createRestartedClient();

  expect(client.store.getTrainingHistory()).toEqual(await indexAllRecords(client));
});

test('the index follows the deletion of an old session', async () => {
  const { client, oldestWorkout } = await createRestartedClient();

  await client.store.deleteRecord('trainingSessions', oldestWorkout.session);

  expect(client.store.getTrainingHistory().get('backSquat')?.entryCount).toBe(4);
});

test('the index includes a session in an old month that had none', async () => {
  const { client } = await createRestartedClient();
  const { session, setLogs } = buildFinishedWorkout({ date: '2026-10-05' });

  await client.store.saveRecord('setLogs', setLogs[0]!);
  await client.store.saveRecord('trainingSessions', session);

  expect(client.store.getTrainingHistory().get('backSquat')?.entryCount).toBe(6);
});

test('a launch rebuilds a corrupt index', async () => {
  const { client } = await createRestartedClient();
  await client.storage.writeValue('history-index:backSquat', {});

  await client.restartApp();

  expect(client.store.getTrainingHistory()).toEqual(await indexAllRecords(client));
});

test.each(Array.from({ length: 10 }, (_, index) => index))(
  'the index matches the records when an edit of an old set ends after %i writes',
  async (writeLimit) => {
    const { client, oldestWorkout } = await createRestartedClient();
    client.keyValueStore.writeLimit = client.keyValueStore.writeCount + writeLimit;
    await client.store
      .saveRecord('setLogs', { ...oldestWorkout.setLogs[0]!, kg: 160 })
      .catch(() => {});
    await client.syncClient.runSync();

    client.keyValueStore.writeLimit = Infinity;
    await client.restartApp();

    expect(client.store.getTrainingHistory()).toEqual(await indexAllRecords(client));
  },
);
