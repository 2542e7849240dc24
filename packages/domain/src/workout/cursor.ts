import { hasLoad } from '../exercises/index.ts';
import type { Intensity, SetLog, SetTarget } from '../training-records/index.ts';
import { type ExerciseLog, getNextSetPosition, type SetPosition } from './progress.ts';

export interface SetTimer {
  /** The timer applies only while this is the current exercise. */
  exerciseCode: string;
  startedAtMs: number;
  /** `null` for a timer that counts up. */
  durationSeconds: number | null;
}

/** The user's choices since the last set. The next set log invalidates them without a write. */
export interface WorkoutCursor {
  /** The id of the last set log, or of the session if it has none. */
  anchorId: string;
  /** Replaces the next exercise in order. If it has no remaining set, a set is added. */
  selectedCode: string | null;
  /** Replaces the planned length of the rest. */
  restSeconds: number | null;
  setTimer: SetTimer | null;
}

export interface CurrentSet extends SetPosition {
  log: ExerciseLog;
  setCount: number;
  /** The values that one tap logs. */
  prefill: SetTarget;
}

export interface Rest {
  durationSeconds: number;
  endsAtMs: number;
}

export function createCursor(anchorId: string): WorkoutCursor {
  return { anchorId, selectedCode: null, restSeconds: null, setTimer: null };
}

function findCurrentExercise(
  logs: readonly ExerciseLog[],
  lastSet: SetLog | undefined,
  selectedCode: string | null,
): ExerciseLog | undefined {
  const selected = logs.find((log) => log.exercise.code === selectedCode);
  if (selected && !selected.prescription.isSkipped) return selected;

  const lastIndex = logs.findIndex((log) => log.exercise.code === lastSet?.exerciseCode);
  const searchOrder = [...logs.slice(Math.max(0, lastIndex)), ...logs];
  return searchOrder.find((log) => log.remainingSetCount > 0);
}

/** The load carries over from the previous set, but never above the target of a light session. */
function getPrefillKg({ prescription, sets }: ExerciseLog, intensity: Intensity): number {
  const previousKg = sets.at(-1)?.kg ?? prescription.targetKg;
  return intensity === 'low' ? Math.min(previousKg, prescription.targetKg) : previousKg;
}

/** Returns the set that is logged next, or `null` if none remains. */
export function findCurrentSet(
  logs: readonly ExerciseLog[],
  lastSet: SetLog | undefined,
  cursor: WorkoutCursor,
  intensity: Intensity,
): CurrentSet | null {
  const log = findCurrentExercise(logs, lastSet, cursor.selectedCode);
  if (!log) return null;
  const { targetSets, targetReps } = log.prescription;
  const { setNo, kind } = getNextSetPosition(log);
  const kg = !hasLoad(log.exercise) ? 0 : getPrefillKg(log, intensity);
  return {
    log,
    setNo,
    setCount: Math.max(setNo, targetSets),
    kind,
    prefill: { reps: targetReps, kg },
  };
}

/** Returns the rest that follows `lastSet`, which may have ended already. */
export function findRest(
  logs: readonly ExerciseLog[],
  lastSet: SetLog | undefined,
  cursor: WorkoutCursor,
): Rest | null {
  if (!lastSet || lastSet.kind === 'warmUp') return null;
  const log = logs.find(({ exercise }) => exercise.code === lastSet.exerciseCode);
  const durationSeconds = cursor.restSeconds ?? log?.prescription.restSeconds ?? 0;
  if (durationSeconds <= 0) return null;
  return { durationSeconds, endsAtMs: Date.parse(lastSet.at) + durationSeconds * 1000 };
}

/** Returns the whole seconds since the start of `timer`. A countdown stops at its duration. */
export function getTimerSeconds(timer: SetTimer, currentTimeMs: number): number {
  const elapsedSeconds = Math.max(0, Math.floor((currentTimeMs - timer.startedAtMs) / 1000));
  return Math.min(elapsedSeconds, timer.durationSeconds ?? Infinity);
}
