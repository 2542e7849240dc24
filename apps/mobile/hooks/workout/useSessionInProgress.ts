import { sortByKey } from '@fettle/domain/common';
import type { TrainingSession } from '@fettle/domain/training-records';
import { useToday } from '../useClock.ts';
import { useLatestRecords } from '../useRecords.ts';

/** Returns the newest unfinished session. There can be several after two phones have synced. */
export function useSessionInProgress(): TrainingSession | null {
  const today = useToday();
  // No workout starts while one is in progress, so the newest months up to today are enough.
  const { records } = useLatestRecords('trainingSessions', (loaded) =>
    loaded.some((session) => session.date <= today),
  );
  const sessions = records.filter((session) => session.status === 'inProgress');
  return sortByKey(sessions, (session) => session.startedAt).at(-1) ?? null;
}
