import { RECORD_TABLES, tombstones } from '@fettle/db';
import { groupByKey, idSchema } from '@fettle/domain/common';
import {
  COLLECTIONS,
  findParent,
  getRecordId,
  getRecordKey,
  isDiscard,
  listChildCollections,
  type PushedChange,
  type PushedRecordChange,
  type RecordChange,
  type SyncState,
  type Upsert,
} from '@fettle/domain/sync';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { selectProfile, selectRecords, selectTombstones, type UserTransaction } from './queries.ts';

/** Like `inArray`, but with one parameter for all `ids`, which is faster to build. */
function buildIdCondition(column: SQLWrapper, ids: string[]): SQL {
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

async function selectChildrenOfDiscards(
  scope: UserTransaction,
  changes: PushedChange[],
): Promise<Upsert[]> {
  const discards = changes.filter((change) => change.type === 'delete').filter(isDiscard);
  const children: Upsert[] = [];
  for (const [parentCollection, group] of groupByKey(discards, (change) => change.collection)) {
    for (const { collection, idField } of listChildCollections(parentCollection)) {
      const condition = buildIdCondition(
        sql.identifier(toSnakeCase(idField)),
        group.map(getRecordId),
      );
      children.push(...(await selectRecords(scope, collection, condition)));
    }
  }
  return children;
}

/** Loads the rows that `changes` can conflict with. */
export async function loadState(
  scope: UserTransaction,
  changes: PushedChange[],
): Promise<SyncState> {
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
  stored.push(...(await selectChildrenOfDiscards(scope, changes)));

  const hasProfileChange = changes.some((change) => change.type === 'profile');
  return {
    profile: hasProfileChange ? await selectProfile(scope) : null,
    records: new Map(stored.map((change) => [getRecordKey(change), change])),
  };
}
