import { type LocalDate, sortByKey } from '@fettle/domain/common';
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
import { useDatedRecords, useLatestRecords } from '../useRecords.ts';
import { useNonEmptySessions } from '../workout/useNonEmptySessions.ts';
import { usePlanningMember } from './usePlanningMember.ts';

export interface WeekPlan extends Pick<WeekPlanInput, 'member' | 'today' | 'sessions'> {
  plan: PlanDraft;
  /** False for a new week or new preferences, until `usePlanUpdates` has stored `plan`. */
  isStored: boolean;
}

/** Returns the newest plan that has started, however old, because the block continues from it. */
function useLatestPlan(today: LocalDate): { latestPlan: PlanDraft | null; isLoading: boolean } {
  function hasStarted(plan: PlanDraft): boolean {
    return plan.weekStart <= today;
  }

  const { records, isLoading } = useLatestRecords('plans', (plans) => plans.some(hasStarted));
  const latestPlan = sortByKey(records.filter(hasStarted), (plan) => plan.weekStart).at(-1) ?? null;
  return { latestPlan, isLoading };
}

/** Returns this week's plan for the current preferences, or `undefined` while records load. */
export function useWeekPlan(): WeekPlan | undefined {
  const { clock } = useServices();
  const today = useToday();
  const { latestPlan, isLoading } = useLatestPlan(today);
  const historyStart = getPlanningHistoryStart(today);
  const from =
    latestPlan && latestPlan.weekStart < historyStart ? latestPlan.weekStart : historyStart;
  const sessions = useNonEmptySessions(useDatedRecords('trainingSessions', { from }));
  const member = usePlanningMember();

  return useMemo(() => {
    if (!sessions || isLoading) return undefined;
    const inputs = { member, today, sessions };
    if (latestPlan && isPlanCurrent(latestPlan, member, today)) {
      return { ...inputs, plan: latestPlan, isStored: true };
    }
    const createdAt = clock.getCurrentTime().toISOString();
    return { ...inputs, plan: planWeek({ ...inputs, latestPlan, createdAt }), isStored: false };
  }, [sessions, latestPlan, isLoading, member, today, clock]);
}
