import { resolveWeekMenu } from '@fettle/domain/nutrition';
import {
  COLLECTION_NAMES,
  type CollectionName,
  createUpsert,
  type RecordOf,
} from '@fettle/domain/sync';
import { buildCalibration, buildExerciseSetting } from '../load-context.ts';
import { buildAssessmentResult, buildCheckUp } from './assessment.ts';
import { buildBodyScan } from './body-scan.ts';
import { buildRecordFields, TEST_DATE, TEST_INSTANT } from './common.ts';
import {
  buildFoodLog,
  buildMealPlanContext,
  buildNutritionPlan,
  buildSavedFood,
} from './nutrition.ts';
import { buildOwnExercise, buildRoutine, buildStoredEdit } from './own-training.ts';
import { buildPlan } from './planning.ts';
import { buildSetLog, buildTrainingSession } from './workout.ts';

const WEEK_START = '2027-01-04';
const DAY = { id: TEST_DATE, date: TEST_DATE, updatedAt: TEST_INSTANT };
const WEEK = { id: WEEK_START, weekStart: WEEK_START, updatedAt: TEST_INSTANT };
const SESSION = buildTrainingSession();

/** One record of each collection. The export and erasure tests fail for a collection without one. */
export const SAMPLE_RECORDS: { [Name in CollectionName]: RecordOf<Name> } = {
  assessmentResults: buildAssessmentResult(),
  checkUps: buildCheckUp(TEST_DATE),
  bodyScans: buildBodyScan(),
  calibrations: buildCalibration(),
  exerciseSettings: buildExerciseSetting({ note: 'Pins at 7' }),
  ownExercises: buildOwnExercise(),
  routines: buildRoutine({ weekdays: ['monday'] }),
  workoutEdits: buildStoredEdit({ removedCodes: ['briskWalk'] }),
  plans: buildPlan(),
  activities: { ...buildRecordFields(), date: TEST_DATE, type: 'walk', durationMin: 30 },
  workoutImports: {
    ...buildRecordFields(),
    source: 'strong',
    firstDate: TEST_DATE,
    lastDate: TEST_DATE,
    workoutCount: 1,
    ownExerciseCodes: [],
    isComplete: true,
  },
  trainingSessions: SESSION,
  setLogs: buildSetLog({ sessionId: SESSION.id }),
  nutritionPlans: buildNutritionPlan(),
  foodLogs: buildFoodLog({ amount: { quantity: 150, label: 'grams', grams: 1 } }),
  weekMenus: { ...resolveWeekMenu(WEEK_START, buildMealPlanContext()), ...WEEK, isAutomatic: true },
  mealSwaps: { ...DAY, id: '2027-01-07:lunch', mealCode: 'lunch', recipeCode: 'lentilDal' },
  diaryDays: { ...DAY, isFullyLogged: true },
  savedFoods: buildSavedFood(),
  shoppingTicks: { ...WEEK, id: '2027-01-04:rice', ingredientCode: 'rice', boughtGrams: 500 },
  bodyWeights: { ...DAY, weightKg: 79.5 },
  targetCheckIns: { ...DAY, id: WEEK_START, correctionKcal: -100 },
};

export const SAMPLE_UPSERTS = COLLECTION_NAMES.map((name) =>
  createUpsert(name, SAMPLE_RECORDS[name]),
);
