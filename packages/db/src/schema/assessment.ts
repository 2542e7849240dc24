import type {
  FitnessDomain,
  TestCode,
  TestMeasurements,
  TestVariant,
  UnscoredReason,
} from '@fettle/domain/assessment';
import type { Sex } from '@fettle/domain/profile';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { buildRecordIndexes, instant, recordColumns } from './columns.ts';

export const assessmentResults = pgTable(
  'assessment_results',
  {
    ...recordColumns,
    domain: text().$type<FitnessDomain>().notNull(),
    testCode: text().$type<TestCode>().notNull(),
    variant: text().$type<TestVariant>(),
    measurements: jsonb().$type<TestMeasurements>().notNull(),
    rawValue: doublePrecision().notNull(),
    unit: text().notNull(),
    cameraVerified: boolean().notNull(),
    isFromScan: boolean(),
    score: integer(),
    unscoredReason: text().$type<UnscoredReason>(),
    age: integer().notNull(),
    sex: text().$type<Sex>().notNull(),
    isPregnant: boolean(),
    takenAt: instant().notNull(),
    takenOn: date().notNull(),
  },
  (table) => [
    ...buildRecordIndexes('assessment_results', table),
    index('assessment_results_time_index').on(table.takenAt),
  ],
);

export const checkUps = pgTable(
  'check_ups',
  { ...recordColumns, startedAt: instant().notNull(), endedAt: instant() },
  (table) => buildRecordIndexes('check_ups', table),
);
