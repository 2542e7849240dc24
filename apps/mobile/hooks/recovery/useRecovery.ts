import { type Instant, toLocalDate } from '@fettle/domain/common';
import {
  buildRecoveryReport,
  getHealthReadInterval,
  listDailyHealth,
  type RecoveryReport,
} from '@fettle/domain/recovery';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToday } from '../useClock.ts';
import { useLocalValue } from '../useLocalValue.ts';
import { HEALTH_DATA } from './useHealthLink.ts';

export interface RecoveryStatus extends RecoveryReport {
  isLinked: boolean;
  readAt: Instant | null;
  hasReadFailed: boolean;
  refreshRecovery: () => Promise<unknown>;
}

/** Returns today's recovery. The health store is read on mount and on foreground. */
export function useRecovery(): RecoveryStatus {
  const { clock, healthStore } = useServices();
  const { localValues } = useUserSession();
  const [healthData, setHealthData] = useLocalValue(HEALTH_DATA);
  const today = useToday();
  const isLinked = healthData !== null;

  /** Resolves to `null`, which keeps health values out of the persisted query cache. */
  async function updateHealthData(): Promise<null> {
    const readAt = clock.getCurrentTime().toISOString();
    const date = toLocalDate(readAt);
    const samples = await healthStore.readSamples(getHealthReadInterval(date));
    const isStillLinked = localValues.getValue(HEALTH_DATA) !== null;
    if (isStillLinked) await setHealthData({ days: listDailyHealth(samples, date), readAt });
    return null;
  }

  const { isError, refetch } = useQuery({
    queryKey: ['healthRead'],
    queryFn: updateHealthData,
    enabled: isLinked,
    networkMode: 'always',
    retry: false,
  });
  const report = useMemo(
    () => buildRecoveryReport(healthData?.days ?? [], today),
    [healthData, today],
  );

  return {
    ...report,
    isLinked,
    readAt: healthData?.readAt ?? null,
    hasReadFailed: isError,
    refreshRecovery: refetch,
  };
}
