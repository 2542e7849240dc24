import { getWeekStart, toLocalDate } from '../common/index.ts';
import {
  findLastSet,
  getClockHorizon,
  type SetLog,
  type TrainingSession,
} from '../training-records/index.ts';
import { MS_PER_MINUTE } from './active-time.ts';

/** Exceeds the longest timed set, which can run past midnight before it is logged. */
const MAX_FIRST_SET_DELAY_MS = 180 * MS_PER_MINUTE;

export type NewWorkout = Pick<
  TrainingSession,
  'planId' | 'plannedDate' | 'routineId' | 'name' | 'intensity' | 'adjustments' | 'exercises'
>;

export interface LoggedWorkout {
  session: TrainingSession;
  setLogs: readonly SetLog[];
}

export function startSession(workout: NewWorkout, id: string, currentTime: Date): TrainingSession {
  const startedAt = currentTime.toISOString();
  return {
    ...workout,
    id,
    updatedAt: startedAt,
    date: toLocalDate(currentTime),
    status: 'inProgress',
    startedAt,
    finishedAt: null,
    idleMin: 0,
  };
}

/** True for a session in progress that was left empty on an earlier day, or starts in the future. */
export function isMisdated({ session, setLogs }: LoggedWorkout, currentTime: Date): boolean {
  if (session.status !== 'inProgress') return false;
  const today = toLocalDate(currentTime);
  if (session.startedAt > getClockHorizon(today)) return true;
  const elapsedMs = currentTime.getTime() - Date.parse(session.startedAt);
  return setLogs.length === 0 && session.date < today && elapsedMs > MAX_FIRST_SET_DELAY_MS;
}

/** Returns a copy whose last activity is at `currentTime`. A date is immutable, so ids are new. */
export function redateWorkout(
  { session, setLogs }: LoggedWorkout,
  currentTime: Date,
  generateId: () => string,
): LoggedWorkout {
  const shiftMs = currentTime.getTime() - Date.parse(findLastSet(setLogs)?.at ?? session.startedAt);
  const moved = startSession(
    session,
    generateId(),
    new Date(Date.parse(session.startedAt) + shiftMs),
  );
  const planId = getWeekStart(moved.date);
  return {
    session: session.planId === planId ? moved : { ...moved, planId, plannedDate: null },
    setLogs: setLogs.map((set) => ({
      ...set,
      id: generateId(),
      sessionId: moved.id,
      date: moved.date,
      at: new Date(Date.parse(set.at) + shiftMs).toISOString(),
    })),
  };
}
