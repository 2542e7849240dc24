import type { SetLog, TrainingSession } from '../training-records/index.ts';

export const MS_PER_MINUTE = 60_000;

/** A longer gap between two sets is idle time. It exceeds the longest planned set. */
const MAX_ACTIVE_GAP_MS = 60 * MS_PER_MINUTE;

/** The time from the start of a session to its last set. */
export interface SessionActivity {
  activeMs: number;
  idleMs: number;
  lastActivityMs: number;
}

export function measureActivity(
  session: TrainingSession,
  setLogs: readonly SetLog[],
): SessionActivity {
  const activity = { activeMs: 0, idleMs: 0, lastActivityMs: Date.parse(session.startedAt) };
  for (const at of setLogs.map((set) => set.at).sort()) {
    const gapMs = Date.parse(at) - activity.lastActivityMs;
    if (gapMs > MAX_ACTIVE_GAP_MS) activity.idleMs += gapMs;
    else activity.activeMs += gapMs;
    activity.lastActivityMs += gapMs;
  }
  return activity;
}

/** Returns `currentTimeMs`, or the time of the last activity if the session is idle. */
export function getActiveEndMs({ lastActivityMs }: SessionActivity, currentTimeMs: number): number {
  return currentTimeMs - lastActivityMs > MAX_ACTIVE_GAP_MS ? lastActivityMs : currentTimeMs;
}

/** Returns the whole seconds for which a session in progress has been active. */
export function getActiveSeconds(activity: SessionActivity, currentTimeMs: number): number {
  const sinceLastActivityMs = getActiveEndMs(activity, currentTimeMs) - activity.lastActivityMs;
  return Math.max(0, Math.floor((activity.activeMs + sinceLastActivityMs) / 1000));
}

/** Returns the active length of a finished session in minutes, at least 1. */
export function getDurationMin({ startedAt, finishedAt, idleMin }: TrainingSession): number {
  const durationMs = Date.parse(finishedAt ?? startedAt) - Date.parse(startedAt);
  return Math.max(1, Math.round(durationMs / MS_PER_MINUTE) - idleMin);
}
