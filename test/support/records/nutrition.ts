import { addCalendarDays } from '@fettle/domain/common';
import {
  type FoodLog,
  type MealPlanContext,
  type MealSwap,
  type NutritionPlan,
  resolveMealPlan,
  type SavedFood,
} from '@fettle/domain/nutrition';
import type { Profile } from '@fettle/domain/profile';
import { buildProfile } from '../users.ts';
import { buildRecordFields, TEST_DATE, TEST_INSTANT } from './common.ts';

/** Builds the default test member's context on `TEST_DATE`, a Thursday. */
export function buildMealPlanContext(
  profile: Partial<Profile> = {},
  records: Partial<MealPlanContext> = {},
): MealPlanContext {
  return {
    profile: buildProfile(profile),
    birthDate: '1987-01-01',
    today: TEST_DATE,
    storedPlans: [],
    ...records,
  };
}

/** Builds the default test member's plan for `TEST_DATE`. */
export function buildNutritionPlan(swap?: MealSwap): NutritionPlan {
  const plan = resolveMealPlan(TEST_DATE, buildMealPlanContext(), swap);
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

export function buildSavedFood(overrides: Partial<SavedFood> = {}): SavedFood {
  const amount = { quantity: 1, label: 'serving', grams: 100 };
  const item = { name: 'Seed loaf', kcal: 300, proteinG: 10, carbsG: 40, fatG: 11, amount };
  return { ...buildRecordFields(), name: item.name, items: [item], ...overrides };
}

/** Builds three meals on each day before `TEST_DATE`, and daily weights that end at 80 kg. */
export function buildEnergyHistory({ dayCount = 56, dailyKcal = 1800, kgPerDay = 0 } = {}) {
  const weighIns = Array.from({ length: dayCount + 1 }, (_, dayIndex) => {
    const date = addCalendarDays(TEST_DATE, dayIndex - dayCount);
    return {
      id: date,
      date,
      updatedAt: TEST_INSTANT,
      weightKg: 80 + (dayIndex - dayCount) * kgPerDay,
    };
  });
  const logs = weighIns
    .slice(0, -1)
    .flatMap(({ date }) =>
      (['breakfast', 'lunch', 'dinner'] as const).map((slot) =>
        buildFoodLog({ date, slot, kcal: dailyKcal / 3 }),
      ),
    );
  return { weighIns, logs, diaryDays: [] };
}
