import { groupByKey, sortByKey } from '../common/index.ts';
import {
  listFinishedSessions,
  type SessionExercise,
  type SetLog,
  type TrainingSession,
} from '../training-records/index.ts';

export type PerformedSet = Pick<SetLog, 'kind' | 'reps' | 'kg' | 'rpe'>;

/** An exercise that has at least one set, other than a warm-up, in a finished session. */
export interface ExerciseEntry {
  session: Pick<TrainingSession, 'id' | 'date' | 'startedAt' | 'intensity'>;
  prescription: SessionExercise;
  /** In order, without warm-ups. */
  sets: PerformedSet[];
}

function listSessionEntries(
  { id, date, startedAt, intensity, exercises }: TrainingSession,
  setLogs: readonly SetLog[],
): ExerciseEntry[] {
  const sortedSets = sortByKey(setLogs, (set) => set.setNo);
  const entries = exercises.map((prescription) => ({
    session: { id, date, startedAt, intensity },
    prescription,
    sets: sortedSets
      .filter((set) => set.exerciseCode === prescription.code && set.kind !== 'warmUp')
      .map(({ kind, reps, kg, rpe }) => ({ kind, reps, kg, rpe })),
  }));
  return entries.filter((entry) => entry.sets.length > 0);
}

/** Returns the entries of the finished ones of `sessions`, newest first. */
export function buildEntries(
  sessions: readonly TrainingSession[],
  setLogs: readonly SetLog[],
): ExerciseEntry[] {
  const setsBySessionId = groupByKey(setLogs, (set) => set.sessionId);
  return listFinishedSessions(sessions).flatMap((session) =>
    listSessionEntries(session, setsBySessionId.get(session.id) ?? []),
  );
}

/** True when the next target can follow from `entry`. */
export function isCounted({ session, prescription }: ExerciseEntry): boolean {
  return session.intensity !== 'low' && prescription.role !== 'conditioning';
}

/** Returns the planned working sets of `entry`, in order. */
export function listWorkingSets({ prescription, sets }: ExerciseEntry): PerformedSet[] {
  return sets.filter((set) => set.kind === 'working').slice(0, prescription.targetSets);
}
