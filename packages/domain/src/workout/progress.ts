import { sortByKey, sumValues } from '../common/index.ts';
import { isFullSet } from '../exercise-history/index.ts';
import type { Exercise, ExerciseCatalog } from '../exercises/index.ts';
import {
  getSetTarget,
  type RepRange,
  type SessionExercise,
  type SetLog,
  type TrainingSession,
} from '../training-records/index.ts';

/** An exercise of a session with what has been logged for it. */
export interface ExerciseLog {
  exercise: Exercise;
  prescription: SessionExercise;
  warmUps: SetLog[];
  /** The working and the added sets, in order. */
  sets: SetLog[];
  /** In order of time. */
  dropSets: SetLog[];
  /** The planned sets that are neither logged nor skipped. */
  remainingSetCount: number;
}

export interface SetPosition {
  setNo: number;
  kind: 'working' | 'extra';
}

export interface SetCounts {
  doneCount: number;
  totalCount: number;
}

/** Returns the exercises of `session` in order. `setLogs` may include those of other sessions. */
export function listExerciseLogs(
  session: TrainingSession,
  setLogs: readonly SetLog[],
  catalog: ExerciseCatalog,
): ExerciseLog[] {
  const sessionSets = sortByKey(
    setLogs.filter((set) => set.sessionId === session.id),
    (set) => set.setNo,
  );
  return session.exercises.map((prescription) => {
    const exerciseSets = sessionSets.filter((set) => set.exerciseCode === prescription.code);
    const dropSets = exerciseSets.filter((set) => set.kind === 'drop');
    const workingCount = exerciseSets.filter((set) => set.kind === 'working').length;
    const unloggedCount = Math.max(0, prescription.targetSets - workingCount);
    return {
      exercise: catalog.getExercise(prescription.code),
      prescription,
      warmUps: exerciseSets.filter((set) => set.kind === 'warmUp'),
      sets: exerciseSets.filter(isFullSet),
      dropSets: sortByKey(dropSets, (set) => set.at),
      remainingSetCount: prescription.isSkipped ? 0 : unloggedCount,
    };
  });
}

/** Returns the sets without warm-ups, each followed by its drop sets. */
export function listSetsWithDrops({ sets, dropSets }: ExerciseLog): SetLog[] {
  return sortByKey([...sets, ...dropSets], (set) => set.setNo);
}

export function countSets(exerciseLogs: readonly ExerciseLog[]): SetCounts {
  const doneCount = sumValues(exerciseLogs, (log) => log.sets.length);
  const remainingCount = sumValues(exerciseLogs, (log) => log.remainingSetCount);
  return { doneCount, totalCount: doneCount + remainingCount };
}

/** Returns the planned sets that were not logged, without those that a replacement took over. */
export function countUnloggedSets({ prescription, sets }: ExerciseLog): number {
  if (prescription.isReplaced) return 0;
  const workingCount = sets.filter((set) => set.kind === 'working').length;
  return Math.max(0, prescription.targetSets - workingCount);
}

/** Without a stored range, the minimum and the expected reps equal the target. */
export function getRepRange({ repRange, targetReps }: SessionExercise): RepRange {
  return repRange ?? { minReps: targetReps, expectedReps: targetReps };
}

/** Returns the lowest unused set number, so that a deleted set is refilled, and its kind. */
export function getNextSetPosition({ prescription, sets }: ExerciseLog): SetPosition {
  const usedNumbers = new Set(sets.map((set) => set.setNo));
  let setNo = 1;
  while (usedNumbers.has(setNo)) setNo += 1;
  return { setNo, kind: setNo <= prescription.targetSets ? 'working' : 'extra' };
}

/** Returns an unrated set to add to a finished session, which repeats the last set of `log`. */
export function draftNextSet(session: TrainingSession, log: ExerciseLog, id: string): SetLog {
  const lastSet = log.sets.at(-1);
  const { reps, kg, assistanceKg } = lastSet ?? getSetTarget(log.prescription);
  const at = lastSet?.at ?? session.startedAt;
  return {
    ...getNextSetPosition(log),
    id,
    updatedAt: at,
    sessionId: session.id,
    date: session.date,
    exerciseCode: log.prescription.code,
    reps,
    kg,
    assistanceKg,
    rpe: null,
    loggedVia: 'touch',
    at,
  };
}
