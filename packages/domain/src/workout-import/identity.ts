import type { LocalDate } from '../common/index.ts';
import type { TrainingSession } from '../training-records/index.ts';
import type { WorkoutFields } from './file/export-file.ts';
import { deriveUndeletedId } from './ids.ts';

const WORKOUTS_PER_STEP = 100;

export interface SessionIdentity {
  id: string;
  /** The session of an earlier import, if the workout has one. */
  stored: TrainingSession | undefined;
}

/** Returns the identity of one of the workouts that `identifyWorkouts` received. */
export type GetIdentity = (workout: WorkoutFields) => SessionIdentity;

export function getWorkoutDate({ startTime }: WorkoutFields): LocalDate {
  return startTime.slice(0, 10);
}

function buildWorkoutKey({ source, startTime, name }: WorkoutFields): string {
  return `${source} ${startTime} ${name}`;
}

/** Derives the session id of each of `workouts`, and yields the fraction done. */
export function* identifyWorkouts(
  workouts: readonly WorkoutFields[],
  storedSessions: readonly TrainingSession[],
  deletedIds: ReadonlySet<string>,
): Generator<number, GetIdentity> {
  const sessionsById = new Map(storedSessions.map((session) => [session.id, session]));
  const idsByKey = new Map<string, string>();
  for (const [index, workout] of workouts.entries()) {
    const key = buildWorkoutKey(workout);
    idsByKey.set(key, deriveUndeletedId(key, deletedIds));
    if (index % WORKOUTS_PER_STEP === 0) yield index / workouts.length;
  }
  return (workout) => {
    const id = idsByKey.get(buildWorkoutKey(workout));
    if (!id) throw new Error(`workouts lacks ${buildWorkoutKey(workout)}`);
    return { id, stored: sessionsById.get(id) };
  };
}
