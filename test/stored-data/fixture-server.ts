import { readFileSync } from 'node:fs';
import { migrateDatabase } from '@fettle/db';
import { openUserSession } from '@fettle/mobile/providers/user-session.ts';
import { createBackendFetch } from '../../dev/backend.ts';
import { FakeKeyValueStore } from '../../dev/fakes/key-value-store.ts';
import { setUpRealBackend } from '../support/backends.ts';
import { createUser } from '../support/users.ts';
import type { Fixture } from './phone-storage.ts';

/** Restores and migrates the dump of `fixture`, and signs its member in. */
export async function setUpFixtureServer({ dumpName, account, entries }: Fixture) {
  const backend = await setUpRealBackend();
  await backend.database.$client.query('drop schema public, drizzle cascade; create schema public');
  await backend.database.$client.query(
    readFileSync(`${import.meta.dirname}/fixtures/${dumpName}`, 'utf8'),
  );
  await migrateDatabase(backend.database);
  const member = await createUser(backend, { email: account.email, profile: null });

  function openFixturePhone(extraValues: Record<string, unknown> = {}) {
    const keyValueStore = new FakeKeyValueStore();
    for (const [key, text] of entries) keyValueStore.values.set(key, text);
    for (const [key, value] of Object.entries(extraValues)) {
      keyValueStore.values.set(`fettle:v1:${account.id}:${key}`, JSON.stringify(value));
    }
    return openUserSession(
      { apiUrl: '', fetch: createBackendFetch(backend), clock: backend.clock, keyValueStore },
      member,
    );
  }

  return { backend, member, openFixturePhone };
}
