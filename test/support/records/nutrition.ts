import {
  type FoodLog,
  type MealSwap,
  type NutritionPlan,
  resolveMealPlan,
} from '@fettle/domain/nutrition';
import { buildProfile } from '../users.ts';
import { buildRecordFields, TEST_DATE, TEST_INSTANT } from './common.ts';

/** Builds the default test user's plan for `TEST_DATE`. */
export function buildNutritionPlan(swap?: MealSwap): NutritionPlan {
  const context = {
    profile: buildProfile(),
    birthDate: '1987-01-01',
    today: TEST_DATE,
    storedPlans: [],
  };
  const plan = resolveMealPlan(TEST_DATE, context, swap);
  return { ...plan, id: TEST_DATE, updatedAt: TEST_INSTANT, isAutomatic: swap === undefined };
}

export function buildFoodLog(overrides: Partial<FoodLog> = {}): FoodLog {
  return {
    ...buildRecordFields(),
    date: TEST_DATE,
    slot: 'snack',
    name: 'Croissant',
    kcal: 230,
    proteinG: 5,
    carbsG: 26,
    fatG: 12,
    offPlan: true,
    mealCode: null,
    amount: null,
    ...overrides,
  };
}
