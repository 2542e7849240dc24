import type { Instant } from '@fettle/domain/common';
import type { DailyHealth } from '@fettle/domain/recovery';
import { useState } from 'react';
import { useServices } from '../../providers/services-context.ts';
import type { HealthAccess } from '../../providers/services/health-store.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useLocalValue } from '../useLocalValue.ts';

interface HealthData {
  days: DailyHealth[];
  /** `null` before the first read. */
  readAt: Instant | null;
}

/** `null` while health data is not linked, so that one write unlinks it and erases its values. */
export const HEALTH_DATA: LocalValue<HealthData | null> = { key: 'health', defaultValue: null };

interface HealthLink {
  isLinked: boolean;
  /** The result of the last `linkHealth` call. */
  access: HealthAccess | null;
  linkHealth: () => Promise<void>;
  unlinkHealth: () => Promise<void>;
}

export function useHealthLink(): HealthLink {
  const { healthStore } = useServices();
  const [healthData, setHealthData] = useLocalValue(HEALTH_DATA);
  const [access, setAccess] = useState<HealthAccess | null>(null);

  async function linkHealth(): Promise<void> {
    const result = await healthStore.requestAccess();
    setAccess(result);
    if (result === 'granted') await setHealthData({ days: [], readAt: null });
  }

  return {
    isLinked: healthData !== null,
    access,
    linkHealth,
    unlinkHealth: () => setHealthData(null),
  };
}
