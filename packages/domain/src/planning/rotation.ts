import type { TrainingSession } from '../training-records/index.ts';
import { listPendingWorkouts } from './schedule.ts';
import type { Plan, PlannedWorkout } from './schema.ts';
import { getWorkoutKey } from './workout-key.ts';

/** The days of the latest plan, which are empty without one, and the sessions since its start. */
interface PlanProgress extends Pick<Plan, 'days'> {
  sessions: readonly TrainingSession[];
}

/** Returns the next workout of a cycle on each call. */
type Rotation = () => PlannedWorkout | null;

function createRotation(workouts: readonly PlannedWorkout[], startIndex: number): Rotation {
  let nextIndex = startIndex;
  return () => workouts[nextIndex++ % workouts.length] ?? null;
}

/** Returns the index in `workouts` of each of `candidates` whose key it contains. */
function listIndexes(
  workouts: readonly PlannedWorkout[],
  candidates: readonly PlannedWorkout[],
): number[] {
  const keys = workouts.map(getWorkoutKey);
  return candidates
    .map((candidate) => keys.indexOf(getWorkoutKey(candidate)))
    .filter((index) => index >= 0);
}

function findPendingIndex(
  workouts: readonly PlannedWorkout[],
  { days, sessions }: PlanProgress,
): number | undefined {
  return listIndexes(workouts, listPendingWorkouts({ days }, sessions))[0];
}

/** Starts at the first of `workouts` that is still pending, or else after the last one done. */
export function createLiftingRotation(
  workouts: readonly PlannedWorkout[],
  progress: PlanProgress,
): Rotation {
  const plannedWorkouts = progress.days.flatMap(({ workout }) => workout ?? []);
  const lastIndex = listIndexes(workouts, plannedWorkouts).at(-1) ?? -1;
  return createRotation(workouts, findPendingIndex(workouts, progress) ?? lastIndex + 1);
}

/** Starts at the first of `workouts` that is still pending, or else at the goal's main one. */
export function createConditioningRotation(
  workouts: readonly PlannedWorkout[],
  progress: PlanProgress,
): Rotation {
  return createRotation(workouts, findPendingIndex(workouts, progress) ?? 0);
}
