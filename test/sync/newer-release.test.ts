import { ALLERGENS } from '@fettle/domain/profile';
import { type Change, createUpsert } from '@fettle/domain/sync';
import { expect, test } from 'vitest';
import { TEST_INSTANT } from '../support/records/common.ts';
import { buildSetLog } from '../support/records/workout.ts';
import { buildProfile } from '../support/users.ts';
import { createClientPair, syncInOrder } from './support/client.ts';

async function pullChange(change: object) {
  const [client] = await createClientPair();
  const page = { changes: [change as Change], cursor: 1, hasMore: false };
  await client.syncStore.applyPage(1, page, TEST_INSTANT);
  return client;
}

function pullProfile(fields: object) {
  return pullChange({ type: 'profile', fields: buildProfile(fields), updatedAt: TEST_INSTANT });
}

async function editSetFromWatch(reps: number) {
  const record = { ...buildSetLog(), loggedVia: 'watch' };
  const { store } = await pullChange({ type: 'upsert', collection: 'setLogs', record });
  const [stored] = await store.loadRecords('setLogs');
  await store.saveRecord('setLogs', { ...stored!, reps });
  return store.loadRecords('setLogs');
}

test('an edit of a record preserves an unknown enum value', async () => {
  expect(await editSetFromWatch(5)).toMatchObject([{ reps: 5, loggedVia: 'watch' }]);
});

test('an edit of a record with an unknown enum value is still validated', async () => {
  await expect(editSetFromWatch(-1)).rejects.toThrow(/^reps:/);
});

test('screens read a profile without its unknown enum values', async () => {
  const { store } = await pullProfile({
    goalPath: 'marathon',
    allergies: ['kiwi', 'peanuts', 'mango'],
    medications: [{ rxcui: null, name: 'Warfarin', classes: ['anticoagulant'] }],
  });

  expect(store.getProfile()).toMatchObject({
    goalPath: 'general',
    allergies: ['peanuts'],
    medications: [{ name: 'Warfarin', classes: [] }],
  });
});

test('screens read a field that has an unknown variant as unset', async () => {
  const { store } = await pullProfile({ inventory: { dumbbells: { type: 'digital' } } });

  expect(store.getProfile()?.inventory).toBeNull();
});

test('saving a form does not replace an unknown enum value', async () => {
  const { store, syncStore } = await pullProfile({ goalPath: 'marathon' });

  await store.updateProfile({ ...store.getProfile(), weightKg: 75 });

  expect(syncStore.listPendingChanges()[0]).toHaveProperty('fields', { weightKg: 75 });
});

test.each([
  ['equipment', ['barbell']],
  ['allergies', ALLERGENS],
])('an edit of %s keeps an unknown item', async (fieldName, items) => {
  const { store, syncStore } = await pullProfile({ [fieldName]: ['unknownItem'] });

  await store.updateProfile({ [fieldName]: items });

  expect(syncStore.listPendingChanges()[0]).toHaveProperty(
    ['fields', fieldName],
    [...items, 'unknownItem'],
  );
});

test('the changes of an unknown collection are skipped', async () => {
  const { syncStore } = await pullChange({
    type: 'upsert',
    collection: 'naps',
    record: { id: 'a' },
  });

  expect(syncStore.getCheckpoint().skippedCollections).toEqual(['naps']);
});

test('a release that knows a skipped collection downloads it', async () => {
  const [client] = await createClientPair({ changes: [createUpsert('setLogs', buildSetLog())] });
  await client.storage.removeKeys(['records:setLogs:2027-01']);
  const checkpoint = {
    ...client.syncStore.getCheckpoint(),
    valueKeys: [],
    skippedCollections: ['setLogs'],
  };
  await client.storage.writeValue('checkpoint', checkpoint);

  await client.restartApp();
  await syncInOrder(client);

  expect(await client.store.loadRecords('setLogs')).toHaveLength(1);
});
