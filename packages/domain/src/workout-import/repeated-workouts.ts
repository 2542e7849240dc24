import { addCalendarDays, groupByKey } from '../common/index.ts';
import { getWorkoutDate } from './identity.ts';
import type { ExportedWorkout } from './workout-export.ts';

const RECENT_DAY_COUNT = 56;
const MAX_OFFER_COUNT = 7;

/** Both apps give unrelated workouts a default name, so over half of the exercises must recur. */
function isRepetition(workout: ExportedWorkout, earlier: ExportedWorkout): boolean {
  const earlierNames = new Set(earlier.exercises.map(({ name }) => name));
  const sharedCount = workout.exercises.filter(({ name }) => earlierNames.has(name)).length;
  return 2 * sharedCount > workout.exercises.length;
}

/** Returns the last repetition of each name in the final 8 weeks. `workouts` is oldest first. */
export function listRepeatedWorkouts(workouts: readonly ExportedWorkout[]): ExportedWorkout[] {
  const lastWorkout = workouts.at(-1);
  if (!lastWorkout) return [];
  const from = addCalendarDays(getWorkoutDate(lastWorkout), -RECENT_DAY_COUNT);
  const recentWorkouts = workouts.filter((workout) => getWorkoutDate(workout) >= from);
  return [...groupByKey(recentWorkouts, ({ name }) => name).values()]
    .flatMap(
      (group) =>
        group.findLast((workout, index) =>
          group.slice(0, index).some((earlier) => isRepetition(workout, earlier)),
        ) ?? [],
    )
    .slice(-MAX_OFFER_COUNT);
}
