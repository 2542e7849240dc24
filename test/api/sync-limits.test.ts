import { syncCommits, syncCounters, trainingSessions } from '@fettle/db';
import { createDeletion, createUpsert } from '@fettle/domain/sync';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import type { SignedInUser } from '../../dev/backend.ts';
import { setUpRealBackend } from '../support/backends.ts';
import { buildSetLog, buildTrainingSession } from '../support/records/workout.ts';
import { pullPage, pullRecordChanges, pushChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';
import { createClient } from '../sync/support/client.ts';

const SET_LOG = buildSetLog();

const backend = await setUpRealBackend();
const { database } = backend;

async function createUserWithCounter(fields: Partial<typeof syncCounters.$inferInsert>) {
  const user = await createUser(backend, { changes: [createUpsert('setLogs', SET_LOG)] });
  await database.update(syncCounters).set(fields).where(eq(syncCounters.userId, user.account.id));
  return user;
}

describe('an account of more than 200 MB', () => {
  const FULL_COUNTER = { measuredBytes: 200_000_001, writtenBytes: 0 };

  async function createPhoneWithPendingSet() {
    const client = await createClient(backend, await createUserWithCounter(FULL_COUNTER));
    await client.store.saveRecord('setLogs', buildSetLog());
    return client;
  }

  test('cannot store a record', async () => {
    const user = await createUserWithCounter(FULL_COUNTER);

    await expect(pushChanges(user, createUpsert('setLogs', buildSetLog()))).rejects.toMatchObject({
      status: 413,
      code: 'storage_full',
    });
  });

  test('can delete a record', async () => {
    const user = await createUserWithCounter(FULL_COUNTER);

    await pushChanges(user, createDeletion('setLogs', SET_LOG));

    expect(await pullRecordChanges(user)).toEqual([createDeletion('setLogs', SET_LOG)]);
  });

  test('keeps a new record in the queue of its phone', async () => {
    const { syncClient, syncStore } = await createPhoneWithPendingSet();

    await syncClient.runSync();

    expect([syncClient.isStorageFull(), syncStore.countPendingChanges()]).toEqual([true, 1]);
  });

  test('syncs again after a later deletion in the queue has made room', async () => {
    const { store, syncClient, syncStore } = await createPhoneWithPendingSet();
    await store.deleteRecord('setLogs', SET_LOG);

    await syncClient.runSync();

    expect(syncStore.countPendingChanges()).toBe(0);
  });
});

test('an account is measured when its writes can have filled it', async () => {
  const user = await createUserWithCounter({ writtenBytes: 200_000_001 });
  const [change] = await pullRecordChanges(user);

  await pushChanges(user);

  const [counter] = await database
    .select()
    .from(syncCounters)
    .where(eq(syncCounters.userId, user.account.id));
  expect(counter?.measuredBytes).toBe(JSON.stringify(change).length);
});

test('a page ends before 4 MB, and the next one has the remaining records', async () => {
  const changes = Array.from({ length: 5 }, () =>
    createUpsert('trainingSessions', buildTrainingSession()),
  );
  const user = await createUser(backend, { profile: null, changes });
  await database.update(trainingSessions).set({ note: 'x'.repeat(1_000_000) });

  const firstPage = await pullPage(user);
  const secondPage = await pullPage(user, firstPage.cursor);

  expect([firstPage, secondPage].map((page) => [page.changes.length, page.hasMore])).toEqual([
    [3, true],
    [2, false],
  ]);
});

test('a push removes the commits that are over 10,000 versions old', async () => {
  const user = await createUserWithCounter({ version: 10_001 });

  await pushChanges(user, createUpsert('setLogs', buildSetLog()));

  const commits = await database
    .select()
    .from(syncCommits)
    .where(eq(syncCommits.userId, user.account.id));
  expect(commits).toMatchObject([{ version: 10_001 }]);
});

describe('uploads in progress', () => {
  /** Starts a push that declares 4 MB. Its body ends when `bodyEnd` resolves. */
  async function sendLargePush({ token }: SignedInUser, bodyEnd: Promise<void>) {
    const body = new ReadableStream({
      async start(controller) {
        await bodyEnd;
        controller.enqueue(new TextEncoder().encode('{"changes":[]}'));
        controller.close();
      },
    });
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': '4000000',
    };
    const init = { method: 'PUT', headers, body, duplex: 'half' };
    return (await backend.app.request('/sync', init)).status;
  }

  /** Keeps one push of each of `users` open until the first response. Returns the statuses. */
  async function pushConcurrently(users: SignedInUser[]) {
    const { promise, resolve } = Promise.withResolvers<void>();
    const statuses = users.map((user) => sendLargePush(user, promise));
    await Promise.race(statuses);
    resolve();
    return (await Promise.all(statuses)).sort((left, right) => left - right);
  }

  test('an account has at most 8 MiB', async () => {
    const user = await createUser(backend);

    expect(await pushConcurrently([user, user, user])).toEqual([200, 200, 429]);
  });

  test('an instance has at most 24 MiB', async () => {
    const users = await Promise.all(Array.from({ length: 7 }, () => createUser(backend)));

    expect(await pushConcurrently(users)).toEqual([200, 200, 200, 200, 200, 200, 429]);
  });

  test('a finished upload no longer counts', async () => {
    const user = await createUser(backend);
    await pushConcurrently([user, user, user]);

    expect(await sendLargePush(user, Promise.resolve())).toBe(200);
  });
});
