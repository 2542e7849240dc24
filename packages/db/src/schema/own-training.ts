import type { Muscle } from '@fettle/domain/exercises';
import type { OwnEquipment, OwnExerciseKind } from '@fettle/domain/own-exercises';
import type { Weekday } from '@fettle/domain/profile';
import type { PlannedExercise } from '@fettle/domain/training-records';
import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, recordColumns } from './columns.ts';

export const ownExercises = pgTable(
  'own_exercises',
  {
    ...recordColumns,
    id: text().notNull(),
    name: text().notNull(),
    muscles: text().array().$type<Muscle[]>().notNull(),
    equipment: text().$type<OwnEquipment>().notNull(),
    kind: text().$type<OwnExerciseKind>().notNull(),
    isArchived: boolean().notNull(),
  },
  (table) => buildRecordIndexes('own_exercises', table),
);

export const routines = pgTable(
  'routines',
  {
    ...recordColumns,
    name: text().notNull(),
    exercises: jsonb().$type<PlannedExercise[]>().notNull(),
    weekdays: text().array().$type<Weekday[]>().notNull(),
  },
  (table) => buildRecordIndexes('routines', table),
);

export const workoutEdits = pgTable(
  'workout_edits',
  {
    ...recordColumns,
    id: text().notNull(),
    name: text().notNull(),
    exercises: jsonb().$type<PlannedExercise[]>().notNull(),
    removedCodes: text().array().notNull(),
  },
  (table) => buildRecordIndexes('workout_edits', table),
);
