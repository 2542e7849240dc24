import { type Database, profiles, RECORD_TABLES, syncCounters, tombstones } from '@fettle/db';
import {
  type Change,
  COLLECTION_NAMES,
  PULL_PAGE_VERSION_COUNT,
  type PullResponse,
  toProfileChange,
} from '@fettle/domain/sync';
import { between, eq } from 'drizzle-orm';
import { selectProfile, selectRecords, selectTombstones, type UserTransaction } from './queries.ts';

async function selectChanges(
  scope: UserTransaction,
  firstVersion: number,
  lastVersion: number,
): Promise<Change[]> {
  const profile = await selectProfile(scope, between(profiles.version, firstVersion, lastVersion));
  const changes: Change[] = profile ? [toProfileChange(profile)] : [];
  for (const collection of COLLECTION_NAMES) {
    const condition = between(RECORD_TABLES[collection].version, firstVersion, lastVersion);
    changes.push(...(await selectRecords(scope, collection, condition)));
  }
  const condition = between(tombstones.version, firstVersion, lastVersion);
  return [...changes, ...(await selectTombstones(scope, condition))];
}

/** Returns one page of the rows whose version is above `cursor`, read from a single snapshot. */
export function pullChanges(
  database: Database,
  userId: string,
  cursor: number,
): Promise<PullResponse> {
  return database.transaction(
    async (transaction) => {
      const [counter] = await transaction
        .select()
        .from(syncCounters)
        .where(eq(syncCounters.userId, userId));
      const latestVersion = counter?.version ?? 0;
      if (cursor === latestVersion) return { changes: [], cursor, hasMore: false };

      // A cursor above the counter means that the database was restored from a backup.
      const startCursor = cursor > latestVersion ? 0 : cursor;
      const endCursor = Math.min(latestVersion, startCursor + PULL_PAGE_VERSION_COUNT);
      const changes = await selectChanges({ transaction, userId }, startCursor + 1, endCursor);
      return { changes, cursor: endCursor, hasMore: endCursor < latestVersion };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
