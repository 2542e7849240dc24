import { useSyncExternalStore } from 'react';
import type { UserSession } from '../../providers/user-session.ts';

function subscribeToNothing(): () => void {
  return () => {};
}

/** Returns whether the first sync has finished and the user has completed onboarding. */
export function useIsSetupComplete(userSession: UserSession | null): boolean {
  return useSyncExternalStore(userSession?.store.subscribe ?? subscribeToNothing, () => {
    if (!userSession) return false;
    const hasSynced = userSession.syncStore.getCheckpoint().lastSyncedAt !== null;
    return hasSynced && userSession.store.getProfile() !== null;
  });
}
