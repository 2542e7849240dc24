import type { z } from 'zod';
import { assessmentResultSchema } from '../assessment/schema.ts';
import { bodyScanSchema } from '../body-scan/schema.ts';
import { getMonth, listKeys, type LocalDate } from '../common/index.ts';
import { calibrationSchema, exerciseSettingSchema } from '../loads/schema.ts';
import { foodLogSchema, nutritionPlanSchema } from '../nutrition/schema.ts';
import { planSchema } from '../planning/schema.ts';
import { setLogSchema, trainingSessionSchema } from '../workout/schema.ts';

export const RECORD_SCHEMAS = {
  assessmentResults: assessmentResultSchema,
  bodyScans: bodyScanSchema,
  calibrations: calibrationSchema,
  exerciseSettings: exerciseSettingSchema,
  plans: planSchema,
  trainingSessions: trainingSessionSchema,
  setLogs: setLogSchema,
  nutritionPlans: nutritionPlanSchema,
  foodLogs: foodLogSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export const COLLECTION_NAMES = listKeys(RECORD_SCHEMAS);

export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export type SyncedRecord = RecordOf<CollectionName>;

/** A record before the store has assigned `updatedAt`. */
export type Draft<StoredRecord> = Omit<StoredRecord, 'updatedAt'>;

/** Collections that are partitioned by month. The date of a stored record is immutable. */
export type DatedCollection =
  | 'plans'
  | 'trainingSessions'
  | 'setLogs'
  | 'nutritionPlans'
  | 'foodLogs';
export type UndatedCollection = Exclude<CollectionName, DatedCollection>;

/** Collections keyed by UUID. A deletion is final, so a reusable key must not be deleted. */
export const DELETABLE_COLLECTIONS = [
  'assessmentResults',
  'bodyScans',
  'calibrations',
  'trainingSessions',
  'setLogs',
  'foodLogs',
] as const;
export type DeletableCollection = (typeof DELETABLE_COLLECTIONS)[number];

/** Returns `null` for a record of an undated collection. */
export function getRecordDate(record: SyncedRecord): LocalDate | null {
  if ('weekStart' in record) return record.weekStart;
  return 'date' in record ? record.date : null;
}

/** Returns `null` for a record of an undated collection. */
export function getRecordMonth(record: SyncedRecord): string | null {
  const date = getRecordDate(record);
  return date === null ? null : getMonth(date);
}
