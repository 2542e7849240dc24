import { RECORD_TABLES } from '@fettle/db';
import { COLLECTION_NAMES, type CollectionName } from '@fettle/domain/sync';
import { type Column, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

function buildFieldExpression(fieldName: string, column: Column): string {
  const identifier = `"${toSnakeCase(fieldName)}"`;
  const value = column.getSQLType().startsWith('timestamp')
    ? `to_char(${identifier} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : identifier;
  return `${value} as "${fieldName}"`;
}

function buildUpsertQuery(collection: CollectionName): string {
  const table = RECORD_TABLES[collection];
  const { userId: _userId, version: _version, ...recordColumns } = getTableColumns(table);
  const fields = Object.entries<Column>(recordColumns).map(([fieldName, column]) =>
    buildFieldExpression(fieldName, column),
  );
  return `
    select user_id, version,
      '{"type":"upsert","collection":"${collection}","record":' || row_to_json(record) || '}' as json
    from "${getTableName(table)}", lateral (select ${fields.join(', ')}) as record`;
}

const DELETION_QUERY = `
  select user_id, version, (
    jsonb_build_object('type', 'delete', 'collection', collection, 'id', id, 'month', month)
    || jsonb_strip_nulls(jsonb_build_object('knownChildCount', known_child_count))
  )::text
  from tombstones`;

/**
 * A subquery with the columns `user_id`, `version` and `json`: each record and tombstone as the JSON
 * text of its change. PostgreSQL serializes the rows, so that it can also measure and limit them.
 */
export const CHANGE_ROWS = sql.raw(
  `(${[...COLLECTION_NAMES.map(buildUpsertQuery), DELETION_QUERY].join(' union all ')}) as changes`,
);
