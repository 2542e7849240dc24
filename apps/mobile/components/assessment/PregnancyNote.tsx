import { type AssessmentResult, findPregnancyNote } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAssessedMember } from '../../hooks/assessment/useAssessedMember.ts';
import { Notice } from '../ui/index.ts';

/** Follows scores, or a wellness age, that a pregnancy may have affected. */
export function PregnancyNote({ results }: { results: readonly AssessmentResult[] }): ReactNode {
  const note = findPregnancyNote(results, useAssessedMember());
  if (note === null || results.length === 0) return null;
  return <Notice message={note} />;
}
