import { getExerciseLimits, type LoadContext, type LoadLimits } from '../loads/index.ts';
import {
  findLastSet,
  type Intensity,
  type SetLog,
  type SetTarget,
} from '../training-records/index.ts';
import { getPrefill } from './exercise-prefill.ts';
import { type ExerciseLog, getNextSetPosition, type SetPosition } from './progress.ts';
import { findNextInSuperset, findPrecedingSet, getRestSecondsAfter } from './supersets.ts';

export interface SetTimer {
  /** The timer applies only while this is the current exercise. */
  exerciseCode: string;
  startedAtMs: number;
  /** `null` for a timer that counts up. */
  durationSeconds: number | null;
}

/** The member's choices since the last set. The next set log invalidates them without a write. */
export interface WorkoutCursor {
  /** The id of the last set log, or of the session if it has none. */
  anchorId: string;
  /** Replaces the next exercise in order. If it has no remaining set, a set is added. */
  selectedCode: string | null;
  /** Replaces the planned length of the rest. */
  restSeconds: number | null;
  setTimer: SetTimer | null;
  /** The offer that the member accepted for the next set of the same exercise. */
  acceptedSet?: SetTarget;
}

export interface CurrentSet extends SetPosition {
  log: ExerciseLog;
  setCount: number;
  /** The values that one tap logs. */
  prefill: SetTarget;
  limits: LoadLimits;
  /** The planned rest after this set. */
  restSeconds: number;
}

export interface Rest {
  durationSeconds: number;
  endsAtMs: number;
}

export function createCursor(anchorId: string): WorkoutCursor {
  return { anchorId, selectedCode: null, restSeconds: null, setTimer: null };
}

/** Returns the cursor that reopens `undoneSet`, the last of `setLogs`, after its deletion. */
export function createUndoCursor(undoneSet: SetLog, setLogs: readonly SetLog[]): WorkoutCursor {
  const previousSet = findLastSet(setLogs.filter((set) => set !== undoneSet));
  return {
    ...createCursor(previousSet?.id ?? undoneSet.sessionId),
    selectedCode: ['extra', 'drop'].includes(undoneSet.kind) ? null : undoneSet.exerciseCode,
    restSeconds: 0,
  };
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
  return searchOrder.map((log) => findNextInSuperset(logs, log)).find((log) => log !== undefined);
}

/** Returns the set that is logged next, or `null` if none remains. */
export function findCurrentSet(
  logs: readonly ExerciseLog[],
  lastSet: SetLog | undefined,
  cursor: WorkoutCursor,
  intensity: Intensity,
  context: LoadContext,
): CurrentSet | null {
  const log = findCurrentExercise(logs, lastSet, cursor.selectedCode);
  if (!log) return null;
  const position = getNextSetPosition(log);
  const limits = getExerciseLimits(log.exercise, context);
  const acceptedSet = findPrecedingSet(log, lastSet) ? cursor.acceptedSet : undefined;
  return {
    ...position,
    log,
    setCount: Math.max(position.setNo, log.prescription.targetSets),
    prefill: acceptedSet ?? getPrefill(log, intensity, limits, context),
    limits,
    restSeconds: getRestSecondsAfter(logs, log, log.sets.length + 1),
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
  const durationSeconds = cursor.restSeconds ?? (log ? getRestSecondsAfter(logs, log) : 0);
  if (durationSeconds <= 0) return null;
  return { durationSeconds, endsAtMs: Date.parse(lastSet.at) + durationSeconds * 1000 };
}

/** Returns the whole seconds since the start of `timer`. A countdown stops at its duration. */
export function getTimerSeconds(timer: SetTimer, currentTimeMs: number): number {
  const elapsedSeconds = Math.max(0, Math.floor((currentTimeMs - timer.startedAtMs) / 1000));
  return Math.min(elapsedSeconds, timer.durationSeconds ?? Infinity);
}
