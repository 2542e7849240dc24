import { profiles, setLogs } from '@fettle/db';
import { createUpsert } from '@fettle/domain/sync';
import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { buildSetLog } from '../support/records/workout.ts';
import { createClientPair, syncInOrder } from './support/client.ts';

const FUTURE_TIME = '2900-01-01T00:00:00.000Z';
const SET_LOG = buildSetLog();

const backend = await setUpRealBackend();

async function createPhones() {
  const [ahead, accurate] = await createClientPair(
    { changes: [createUpsert('setLogs', SET_LOG)] },
    backend,
  );
  ahead.clock.advanceTime(365 * millisecondsInDay);
  return { ahead, accurate };
}

test('a profile edit that is dated a year ahead loses to a later edit', async () => {
  const { ahead, accurate } = await createPhones();
  await ahead.store.updateProfile({ weightKg: 90 });
  await syncInOrder(ahead);

  await accurate.store.updateProfile({ weightKg: 75 });
  await syncInOrder(accurate, ahead);

  expect(ahead.store.getProfile()?.weightKg).toBe(75);
});

test('a record edit that is dated a year ahead loses to a later edit', async () => {
  const { ahead, accurate } = await createPhones();
  await ahead.store.saveRecord('setLogs', { ...SET_LOG, reps: 1 });
  await syncInOrder(ahead);

  await accurate.store.saveRecord('setLogs', { ...SET_LOG, reps: 2 });
  await syncInOrder(accurate, ahead);

  expect(await ahead.store.loadRecords('setLogs')).toMatchObject([{ reps: 2 }]);
});

test('edits that are dated ahead keep their order', async () => {
  const { ahead } = await createPhones();
  await ahead.store.saveRecord('setLogs', { ...SET_LOG, reps: 1 });
  await ahead.store.saveRecord('setLogs', { ...SET_LOG, reps: 2 });

  await syncInOrder(ahead);

  expect(await ahead.store.loadRecords('setLogs')).toMatchObject([{ reps: 2 }]);
});

test('a record that is already stored with a future time loses to an edit', async () => {
  const { accurate } = await createPhones();
  await backend.database.update(setLogs).set({ updatedAt: FUTURE_TIME });

  await accurate.store.saveRecord('setLogs', { ...SET_LOG, reps: 2 });
  await syncInOrder(accurate);

  expect(await accurate.store.loadRecords('setLogs')).toMatchObject([{ reps: 2 }]);
});

test('a profile field that is already stored with a future time loses to an edit', async () => {
  const { accurate } = await createPhones();
  await backend.database.update(profiles).set({ fieldUpdatedAt: { weightKg: FUTURE_TIME } });

  await accurate.store.updateProfile({ weightKg: 75 });
  await syncInOrder(accurate);

  expect(accurate.store.getProfile()?.weightKg).toBe(75);
});
