import { type AssessmentResult, formatResultValue } from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { DeleteButton } from '../DeleteButton.tsx';

export function DeleteResultButton({ result }: { result: AssessmentResult }): ReactNode {
  const { store } = useUserSession();
  const value = formatResultValue(result, useProfile().units);
  return (
    <DeleteButton
      noun="Result"
      message={`${value} on ${formatDate(result.takenOn, 'd MMMM yyyy')} will be removed for good, and your wellness age worked out without it.`}
      onDelete={() => store.deleteRecord('assessmentResults', result)}
    />
  );
}
