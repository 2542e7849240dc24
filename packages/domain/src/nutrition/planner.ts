import { countDaysBetween, type LocalDate, sortByKey } from '../common/index.ts';
import { type FoodPreferences, isRecipeAllowed } from './exclusions.ts';
import { computeMealTarget, listMealShares, type MealShare } from './meal-shares.ts';
import type { Nutrients } from './nutrients.ts';
import { fitPortion } from './portions.ts';
import { RECIPES_BY_SLOT } from './recipes/index.ts';
import type { Recipe } from './recipes/recipe.ts';
import { selectRecipe } from './rotation.ts';
import { MEAL_CODES, type MealPlan } from './schema.ts';

/** The earliest date that a record can have. */
const ROTATION_START_DATE = '1900-01-01';

interface MealPlanRequest {
  date: LocalDate;
  targets: Nutrients;
  preferences: FoodPreferences;
  avoidedRecipeCodes?: readonly string[];
}

/** Returns `plan` with the meal of `share` set to a portion of `recipe`. */
export function setPlannedMeal(
  plan: MealPlan,
  { code, slot }: MealShare,
  { recipe, isSwapped }: { recipe: Recipe; isSwapped: boolean },
): MealPlan {
  const portion = fitPortion(recipe, computeMealTarget(plan, code));
  const meals = [
    ...plan.meals.filter((meal) => meal.code !== code),
    { code, slot, name: recipe.name, recipeCode: recipe.code, isSwapped, ...portion },
  ];
  return { ...plan, meals: sortByKey(meals, (meal) => MEAL_CODES.indexOf(meal.code)) };
}

/** Generates one day's meals, deterministically. A meal with no allowed recipe is omitted. */
export function generateMealPlan(request: MealPlanRequest): MealPlan {
  const { date, targets, preferences, avoidedRecipeCodes = [] } = request;
  const { kcal, proteinG, carbsG, fatG } = targets;
  const dayIndex = countDaysBetween(ROTATION_START_DATE, date);

  let plan: MealPlan = { date, kcalTarget: kcal, proteinG, carbsG, fatG, meals: [] };
  for (const share of listMealShares(kcal)) {
    const recipe = selectRecipe({
      recipes: RECIPES_BY_SLOT[share.slot].filter((item) => isRecipeAllowed(item, preferences)),
      target: computeMealTarget(plan, share.code),
      rotationLength: share.rotationLength,
      dayIndex,
      avoidedRecipeCodes: [...avoidedRecipeCodes, ...plan.meals.map((meal) => meal.recipeCode)],
    });
    if (recipe) plan = setPlannedMeal(plan, share, { recipe, isSwapped: false });
  }
  return plan;
}
