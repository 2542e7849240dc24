import type {
  Allergen,
  Equipment,
  Profile,
  ScreeningQuestion,
  Weekday,
} from '@fettle/domain/profile';
import type { StoredProfile } from '@fettle/domain/sync';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { versionColumns } from './columns.ts';

export const profiles = pgTable(
  'profiles',
  {
    ...versionColumns,
    fieldUpdatedAt: jsonb().$type<StoredProfile['fieldUpdatedAt']>().notNull(),
    displayName: text().notNull(),
    sex: text().$type<Profile['sex']>().notNull(),
    heightCm: doublePrecision().notNull(),
    weightKg: doublePrecision().notNull(),
    units: text().$type<Profile['units']>().notNull(),
    weighsInStones: boolean(),
    goalPath: text().$type<Profile['goalPath']>().notNull(),
    equipment: text().array().$type<Equipment[]>().notNull(),
    homeEquipment: text().array().$type<Equipment[]>().notNull(),
    trainingWeekdays: text().array().$type<Weekday[]>().notNull(),
    sessionMin: integer().notNull(),
    dietPref: text().$type<Profile['dietPref']>().notNull(),
    allergies: text().array().$type<Allergen[]>().notNull(),
    dislikedFoods: text().array(),
    screeningFlags: text().array().$type<ScreeningQuestion[]>().notNull(),
    pregnancyTrimester: integer().$type<Profile['pregnancyTrimester']>().notNull(),
    medications: jsonb().$type<Profile['medications']>().notNull(),
    aiHelpConsent: boolean(),
    coachVoiceId: text(),
    role: text().$type<Profile['role']>().notNull(),
    sharesResultsByDefault: boolean().notNull(),
    sharesEntriesByDefault: boolean().notNull(),
    hasRestReminders: boolean().notNull(),
    hasDuelReminders: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);
