import {
  canAnswerQuery,
  type HistoryQuery,
  indexSessions,
  listSourceSessions,
  type LoadContext,
} from '@fettle/domain/loads';
import type { CheckIn } from '@fettle/domain/workout';
import { useMemo } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToday } from '../useClock.ts';
import { useMember } from './useMember.ts';
import { useLatestRecords, useRecords } from '../useRecords.ts';
import { loadTrainingHistory } from './session-store.ts';
import { useSessionSetLogs } from './useSessionSetLogs.ts';

function useUndatedContext(): Omit<LoadContext, 'history' | 'checkIns'> {
  return {
    member: useMember(),
    today: useToday(),
    calibrations: useRecords('calibrations'),
    settings: useRecords('exerciseSettings'),
  };
}

/** Returns `undefined` until every record on which `query` depends has been read. */
export function useLoadContext(
  query: HistoryQuery,
  checkIns: readonly CheckIn[] = [],
): LoadContext | undefined {
  const undatedContext = useUndatedContext();
  const { records, isLoading } = useLatestRecords('trainingSessions', (sessions) =>
    canAnswerQuery(indexSessions(sessions), query),
  );
  const index = useMemo(() => indexSessions(records), [records]);
  const setLogs = useSessionSetLogs(listSourceSessions(index, query));
  if (isLoading || !setLogs) return undefined;
  return { ...undatedContext, checkIns, history: { index, setLogs } };
}

/** Returns a function that reads the whole history, for an action that may need any exercise. */
export function useLoadContextReader(): (checkIns: readonly CheckIn[]) => Promise<LoadContext> {
  const { store } = useUserSession();
  const undatedContext = useUndatedContext();
  return async (checkIns) => ({
    ...undatedContext,
    checkIns,
    history: await loadTrainingHistory(store),
  });
}
