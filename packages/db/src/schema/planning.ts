import type { Activity, Plan } from '@fettle/domain/planning';
import { boolean, date, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, instant, recordColumns } from './columns.ts';

export const plans = pgTable(
  'plans',
  {
    ...recordColumns,
    id: date().notNull(),
    weekStart: date().notNull(),
    days: jsonb().$type<Plan['days']>().notNull(),
    source: text().$type<Plan['source']>().notNull(),
    block: jsonb().$type<NonNullable<Plan['block']>>(),
    focusWork: jsonb().$type<NonNullable<Plan['focusWork']>>(),
    changes: jsonb().$type<NonNullable<Plan['changes']>>(),
    inputKey: text().notNull(),
    isAutomatic: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => buildRecordIndexes('plans', table),
);

export const activities = pgTable(
  'activities',
  {
    ...recordColumns,
    date: date().notNull(),
    type: text().$type<Activity['type']>().notNull(),
    durationMin: integer().notNull(),
  },
  (table) => buildRecordIndexes('activities', table),
);
