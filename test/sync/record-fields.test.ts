import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { buildSessionExercise, buildTrainingSession } from '../support/records/workout.ts';
import { createClientPair } from './support/client.ts';

const backend = await setUpRealBackend();

async function pushOverNote(fields: object) {
  const session = buildTrainingSession();
  const changes = [createUpsert('trainingSessions', { ...session, note: 'Felt strong' })];
  const [{ api, store, syncClient }] = await createClientPair({ changes }, backend);
  const record = {
    ...session,
    ...fields,
    updatedAt: new Date(Date.parse(session.updatedAt) + 1).toISOString(),
  };
  await api.sendRequest('PUT', '/sync', {
    body: { changes: [createUpsert('trainingSessions', record)] },
  });
  await syncClient.runSync();
  return store.loadRecords('trainingSessions');
}

async function editStoredSession(storedFields: object, editedFields: object = {}) {
  const [client] = await createClientPair();
  const session = { ...buildTrainingSession(), ...storedFields };
  await client.storage.writeValue('records:trainingSessions:2027-01', [session]);
  await client.restartApp();
  await client.store.saveRecord('trainingSessions', {
    ...session,
    name: 'Edited',
    ...editedFields,
  });
  return client.syncStore.getNextBatch()?.changes[0];
}

test('an upsert that omits a field keeps the stored value', async () => {
  expect(await pushOverNote({ name: 'Edited' })).toMatchObject([
    { name: 'Edited', note: 'Felt strong' },
  ]);
});

test('an upsert with null clears a field', async () => {
  expect(await pushOverNote({ note: null })).toMatchObject([{ note: null }]);
});

test('an edit preserves a field of a newer release', async () => {
  expect(await editStoredSession({ mood: 'good' })).toHaveProperty('record.mood', 'good');
});

test('an edit preserves a nested field of a newer release', async () => {
  const change = await editStoredSession({
    exercises: [{ ...buildSessionExercise(), tempo: '311' }],
  });

  expect(change).toHaveProperty('record.exercises.0.tempo', '311');
});

test('an edit drops an unknown field that was not stored', async () => {
  expect(await editStoredSession({}, { hrvMs: 48 })).not.toHaveProperty('record.hrvMs');
});
