import { isFullSet } from '../exercise-history/index.ts';
import type { SetLog, TrainingSession } from '../training-records/index.ts';

/** Returns the ids of the sessions that have a set other than a warm-up or a drop set. */
export function collectPerformedIds(setLogs: readonly SetLog[]): Set<string> {
  return new Set(setLogs.filter(isFullSet).map((set) => set.sessionId));
}

/** A finished session is empty if two phones each deleted some of its sets, or only warm-ups remain. */
export function isEmptySession(
  { id, status }: TrainingSession,
  performedIds: ReadonlySet<string>,
): boolean {
  return status === 'done' && !performedIds.has(id);
}
