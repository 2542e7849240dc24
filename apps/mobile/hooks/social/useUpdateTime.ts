import { formatTimestamp } from '@fettle/domain/common';
import { useToday } from '../useClock.ts';
import type { SocialQuery } from './useSocialQuery.ts';

/** Returns when `query` last received data: `09:12`, or `3 Jan, 09:12`. */
export function useUpdateTime({ dataUpdatedAt }: SocialQuery<unknown>): string {
  return formatTimestamp(new Date(dataUpdatedAt).toISOString(), useToday());
}
