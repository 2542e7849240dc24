import { execFileSync } from 'node:child_process';
import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from 'vitest';
import { createFakeBackend } from '../../dev/fake-api/index.ts';
import { setUpRealBackend } from '../support/backends.ts';
import { buildSetLog } from '../support/records/workout.ts';
import { createUser } from '../support/users.ts';
import { createBackup } from './support/backups.ts';
import { createClient, createClientPair, syncInOrder, type TestClient } from './support/client.ts';

const realBackend = await setUpRealBackend();

async function logSets(client: TestClient, setCount: number) {
  for (let index = 0; index < setCount; index++)
    await client.store.saveRecord('setLogs', buildSetLog());
  await syncInOrder(client);
}

async function countSets({ store }: TestClient) {
  return (await store.loadRecords('setLogs')).length;
}

/** Backs up an account with one set of 8 reps. */
async function createBackedUpAccount() {
  const backend = createFakeBackend();
  const setLog = buildSetLog({ reps: 8, updatedAt: '2020-01-01T00:00:00.000Z' });
  const user = await createUser(backend, { changes: [createUpsert('setLogs', setLog)] });
  const client = await createClient(backend, user);
  const restoreBackup = await createBackup(backend, user.account.id);
  return { setLog, client, restoreBackup, addPhone: () => createClient(backend, user) };
}

/** Syncs, restores the backup, syncs again, and returns the store of a new phone. */
async function readAfterRestore({
  client,
  restoreBackup,
  addPhone,
}: Awaited<ReturnType<typeof createBackedUpAccount>>) {
  await syncInOrder(client);
  await restoreBackup();
  await syncInOrder(client);
  return (await addPhone()).store;
}

test('no set is lost when the database is restored from pg_dump', async () => {
  const { databaseUrl } = realBackend;
  const [first, second] = await createClientPair({}, realBackend);
  await logSets(first, 20);
  const dump = execFileSync('pg_dump', ['--format=custom', databaseUrl]);
  await logSets(first, 21);

  execFileSync('pg_restore', ['--clean', '--single-transaction', '--dbname', databaseUrl], {
    input: dump,
  });
  await logSets(first, 25);
  await syncInOrder(second);

  expect([await countSets(first), await countSets(second)]).toEqual([66, 66]);
});

test('a restore is detected after the counter has passed the cursor', async () => {
  const [first, second] = await createClientPair({}, realBackend);
  const restoreBackup = await createBackup(realBackend, first.account.id);
  await logSets(first, 2);
  await restoreBackup();
  await logSets(second, 5);

  await syncInOrder(first, second);

  expect([await countSets(first), await countSets(second)]).toEqual([7, 7]);
});

test('an edit survives a restore', async () => {
  const account = await createBackedUpAccount();
  await account.client.store.saveRecord('setLogs', { ...account.setLog, reps: 5 });

  const store = await readAfterRestore(account);

  expect(await store.loadRecords('setLogs')).toMatchObject([{ reps: 5 }]);
});

test('a deletion survives a restore', async () => {
  const account = await createBackedUpAccount();
  await account.client.store.deleteRecord('setLogs', account.setLog);

  const store = await readAfterRestore(account);

  expect(await store.loadRecords('setLogs')).toEqual([]);
});

test('a profile edit from before a restore merges with one from after it', async () => {
  const { client, restoreBackup, addPhone } = await createBackedUpAccount();
  await client.store.updateProfile({ allergies: ['peanuts'], weightKg: 75 });
  await syncInOrder(client);
  await restoreBackup();
  const newPhone = await addPhone();
  await newPhone.store.updateProfile({ allergies: ['celery'], sessionMin: 60 });

  await syncInOrder(newPhone, client, newPhone);

  expect(newPhone.store.getProfile()).toMatchObject({
    allergies: ['celery', 'peanuts'],
    weightKg: 75,
    sessionMin: 60,
  });
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the upload after a restore resumes when the process ends after %i writes',
  async (writeCount) => {
    const { client, restoreBackup, addPhone } = await createBackedUpAccount();
    await logSets(client, 2);
    await restoreBackup();
    client.keyValueStore.writeLimit = client.keyValueStore.writeCount + writeCount;
    await client.syncClient.runSync();

    client.keyValueStore.writeLimit = Infinity;
    await client.restartApp();
    await syncInOrder(client);

    expect(await countSets(await addPhone())).toBe(3);
  },
);

test('more records than fit in one request are uploaded after a restore', async () => {
  const account = await createBackedUpAccount();
  await logSets(account.client, 600);

  const store = await readAfterRestore(account);

  expect(await store.loadRecords('setLogs')).toHaveLength(601);
});
