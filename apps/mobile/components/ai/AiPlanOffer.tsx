import type { ReactNode } from 'react';
import { AI_PLAN_MESSAGES, requestAiPlan } from '../../hooks/planning/request-ai-plan.ts';
import { useWeekPlan, type WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { ConfirmDialog } from '../ui/index.ts';

/** Shown after AI help is turned on, because this week already has a standard plan. */
export function AiPlanOffer({ onClose }: { onClose: () => void }): ReactNode {
  const userSession = useUserSession();
  const { showToast } = useToasts();
  const week = useWeekPlan();
  if (!week) return null;

  async function replacePlan(currentWeek: WeekPlan): Promise<void> {
    if (!currentWeek.isStored) await userSession.store.saveRecord('plans', currentWeek.plan);
    showToast({ message: AI_PLAN_MESSAGES[await requestAiPlan(userSession, currentWeek)] });
  }

  return (
    <ConfirmDialog
      title="Get a new plan now?"
      message="AI help can choose the exercises for this week’s remaining workouts. Otherwise it starts with your next plan."
      confirmLabel="Get a new plan"
      cancelLabel="Keep this plan"
      onConfirm={() => replacePlan(week)}
      onClose={onClose}
    />
  );
}
