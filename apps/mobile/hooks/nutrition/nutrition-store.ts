import { getWeekStart, type LocalDate } from '@fettle/domain/common';
import {
  areWeekMenusEqual,
  buildDatedId,
  findStoredMealPlan,
  findStoredWeekMenu,
  listSwapRecords,
  type MealPlanContext,
  type MealSwap,
  resolveMealPlan,
  resolveWeekMealPlans,
  resolveWeekMenu,
} from '@fettle/domain/nutrition';
import { createSave, type Mutation } from '../../storage/record-store.ts';

/** Returns the write that fixes the recipes of the week of `date`, unless they are stored. */
export function listMenuSaves(date: LocalDate, context: MealPlanContext): Mutation[] {
  const weekStart = getWeekStart(date);
  const menu = resolveWeekMenu(weekStart, context);
  const stored = findStoredWeekMenu(weekStart, context);
  if (stored && areWeekMenusEqual(stored, menu)) return [];
  // A stored record differs only after a member's action, so the new one replaces it.
  return [createSave('weekMenus', { ...menu, id: weekStart, isAutomatic: !stored })];
}

/** Returns the write that keeps the plan of `date` once the day is past, unless it is stored. */
export function listPlanSaves(date: LocalDate, context: MealPlanContext): Mutation[] {
  const stored = findStoredMealPlan(date, context);
  if (stored && date < context.today) return [];
  const plan = resolveMealPlan(date, context);
  if (plan === stored) return [];
  return [createSave('nutritionPlans', { ...plan, id: date, isAutomatic: !stored })];
}

export function listSwapSaves(
  date: LocalDate,
  swap: MealSwap,
  context: MealPlanContext,
): Mutation[] {
  const weekPlans = resolveWeekMealPlans(getWeekStart(date), context);
  return listSwapRecords(date, swap, weekPlans).map((record) =>
    createSave('mealSwaps', { ...record, id: buildDatedId(record.date, record.mealCode) }),
  );
}
