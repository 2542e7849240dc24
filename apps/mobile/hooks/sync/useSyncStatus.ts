import { useSyncExternalStore } from 'react';
import type { SyncPhase } from '../../api/sync-client.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import type { Checkpoint } from '../../storage/replica.ts';

export interface SyncStatus extends Checkpoint {
  phase: SyncPhase;
  pendingChangeCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { syncClient, syncStore } = useUserSession();
  const phase = useSyncExternalStore(syncClient.subscribe, () => syncClient.getPhase());
  const checkpoint = useSyncExternalStore(syncStore.subscribe, () => syncStore.getCheckpoint());
  const pendingChangeCount = useSyncExternalStore(syncStore.subscribe, () =>
    syncStore.countPendingChanges(),
  );
  return { ...checkpoint, phase, pendingChangeCount };
}
