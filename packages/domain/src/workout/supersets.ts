import { sortByKey } from '../common/index.ts';
import { isSameSuperset, type SetLog } from '../training-records/index.ts';
import type { ExerciseLog } from './progress.ts';

/** Returns the exercises of the superset of `log` in order, or `log` alone if it is in none. */
export function listSupersetLogs(logs: readonly ExerciseLog[], log: ExerciseLog): ExerciseLog[] {
  return logs.filter(
    (other) => other === log || isSameSuperset(log.prescription, other.prescription),
  );
}

/** Returns the exercise in the superset of `log` whose set is next, if any has a set left. */
export function findNextInSuperset(
  logs: readonly ExerciseLog[],
  log: ExerciseLog,
): ExerciseLog | undefined {
  const openLogs = listSupersetLogs(logs, log).filter((other) => other.remainingSetCount > 0);
  return sortByKey(openLogs, (other) => other.sets.length)[0];
}

/** True if another exercise of the superset of `log` is due after `setCount` sets of `log`. */
function isRoundUnfinished(
  logs: readonly ExerciseLog[],
  log: ExerciseLog,
  setCount: number,
): boolean {
  return listSupersetLogs(logs, log).some(
    (other) => other !== log && other.remainingSetCount > 0 && other.sets.length < setCount,
  );
}

export function isMidRound(logs: readonly ExerciseLog[], lastSet: SetLog | undefined): boolean {
  const log = logs.find(({ exercise }) => exercise.code === lastSet?.exerciseCode);
  return log !== undefined && isRoundUnfinished(logs, log, log.sets.length);
}

/** A superset rests only after a whole round, for the longest rest of its exercises. */
export function getRestSecondsAfter(
  logs: readonly ExerciseLog[],
  log: ExerciseLog,
  setCount = log.sets.length,
): number {
  if (isRoundUnfinished(logs, log, setCount)) return 0;
  return Math.max(...listSupersetLogs(logs, log).map((other) => other.prescription.restSeconds));
}

/** Returns the set that the next one of `log` follows: `lastSet`, or its set of the last round. */
export function findPrecedingSet(
  log: ExerciseLog,
  lastSet: SetLog | undefined,
): SetLog | undefined {
  if (lastSet?.exerciseCode === log.exercise.code) return lastSet;
  return log.prescription.supersetNo ? log.sets.at(-1) : undefined;
}
