import { useSyncExternalStore } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import type { Checkpoint } from '../../storage/checkpoint.ts';
import { useResultQueue } from '../social/useResultQueue.ts';

export interface SyncStatus extends Checkpoint {
  /** Whether the last finished run failed. */
  hasFailed: boolean;
  isStorageFull: boolean;
  /** Includes the queued results of challenges and duels. */
  pendingChangeCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { syncClient, syncStore } = useUserSession();
  const hasFailed = useSyncExternalStore(syncClient.subscribe, () => syncClient.hasFailed());
  const isStorageFull = useSyncExternalStore(syncClient.subscribe, () =>
    syncClient.isStorageFull(),
  );
  const checkpoint = useSyncExternalStore(syncStore.subscribe, () => syncStore.getCheckpoint());
  const queuedChangeCount = useSyncExternalStore(syncStore.subscribe, () =>
    syncStore.countPendingChanges(),
  );
  const pendingChangeCount = queuedChangeCount + useResultQueue().pendingResults.length;
  return { ...checkpoint, hasFailed, isStorageFull, pendingChangeCount };
}
