import {
  bigint,
  customType,
  type ExtraConfigColumn,
  index,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumns } from './auth.ts';

/** A `timestamptz` column whose value is an ISO 8601 string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The owner of a synced row, and the value of the owner's sync counter at its last write. */
export const versionColumns = {
  ...userIdColumns,
  version: bigint({ mode: 'number' }).notNull(),
};

export const recordColumns = {
  ...versionColumns,
  id: uuid().notNull(),
  updatedAt: instant().notNull(),
};

/** The primary key includes `userId`, so an id sent by one user cannot address another's row. */
export function buildRecordIndexes(
  tableName: string,
  table: Record<'userId' | 'id' | 'version', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index(`${tableName}_version_index`).on(table.userId, table.version),
  ];
}
