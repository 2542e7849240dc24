import { useEffect } from 'react';
import { useServices } from '../../providers/services-context.ts';
import type { UserSession } from '../../providers/user-session.ts';
import { subscribeToForeground } from '../useClock.ts';

/** Syncs `userSession` at once, after each write, on reconnect and on foreground. */
export function useBackgroundSync(userSession: UserSession | null): void {
  const { connectivity } = useServices();

  useEffect(() => {
    if (!userSession) return undefined;
    const { syncClient } = userSession;
    function syncIfOnline(): void {
      if (connectivity.isOnline()) void syncClient.runSync();
    }
    const cleanups = [
      syncClient.startScheduling(),
      connectivity.subscribe(syncIfOnline),
      subscribeToForeground(syncIfOnline),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [userSession, connectivity]);
}
