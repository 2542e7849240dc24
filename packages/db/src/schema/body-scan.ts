import { doublePrecision, pgTable } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, instant, recordColumns } from './columns.ts';

export const bodyScans = pgTable(
  'body_scans',
  {
    ...recordColumns,
    waistCm: doublePrecision().notNull(),
    hipCm: doublePrecision().notNull(),
    chestCm: doublePrecision().notNull(),
    estBodyFatPct: doublePrecision().notNull(),
    at: instant().notNull(),
  },
  (table) => buildRecordIndexes('body_scans', table),
);
