import type { DeletableCollection } from '@fettle/domain/sync';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { versionColumns } from './columns.ts';

/** The highest version assigned to a row of each user. Its row lock serializes their pushes. */
export const syncCounters = pgTable('sync_counters', versionColumns, (table) => [
  primaryKey({ columns: [table.userId] }),
]);

export const tombstones = pgTable(
  'tombstones',
  {
    ...versionColumns,
    id: uuid().notNull(),
    collection: text().$type<DeletableCollection>().notNull(),
    month: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.collection] }),
    index('tombstones_version_index').on(table.userId, table.version),
  ],
);
