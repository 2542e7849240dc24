import type { Fetch } from '@fettle/mobile/api/client.ts';
import { openUserSession } from '@fettle/mobile/providers/user-session.ts';
import { type Backend, createBackendFetch, type SignedInUser } from '../../../dev/backend.ts';
import { createFakeBackend } from '../../../dev/fake-api/index.ts';
import { FakeClock } from '../../../dev/fakes/clock.ts';
import { FakeKeyValueStore } from '../../../dev/fakes/key-value-store.ts';
import { createUser, type UserOptions } from '../../support/users.ts';

/** The default limit of nginx. */
const PROXY_MAX_BODY_BYTES = 1024 * 1024;

export const NETWORK_FAULTS = ['offline', 'droppedResponse', 401, 429, 500] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];
export type TestClient = Awaited<ReturnType<typeof createClient>>;

/** Creates the storage and sync layers of one phone, without React, and runs the first sync. */
export async function createClient(backend: Backend, user: SignedInUser) {
  const network = { fault: null as NetworkFault | null, requestCount: 0 };

  async function fetchWithFaults(...request: Parameters<Fetch>) {
    const { fault } = network;
    network.requestCount += 1;
    if (fault === 'offline') throw new TypeError('Network request failed');
    if ((await new Response(request[1].body).blob()).size > PROXY_MAX_BODY_BYTES)
      return new Response('Request Entity Too Large', { status: 413 });
    if (typeof fault === 'number')
      return Response.json({ code: 'error', message: 'Error' }, { status: fault });
    const response = await createBackendFetch(backend)(...request);
    if (fault === 'droppedResponse') throw new TypeError('Connection reset');
    return response;
  }

  const services = {
    apiUrl: '',
    fetch: fetchWithFaults,
    clock: new FakeClock(),
    keyValueStore: new FakeKeyValueStore(),
  };
  const client = {
    ...services,
    ...(await openUserSession(services, user)),
    network,
    /** Discards everything in memory and reopens the stores. */
    async restartApp() {
      Object.assign(client, await openUserSession(services, user));
    },
  };
  await client.syncClient.runSync();
  network.requestCount = 0;
  services.keyValueStore.writeCount = 0;
  return client;
}

export async function syncInOrder(...clients: TestClient[]) {
  for (const client of clients) {
    if (!(await client.syncClient.runSync())) throw new Error('runSync returned false');
  }
}

/** Replaces the stored text of `key`, or removes it if `text` is `null`, then restarts the app. */
export async function damageValue(client: TestClient, key: string, text: string | null) {
  const { values } = client.keyValueStore;
  const storageKey = `fettle:v1:${client.account.id}:${key}`;
  if (text === null) values.delete(storageKey);
  else values.set(storageKey, text);
  await client.restartApp();
}

/** Creates two synced clients of one new account. */
export async function createClientPair(
  options?: UserOptions,
  backend: Backend = createFakeBackend(),
) {
  const user = await createUser(backend, options);
  return [await createClient(backend, user), await createClient(backend, user)] as const;
}
