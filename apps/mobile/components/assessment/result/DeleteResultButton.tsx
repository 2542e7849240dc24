import { type AssessmentResult, formatTestValue } from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { Button, ConfirmDialog, navigateBack } from '../../ui/index.ts';

export function DeleteResultButton({ result }: { result: AssessmentResult }): ReactNode {
  const { store } = useUserSession();
  const { showToast, showError } = useToasts();
  const [isConfirming, setIsConfirming] = useState(false);
  const value = formatTestValue(result.testCode, result.rawValue, useProfile().units);

  /** Closes the screen first, which would otherwise show its not-found state while it closes. */
  function deleteResult(): void {
    navigateBack();
    store
      .deleteRecord('assessmentResults', result)
      .then(() => showToast({ message: 'Result deleted' }), showError);
  }

  return (
    <>
      <Button
        label="Delete result"
        icon="trash-outline"
        variant="destructive"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this result?"
          message={`${value} on ${formatDate(result.takenOn, 'd MMMM yyyy')} will be removed for good, and your wellness age worked out without it.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteResult}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
