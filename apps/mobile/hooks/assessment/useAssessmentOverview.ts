import { type AssessmentOverview, computeAssessmentOverview } from '@fettle/domain/assessment';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useRecords } from '../useRecords.ts';
import { useTestParticipant } from './useTestParticipant.ts';

export function useAssessmentOverview(): AssessmentOverview {
  const results = useRecords('assessmentResults');
  const participant = useTestParticipant();
  const today = useToday();
  return useMemo(
    () => computeAssessmentOverview(results, participant, today),
    [results, participant, today],
  );
}
