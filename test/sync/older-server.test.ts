import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { createFakeBackend } from '../../dev/fake-api/index.ts';
import { buildSetLog, buildTrainingSession } from '../support/records/workout.ts';
import { createUser } from '../support/users.ts';
import { createClient, syncInOrder } from './support/client.ts';

const IGNORED_FIELDS = ['commitId', 'page', 'editTimes', 'knownChildCount', 'note'];

function removeIgnoredField(name: string, value: unknown) {
  return IGNORED_FIELDS.includes(name) ? undefined : value;
}

/** Connects a phone to a server that ignores `IGNORED_FIELDS` and rejects `isCoachMuted`. */
async function connectToOlderServer() {
  const backend = createFakeBackend();
  const user = await createUser(backend);
  const app = new Hono().all('/sync', async (context) => {
    const { url, method, headers } = context.req.raw;
    const body =
      method === 'PUT'
        ? JSON.stringify(await context.req.json(), removeIgnoredField).replace(
            'isCoachMuted',
            'unknownField',
          )
        : undefined;
    const response = await backend.app.request(url, { method, headers, body });
    return context.text(JSON.stringify(await response.json(), removeIgnoredField));
  });
  const olderBackend: typeof backend = { ...backend, app };
  const client = await createClient(olderBackend, user);

  async function upgradeServer() {
    olderBackend.app = backend.app;
    await client.restartApp();
    await syncInOrder(client);
  }
  async function openNewPhone() {
    return (await createClient(olderBackend, user)).store;
  }
  return { client, upgradeServer, openNewPhone };
}

test('a write syncs with a server that sends no page in a push response', async () => {
  const { client, openNewPhone } = await connectToOlderServer();
  await client.store.saveRecord('setLogs', buildSetLog());

  await syncInOrder(client);

  expect(await (await openNewPhone()).loadRecords('setLogs')).toHaveLength(1);
});

test('a profile field that the server lacks does not block the others', async () => {
  const { client, openNewPhone } = await connectToOlderServer();
  await client.store.updateProfile({ weightKg: 75, isCoachMuted: true });

  await syncInOrder(client);

  expect((await openNewPhone()).getProfile()?.weightKg).toBe(75);
});

test('a profile field is uploaded after the server has been upgraded', async () => {
  const { client, upgradeServer, openNewPhone } = await connectToOlderServer();
  await client.store.updateProfile({ isCoachMuted: true });
  await syncInOrder(client);

  await upgradeServer();

  expect((await openNewPhone()).getProfile()?.isCoachMuted).toBe(true);
});

test('a record field that the server drops is listed as not synced', async () => {
  const { client } = await connectToOlderServer();
  await client.store.saveRecord('trainingSessions', buildTrainingSession({ note: 'Felt strong' }));

  await syncInOrder(client);

  expect(client.syncStore.getCheckpoint().rejectedChanges).toMatchObject([
    { reason: 'note: The server does not store this field yet' },
  ]);
});

test('a record field is uploaded after the server has been upgraded', async () => {
  const { client, upgradeServer, openNewPhone } = await connectToOlderServer();
  await client.store.saveRecord('trainingSessions', buildTrainingSession({ note: 'Felt strong' }));
  await syncInOrder(client);

  await upgradeServer();

  expect(await (await openNewPhone()).loadRecords('trainingSessions')).toMatchObject([
    { note: 'Felt strong' },
  ]);
});
