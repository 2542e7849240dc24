import { formatCount } from '@fettle/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type SyncStatus, useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { Notice, Touchable } from '../ui/index.ts';

function getMessage(isOnline: boolean, status: SyncStatus): string | null {
  const pendingChanges = formatCount(status.pendingChangeCount, 'change');
  if (status.isStorageFull) return 'Your account is full. Tap to see what to do.';
  if (status.rejectedChanges.length > 0) {
    return `Couldn’t sync ${formatCount(status.rejectedChanges.length, 'change')}. Tap to review.`;
  }
  if (status.pendingChangeCount === 0) return isOnline ? null : 'Offline. You can keep logging.';
  if (!isOnline) return `Offline. ${pendingChanges} saved on this phone.`;
  return status.hasFailed ? `${pendingChanges} saved here, waiting to sync.` : null;
}

export function ConnectivityNotice(): ReactNode {
  const message = getMessage(useIsOnline(), useSyncStatus());
  if (message === null) return null;
  return (
    <Touchable onPress={() => router.navigate('/settings/sync')}>
      <Notice tone="warning" icon="cloud-offline" message={message} />
    </Touchable>
  );
}
