import { sumValues } from '../common/index.ts';
import { sumNutrients } from './nutrients.ts';
import type { MealTarget } from './portions.ts';
import type { MealCode, MealPlan, MealSlot } from './schema.ts';

export interface MealShare {
  code: MealCode;
  slot: MealSlot;
  /** The meal's share of the day's targets, relative to the other meals. */
  weight: number;
  /** The lowest daily target that includes the meal. Extra snacks limit the portion sizes. */
  minKcalTarget: number;
  /** The most recipes that the meal rotates through. */
  rotationLength: number;
}

/**
 * In planning order. Dinner is first, so its candidates are the same every day and their rotation
 * cannot repeat. Breakfasts and snacks are last, because they best make up missing protein.
 */
const MEAL_SHARES: readonly MealShare[] = [
  { code: 'dinner', slot: 'dinner', weight: 33, minKcalTarget: 0, rotationLength: 13 },
  { code: 'lunch', slot: 'lunch', weight: 30, minKcalTarget: 0, rotationLength: 11 },
  { code: 'breakfast', slot: 'breakfast', weight: 24, minKcalTarget: 0, rotationLength: 8 },
  { code: 'eveningSnack', slot: 'snack', weight: 13, minKcalTarget: 3500, rotationLength: 6 },
  { code: 'morningSnack', slot: 'snack', weight: 13, minKcalTarget: 2700, rotationLength: 6 },
  { code: 'afternoonSnack', slot: 'snack', weight: 13, minKcalTarget: 0, rotationLength: 6 },
];

export function listMealShares(kcalTarget: number): MealShare[] {
  return MEAL_SHARES.filter((share) => kcalTarget >= share.minKcalTarget);
}

/** A meal's target is its share of what the earlier meals leave, which corrects their error. */
export function computeMealTarget(plan: MealPlan, mealCode: MealCode): MealTarget {
  const shares = listMealShares(plan.kcalTarget);
  const remainingShares = shares.slice(shares.findIndex(({ code }) => code === mealCode));
  const remainingWeight = sumValues(remainingShares, ({ weight }) => weight);
  const fraction = (remainingShares[0]?.weight ?? 0) / remainingWeight;
  const planned = sumNutrients(
    plan.meals.filter((meal) => !remainingShares.some(({ code }) => code === meal.code)),
  );
  return {
    kcal: (plan.kcalTarget - planned.kcal) * fraction,
    proteinG: (plan.proteinG - planned.proteinG) * fraction,
  };
}
