import { type LocalDate, toLocalDate } from '@fettle/domain/common';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../providers/services-context.ts';

const DATE_POLL_INTERVAL_MS = 10_000;

/** Calls `listener` each time the app enters the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Timers are suspended in the background, so `listener` is also called on foreground. */
export function subscribeToTicks(listener: () => void, intervalMs: number): () => void {
  const intervalId = setInterval(listener, intervalMs);
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

function subscribeToDate(listener: () => void): () => void {
  return subscribeToTicks(listener, DATE_POLL_INTERVAL_MS);
}

/** Returns the local date, and re-renders when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToDate, () => toLocalDate(clock.getCurrentTime()));
}

/** Returns the time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getCurrentTime().getTime());
  useEffect(
    () => subscribeToTicks(() => setTimeMs(clock.getCurrentTime().getTime()), intervalMs),
    [clock, intervalMs],
  );
  return timeMs;
}
