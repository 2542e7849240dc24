import { listFinishedSessions, type TrainingSession } from '@fettle/domain/training-records';
import { useState } from 'react';
import { useLatestRecords } from '../useRecords.ts';

const PAGE_SIZE = 10;

interface FinishedSessions {
  /** Newest first. */
  sessions: TrainingSession[];
  isLoading: boolean;
  loadNextPage: () => void;
}

export function useFinishedSessions(): FinishedSessions {
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const { records, isLoading } = useLatestRecords(
    'trainingSessions',
    (loaded) => listFinishedSessions(loaded).length >= requestedCount,
  );
  const sessions = listFinishedSessions(records).slice(0, requestedCount);
  return {
    sessions,
    isLoading,
    loadNextPage: () => setRequestedCount(sessions.length + PAGE_SIZE),
  };
}
