import type { LocalDate } from '../common/index.ts';
import type { TrainingSession } from '../training-records/index.ts';
import type { WorkoutFields } from './file/export-file.ts';
import { deriveUndeletedId, hasDeletedId } from './ids.ts';
import type { WorkoutImport } from './schema.ts';

const WORKOUTS_PER_STEP = 100;

export interface SessionIdentity {
  id: string;
  /** The session of an earlier import, if the workout has one. */
  stored: TrainingSession | undefined;
  /** True if the member deleted the workout and kept the rest of its import. */
  isDeleted: boolean;
}

interface StoredRecords {
  sessions: readonly TrainingSession[];
  deletedSessionIds: ReadonlySet<string>;
  imports: readonly WorkoutImport[];
}

/** Returns the identity of one of the workouts that `identifyWorkouts` received. */
export type GetIdentity = (workout: WorkoutFields) => SessionIdentity;

export function getWorkoutDate({ startTime }: WorkoutFields): LocalDate {
  return startTime.slice(0, 10);
}

function buildWorkoutKey({ source, startTime, name }: WorkoutFields): string {
  return `${source} ${startTime} ${name}`;
}

/** An undo marks its import as incomplete before it deletes any workout. */
function isInCompleteImport(workout: WorkoutFields, imports: readonly WorkoutImport[]): boolean {
  const date = getWorkoutDate(workout);
  return imports.some(
    ({ isComplete, source, firstDate, lastDate }) =>
      isComplete && source === workout.source && date >= firstDate && date <= lastDate,
  );
}

/** Derives the identity of each of `workouts`, and yields the fraction done. */
export function* identifyWorkouts(
  workouts: readonly WorkoutFields[],
  { sessions, deletedSessionIds, imports }: StoredRecords,
): Generator<number, GetIdentity> {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const identitiesByKey = new Map<string, SessionIdentity>();
  for (const [index, workout] of workouts.entries()) {
    const key = buildWorkoutKey(workout);
    const id = deriveUndeletedId(key, deletedSessionIds);
    const stored = sessionsById.get(id);
    const isDeleted =
      !stored && isInCompleteImport(workout, imports) && hasDeletedId(key, deletedSessionIds);
    identitiesByKey.set(key, { id, stored, isDeleted });
    if (index % WORKOUTS_PER_STEP === 0) yield index / workouts.length;
  }
  return (workout) => {
    const identity = identitiesByKey.get(buildWorkoutKey(workout));
    if (!identity) throw new Error(`workouts lacks ${buildWorkoutKey(workout)}`);
    return identity;
  };
}

export function isNewWorkout({ stored, isDeleted }: SessionIdentity): boolean {
  return !stored && !isDeleted;
}
