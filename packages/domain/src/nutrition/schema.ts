import { z } from 'zod';
import {
  buildNumberSchema,
  buildTextSchema,
  codeSchema,
  instantSchema,
  listKeys,
  type LocalDate,
  localDateSchema,
  type NumberRange,
  recordFields,
} from '../common/index.ts';
import { DIETS } from '../profile/index.ts';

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
export const SERVING_QUANTITY_RANGE: NumberRange = { min: 0.1, max: 5000 };
const MAX_SAVED_MEAL_ITEM_COUNT = 30;

/** The id of a record that is unique for a date and a code. */
export const datedIdSchema = z.string().regex(/^\d{4}-\d\d-\d\d:[A-Za-z0-9]{1,60}$/);

export function buildDatedId(date: LocalDate, code: string): string {
  return `${date}:${code}`;
}

const slotSchema = z.enum(listKeys(MEAL_SLOT_LABELS));

const foodFields = {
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
  slot: slotSchema,
  ...foodFields,
  recipeCode: codeSchema,
  proteinScale: scaleSchema,
  energyScale: scaleSchema,
  /** Without it, `energyScale` applies to the fats too. */
  fatScale: scaleSchema.nullish(),
  /** True if the member chose the recipe. */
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

const recipeCodesSchema = z.array(codeSchema).max(7);

/** The recipes of one week. It is stored when it is first shown, which fixes them. */
export const weekMenuSchema = z
  .object({
    id: localDateSchema,
    updatedAt: instantSchema,
    weekStart: localDateSchema,
    /** True for a menu generated without a member's action. It never replaces a stored menu. */
    isAutomatic: z.boolean(),
    dietPref: z.enum(DIETS),
    dailySnackCount: z.int().min(1).max(3),
    recipeCodes: z.record(slotSchema, recipeCodesSchema),
  })
  .refine((menu) => menu.id === menu.weekStart, 'id must equal weekStart');
export type StoredWeekMenu = z.infer<typeof weekMenuSchema>;
export type WeekMenu = Omit<StoredWeekMenu, 'id' | 'updatedAt' | 'isAutomatic'>;

/** A swap is a record of its own, so that a plan resized on another phone cannot undo it. */
export const mealSwapSchema = z
  .object({
    id: datedIdSchema,
    updatedAt: instantSchema,
    date: localDateSchema,
    mealCode: z.enum(MEAL_CODES),
    recipeCode: codeSchema,
  })
  .refine(
    (swap) => swap.id === buildDatedId(swap.date, swap.mealCode),
    'id must equal <date>:<mealCode>',
  );
export type StoredMealSwap = z.infer<typeof mealSwapSchema>;

/** What was typed, such as 150 grams or 2 slices. `grams` is the weight of one `label`. */
const foodAmountSchema = z.object({
  quantity: buildNumberSchema(SERVING_QUANTITY_RANGE),
  label: buildTextSchema(MAX_FOOD_NAME_LENGTH),
  grams: z.number().positive().max(100_000).nullable(),
});
export type FoodAmount = z.infer<typeof foodAmountSchema>;

const foodItemSchema = z.object({ ...foodFields, amount: foodAmountSchema.nullish() });

/** An amount of one food, with the nutrients of that amount. */
export type FoodItem = z.infer<typeof foodItemSchema>;

/** A member's own food has one item. A saved meal has several. */
export const savedFoodSchema = z.object({
  ...recordFields,
  name: buildTextSchema(MAX_FOOD_NAME_LENGTH, 'Enter a name'),
  items: z
    .array(foodItemSchema)
    .min(1)
    .max(MAX_SAVED_MEAL_ITEM_COUNT, `A meal can have up to ${MAX_SAVED_MEAL_ITEM_COUNT} foods`),
});
export type SavedFood = z.infer<typeof savedFoodSchema>;

export const foodLogSchema = z.object({
  ...recordFields,
  date: localDateSchema,
  slot: slotSchema,
  ...foodItemSchema.shape,
  offPlan: z.boolean(),
  /** The planned meal that this log marks as eaten. `null` for an off-plan entry. */
  mealCode: z.enum(MEAL_CODES).nullable(),
});
export type FoodLog = z.infer<typeof foodLogSchema>;

/** The content of a food log. */
export type FoodEntry = Omit<FoodLog, 'id' | 'updatedAt'>;

/** The member's statement of whether a day's log holds all that they ate. */
export const diaryDaySchema = z
  .object({
    id: localDateSchema,
    updatedAt: instantSchema,
    date: localDateSchema,
    isFullyLogged: z.boolean(),
  })
  .refine((day) => day.id === day.date, 'id must equal date');
export type DiaryDay = z.infer<typeof diaryDaySchema>;

/** An answered weekly check-in. Its id is the Monday of its week. */
export const targetCheckInSchema = z.object({
  id: localDateSchema,
  updatedAt: instantSchema,
  date: localDateSchema,
  /** The sum of all accepted changes. It is added to the energy target from `date` on. */
  correctionKcal: z.int().min(-3000).max(3000),
});
export type TargetCheckIn = z.infer<typeof targetCheckInSchema>;
