import type { Clock } from '@fettle/domain/common';
import { reloadAppAsync } from 'expo';
import { subscribeToForeground } from '../hooks/useClock.ts';

/** Unlike `Date`, a new formatter queries the operating system. */
function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Hermes caches the UTC offset of `Date` for the life of a runtime, and React Native never resets
 * that cache. The runtime is therefore reloaded when the app returns in another time zone.
 */
export function createClock(): Clock {
  const launchTimeZone = getSystemTimeZone();
  subscribeToForeground(() => {
    if (getSystemTimeZone() !== launchTimeZone) void reloadAppAsync('The time zone changed');
  });
  return { getCurrentTime: () => new Date() };
}
