import { migrateToFormat2 } from './format-2-migration.ts';
import type { UserStorage } from './user-storage.ts';

const FORMAT_KEY = 'format';

/** Storage without `FORMAT_KEY` has this format. */
const FIRST_FORMAT = 1;

/** An interrupted migration runs again from its start, so it must be idempotent. */
type Migration = (storage: UserStorage) => Promise<void>;

/** Append only. The migration at index `n` converts format `n + 1` to format `n + 2`. */
const MIGRATIONS: readonly Migration[] = [migrateToFormat2];

/** Converts `storage` to the current format, and records the format after each migration. */
export async function migrateStorage(storage: UserStorage): Promise<void> {
  let format =
    (await storage.readValue<number>(FORMAT_KEY, { isValid: Number.isInteger })) ?? FIRST_FORMAT;
  for (const runMigration of MIGRATIONS.slice(format - FIRST_FORMAT)) {
    await runMigration(storage);
    format += 1;
    await storage.writeValue(FORMAT_KEY, format);
  }
}
