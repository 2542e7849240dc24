import { sortByKey } from '../common/index.ts';
import type { SetLog, TrainingSession } from './sessions.ts';

/** Returns the finished ones of `sessions`, newest first. */
export function listFinishedSessions(sessions: readonly TrainingSession[]): TrainingSession[] {
  const finishedSessions = sessions.filter((session) => session.status === 'done');
  return sortByKey(finishedSessions, (session) => session.startedAt).reverse();
}

export function findLastSet(setLogs: readonly SetLog[]): SetLog | undefined {
  return sortByKey(setLogs, (set) => set.at).at(-1);
}
