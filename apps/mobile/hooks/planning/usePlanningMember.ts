import { findWeakestDomain } from '@fettle/domain/assessment';
import { listPerformedCodes } from '@fettle/domain/exercise-history';
import { getPlanningHistoryStart, type Member } from '@fettle/domain/planning';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useRecords } from '../useRecords.ts';
import { useMember } from '../workout/useMember.ts';
import { useTrainingHistory } from '../workout/useTrainingHistory.ts';

export function usePlanningMember(): Member {
  const member = useMember();
  const today = useToday();
  const history = useTrainingHistory();
  const results = useRecords('assessmentResults');
  const calibrations = useRecords('calibrations');
  return useMemo(
    () => ({
      ...member,
      weakestDomain: findWeakestDomain(results),
      calibratedCodes: calibrations.map((calibration) => calibration.exerciseCode),
      recentCodes: listPerformedCodes(history, getPlanningHistoryStart(today)),
    }),
    [member, results, calibrations, history, today],
  );
}
