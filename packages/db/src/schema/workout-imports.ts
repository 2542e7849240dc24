import type { ImportSource } from '@fettle/domain/workout-import';
import { boolean, date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, recordColumns } from './columns.ts';

export const workoutImports = pgTable(
  'workout_imports',
  {
    ...recordColumns,
    source: text().$type<ImportSource>().notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    workoutCount: integer().notNull(),
    ownExerciseCodes: text().array().notNull(),
    isComplete: boolean().notNull(),
  },
  (table) => buildRecordIndexes('workout_imports', table),
);
