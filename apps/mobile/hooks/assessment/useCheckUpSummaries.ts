import { type CheckUpSummary, listCheckUpSummaries } from '@fettle/domain/assessment';
import { useMemo } from 'react';
import { useRecords } from '../useRecords.ts';

/** Returns the check-ups that have a report, oldest first. */
export function useCheckUpSummaries(): CheckUpSummary[] {
  const records = useRecords('checkUps');
  const results = useRecords('assessmentResults');
  return useMemo(() => listCheckUpSummaries(records, results), [records, results]);
}
