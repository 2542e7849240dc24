import { groupByKey, sortByKey } from '../common/index.ts';
import {
  listFinishedSessions,
  type SessionExercise,
  type SetLog,
  type SetResult,
  type TrainingSession,
} from '../training-records/index.ts';

export type PerformedSet = SetResult & Pick<SetLog, 'kind' | 'rpe'>;

/** False for a warm-up and a drop set, which neither progression nor records read. */
export function isFullSet({ kind }: Pick<SetLog, 'kind'>): boolean {
  return kind !== 'warmUp' && kind !== 'drop';
}

/** An exercise that has at least one full set in a finished session. */
export interface ExerciseEntry {
  /** `intensity` is the one at which the working sets were logged. */
  session: Pick<TrainingSession, 'id' | 'date' | 'startedAt' | 'intensity'> & { isAtHome: boolean };
  prescription: SessionExercise;
  /** In order, without warm-ups and drop sets. */
  sets: PerformedSet[];
}

/** If the session became light after a set, the later sets are outside progression. */
function buildEntry(
  session: ExerciseEntry['session'],
  prescription: SessionExercise,
  setLogs: readonly SetLog[],
): ExerciseEntry {
  const { lastSetNo = Infinity, ...targets } = prescription.beforeLowIntensity ?? {};
  return {
    session: prescription.beforeLowIntensity ? { ...session, intensity: 'moderate' } : session,
    prescription: { ...prescription, ...targets },
    sets: setLogs.map(({ setNo, kind, reps, kg, assistanceKg, distanceM, rpe }) => ({
      kind: setNo > lastSetNo ? 'extra' : kind,
      reps,
      kg,
      // `undefined` takes no space in the stored index.
      assistanceKg: assistanceKg ?? undefined,
      distanceM: distanceM ?? undefined,
      rpe,
    })),
  };
}

function listSessionEntries(
  { id, date, startedAt, intensity, adjustments, exercises }: TrainingSession,
  setLogs: readonly SetLog[],
): ExerciseEntry[] {
  const session = { id, date, startedAt, intensity, isAtHome: adjustments.includes('atHome') };
  const sortedSets = sortByKey(setLogs, (set) => set.setNo).filter(isFullSet);
  const setsByCode = groupByKey(sortedSets, (set) => set.exerciseCode);
  return exercises.flatMap((prescription) => {
    const sets = setsByCode.get(prescription.code);
    return sets ? [buildEntry(session, prescription, sets)] : [];
  });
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
export function isCounted({ session, prescription, sets }: ExerciseEntry): boolean {
  return (
    session.intensity !== 'low' &&
    prescription.role !== 'conditioning' &&
    sets.some((set) => set.kind === 'working')
  );
}

/** Returns the planned working sets of `entry`, in order. */
export function listWorkingSets({ prescription, sets }: ExerciseEntry): PerformedSet[] {
  return sets.filter((set) => set.kind === 'working').slice(0, prescription.targetSets);
}
