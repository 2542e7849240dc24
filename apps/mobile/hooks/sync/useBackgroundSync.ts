import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useServices } from '../../providers/services-context.ts';
import type { UserSession } from '../../providers/user-session.ts';

/** Syncs `userSession` at once, after each write, on reconnect, and on entering or leaving the app. */
export function useBackgroundSync(userSession: UserSession | null): void {
  const { connectivity } = useServices();

  useEffect(() => {
    if (!userSession) return undefined;
    const { syncClient, syncStore } = userSession;
    function syncIfOnline(): void {
      if (connectivity.isOnline()) void syncClient.runSync();
    }
    function handleAppState(state: AppStateStatus): void {
      // Timers are suspended in the background, so a scheduled push would not run.
      if (state === 'active' || syncStore.countPendingChanges() > 0) syncIfOnline();
    }
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    const cleanups = [
      syncClient.startScheduling(),
      connectivity.subscribe(syncIfOnline),
      () => appStateSubscription.remove(),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [userSession, connectivity]);
}
