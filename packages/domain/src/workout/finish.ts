import { differenceInMinutes } from 'date-fns';
import type { Instant } from '../common/index.ts';
import { listKnownCodes, type TrainingHistory } from '../loads/index.ts';
import { findBestSet } from './personal-records.ts';
import { findLastSet, listExerciseLogs } from './progress.ts';
import type { TrainingSession } from './schema.ts';

/** A longer gap between two sets is idle time. It exceeds the longest planned set. */
const MAX_ACTIVE_GAP_MIN = 60;

function countIdleMinutes(startedAt: Instant, laterTimes: readonly Instant[]): number {
  let idleMin = 0;
  let previousAt = startedAt;
  for (const at of [...laterTimes].sort()) {
    const gapMin = differenceInMinutes(at, previousAt);
    if (gapMin > MAX_ACTIVE_GAP_MIN) idleMin += gapMin;
    previousAt = at;
  }
  return idleMin;
}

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
  const lastActivityAt = findLastSet(ownSets)?.at ?? session.startedAt;
  const wasIdle = differenceInMinutes(currentTime, lastActivityAt) > MAX_ACTIVE_GAP_MIN;
  return {
    ...session,
    status: 'done',
    finishedAt: wasIdle ? lastActivityAt : currentTime.toISOString(),
    idleMin: countIdleMinutes(
      session.startedAt,
      ownSets.map((set) => set.at),
    ),
    knownCodes: listKnownCodes(history.index),
    exercises: listExerciseLogs(session, ownSets).map(({ exercise, prescription, sets }) => ({
      ...prescription,
      isPerformed: sets.length > 0,
      previousBestScore: findBestSet(exercise, earlierSets)?.score ?? null,
    })),
  };
}
