import { isFullSet } from '../exercise-history/index.ts';
import type { SetValues } from '../loads/index.ts';
import type { SetLog, TrainingSession } from '../training-records/index.ts';
import { type CurrentSet, getTimerSeconds, type SetTimer } from './cursor.ts';

/** The values of a set from touch or voice. A warm-up brings its own `kind` and `setNo`. */
export type DraftSet = SetValues & Partial<Pick<SetLog, 'kind' | 'setNo' | 'loggedVia'>>;

/** Returns the record that logs `draft` as `currentSet`. */
export function createSetLog(
  session: TrainingSession,
  { log, setNo, kind }: CurrentSet,
  draft: DraftSet,
  id: string,
  currentTime: Date,
): SetLog {
  const at = currentTime.toISOString();
  return {
    id,
    updatedAt: at,
    sessionId: session.id,
    date: session.date,
    exerciseCode: log.exercise.code,
    setNo,
    kind,
    loggedVia: 'touch',
    at,
    ...draft,
  };
}

/** Drop sets share a number, so only their time tells them apart. */
function hasSameSequence(set: SetLog, other: SetLog): boolean {
  if (isFullSet(set)) return isFullSet(other);
  return set.kind === other.kind && (set.kind === 'warmUp' || set.at === other.at);
}

/** False once another of `setLogs` has taken the position of the `deleted` set. */
export function canRestoreSet(deleted: SetLog, setLogs: readonly SetLog[]): boolean {
  return !setLogs.some(
    (set) =>
      set.sessionId === deleted.sessionId &&
      set.exerciseCode === deleted.exerciseCode &&
      set.setNo === deleted.setNo &&
      hasSameSequence(set, deleted),
  );
}

/** True when the finished `session` has no full set without `set`, so both must be deleted. */
export function isOnlySet(
  set: SetLog,
  session: TrainingSession,
  setLogs: readonly SetLog[],
): boolean {
  const otherSets = setLogs.filter(
    ({ id, sessionId }) => sessionId === session.id && id !== set.id,
  );
  return session.status === 'done' && !otherSets.some(isFullSet);
}

/** Returns the elapsed seconds of a countdown, or `null` if `timer` is not one. */
export function getCountdownSeconds(timer: SetTimer | null, currentTimeMs: number): number | null {
  return timer?.durationSeconds ? getTimerSeconds(timer, currentTimeMs) : null;
}

/** A running countdown replaces the seconds of `draft` with the elapsed ones. */
export function applySetTimer(
  draft: DraftSet,
  timer: SetTimer | null,
  currentTime: Date,
): DraftSet {
  return { ...draft, reps: getCountdownSeconds(timer, currentTime.getTime()) ?? draft.reps };
}

/** A timed set counts down from `draftReps`, or again from the duration of `previousTimer`. */
export function createSetTimer(
  { log: { exercise } }: CurrentSet,
  draftReps: number | null,
  previousTimer: SetTimer | null,
  currentTime: Date,
): SetTimer {
  const seconds = previousTimer?.durationSeconds ?? draftReps;
  return {
    exerciseCode: exercise.code,
    startedAtMs: currentTime.getTime(),
    durationSeconds: exercise.measure === 'seconds' ? seconds : null,
  };
}
