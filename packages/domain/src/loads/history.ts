import { groupByKey, sortByKey } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import { listFinishedSessions } from '../workout/ordering.ts';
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
  /** The codes that older sessions can have, or `null` if no session lists them. */
  knownCodes: ReadonlySet<string> | null;
}

/** All records, or the newest ones for which `canAnswerQuery` is true, with their set logs. */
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

export function indexSessions(sessions: readonly TrainingSession[]): SessionIndex {
  const codeLists = sessions.map((session) => session.knownCodes).filter((codes) => codes !== null);
  const entries = listFinishedSessions(sessions)
    .flatMap((session) => session.exercises.map((prescription) => ({ session, prescription })))
    .filter(({ prescription }) => prescription.isPerformed);
  return {
    entriesByCode: groupByKey(entries, ({ prescription }) => prescription.code),
    entriesByPlannedCode: groupByKey(entries, ({ prescription }) => prescription.planned.code),
    knownCodes: codeLists.length > 0 ? new Set(codeLists.flat()) : null,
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

/** Returns the value of `knownCodes` for a session that follows those of `index`. */
export function listKnownCodes(index: SessionIndex): string[] {
  const countedCodes = [...index.entriesByCode.values()]
    .flat()
    .filter(isCounted)
    .flatMap(({ prescription }) => [prescription.code, prescription.planned.code]);
  return [...new Set([...(index.knownCodes ?? []), ...countedCodes])];
}

/** True when no session older than those of `index` can change the targets of `query`. */
export function canAnswerQuery(
  index: SessionIndex,
  { plannedCodes, codes }: HistoryQuery,
): boolean {
  function isNew(code: string): boolean {
    return index.knownCodes !== null && !index.knownCodes.has(code);
  }
  return (
    plannedCodes.every((code) => isNew(code) || findLastVariantEntry(index, code)) &&
    codes.every((code) => isNew(code) || findLastEntry(index, code))
  );
}

/** Returns the sessions whose set logs the targets of `query` depend on. */
export function listSourceSessions(index: SessionIndex, query: HistoryQuery): TrainingSession[] {
  return [
    ...query.plannedCodes.flatMap((code) => findLastVariantEntry(index, code)?.session ?? []),
    ...query.codes.flatMap((code) => findLastEntry(index, code)?.session ?? []),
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
