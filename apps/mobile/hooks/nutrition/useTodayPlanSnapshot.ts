import { areMealPlansEqual, findStoredMealPlan, resolveMealPlan } from '@fettle/domain/nutrition';
import { useEffect } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { useToday } from '../useClock.ts';
import { createMealPlanSave, useMealPlanContext } from './useMealPlan.ts';

/** Stores today's plan whenever it changes, so that the day keeps it once it is past. */
export function useTodayPlanSnapshot(): void {
  const { store } = useUserSession();
  const { showError } = useToasts();
  const context = useMealPlanContext(useToday());

  useEffect(() => {
    if (!context) return;
    const plan = resolveMealPlan(context.today, context);
    const stored = findStoredMealPlan(context.today, context);
    if (stored && areMealPlansEqual(stored, plan)) return;
    // A stored plan differs after a profile edit, which is a user action and so replaces it.
    store.commitMutations([createMealPlanSave(plan, { isAutomatic: !stored })]).catch(showError);
  }, [context, store, showError]);
}
