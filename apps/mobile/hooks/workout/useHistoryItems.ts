import { sortByKey } from '@fettle/domain/common';
import type { Activity } from '@fettle/domain/planning';
import { listFinishedSessions, type TrainingSession } from '@fettle/domain/training-records';
import { useState } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { isKnownEmptySession } from '../../storage/empty-sessions.ts';
import { useLatestRecords } from '../useRecords.ts';
import { useNonEmptySessions } from './useNonEmptySessions.ts';

const PAGE_SIZE = 10;

interface HistoryItems {
  /** Finished sessions and activities, newest first. */
  items: (TrainingSession | Activity)[];
  isLoading: boolean;
  loadNextPage: () => void;
}

export function useHistoryItems(): HistoryItems {
  const { store } = useUserSession();
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const sessions = useLatestRecords('trainingSessions', (loaded) => {
    const nonEmpty = loaded.filter((session) => !isKnownEmptySession(store, session));
    return listFinishedSessions(nonEmpty).length >= requestedCount;
  });
  const activities = useLatestRecords('activities', (loaded) => loaded.length >= requestedCount);
  const finishedSessions = listFinishedSessions(useNonEmptySessions(sessions.records) ?? []);
  const records = [...activities.records, ...finishedSessions.reverse()];
  const items = sortByKey(records, ({ date }) => date)
    .reverse()
    .slice(0, requestedCount);
  return {
    items,
    isLoading: sessions.isLoading || activities.isLoading,
    loadNextPage: () => setRequestedCount(items.length + PAGE_SIZE),
  };
}
