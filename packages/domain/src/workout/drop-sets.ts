import { type Exercise, hasLoad } from '../exercises/index.ts';
import { hasOptionalLoad, type LoadLimits, reduceLoad, reduceNetLoad } from '../loads/index.ts';
import {
  findLastSet,
  getNetLoadKg,
  type SetLoad,
  type SetLog,
  splitNetLoad,
} from '../training-records/index.ts';
import type { LoggedWorkout } from './start.ts';

const DROP_SET_FACTOR = 0.8;

export function canAddDropSet(exercise: Exercise, { kind, kg }: SetLog): boolean {
  if (kind === 'warmUp' || exercise.measure !== 'reps') return false;
  return hasLoad(exercise) || exercise.acceptsAssistance || (exercise.acceptsAddedLoad && kg > 0);
}

/** Returns the prefilled load of a drop set after `set`. */
export function getDropLoad(exercise: Exercise, set: SetLoad, limits: LoadLimits): SetLoad {
  return splitNetLoad(
    hasOptionalLoad(exercise)
      ? reduceNetLoad(exercise, getNetLoadKg(set), DROP_SET_FACTOR, limits)
      : reduceLoad(set.kg, DROP_SET_FACTOR, limits),
  );
}

/**
 * Returns an unrated copy of `set` as its drop set. Only after the last set of a workout in progress
 * is it dated `currentTime`, which restarts the rest.
 */
export function draftDropSet(
  set: SetLog,
  { session, setLogs }: LoggedWorkout,
  id: string,
  currentTime: Date,
): SetLog {
  const isLatest = session.status === 'inProgress' && findLastSet(setLogs)?.id === set.id;
  const earliestMs = Date.parse(set.at) + 1;
  const timeMs = isLatest ? Math.max(earliestMs, currentTime.getTime()) : earliestMs;
  const at = new Date(timeMs).toISOString();
  return { ...set, id, kind: 'drop', rpe: null, loggedVia: 'touch', at };
}
