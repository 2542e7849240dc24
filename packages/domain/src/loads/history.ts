import { groupByKey, sortByKey } from '../common/index.ts';
import type { SessionExercise, SetLog, TrainingSession } from '../workout/schema.ts';

/** An exercise that was performed in a finished session. */
export interface ExerciseEntry {
  session: TrainingSession;
  prescription: SessionExercise;
}

/** The entries of each exercise, newest first. */
export interface SessionIndex {
  entriesByCode: ReadonlyMap<string, ExerciseEntry[]>;
  entriesByPlannedCode: ReadonlyMap<string, ExerciseEntry[]>;
}

/** Either all records, or the newest ones back to every session of `findSourceSessions`. */
export interface TrainingHistory {
  index: SessionIndex;
  setLogs: readonly SetLog[];
}

export interface HistoryQuery {
  /** The planned exercises whose variant is to be selected. */
  plannedCodes: readonly string[];
  /** The exercises whose targets are to be computed. */
  codes: readonly string[];
}

/** Returns the finished ones of `sessions`, newest first. */
export function listFinishedSessions(sessions: readonly TrainingSession[]): TrainingSession[] {
  const finishedSessions = sessions.filter((session) => session.status === 'done');
  return sortByKey(finishedSessions, (session) => session.startedAt).reverse();
}

export function indexSessions(sessions: readonly TrainingSession[]): SessionIndex {
  const entries = listFinishedSessions(sessions)
    .flatMap((session) => session.exercises.map((prescription) => ({ session, prescription })))
    .filter(({ prescription }) => prescription.isPerformed);
  return {
    entriesByCode: groupByKey(entries, ({ prescription }) => prescription.code),
    entriesByPlannedCode: groupByKey(entries, ({ prescription }) => prescription.planned.code),
  };
}

/** The length of conditioning work comes from the session's spare time, so it does not progress. */
export function isProgressive(exercise: Pick<SessionExercise, 'role'>): boolean {
  return exercise.role !== 'conditioning';
}

function isCounted({ session, prescription }: ExerciseEntry): boolean {
  return session.intensity !== 'low' && isProgressive(prescription);
}

export function findLastEntry(index: SessionIndex, code: string): ExerciseEntry | undefined {
  return index.entriesByCode.get(code)?.find(isCounted);
}

/** Returns the last counted entry of `plannedCode` or of a variant that replaced it. */
export function findLastVariantEntry(
  index: SessionIndex,
  plannedCode: string,
): ExerciseEntry | undefined {
  const entries = [
    findLastEntry(index, plannedCode),
    index.entriesByPlannedCode.get(plannedCode)?.find(isCounted),
  ].filter((entry) => entry !== undefined);
  return sortByKey(entries, ({ session }) => session.startedAt).at(-1);
}

/** Returns the session that each code of `query` depends on, or `undefined` if `index` has none. */
export function findSourceSessions(
  index: SessionIndex,
  query: HistoryQuery,
): (TrainingSession | undefined)[] {
  return [
    ...query.plannedCodes.map((code) => findLastVariantEntry(index, code)?.session),
    ...query.codes.map((code) => findLastEntry(index, code)?.session),
  ];
}

/** Returns the planned working sets of `entry`, in order. */
export function listWorkingSets(entry: ExerciseEntry, setLogs: readonly SetLog[]): SetLog[] {
  const sets = setLogs.filter(
    ({ sessionId, exerciseCode, kind }) =>
      sessionId === entry.session.id &&
      exerciseCode === entry.prescription.code &&
      kind === 'working',
  );
  return sortByKey(sets, (set) => set.setNo).slice(0, entry.prescription.targetSets);
}
