import { useSyncExternalStore } from 'react';
import { useServices } from '../providers/services-context.ts';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, () => connectivity.isOnline());
}
