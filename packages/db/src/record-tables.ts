import type { CollectionName, RecordOf } from '@fettle/domain/sync';
import * as schema from './schema/index.ts';

/** The table of each synced collection. `satisfies` checks its columns against the zod schema. */
export const RECORD_TABLES = {
  assessmentResults: schema.assessmentResults,
  checkUps: schema.checkUps,
  bodyScans: schema.bodyScans,
  calibrations: schema.calibrations,
  exerciseSettings: schema.exerciseSettings,
  ownExercises: schema.ownExercises,
  routines: schema.routines,
  workoutEdits: schema.workoutEdits,
  plans: schema.plans,
  activities: schema.activities,
  workoutImports: schema.workoutImports,
  trainingSessions: schema.trainingSessions,
  setLogs: schema.setLogs,
  nutritionPlans: schema.nutritionPlans,
  foodLogs: schema.foodLogs,
  weekMenus: schema.weekMenus,
  mealSwaps: schema.mealSwaps,
  diaryDays: schema.diaryDays,
  savedFoods: schema.savedFoods,
  shoppingTicks: schema.shoppingTicks,
  bodyWeights: schema.bodyWeights,
  targetCheckIns: schema.targetCheckIns,
} satisfies { [Name in CollectionName]: { $inferSelect: RecordOf<Name> } };
