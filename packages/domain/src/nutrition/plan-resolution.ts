import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
  listWeekDates,
  type LocalDate,
} from '../common/index.ts';
import type { Profile } from '../profile/index.ts';
import { findAllowedRecipe, findSafeRecipe } from './exclusions.ts';
import { listMealShares, type MealPattern, REGULAR_MEALS, SMALL_MEALS } from './meal-shares.ts';
import {
  computeTargetsOnDate,
  findStoredMealPlan,
  findStoredWeekMenu,
  type MealPlanContext,
  resolveTargets,
} from './plan-context.ts';
import { type DayChoices, type MealChoice, planDayMeals } from './planner.ts';
import type { MealPlan, PlannedMeal, WeekMenu } from './schema.ts';
import { isOnGlp1Therapy } from './targets.ts';
import { findMenuRecipeCode, planWeekMenu } from './week-menu.ts';

export type MealSwap = Pick<PlannedMeal, 'code' | 'recipeCode'>;

/** Returns next week's Sunday. */
export function getLastMealPlanDate(today: LocalDate): LocalDate {
  return addCalendarDays(getWeekStart(today), 13);
}

function getMealPattern(profile: Profile): MealPattern {
  return isOnGlp1Therapy(profile) ? SMALL_MEALS : REGULAR_MEALS;
}

/** Returns the stored menu with any excluded recipe replaced, or else a new menu. */
export function resolveWeekMenu(weekStart: LocalDate, context: MealPlanContext): WeekMenu {
  const { profile } = context;
  const { targets } = computeTargetsOnDate(weekStart, context);
  const previousMenu = findStoredWeekMenu(addCalendarDays(weekStart, -7), context);
  return planWeekMenu(
    { weekStart, targets, preferences: profile, pattern: getMealPattern(profile), previousMenu },
    findStoredWeekMenu(weekStart, context),
  );
}

/** Returns the swaps of `date`. Of two for one meal, the first applies. */
function listDaySwaps(date: LocalDate, context: MealPlanContext): MealSwap[] {
  const swaps = context.swaps?.filter((swap) => swap.date === date) ?? [];
  return [
    ...swaps.map(({ mealCode, recipeCode }) => ({ code: mealCode, recipeCode })),
    ...(findStoredMealPlan(date, context)?.meals.filter((meal) => meal.isSwapped) ?? []),
  ];
}

function listEatenMeals(date: LocalDate, context: MealPlanContext): PlannedMeal[] {
  const logs = context.todayLogs?.filter((log) => log.date === date) ?? [];
  const meals = findStoredMealPlan(date, context)?.meals ?? [];
  return meals.filter((meal) =>
    logs.some((log) => log.mealCode === meal.code && log.name === meal.name),
  );
}

export function resolveDayChoices(
  date: LocalDate,
  menu: WeekMenu,
  context: MealPlanContext,
  newSwap?: MealSwap,
): DayChoices {
  const { profile } = context;
  const dayIndex = countDaysBetween(menu.weekStart, date);
  const swaps = [newSwap, ...listDaySwaps(date, context)];
  const eatenMeals = listEatenMeals(date, context);

  const choices: MealChoice[] = [];
  for (const share of listMealShares(getMealPattern(profile), menu.dailySnackCount)) {
    if (eatenMeals.some((meal) => meal.code === share.code)) continue;
    const swap = swaps.find((candidate) => candidate?.code === share.code);
    const swappedRecipe = findAllowedRecipe(swap?.recipeCode, profile);
    const recipe =
      swappedRecipe ?? findAllowedRecipe(findMenuRecipeCode(menu, dayIndex, share), profile);
    if (recipe) choices.push({ ...share, recipe, isSwapped: swappedRecipe !== undefined });
  }
  return { targets: resolveTargets(date, context), eatenMeals, choices };
}

/** True if `plan` has the targets and the recipes of `day`, so that its portions still apply. */
function isPlanCurrent(plan: MealPlan, { targets, eatenMeals, choices }: DayChoices): boolean {
  if (plan.kcalTarget !== targets.kcal || plan.proteinG !== targets.proteinG) return false;
  if (plan.meals.length !== eatenMeals.length + choices.length) return false;
  return choices.every(({ code, recipe }) =>
    plan.meals.some((meal) => meal.code === code && meal.recipeCode === recipe.code),
  );
}

function resolveDayPlan(
  date: LocalDate,
  menu: WeekMenu,
  context: MealPlanContext,
  newSwap?: MealSwap,
): MealPlan {
  const stored = findStoredMealPlan(date, context);
  if (stored && date < context.today) {
    const meals = stored.meals.filter((meal) => findSafeRecipe(meal.recipeCode, context.profile));
    return { ...stored, meals };
  }
  const day = resolveDayChoices(date, menu, context, newSwap);
  if (stored && isPlanCurrent(stored, day)) return stored;

  const { kcal, proteinG, carbsG, fatG } = day.targets;
  return { date, kcalTarget: kcal, proteinG, carbsG, fatG, meals: planDayMeals(day) };
}

/**
 * Returns the plan to display for `date`. A stored past day is kept, less the meals that a diet or
 * an allergy now excludes. Any other day follows the week's menu, its swaps and `newSwap`. The
 * result is the stored plan itself while that is current.
 */
export function resolveMealPlan(
  date: LocalDate,
  context: MealPlanContext,
  newSwap?: MealSwap,
): MealPlan {
  return resolveDayPlan(date, resolveWeekMenu(getWeekStart(date), context), context, newSwap);
}

/** Returns the plans from Monday to Sunday. */
export function resolveWeekMealPlans(weekStart: LocalDate, context: MealPlanContext): MealPlan[] {
  const menu = resolveWeekMenu(weekStart, context);
  return listWeekDates(weekStart).map((date) => resolveDayPlan(date, menu, context));
}
