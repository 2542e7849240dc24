import { useSyncExternalStore } from 'react';
import { useServices } from '../../providers/services-context.ts';
import { subscribeToTicks } from '../useClock.ts';

const TICK_INTERVAL_MS = 200;

function subscribeToTimer(listener: () => void): () => void {
  return subscribeToTicks(listener, TICK_INTERVAL_MS);
}

/** Returns a value derived from the current time, and re-renders only when it changes. */
export function useTimerValue<Value extends number | boolean | null>(
  selectValue: (currentTimeMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTimer, () =>
    selectValue(clock.getCurrentTime().getTime()),
  );
}
