import { sortByKey } from '../common/index.ts';
import { isSameSuperset } from '../training-records/index.ts';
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

/** A superset rests only after a whole round, for the longest rest of its exercises. */
export function getRestSecondsAfter(logs: readonly ExerciseLog[], log: ExerciseLog): number {
  const next = findNextInSuperset(logs, log);
  if (next && next.sets.length < log.sets.length) return 0;
  return Math.max(...listSupersetLogs(logs, log).map((other) => other.prescription.restSeconds));
}
