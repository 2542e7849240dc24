import { getWeekStart, sortByKey } from '@fettle/domain/common';
import {
  getPlanningHistoryStart,
  isPlanCurrent,
  type PlanDraft,
  planWeek,
  type WeekPlanInput,
} from '@fettle/domain/planning';
import { useMemo } from 'react';
import { useServices } from '../../providers/services-context.ts';
import { useToday } from '../useClock.ts';
import { useDatedRecords } from '../useRecords.ts';
import { usePlanningMember } from './usePlanningMember.ts';

export interface WeekPlan extends Pick<WeekPlanInput, 'member' | 'today' | 'sessions'> {
  plan: PlanDraft;
  /** False for a new week or new preferences, until `usePlanUpdates` has stored `plan`. */
  isStored: boolean;
}

/** Returns this week's plan for the current preferences, or `undefined` while records load. */
export function useWeekPlan(): WeekPlan | undefined {
  const { clock } = useServices();
  const today = useToday();
  const from = getPlanningHistoryStart(today);
  const sessions = useDatedRecords('trainingSessions', { from });
  const plans = useDatedRecords('plans', { from, to: getWeekStart(today) });
  const member = usePlanningMember();

  return useMemo(() => {
    if (!sessions || !plans) return undefined;
    const inputs = { member, today, sessions };
    const latestPlan = sortByKey(plans, (plan) => plan.weekStart).at(-1) ?? null;
    if (latestPlan && isPlanCurrent(latestPlan, member, today)) {
      return { ...inputs, plan: latestPlan, isStored: true };
    }
    const createdAt = clock.getCurrentTime().toISOString();
    return { ...inputs, plan: planWeek({ ...inputs, latestPlan, createdAt }), isStored: false };
  }, [sessions, plans, member, today, clock]);
}
