import type { FitnessDomain } from '@fettle/domain/assessment';
import { boolean, doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, instant, recordColumns } from './columns.ts';

export const assessmentResults = pgTable(
  'assessment_results',
  {
    ...recordColumns,
    domain: text().$type<FitnessDomain>().notNull(),
    testCode: text().notNull(),
    rawValue: doublePrecision().notNull(),
    unit: text().notNull(),
    cameraVerified: boolean().notNull(),
    score: integer(),
    takenAt: instant().notNull(),
  },
  (table) => buildRecordIndexes('assessment_results', table),
);
