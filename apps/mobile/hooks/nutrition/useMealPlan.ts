import { addCalendarDays, getWeekStart, type LocalDate, toLocalDate } from '@fettle/domain/common';
import {
  listCookablePlans,
  type MealPlan,
  type MealPlanContext,
  resolveMealPlan,
  resolveWeekMealPlans,
  type TargetContext,
} from '@fettle/domain/nutrition';
import { listWorkoutWeekdays } from '@fettle/domain/routines';
import { useEffect, useMemo } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { useToday } from '../useClock.ts';
import { useProfile } from '../useProfile.ts';
import { useDatedRecords, useLatestRecords, useRecords } from '../useRecords.ts';
import { listMenuSaves, listPlanSaves } from './nutrition-store.ts';

/** The `trainingWeekdays` of its profile include the weekdays of routines. */
export function useTargetContext(): TargetContext {
  const profile = useProfile();
  const { birthDate } = useUserSession().account;
  const checkIns = useRecords('targetCheckIns');
  const routines = useRecords('routines');
  return useMemo(() => {
    const trainingWeekdays = listWorkoutWeekdays(profile.trainingWeekdays, routines);
    return { profile: { ...profile, trainingWeekdays }, birthDate, checkIns };
  }, [profile, routines, birthDate, checkIns]);
}

/** Returns the inputs of the plans in the week of `date`, or `undefined` while storage is read. */
export function useMealPlanContext(date: LocalDate): MealPlanContext | undefined {
  const targetContext = useTargetContext();
  const profileUpdateTime = useUserSession().store.getProfileUpdateTime();
  const profileUpdatedOn = profileUpdateTime && toLocalDate(profileUpdateTime);
  const today = useToday();
  const from = getWeekStart(date);
  const { records, isLoading } = useLatestRecords('nutritionPlans', (plans) =>
    plans.some((plan) => plan.date <= from),
  );
  const storedPlans = isLoading ? undefined : records;
  const storedMenus = useDatedRecords('weekMenus', { from: addCalendarDays(from, -7), to: from });
  const swaps = useDatedRecords('mealSwaps', { from, to: addCalendarDays(from, 6) });
  const todayLogs = useDatedRecords('foodLogs', { from: today, to: today });

  return useMemo(() => {
    if (!storedPlans || !storedMenus || !swaps || !todayLogs) return undefined;
    const storedRecords = { storedPlans, storedMenus, swaps, todayLogs };
    return { ...targetContext, profileUpdatedOn, today, ...storedRecords };
  }, [targetContext, profileUpdatedOn, today, storedPlans, storedMenus, swaps, todayLogs]);
}

/** Like `useMealPlanContext`. It stores the week's recipes, so that they stay as first displayed. */
function useDisplayedWeekContext(date: LocalDate): MealPlanContext | undefined {
  const { store } = useUserSession();
  const { showError } = useToasts();
  const weekStart = getWeekStart(date);
  const context = useMealPlanContext(weekStart);

  useEffect(() => {
    if (!context || weekStart < getWeekStart(context.today)) return;
    const saves = listMenuSaves(weekStart, context);
    if (saves.length > 0) store.commitMutations(saves).catch(showError);
  }, [weekStart, context, store, showError]);

  return context;
}

/** Returns `undefined` while storage is read. */
export function useDayMealPlan(date: LocalDate): MealPlan | undefined {
  const context = useDisplayedWeekContext(date);
  return useMemo(() => context && resolveMealPlan(date, context), [date, context]);
}

/** Returns the plans of the week of `date`, or `undefined` while storage is read. */
export function useWeekMealPlans(date: LocalDate): MealPlan[] | undefined {
  const context = useDisplayedWeekContext(date);
  return useMemo(
    () => context && resolveWeekMealPlans(getWeekStart(date), context),
    [date, context],
  );
}

/** Like `useWeekMealPlans`, without the past days that the member cannot have cooked. */
export function useCookablePlans(weekStart: LocalDate): MealPlan[] | undefined {
  const context = useMealPlanContext(weekStart);
  const weekPlans = useWeekMealPlans(weekStart);
  return weekPlans && context && listCookablePlans(weekPlans, context);
}

/** Stores today's plan whenever it changes, so that the day keeps it once it is past. */
export function useTodayPlanSnapshot(): void {
  const { store } = useUserSession();
  const { showError } = useToasts();
  const context = useMealPlanContext(useToday());

  useEffect(() => {
    const saves = context ? listPlanSaves(context.today, context) : [];
    if (saves.length > 0) store.commitMutations(saves).catch(showError);
  }, [context, store, showError]);
}
