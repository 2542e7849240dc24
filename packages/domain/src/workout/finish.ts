import type { SetLog, TrainingSession } from '../training-records/index.ts';
import { getActiveEndMs, measureActivity, MS_PER_MINUTE } from './active-time.ts';

/** Returns `session` as finished at `currentTime`. `setLogs` may include those of other sessions. */
export function finishSession(
  session: TrainingSession,
  setLogs: readonly SetLog[],
  currentTime: Date,
): TrainingSession {
  const sessionSets = setLogs.filter((set) => set.sessionId === session.id);
  const activity = measureActivity(session, sessionSets);
  return {
    ...session,
    status: 'done',
    finishedAt: new Date(getActiveEndMs(activity, currentTime.getTime())).toISOString(),
    idleMin: Math.floor(activity.idleMs / MS_PER_MINUTE),
  };
}
