import type {
  CheckIn,
  Intensity,
  SessionExercise,
  SetLog,
  TargetOverride,
  TrainingSession,
} from '@fettle/domain/training-records';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildRecordIndexes, instant, recordColumns } from './columns.ts';

export const trainingSessions = pgTable(
  'training_sessions',
  {
    ...recordColumns,
    planId: date().notNull(),
    plannedDate: date(),
    routineId: uuid(),
    importId: uuid(),
    date: date().notNull(),
    name: text().notNull(),
    status: text().$type<TrainingSession['status']>().notNull(),
    intensity: text().$type<Intensity>().notNull(),
    adjustments: text().array().$type<CheckIn[]>().notNull(),
    exercises: jsonb().$type<SessionExercise[]>().notNull(),
    startedAt: instant().notNull(),
    finishedAt: instant(),
    idleMin: integer().notNull(),
    note: text(),
  },
  (table) => buildRecordIndexes('training_sessions', table),
);

export const setLogs = pgTable(
  'set_logs',
  {
    ...recordColumns,
    // Not a foreign key: a valid set log is stored even if its session was rejected.
    sessionId: uuid().notNull(),
    date: date().notNull(),
    exerciseCode: text().notNull(),
    setNo: integer().notNull(),
    kind: text().$type<SetLog['kind']>().notNull(),
    reps: integer().notNull(),
    kg: doublePrecision().notNull(),
    assistanceKg: doublePrecision(),
    distanceM: doublePrecision(),
    rpe: integer(),
    loggedVia: text().$type<SetLog['loggedVia']>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    ...buildRecordIndexes('set_logs', table),
    index('set_logs_session_index').on(table.sessionId),
  ],
);

export const calibrations = pgTable(
  'calibrations',
  {
    ...recordColumns,
    exerciseCode: text().notNull(),
    weightKg: doublePrecision().notNull(),
    reps: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => buildRecordIndexes('calibrations', table),
);

export const exerciseSettings = pgTable(
  'exercise_settings',
  {
    ...recordColumns,
    id: text().notNull(),
    stepKg: doublePrecision(),
    maxLoadKg: doublePrecision(),
    override: jsonb().$type<TargetOverride>(),
    note: text(),
  },
  (table) => buildRecordIndexes('exercise_settings', table),
);
