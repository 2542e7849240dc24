import { addCalendarDays, getWeekStart, groupByKey, type LocalDate } from '../common/index.ts';
import { isRecipeAllowed } from './exclusions.ts';
import { findLeftoverLunch } from './leftovers.ts';
import type { DatedMealSwap, MealPlanContext } from './plan-context.ts';
import {
  type MealSwap,
  resolveDayChoices,
  resolveWeekMealPlans,
  resolveWeekMenu,
} from './plan-resolution.ts';
import { sizeSwappedMeals } from './planner.ts';
import type { Portion } from './portions.ts';
import { listSlotRecipes } from './recipes/index.ts';
import type { Recipe } from './recipes/recipe.ts';
import type { MealCode, MealPlan } from './schema.ts';

/** The limit on the lunches and dinners of one week that have the same recipe. */
const MAX_WEEKLY_REPEAT_COUNT = 3;

/** Returns the records that `swap` needs. A dinner's leftover lunch changes with it. */
export function listSwapRecords(
  date: LocalDate,
  { code, recipeCode }: MealSwap,
  weekPlans: readonly MealPlan[],
): DatedMealSwap[] {
  const record = { date, mealCode: code, recipeCode };
  if (!findLeftoverLunch(weekPlans, date, code)) return [record];
  return [record, { date: addCalendarDays(date, 1), mealCode: 'lunch', recipeCode }];
}

/** Returns the allowed recipes that are not planned on `date` and keep to the weekly limit. */
export function listMealAlternatives(
  date: LocalDate,
  mealCode: MealCode,
  context: MealPlanContext,
): { recipe: Recipe; portion: Portion }[] {
  const weekStart = getWeekStart(date);
  const day = resolveDayChoices(date, resolveWeekMenu(weekStart, context), context);
  const choice = day.choices.find(({ code }) => code === mealCode);
  if (!choice) return [];

  const weekPlans = resolveWeekMealPlans(weekStart, context);
  const dayMeals = weekPlans.find((plan) => plan.date === date)?.meals ?? [];
  const mainMeals = weekPlans
    .flatMap((plan) => plan.meals)
    .filter(({ slot }) => slot === 'lunch' || slot === 'dinner');
  const mainMealsByRecipe = groupByKey(mainMeals, (meal) => meal.recipeCode);
  const servingCount = findLeftoverLunch(weekPlans, date, mealCode) ? 2 : 1;

  function isAvailable(recipe: Recipe): boolean {
    if (dayMeals.some((meal) => meal.recipeCode === recipe.code)) return false;
    const plannedCount = mainMealsByRecipe.get(recipe.code)?.length ?? 0;
    if (plannedCount + servingCount > MAX_WEEKLY_REPEAT_COUNT) return false;
    return isRecipeAllowed(recipe, context.profile);
  }

  return listSlotRecipes(choice.slot)
    .filter(isAvailable)
    .flatMap((recipe) =>
      sizeSwappedMeals([{ ...choice, recipe }], day).map((portion) => ({ recipe, portion })),
    );
}
