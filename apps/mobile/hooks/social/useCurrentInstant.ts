import type { Instant } from '@fettle/domain/common';
import { useCurrentTimeMs } from '../useClock.ts';

const UPDATE_INTERVAL_MS = 60_000;

export function useCurrentInstant(): Instant {
  return new Date(useCurrentTimeMs(UPDATE_INTERVAL_MS)).toISOString();
}
