import { z } from 'zod';
import { buildTextSchema, instantSchema, localDateSchema, recordFields } from '../common/index.ts';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

const kcalSchema = z.int().min(0).max(10_000);
const gramsSchema = z.number().min(0).max(2000);
const macroFields = { proteinG: gramsSchema, carbsG: gramsSchema, fatG: gramsSchema };
const mealFields = { slot: z.enum(MEAL_SLOTS), name: buildTextSchema(120), kcal: kcalSchema };

export const nutritionPlanSchema = z
  .object({
    id: localDateSchema,
    updatedAt: instantSchema,
    date: localDateSchema,
    /** True for a plan generated without a user action. It never replaces a stored plan. */
    isAutomatic: z.boolean(),
    kcalTarget: kcalSchema,
    ...macroFields,
    meals: z.array(z.object(mealFields)).max(8),
  })
  .refine((plan) => plan.id === plan.date, 'id must equal date');
export type NutritionPlan = z.infer<typeof nutritionPlanSchema>;

export const foodLogSchema = z.object({
  ...recordFields,
  date: localDateSchema,
  ...mealFields,
  ...macroFields,
  offPlan: z.boolean(),
});
export type FoodLog = z.infer<typeof foodLogSchema>;
