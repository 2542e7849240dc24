import { groupByKey, sortByKey } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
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

/** Stretches do not progress, and conditioning takes its length from the session's spare time. */
export function isProgressive({ code, role }: Pick<SessionExercise, 'code' | 'role'>): boolean {
  return role !== 'conditioning' && getExercise(code).pattern !== 'mobility';
}

function isCounted({ session, prescription }: ExerciseEntry): boolean {
  return session.intensity !== 'low' && isProgressive(prescription);
}

export function findLastEntry(index: SessionIndex, code: string): ExerciseEntry | undefined {
  return index.entriesByCode.get(code)?.find(isCounted);
}

/** Returns the last counted entry that was performed for `plannedCode`, in any variant. */
export function findLastVariantEntry(
  index: SessionIndex,
  plannedCode: string,
): ExerciseEntry | undefined {
  return index.entriesByPlannedCode.get(plannedCode)?.find(isCounted);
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
