import { profiles, RECORD_TABLES, tombstones, type Transaction } from '@fettle/db';
import type {
  CollectionName,
  Deletion,
  StoredProfile,
  SyncedRecord,
  Upsert,
} from '@fettle/domain/sync';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';

/** Above the sets of any real workout. It bounds the memory that discarding one can take. */
const MAX_SELECTED_RECORD_COUNT = 5000;

/** A transaction that reads and writes the rows of one user. */
export interface UserTransaction {
  transaction: Transaction;
  userId: string;
}

export async function selectRecords(
  { transaction, userId }: UserTransaction,
  collection: CollectionName,
  condition: SQL,
): Promise<Upsert[]> {
  const table = RECORD_TABLES[collection];
  const { userId: _userId, version: _version, ...recordColumns } = getTableColumns(table);
  const rows = await transaction
    .select(recordColumns)
    .from(table)
    .where(and(eq(table.userId, userId), condition))
    .limit(MAX_SELECTED_RECORD_COUNT);
  return rows.map((row) => ({ type: 'upsert', collection, record: row as SyncedRecord }));
}

export async function selectTombstones(
  { transaction, userId }: UserTransaction,
  condition: SQL,
): Promise<Deletion[]> {
  const rows = await transaction
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.userId, userId), condition));
  return rows.map(({ collection, id, month, knownChildCount }) => ({
    type: 'delete',
    collection,
    id,
    month,
    knownChildCount: knownChildCount ?? undefined,
  }));
}

export async function selectProfile(
  { transaction, userId }: UserTransaction,
  condition?: SQL,
): Promise<StoredProfile | null> {
  const [row] = await transaction
    .select()
    .from(profiles)
    .where(and(eq(profiles.userId, userId), condition));
  if (!row) return null;
  const { userId: _userId, version: _version, fieldUpdatedAt, ...fields } = row;
  return { fields, fieldUpdatedAt };
}
