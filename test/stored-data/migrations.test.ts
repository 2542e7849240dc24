import { migrateStorage } from '@fettle/mobile/storage/migrations.ts';
import { UserStorage } from '@fettle/mobile/storage/user-storage.ts';
import { expect, test } from 'vitest';
import { FakeKeyValueStore } from '../../dev/fakes/key-value-store.ts';
import { FORMAT_1 } from './phone-storage.ts';

const KEY_PREFIX = `fettle:v1:${FORMAT_1.account.id}:`;

/** Migrates the format 1 fixture, ends the process after `writeLimit` writes, and migrates again. */
async function migrateFixture(writeLimit = Infinity) {
  const keyValueStore = new FakeKeyValueStore();
  for (const [key, text] of FORMAT_1.entries) keyValueStore.values.set(key, text);
  keyValueStore.values.set(`${KEY_PREFIX}local:coach-listening`, 'false');
  keyValueStore.values.set(`${KEY_PREFIX}records:savedFoods:2027-01`, '[]');
  const storage = new UserStorage(keyValueStore, FORMAT_1.account.id);
  keyValueStore.writeLimit = writeLimit;
  await migrateStorage(storage).catch(() => {});
  keyValueStore.writeLimit = Infinity;
  await migrateStorage(storage);
  return keyValueStore.values;
}

test('migrated storage has no derived session field', async () => {
  expect([...(await migrateFixture()).values()].join()).not.toMatch(
    /knownCodes|previousBestScore|isPerformed/,
  );
});

test.each(Array.from({ length: 10 }, (_, index) => index))(
  'a migration that ends after %i writes resumes',
  async (writeLimit) => {
    expect(await migrateFixture(writeLimit)).toEqual(await migrateFixture());
  },
);
