import { profiles, RECORD_TABLES, tombstones } from '@fettle/db';
import { groupByKey } from '@fettle/domain/common';
import {
  type CollectionName,
  type Deletion,
  listChildCollections,
  type MergeResult,
  type Upsert,
} from '@fettle/domain/sync';
import { and, eq, getTableColumns, inArray, type SQL, sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { UserTransaction } from './queries.ts';

type Versioned<Value> = Value & { version: number };

/** Builds the `SET` clause that replaces every column of `table` with the inserted value. */
function buildReplacement(table: Table): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((fieldName) => [
      fieldName,
      sql.raw(`excluded."${toSnakeCase(fieldName)}"`),
    ]),
  );
}

/** Passes `rows` as one JSON parameter. Drizzle is slow to build a parameter for each value. */
function buildRowSource(table: Table, rows: object[]): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table))
    .map(([fieldName, column]) => `"${fieldName}" ${column.getSQLType()}`)
    .join(', ');
  return sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as (${sql.raw(columnDefinitions)})`;
}

async function upsertRecords(
  { transaction, userId }: UserTransaction,
  collection: CollectionName,
  upserts: Versioned<Upsert>[],
): Promise<void> {
  const table = RECORD_TABLES[collection];
  const rows = upserts.map(({ record, version }) => ({ ...record, userId, version }));
  await transaction
    .insert(table)
    .select(buildRowSource(table, rows))
    .onConflictDoUpdate({ target: [table.userId, table.id], set: buildReplacement(table) });
}

async function deleteRecords(
  { transaction, userId }: UserTransaction,
  collection: CollectionName,
  deletions: Versioned<Deletion>[],
): Promise<void> {
  const ids = deletions.map((deletion) => deletion.id);
  for (const target of [{ collection, idField: 'id' }, ...listChildCollections(collection)]) {
    const table = RECORD_TABLES[target.collection];
    const idColumn = sql.identifier(toSnakeCase(target.idField));
    await transaction.delete(table).where(and(eq(table.userId, userId), inArray(idColumn, ids)));
  }
  await transaction
    .insert(tombstones)
    .values(deletions.map((deletion) => ({ ...deletion, userId })))
    .onConflictDoUpdate({
      target: [tombstones.userId, tombstones.id, tombstones.collection],
      set: buildReplacement(tombstones),
    });
}

async function deleteTombstone(
  { transaction, userId }: UserTransaction,
  { collection, id }: Deletion,
): Promise<void> {
  await transaction
    .delete(tombstones)
    .where(
      and(
        eq(tombstones.userId, userId),
        eq(tombstones.id, id),
        eq(tombstones.collection, collection),
      ),
    );
}

/** Stores `writes` under consecutive versions, beginning with `firstVersion`. Returns their count. */
export async function writeState(
  scope: UserTransaction,
  { writes, undoneDiscards }: MergeResult,
  firstVersion: number,
): Promise<number> {
  for (const discard of undoneDiscards) await deleteTombstone(scope, discard);

  const changes = [...writes.records.values()].map((change, index) => ({
    ...change,
    version: firstVersion + index,
  }));

  const upserts = changes.filter((change) => change.type === 'upsert');
  for (const [collection, group] of groupByKey(upserts, (change) => change.collection)) {
    await upsertRecords(scope, collection, group);
  }
  // Deletions run last, so that deleting a session also removes set logs from the same batch.
  const deletions = changes.filter((change) => change.type === 'delete');
  for (const [collection, group] of groupByKey(deletions, (change) => change.collection)) {
    await deleteRecords(scope, collection, group);
  }

  if (writes.profile) {
    const { fields, fieldUpdatedAt } = writes.profile;
    const version = firstVersion + changes.length;
    await scope.transaction
      .insert(profiles)
      .values({ ...fields, fieldUpdatedAt, userId: scope.userId, version })
      .onConflictDoUpdate({ target: profiles.userId, set: buildReplacement(profiles) });
  }
  return changes.length + (writes.profile ? 1 : 0);
}
