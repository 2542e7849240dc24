import { useEffect } from 'react';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { resolveRecordConflicts } from '../../storage/record-conflicts.ts';

/** Runs `resolveRecordConflicts` after each pull that brings a change. */
export function ConflictResolution(): null {
  const { store } = useUserSession();
  const { showError } = useToasts();
  const { cursor } = useSyncStatus();

  useEffect(() => {
    if (cursor > 0) resolveRecordConflicts(store).catch(showError);
  }, [cursor, store, showError]);
  return null;
}
