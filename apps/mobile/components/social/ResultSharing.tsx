import type { AssessmentResult } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';

export function ResultSharing(_props: { result: AssessmentResult }): ReactNode {
  return null;
}
