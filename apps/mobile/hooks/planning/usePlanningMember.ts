import { findWeakestDomain } from '@fettle/domain/assessment';
import { listPerformedCodes } from '@fettle/domain/exercise-history';
import { getPlanningHistoryStart, type Member } from '@fettle/domain/planning';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useAge, useProfile } from '../useProfile.ts';
import { useRecords } from '../useRecords.ts';
import { useTrainingHistory } from '../workout/useTrainingHistory.ts';

export function usePlanningMember(): Member {
  const profile = useProfile();
  const age = useAge();
  const today = useToday();
  const history = useTrainingHistory();
  const results = useRecords('assessmentResults');
  const calibrations = useRecords('calibrations');
  return useMemo(
    () => ({
      ...profile,
      age,
      weakestDomain: findWeakestDomain(results),
      calibratedCodes: calibrations.map((calibration) => calibration.exerciseCode),
      recentCodes: listPerformedCodes(history, getPlanningHistoryStart(today)),
    }),
    [profile, age, results, calibrations, history, today],
  );
}
