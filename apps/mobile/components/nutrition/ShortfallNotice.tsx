import { describeMealPlanShortfall, type MealPlan } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { Notice } from '../ui/index.ts';

/** Shown only if the meals of `plan` miss its targets. */
export function ShortfallNotice({ plan }: { plan: MealPlan }): ReactNode {
  const shortfall = describeMealPlanShortfall(plan);
  if (shortfall === null) return null;
  return (
    <Notice
      tone="warning"
      title="This day misses your targets"
      message={`${shortfall} Swap a meal or adjust with your own food.`}
    />
  );
}
