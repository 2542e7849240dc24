import { findAllowedRecipe, type FoodPreferences, isRecipeAllowed } from './exclusions.ts';
import { computeMealTarget, listMealShares } from './meal-shares.ts';
import { setPlannedMeal } from './planner.ts';
import { fitPortion, type Portion } from './portions.ts';
import { RECIPES_BY_SLOT } from './recipes/index.ts';
import type { Recipe } from './recipes/recipe.ts';
import type { MealCode, MealPlan, MealSlot, PlannedMeal } from './schema.ts';

const INTERCHANGEABLE_SLOTS: Record<MealSlot, MealSlot[]> = {
  breakfast: ['breakfast'],
  lunch: ['lunch', 'dinner'],
  snack: ['snack'],
  dinner: ['dinner', 'lunch'],
};

export type MealSwap = Pick<PlannedMeal, 'code' | 'recipeCode'>;

/** Returns the allowed recipes that can replace `meal` and are not already in `plan`. */
export function listMealAlternatives(
  plan: MealPlan,
  meal: PlannedMeal,
  preferences: FoodPreferences,
): { recipe: Recipe; portion: Portion }[] {
  const target = computeMealTarget(plan, meal.code);
  const plannedCodes = plan.meals.map(({ recipeCode }) => recipeCode);
  return INTERCHANGEABLE_SLOTS[meal.slot]
    .flatMap((slot) => RECIPES_BY_SLOT[slot])
    .filter((recipe) => !plannedCodes.includes(recipe.code) && isRecipeAllowed(recipe, preferences))
    .map((recipe) => ({ recipe, portion: fitPortion(recipe, target) }));
}

/**
 * Applies the first of `swaps` for each meal, unless `preferences` exclude it. The other meals keep
 * their recipes, and their portions are resized to keep the day on target.
 */
export function applyMealSwaps(
  plan: MealPlan,
  swaps: readonly MealSwap[],
  preferences: FoodPreferences,
): MealPlan {
  function findMealRecipe(meals: readonly MealSwap[], code: MealCode): Recipe | undefined {
    const meal = meals.find((candidate) => candidate.code === code);
    return meal && findAllowedRecipe(meal.recipeCode, preferences);
  }

  let swappedPlan = plan;
  for (const share of listMealShares(plan.kcalTarget)) {
    const swappedRecipe = findMealRecipe(swaps, share.code);
    const recipe = swappedRecipe ?? findMealRecipe(plan.meals, share.code);
    const isSwapped = swappedRecipe !== undefined;
    if (recipe) swappedPlan = setPlannedMeal(swappedPlan, share, { recipe, isSwapped });
  }
  return swappedPlan;
}
