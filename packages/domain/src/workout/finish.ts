import { findBestSet } from './personal-records.ts';
import { findLastSet, listExerciseLogs } from './progress.ts';
import type { SetLog, TrainingSession } from './schema.ts';

/** A session that is finished later than this after its last set ends at that set. */
const MAX_IDLE_MS = 30 * 60_000;

/** Returns `session` as finished at `currentTime`. `allSetLogs` includes all earlier sessions. */
export function finishSession(
  session: TrainingSession,
  allSetLogs: readonly SetLog[],
  currentTime: Date,
): TrainingSession {
  const ownSets = allSetLogs.filter((set) => set.sessionId === session.id);
  const earlierSets = allSetLogs.filter((set) => set.at < session.startedAt);
  const lastActivityAt = findLastSet(ownSets)?.at ?? session.startedAt;
  const wasIdle = currentTime.getTime() - Date.parse(lastActivityAt) > MAX_IDLE_MS;
  return {
    ...session,
    status: 'done',
    finishedAt: wasIdle ? lastActivityAt : currentTime.toISOString(),
    exercises: listExerciseLogs(session, ownSets).map(({ exercise, prescription, sets }) => ({
      ...prescription,
      isPerformed: sets.length > 0,
      previousBestScore: findBestSet(exercise, earlierSets)?.score ?? null,
    })),
  };
}
