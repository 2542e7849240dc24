import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';

/** These screens follow a sync, or read the server through their own queries. */
const EXCLUDED_PATH_PATTERN = /^\/(summary|social|groups|challenges|duels|friends)\b/;

/** Pulls the changes of the member's other phones when a screen opens. */
export function NavigationSync(): null {
  const { syncClient } = useUserSession();
  const { connectivity } = useServices();
  const pathname = usePathname();

  useEffect(() => {
    if (connectivity.isOnline() && !EXCLUDED_PATH_PATTERN.test(pathname))
      syncClient.refreshIfStale();
  }, [pathname, syncClient, connectivity]);
  return null;
}
