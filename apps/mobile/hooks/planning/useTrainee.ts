import { findWeakestDomain } from '@fettle/domain/assessment';
import { listPerformedCodes, type Trainee } from '@fettle/domain/planning';
import type { TrainingSession } from '@fettle/domain/workout';
import { useMemo } from 'react';
import { useAge, useProfile } from '../useProfile.ts';
import { useRecords } from '../useRecords.ts';

export function useTrainee(recentSessions: readonly TrainingSession[] | undefined): Trainee {
  const profile = useProfile();
  const age = useAge();
  const results = useRecords('assessmentResults');
  const calibrations = useRecords('calibrations');
  return useMemo(
    () => ({
      ...profile,
      age,
      weakestDomain: findWeakestDomain(results),
      calibratedCodes: calibrations.map((calibration) => calibration.exerciseCode),
      recentCodes: listPerformedCodes(recentSessions ?? []),
    }),
    [profile, age, results, calibrations, recentSessions],
  );
}
