import type { Plan } from '@fettle/domain/planning';
import { boolean, date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, instant, recordColumns } from './columns.ts';

export const plans = pgTable(
  'plans',
  {
    ...recordColumns,
    id: date().notNull(),
    weekStart: date().notNull(),
    days: jsonb().$type<Plan['days']>().notNull(),
    source: text().$type<Plan['source']>().notNull(),
    inputKey: text().notNull(),
    isAutomatic: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => buildRecordIndexes('plans', table),
);
