import type { UserStorage } from './user-storage.ts';

const FORMAT_KEY = 'format';

/** Storage without `FORMAT_KEY` has this format. */
const FIRST_FORMAT = 1;

/** An interrupted migration runs again from its start, so it must be idempotent. */
type Migration = (storage: UserStorage) => Promise<void>;

const DERIVED_SESSION_FIELDS = new Set(['knownCodes', 'previousBestScore', 'isPerformed']);

async function removeDerivedSessionFields(storage: UserStorage): Promise<void> {
  const keys = await storage.listKeys();
  const sessionKeys = keys.filter((key) => /^(records:trainingSessions|queue):/.test(key));
  for (const key of sessionKeys) {
    await storage.rewriteValue(key, (name, value) =>
      DERIVED_SESSION_FIELDS.has(name) ? undefined : value,
    );
  }
}

/** Append only. The migration at index `n` converts format `n + 1` to format `n + 2`. */
const MIGRATIONS: readonly Migration[] = [removeDerivedSessionFields];

/** Converts `storage` to the current format, and records the format after each migration. */
export async function migrateStorage(storage: UserStorage): Promise<void> {
  let format = (await storage.readValue<number>(FORMAT_KEY)) ?? FIRST_FORMAT;
  for (const runMigration of MIGRATIONS.slice(format - FIRST_FORMAT)) {
    await runMigration(storage);
    format += 1;
    await storage.writeValue(FORMAT_KEY, format);
  }
}
