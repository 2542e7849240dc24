import { planWeek, type TrainingBlock } from '@fettle/domain/planning';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { type AiDialog, useAiConsent } from '../ai/useAiConsent.ts';
import { AI_PLAN_MESSAGES, type AiPlanOutcome, requestAiPlan } from './request-ai-plan.ts';
import type { WeekPlan } from './useWeekPlan.ts';

export interface PlanUpdates {
  regeneratePlan: () => Promise<void>;
  /** Replans the week for the member's choice of focus, or for a skipped easier week. */
  changeBlock: (block: TrainingBlock) => void;
  isUpdating: boolean;
  aiDialog: AiDialog | null;
}

/** Stores each new rules plan at once, and then asks AI help for a replacement. */
export function usePlanUpdates(week: WeekPlan): PlanUpdates {
  const { clock } = useServices();
  const userSession = useUserSession();
  const { showError, showToast } = useToasts();
  const { checkConsent, aiDialog } = useAiConsent(rebuildPlan);
  const { mutate: storePlan, isPending } = useMutation({
    async mutationFn(newWeek: WeekPlan): Promise<AiPlanOutcome> {
      await userSession.store.saveRecord('plans', newWeek.plan);
      return requestAiPlan(userSession, newWeek);
    },
    onError: showError,
  });

  // Waiting for focus turns a series of tests or calibrations into one write and one request.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !week.isStored) storePlan(week);
  }, [isFocused, week, storePlan]);

  function replanWeek(block?: TrainingBlock): WeekPlan {
    const createdAt = clock.getCurrentTime().toISOString();
    return { ...week, plan: planWeek({ ...week, latestPlan: week.plan, createdAt, block }) };
  }

  function changeBlock(block: TrainingBlock): void {
    storePlan(replanWeek(block));
  }

  function rebuildPlan(): void {
    storePlan(replanWeek(), {
      onSuccess: (outcome) => showToast({ message: AI_PLAN_MESSAGES[outcome] }),
    });
  }

  async function regeneratePlan(): Promise<void> {
    if ((await checkConsent()) !== 'noticeOpened' && !isPending) rebuildPlan();
  }

  return { regeneratePlan, changeBlock, isUpdating: isPending, aiDialog };
}
