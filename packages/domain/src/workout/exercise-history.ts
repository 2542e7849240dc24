import { getMonth, groupByKey, type LocalDate, sortByKey } from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import { findBestSet, type ScoredSet } from './personal-records.ts';
import type { SetLog } from './schema.ts';

export interface ExerciseSession {
  sessionId: string;
  date: LocalDate;
  sets: SetLog[];
  bestScore: number;
}

export interface ExerciseHistory {
  /** Oldest first. */
  sessions: ExerciseSession[];
  bestSet: ScoredSet;
  heaviestSet: SetLog;
}

/** Returns `null` if `setLogs` has no completed repetition of `exercise`. */
export function summarizeExerciseHistory(
  exercise: Exercise,
  setLogs: readonly SetLog[],
): ExerciseHistory | null {
  const exerciseSets = sortByKey(
    setLogs.filter(
      (set) => set.exerciseCode === exercise.code && set.kind !== 'warmUp' && set.reps > 0,
    ),
    (set) => set.at,
  );
  const bestSet = findBestSet(exercise, exerciseSets);
  const [heaviestSet] = sortByKey(exerciseSets, (set) => -set.kg);
  if (!bestSet || !heaviestSet) return null;

  const sessions: ExerciseSession[] = [];
  for (const [sessionId, sets] of groupByKey(exerciseSets, (set) => set.sessionId)) {
    const best = findBestSet(exercise, sets);
    if (best) sessions.push({ sessionId, sets, date: best.set.date, bestScore: best.score });
  }
  return { sessions, bestSet, heaviestSet };
}

/** Returns the session with the best score of each month, in the order of `sessions`. */
export function listMonthlyBests(sessions: readonly ExerciseSession[]): ExerciseSession[] {
  const months = groupByKey(sessions, (session) => getMonth(session.date)).values();
  return [...months].flatMap((month) => sortByKey(month, (session) => session.bestScore).slice(-1));
}
