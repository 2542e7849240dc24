import { addCalendarDays, getWeekStart, type LocalDate } from '../common/index.ts';
import type { MealPlanContext } from './plan-context.ts';
import type { MealCode, MealPlan, PlannedMeal } from './schema.ts';

export function findPlannedMeal(
  plans: readonly MealPlan[],
  date: LocalDate,
  mealCode: string,
): PlannedMeal | undefined {
  return plans.find((plan) => plan.date === date)?.meals.find(({ code }) => code === mealCode);
}

/** Returns the next day's lunch if it is cooked together with the meal `mealCode` of `date`. */
export function findLeftoverLunch(
  plans: readonly MealPlan[],
  date: LocalDate,
  mealCode: MealCode,
): PlannedMeal | undefined {
  if (mealCode !== 'dinner') return undefined;
  const dinner = findPlannedMeal(plans, date, 'dinner');
  const lunch = findPlannedMeal(plans, addCalendarDays(date, 1), 'lunch');
  return lunch?.recipeCode === dinner?.recipeCode ? lunch : undefined;
}

/** True for a lunch that was cooked with the previous day's dinner. */
export function isLeftoverMeal(
  plans: readonly MealPlan[],
  date: LocalDate,
  mealCode: MealCode,
): boolean {
  if (mealCode !== 'lunch') return false;
  return findLeftoverLunch(plans, addCalendarDays(date, -1), 'dinner') !== undefined;
}

/**
 * Omits the past days before the member could first see their week, whose dinners have no
 * leftovers. A plan is stored on each day of use, and a week is visible from the previous Monday.
 */
export function listCookablePlans(
  weekPlans: readonly MealPlan[],
  { today, storedPlans }: Pick<MealPlanContext, 'today' | 'storedPlans'>,
): MealPlan[] {
  return weekPlans.filter(({ date }) => {
    if (date >= today) return true;
    const firstVisibleDate = addCalendarDays(getWeekStart(date), -7);
    return storedPlans.some((stored) => stored.date >= firstVisibleDate && stored.date <= date);
  });
}
