import { countDaysBetween, type LocalDate, sortByKey, sumValues } from '../common/index.ts';
import { type FoodPreferences, isRecipeAllowed } from './exclusions.ts';
import { listMealShares } from './meal-shares.ts';
import { type Nutrients, sumNutrients } from './nutrients.ts';
import { fitPortion } from './portions.ts';
import { RECIPES, RECIPES_BY_SLOT } from './recipes/index.ts';
import { selectRecipe } from './rotation.ts';
import { MEAL_CODES, type MealPlan, type PlannedMeal } from './schema.ts';

/** The earliest date that a record can have. */
const ROTATION_START_DATE = '1900-01-01';

export type MealSwap = Pick<PlannedMeal, 'code' | 'recipeCode'>;

export interface MealPlanRequest {
  date: LocalDate;
  targets: Nutrients;
  preferences: FoodPreferences;
  /** The user's own choices. One that `preferences` exclude is ignored. */
  swaps?: readonly MealSwap[];
  avoidedRecipeCodes?: readonly string[];
}

function planMeals({
  date,
  targets,
  preferences,
  swaps = [],
  avoidedRecipeCodes = [],
}: MealPlanRequest): PlannedMeal[] {
  const dayIndex = countDaysBetween(ROTATION_START_DATE, date);
  const allowedRecipes = RECIPES.filter((recipe) => isRecipeAllowed(recipe, preferences));
  const shares = listMealShares(targets.kcal);
  const meals: PlannedMeal[] = [];

  for (const [index, { code, slot, weight, rotationLength }] of shares.entries()) {
    // Each meal takes its share of what remains, which corrects the error of the earlier meals.
    const planned = sumNutrients(meals);
    const fraction = weight / sumValues(shares.slice(index), (share) => share.weight);
    const target = {
      kcal: (targets.kcal - planned.kcal) * fraction,
      proteinG: (targets.proteinG - planned.proteinG) * fraction,
    };

    const swap = swaps.find((candidate) => candidate.code === code);
    const swappedRecipe = allowedRecipes.find((recipe) => recipe.code === swap?.recipeCode);
    const usedRecipeCodes = [...meals, ...swaps].map((meal) => meal.recipeCode);
    const recipe =
      swappedRecipe ??
      selectRecipe({
        recipes: RECIPES_BY_SLOT[slot].filter((candidate) => allowedRecipes.includes(candidate)),
        target,
        rotationLength,
        dayIndex,
        avoidedRecipeCodes: [...avoidedRecipeCodes, ...usedRecipeCodes],
      });
    if (!recipe) continue;

    meals.push({
      code,
      slot,
      name: recipe.name,
      recipeCode: recipe.code,
      isSwapped: recipe === swappedRecipe,
      ...fitPortion(recipe, target),
    });
  }
  return sortByKey(meals, (meal) => MEAL_CODES.indexOf(meal.code));
}

/** Generates one day's meals, deterministically. A meal with no allowed recipe is omitted. */
export function generateMealPlan(request: MealPlanRequest): MealPlan {
  const { kcal, proteinG, carbsG, fatG } = request.targets;
  const meals = planMeals(request);
  return { date: request.date, kcalTarget: kcal, proteinG, carbsG, fatG, meals };
}
