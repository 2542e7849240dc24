import { addCalendarDays } from '@fettle/domain/common';
import {
  decideIntensity,
  EFFORT_WINDOW_DAYS,
  findLastEffort,
  getDayCheckIns,
  type IntensityDecision,
  type SessionEffort,
} from '@fettle/domain/planning';
import { type RecoveryStatus, useRecovery } from '../recovery/useRecovery.ts';
import { useCurrentTimeMs } from '../useClock.ts';
import { useDatedRecords } from '../useRecords.ts';
import type { WeekPlan } from './useWeekPlan.ts';

const REFRESH_INTERVAL_MS = 10 * 60_000;

export interface TodayIntensity extends IntensityDecision, Pick<RecoveryStatus, 'recovery'> {
  lastEffort: SessionEffort | null;
}

/** Returns `undefined` while the recent set logs are read. */
export function useTodayIntensity({
  plan,
  sessions,
  today,
  member,
}: WeekPlan): TodayIntensity | undefined {
  const { recovery } = useRecovery();
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  const setLogs = useDatedRecords('setLogs', { from: addCalendarDays(today, -EFFORT_WINDOW_DAYS) });
  if (!setLogs) return undefined;

  const lastEffort = findLastEffort(sessions, setLogs, currentTimeMs);
  const decision = decideIntensity({
    recoveryIntensity: recovery?.intensity ?? null,
    lastEffort,
    screening: member,
    plan,
    checkIns: getDayCheckIns(plan, today),
  });
  return { ...decision, recovery, lastEffort };
}
