import type { z } from 'zod';
import { assessmentResultSchema, checkUpRecordSchema } from '../assessment/schema.ts';
import { bodyScanSchema } from '../body-scan/schema.ts';
import { bodyWeightSchema } from '../body-weight/schema.ts';
import {
  diaryDaySchema,
  foodLogSchema,
  mealSwapSchema,
  nutritionPlanSchema,
  savedFoodSchema,
  targetCheckInSchema,
  weekMenuSchema,
} from '../nutrition/schema.ts';
import { ownExerciseSchema } from '../own-exercises/schema.ts';
import { activitySchema } from '../planning/activity.ts';
import { planSchema } from '../planning/schema.ts';
import { shoppingTickSchema } from '../shopping/schema.ts';
import {
  calibrationSchema,
  exerciseSettingSchema,
  routineSchema,
  setLogSchema,
  trainingSessionSchema,
  workoutEditSchema,
} from '../training-records/index.ts';
import { workoutImportSchema } from '../workout-import/schema.ts';

export interface CollectionOptions<Item> {
  /** The name of one record, as the member reads it. */
  label: string;
  /** The immutable `LocalDate` field by which the phone partitions the collection. */
  dateField: keyof Item | null;
  /** Requires UUIDs as ids. A deletion is final, so a reusable id must not be deleted. */
  isDeletable: boolean;
  /** The record whose deletion also deletes this one. Both have the same date. */
  parent?: { collection: string; idField: keyof Item };
  /** In a conflict, the higher precedence wins, and then the later `updatedAt`. */
  getPrecedence?: (record: Item) => number;
  /** An unfinished record syncs less often, and its deletion yields to progress on another phone. */
  isUnfinished?: (record: Item) => boolean;
}

/** A record with this precedence never replaces a stored one, even if it is later. */
export const GENERATED_PRECEDENCE = -1;

function getPlanPrecedence({ isAutomatic }: { isAutomatic: boolean }): number {
  return isAutomatic ? GENERATED_PRECEDENCE : 0;
}

function defineCollection<
  Schema extends z.ZodObject,
  const Options extends CollectionOptions<z.infer<Schema>>,
>(schema: Schema, options: Options): Options & { schema: Schema } {
  return { ...options, schema };
}

/** The synced collections. Storage, sync, export and erasure derive their behaviour from this. */
export const COLLECTIONS = {
  assessmentResults: defineCollection(assessmentResultSchema, {
    label: 'Test result',
    dateField: null,
    isDeletable: true,
  }),
  checkUps: defineCollection(checkUpRecordSchema, {
    label: 'Check-up',
    dateField: null,
    isDeletable: true,
  }),
  bodyScans: defineCollection(bodyScanSchema, {
    label: 'Body scan',
    dateField: null,
    isDeletable: true,
  }),
  calibrations: defineCollection(calibrationSchema, {
    label: 'Strength calibration',
    dateField: null,
    isDeletable: true,
  }),
  exerciseSettings: defineCollection(exerciseSettingSchema, {
    label: 'Exercise setting',
    dateField: null,
    isDeletable: false,
  }),
  ownExercises: defineCollection(ownExerciseSchema, {
    label: 'Your exercise',
    dateField: null,
    isDeletable: false,
  }),
  routines: defineCollection(routineSchema, {
    label: 'Routine',
    dateField: null,
    isDeletable: true,
  }),
  workoutEdits: defineCollection(workoutEditSchema, {
    label: 'Edited workout',
    dateField: null,
    isDeletable: false,
  }),
  plans: defineCollection(planSchema, {
    label: 'Training plan',
    dateField: 'weekStart',
    isDeletable: false,
    getPrecedence: getPlanPrecedence,
  }),
  activities: defineCollection(activitySchema, {
    label: 'Activity',
    dateField: 'date',
    isDeletable: true,
  }),
  workoutImports: defineCollection(workoutImportSchema, {
    label: 'Workout import',
    dateField: null,
    isDeletable: true,
  }),
  trainingSessions: defineCollection(trainingSessionSchema, {
    label: 'Workout',
    dateField: 'date',
    isDeletable: true,
    getPrecedence: (session) => (session.status === 'done' ? 1 : 0),
    isUnfinished: (session) => session.status !== 'done',
  }),
  setLogs: defineCollection(setLogSchema, {
    label: 'Logged set',
    dateField: 'date',
    isDeletable: true,
    parent: { collection: 'trainingSessions', idField: 'sessionId' },
  }),
  nutritionPlans: defineCollection(nutritionPlanSchema, {
    label: 'Meal plan',
    dateField: 'date',
    isDeletable: false,
    getPrecedence: getPlanPrecedence,
  }),
  foodLogs: defineCollection(foodLogSchema, {
    label: 'Food entry',
    dateField: 'date',
    isDeletable: true,
  }),
  weekMenus: defineCollection(weekMenuSchema, {
    label: 'Week’s recipes',
    dateField: 'weekStart',
    isDeletable: false,
    getPrecedence: getPlanPrecedence,
  }),
  mealSwaps: defineCollection(mealSwapSchema, {
    label: 'Meal swap',
    dateField: 'date',
    isDeletable: false,
  }),
  diaryDays: defineCollection(diaryDaySchema, {
    label: 'Fully logged day',
    dateField: 'date',
    isDeletable: false,
  }),
  savedFoods: defineCollection(savedFoodSchema, {
    label: 'Saved food or meal',
    dateField: null,
    isDeletable: true,
  }),
  shoppingTicks: defineCollection(shoppingTickSchema, {
    label: 'Shopping list item',
    dateField: 'weekStart',
    isDeletable: false,
  }),
  bodyWeights: defineCollection(bodyWeightSchema, {
    label: 'Weight',
    dateField: 'date',
    isDeletable: false,
  }),
  targetCheckIns: defineCollection(targetCheckInSchema, {
    label: 'Weekly check-in',
    dateField: null,
    isDeletable: false,
  }),
};
