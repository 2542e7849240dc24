import { useSyncExternalStore } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import type { Checkpoint } from '../../storage/replica.ts';

export interface SyncStatus extends Checkpoint {
  /** Whether the last finished run failed. */
  hasFailed: boolean;
  pendingChangeCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { syncClient, syncStore } = useUserSession();
  const hasFailed = useSyncExternalStore(syncClient.subscribe, () => syncClient.hasFailed());
  const checkpoint = useSyncExternalStore(syncStore.subscribe, () => syncStore.getCheckpoint());
  const pendingChangeCount = useSyncExternalStore(syncStore.subscribe, () =>
    syncStore.countPendingChanges(),
  );
  return { ...checkpoint, hasFailed, pendingChangeCount };
}
