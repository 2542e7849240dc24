import { type FoodPreferences, isRecipeAllowed } from './exclusions.ts';
import { fitPortion, type Portion } from './portions.ts';
import { RECIPES_BY_SLOT } from './recipes/index.ts';
import type { Recipe } from './recipes/recipe.ts';
import type { MealPlan, MealSlot, PlannedMeal } from './schema.ts';

const INTERCHANGEABLE_SLOTS: Record<MealSlot, MealSlot[]> = {
  breakfast: ['breakfast'],
  lunch: ['lunch', 'dinner'],
  snack: ['snack'],
  dinner: ['dinner', 'lunch'],
};

export interface MealAlternative {
  recipe: Recipe;
  /** Sized like the meal that it would replace. */
  portion: Portion;
}

/** Returns the allowed recipes that can replace `meal` and are not already in `plan`. */
export function listMealAlternatives(
  plan: MealPlan,
  meal: PlannedMeal,
  preferences: FoodPreferences,
): MealAlternative[] {
  const plannedCodes = plan.meals.map(({ recipeCode }) => recipeCode);
  return INTERCHANGEABLE_SLOTS[meal.slot]
    .flatMap((slot) => RECIPES_BY_SLOT[slot])
    .filter((recipe) => !plannedCodes.includes(recipe.code) && isRecipeAllowed(recipe, preferences))
    .map((recipe) => ({ recipe, portion: fitPortion(recipe, meal) }));
}
