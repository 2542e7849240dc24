import type { MealSlot } from '../schema.ts';
import { BREAKFAST_RECIPES } from './breakfasts.ts';
import { DINNER_RECIPES } from './dinners.ts';
import { LUNCH_RECIPES } from './lunches.ts';
import { PLANT_DINNER_RECIPES } from './plant-dinners.ts';
import type { Recipe } from './recipe.ts';
import { SNACK_RECIPES } from './snacks.ts';

export const RECIPES_BY_SLOT: Record<MealSlot, readonly Recipe[]> = {
  breakfast: BREAKFAST_RECIPES,
  lunch: LUNCH_RECIPES,
  snack: SNACK_RECIPES,
  dinner: [...DINNER_RECIPES, ...PLANT_DINNER_RECIPES],
};

export const RECIPES = Object.values(RECIPES_BY_SLOT).flat();

const RECIPES_BY_CODE = new Map(RECIPES.map((recipe) => [recipe.code, recipe]));

export function findRecipe(code: string): Recipe | undefined {
  return RECIPES_BY_CODE.get(code);
}

/** Returns the recipes of `slot`. Lunch and dinner also get each other's, after their own. */
export function listSlotRecipes(slot: MealSlot): readonly Recipe[] {
  const { lunch, dinner } = RECIPES_BY_SLOT;
  if (slot === 'lunch') return [...lunch, ...dinner];
  return slot === 'dinner' ? [...dinner, ...lunch] : RECIPES_BY_SLOT[slot];
}
