import { type Database, RECORD_TABLES, syncCounters, tombstones } from '@fettle/db';
import { groupByKey, idSchema } from '@fettle/domain/common';
import {
  COLLECTIONS,
  findParent,
  getRecordId,
  getRecordKey,
  mergeBatch,
  type PushedChange,
  type PushedRecordChange,
  type PushResponse,
  type RecordChange,
  type SyncState,
} from '@fettle/domain/sync';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { selectProfile, selectRecords, selectTombstones, type UserTransaction } from './queries.ts';
import { writeState } from './writes.ts';

/**
 * Reserves `versionCount` versions and returns the first. The row lock is held until commit, so
 * versions become visible in ascending order and a pull cannot skip one.
 */
async function reserveVersions(
  { transaction, userId }: UserTransaction,
  versionCount: number,
): Promise<number> {
  const [counter] = await transaction
    .insert(syncCounters)
    .values({ userId, version: versionCount })
    .onConflictDoUpdate({
      target: syncCounters.userId,
      set: { version: sql`${syncCounters.version} + ${versionCount}` },
    })
    .returning();
  if (!counter) throw new Error('The upsert into sync_counters returned no row');
  return counter.version - versionCount + 1;
}

/** Like `inArray`, but with one parameter for all `ids`, which is faster to build. */
function buildIdCondition(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

/** Returns the ids whose tombstone would cancel `change`. */
function listTombstoneIds(change: PushedRecordChange): string[] {
  if (!COLLECTIONS[change.collection].isDeletable) return [];
  const parent = change.type === 'upsert' ? findParent(change.collection, change.record) : null;
  // The record is not validated yet, and PostgreSQL rejects a malformed UUID.
  const parentId = idSchema.safeParse(parent?.id).data;
  return parentId ? [getRecordId(change), parentId] : [getRecordId(change)];
}

/** Loads the rows that `changes` can conflict with. */
async function loadState(scope: UserTransaction, changes: PushedChange[]): Promise<SyncState> {
  const recordChanges = changes.filter((change) => change.type !== 'profile');
  const tombstoneIds = recordChanges.flatMap(listTombstoneIds);
  const stored: RecordChange[] = await selectTombstones(
    scope,
    buildIdCondition(tombstones.id, tombstoneIds),
  );
  for (const [collection, group] of groupByKey(recordChanges, (change) => change.collection)) {
    const condition = buildIdCondition(RECORD_TABLES[collection].id, group.map(getRecordId));
    stored.push(...(await selectRecords(scope, collection, condition)));
  }

  const hasProfileChange = changes.some((change) => change.type === 'profile');
  return {
    profile: hasProfileChange ? await selectProfile(scope) : null,
    records: new Map(stored.map((change) => [getRecordKey(change), change])),
  };
}

/** Applies the valid changes among `inputs` in one transaction. */
export function pushChanges(
  database: Database,
  userId: string,
  inputs: unknown[],
): Promise<PushResponse> {
  return database.transaction(async (transaction) => {
    const scope = { transaction, userId };
    const firstVersion = await reserveVersions(scope, inputs.length);
    const { writes, rejections } = await mergeBatch(inputs, (changes) => loadState(scope, changes));
    await writeState(scope, writes, firstVersion);
    return { rejections };
  });
}
