import { z } from 'zod';
import {
  buildNumberSchema,
  buildTextSchema,
  codeSchema,
  instantSchema,
  listKeys,
  localDateSchema,
  type NumberRange,
  recordFields,
} from '../common/index.ts';

export const MEAL_SLOT_LABELS = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  snack: 'Snack',
  dinner: 'Dinner',
};
export type MealSlot = keyof typeof MEAL_SLOT_LABELS;

/** The meals that a day's plan can have, in the order in which they are eaten. */
export const MEAL_CODES = [
  'breakfast',
  'morningSnack',
  'lunch',
  'afternoonSnack',
  'dinner',
  'eveningSnack',
] as const;
export type MealCode = (typeof MEAL_CODES)[number];

export const MAX_FOOD_NAME_LENGTH = 140;
export const FOOD_KCAL_RANGE: NumberRange = { min: 0, max: 5000, isInteger: true };
export const FOOD_MACRO_GRAMS_RANGE: NumberRange = { min: 0, max: 900 };

const foodFields = {
  slot: z.enum(listKeys(MEAL_SLOT_LABELS)),
  name: buildTextSchema(MAX_FOOD_NAME_LENGTH, 'Enter what you ate'),
  kcal: buildNumberSchema(FOOD_KCAL_RANGE),
  proteinG: buildNumberSchema(FOOD_MACRO_GRAMS_RANGE),
  carbsG: buildNumberSchema(FOOD_MACRO_GRAMS_RANGE),
  fatG: buildNumberSchema(FOOD_MACRO_GRAMS_RANGE),
};

const scaleSchema = z.number().positive().max(10);
const macroTargetSchema = z.number().min(0).max(2000);

const plannedMealSchema = z.object({
  code: z.enum(MEAL_CODES),
  ...foodFields,
  recipeCode: codeSchema,
  proteinScale: scaleSchema,
  energyScale: scaleSchema,
  /** True if the user chose the recipe. It is kept when the plan is generated again. */
  isSwapped: z.boolean(),
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

export const nutritionPlanSchema = z
  .object({
    id: localDateSchema,
    updatedAt: instantSchema,
    date: localDateSchema,
    /** True for a plan generated without a user action. It never replaces a stored plan. */
    isAutomatic: z.boolean(),
    kcalTarget: z.int().positive().max(10_000),
    proteinG: macroTargetSchema,
    carbsG: macroTargetSchema,
    fatG: macroTargetSchema,
    meals: z.array(plannedMealSchema).max(MEAL_CODES.length),
  })
  .refine((plan) => plan.id === plan.date, 'id must equal date');
export type NutritionPlan = z.infer<typeof nutritionPlanSchema>;

/** A day's targets and meals, whether or not they are stored. */
export type MealPlan = Omit<NutritionPlan, 'id' | 'updatedAt' | 'isAutomatic'>;

export const foodLogSchema = z.object({
  ...recordFields,
  date: localDateSchema,
  ...foodFields,
  offPlan: z.boolean(),
  /** The planned meal that this log marks as eaten. `null` for an off-plan entry. */
  mealCode: z.enum(MEAL_CODES).nullable(),
});
export type FoodLog = z.infer<typeof foodLogSchema>;

/** The content of a food log. */
export type FoodEntry = Omit<FoodLog, 'id' | 'updatedAt'>;
