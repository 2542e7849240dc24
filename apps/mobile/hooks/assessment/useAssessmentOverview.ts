import { type AssessmentOverview, computeAssessmentOverview } from '@fettle/domain/assessment';
import { useMemo } from 'react';
import { useToday } from '../useClock.ts';
import { useRecords } from '../useRecords.ts';
import { useAssessedMember } from './useAssessedMember.ts';

export function useAssessmentOverview(): AssessmentOverview {
  const results = useRecords('assessmentResults');
  const member = useAssessedMember();
  const today = useToday();
  return useMemo(() => computeAssessmentOverview(results, member, today), [results, member, today]);
}
