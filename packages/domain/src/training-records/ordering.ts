import { type Instant, type LocalDate, sortByKey } from '../common/index.ts';
import type { SetLog, TrainingSession } from './sessions.ts';

/** A local day ends at most 36 hours after it starts in UTC. */
const HORIZON_MS = 36 * 3_600_000;

/** Returns the time after which a record must come from a clock that was ahead on `today`. */
export function getClockHorizon(today: LocalDate): Instant {
  return new Date(Date.parse(today) + HORIZON_MS).toISOString();
}

/** Returns the finished ones of `sessions`, newest first. */
export function listFinishedSessions(sessions: readonly TrainingSession[]): TrainingSession[] {
  const finishedSessions = sessions.filter((session) => session.status === 'done');
  return sortByKey(finishedSessions, (session) => session.startedAt).reverse();
}

export function findLastSet(setLogs: readonly SetLog[]): SetLog | undefined {
  return sortByKey(setLogs, (set) => set.at).at(-1);
}
