import {
  answerTargetOffer,
  computeDataCoverage,
  type DataCoverage,
  estimateExpenditure,
  EXPENDITURE_HISTORY_DAYS,
  type ExpenditureEstimate,
  listWeighIns,
  offerTargetChange,
  type TargetOffer,
} from '@fettle/domain/body-weight';
import { addCalendarDays, getWeekStart } from '@fettle/domain/common';
import { useMemo } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useTargetContext } from '../nutrition/useMealPlan.ts';
import { usePastDiary } from '../nutrition/usePastDiary.ts';
import { useToday } from '../useClock.ts';
import { useDatedRecords } from '../useRecords.ts';

export interface WeeklyCheckIn {
  coverage: DataCoverage;
  /** `null` while there is too little data. */
  estimate: ExpenditureEstimate | null;
  /** `null` unless a check-in is due. */
  offer: TargetOffer | null;
  chooseTarget: (kcal: number) => Promise<void>;
}

/** Returns `undefined` while storage is read. */
export function useWeeklyCheckIn(): WeeklyCheckIn | undefined {
  const { store } = useUserSession();
  const context = useTargetContext();
  const today = useToday();
  const diary = usePastDiary(EXPENDITURE_HISTORY_DAYS);
  const weights = useDatedRecords('bodyWeights', {
    from: addCalendarDays(today, -EXPENDITURE_HISTORY_DAYS),
  });

  return useMemo(() => {
    if (!diary || !weights) return undefined;
    const history = { ...diary, weighIns: listWeighIns(weights) };
    const estimate = estimateExpenditure(history, today);
    return {
      coverage: computeDataCoverage(history, today),
      estimate,
      offer: estimate && offerTargetChange(estimate, context, today),
      chooseTarget: (kcal) =>
        store.saveRecord('targetCheckIns', {
          ...answerTargetOffer(kcal, context, today),
          id: getWeekStart(today),
        }),
    };
  }, [diary, weights, context, today, store]);
}
