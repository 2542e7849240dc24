import { formatCount } from '@fettle/domain/common';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { colors } from '../../theme.ts';
import type { IconName } from '../ui/index.ts';

export function useSyncSummary(): { title: string; icon: IconName; color: string } {
  const { hasFailed, isStorageFull, needsReconciliation, pendingChangeCount, rejectedChanges } =
    useSyncStatus();
  const isOnline = useIsOnline();

  if (isStorageFull) return { title: 'Your account is full', icon: 'alert', color: colors.red };
  if (rejectedChanges.length > 0) {
    return {
      title: `Couldn’t sync ${formatCount(rejectedChanges.length, 'change')}`,
      icon: 'alert',
      color: colors.red,
    };
  }
  if (pendingChangeCount > 0) {
    return {
      title: `${formatCount(pendingChangeCount, 'change')} waiting`,
      icon: 'cloud-upload',
      color: colors.amber,
    };
  }
  if (needsReconciliation)
    return { title: 'Checking your data', icon: 'sync', color: colors.amber };
  if (!isOnline || hasFailed) {
    return { title: 'Not connected, nothing waiting', icon: 'cloud-offline', color: colors.amber };
  }
  return { title: 'Everything is synced', icon: 'cloud-done', color: colors.green };
}
