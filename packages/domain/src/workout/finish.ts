import { listKnownCodes, type TrainingHistory } from '../loads/index.ts';
import { getActiveEndMs, measureActivity, MS_PER_MINUTE } from './active-time.ts';
import { findBestSet } from './personal-records.ts';
import { listExerciseLogs } from './progress.ts';
import type { TrainingSession } from './schema.ts';

/** Returns `session` as finished at `currentTime`. `history` must hold all records. */
export function finishSession(
  session: TrainingSession,
  history: TrainingHistory,
  currentTime: Date,
): TrainingSession {
  const ownSets = history.setLogs.filter((set) => set.sessionId === session.id);
  const earlierSets = history.setLogs.filter(
    (set) => set.sessionId !== session.id && set.at < session.startedAt,
  );
  const activity = measureActivity(session, ownSets);
  return {
    ...session,
    status: 'done',
    finishedAt: new Date(getActiveEndMs(activity, currentTime.getTime())).toISOString(),
    idleMin: Math.floor(activity.idleMs / MS_PER_MINUTE),
    knownCodes: listKnownCodes(history.index),
    exercises: listExerciseLogs(session, ownSets).map(({ exercise, prescription, sets }) => ({
      ...prescription,
      isPerformed: sets.length > 0,
      previousBestScore: findBestSet(exercise, earlierSets)?.score ?? null,
    })),
  };
}
