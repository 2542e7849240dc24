import { formatCount } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useAuthController, useUserSession } from '../../providers/auth-context.ts';
import { Button, ConfirmDialog } from '../ui/index.ts';

export function SignOutButton(): ReactNode {
  const authController = useAuthController();
  const { syncClient } = useUserSession();
  const { needsReconciliation, pendingChangeCount, rejectedChanges } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedCount = pendingChangeCount + rejectedChanges.length;
  const canLoseData = unsyncedCount > 0 || needsReconciliation;

  function openDialog(): void {
    void syncClient.runSync();
    setIsConfirming(true);
  }

  const texts = canLoseData
    ? {
        title: needsReconciliation
          ? 'Sync isn’t finished'
          : `${formatCount(unsyncedCount, 'change')} not synced`,
        message: 'Whatever hasn’t synced is only on this phone. If you sign out now, it is lost.',
        confirmLabel: 'Discard and sign out',
        cancelLabel: 'Stay signed in',
      }
    : {
        title: 'Sign out?',
        message:
          'Your data is saved in your account. It is removed from this phone and comes back when you sign in.',
        confirmLabel: 'Yes, sign out',
      };
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outlined"
        size="medium"
        onPress={openDialog}
      />
      {isConfirming && (
        <ConfirmDialog
          {...texts}
          isDestructive={canLoseData}
          onConfirm={() => authController.signOut('requested')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
