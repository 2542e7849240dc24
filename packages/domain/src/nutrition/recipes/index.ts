import type { MealSlot } from '../schema.ts';
import { BREAKFAST_RECIPES } from './breakfasts.ts';
import { DINNER_RECIPES } from './dinners.ts';
import { LUNCH_RECIPES } from './lunches.ts';
import type { Recipe } from './recipe.ts';
import { SNACK_RECIPES } from './snacks.ts';

/**
 * The planner rotates through the first recipes of a list that suit the user. Each list therefore
 * starts with familiar dishes, and adjacent recipes differ in their main ingredient.
 */
export const RECIPES_BY_SLOT: Record<MealSlot, readonly Recipe[]> = {
  breakfast: BREAKFAST_RECIPES,
  lunch: LUNCH_RECIPES,
  snack: SNACK_RECIPES,
  dinner: DINNER_RECIPES,
};

export const RECIPES = Object.values(RECIPES_BY_SLOT).flat();

export function findRecipe(code: string): Recipe | undefined {
  return RECIPES.find((recipe) => recipe.code === code);
}
