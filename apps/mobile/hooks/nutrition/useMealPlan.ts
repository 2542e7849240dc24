import { type LocalDate, toLocalDate } from '@fettle/domain/common';
import { type MealPlan, type MealPlanContext, resolveMealPlan } from '@fettle/domain/nutrition';
import { useMemo } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { createSave, type Mutation } from '../../storage/record-store.ts';
import { useToday } from '../useClock.ts';
import { useProfile } from '../useProfile.ts';
import { useLatestRecords } from '../useRecords.ts';

export function createMealPlanSave(plan: MealPlan, options: { isAutomatic: boolean }): Mutation {
  return createSave('nutritionPlans', { ...plan, id: plan.date, ...options });
}

/** Returns the inputs of the plans from `firstDate` on, or `undefined` while storage is read. */
export function useMealPlanContext(firstDate: LocalDate): MealPlanContext | undefined {
  const profile = useProfile();
  const { account, store } = useUserSession();
  const { birthDate } = account;
  const profileUpdateTime = store.getProfileUpdateTime();
  const profileUpdatedOn = profileUpdateTime && toLocalDate(profileUpdateTime);
  const today = useToday();
  const { records: storedPlans, isLoading } = useLatestRecords('nutritionPlans', (plans) =>
    plans.some((plan) => plan.date <= firstDate),
  );
  return useMemo(
    () => (isLoading ? undefined : { profile, profileUpdatedOn, birthDate, today, storedPlans }),
    [isLoading, profile, profileUpdatedOn, birthDate, today, storedPlans],
  );
}

/** Returns `undefined` while storage is read. */
export function useMealPlan(date: LocalDate): MealPlan | undefined {
  const context = useMealPlanContext(date);
  return useMemo(() => context && resolveMealPlan(date, context), [date, context]);
}
