import type { DeletableCollection } from '@fettle/domain/sync';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, versionColumns } from './columns.ts';

/** The highest version assigned to a row of each user. Its row lock serializes their pushes. */
export const syncCounters = pgTable(
  'sync_counters',
  {
    ...versionColumns,
    /** Identifies the latest push. */
    commitId: uuid().notNull().defaultRandom(),
    /** The size of the user's records as JSON when it was last measured. */
    measuredBytes: bigint({ mode: 'number' }),
    /** The size of the rows that were written after that measurement. */
    writtenBytes: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

/** The recent earlier values of `syncCounters.commitId`. */
export const syncCommits = pgTable(
  'sync_commits',
  { ...versionColumns, id: uuid().notNull() },
  (table) => buildRecordIndexes('sync_commits', table),
);

export const tombstones = pgTable(
  'tombstones',
  {
    ...versionColumns,
    id: uuid().notNull(),
    collection: text().$type<DeletableCollection>().notNull(),
    month: text(),
    knownChildCount: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.collection] }),
    index('tombstones_version_index').on(table.userId, table.version),
  ],
);
