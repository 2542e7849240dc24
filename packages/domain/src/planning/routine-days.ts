import { sortByKey } from '../common/index.ts';
import type { Weekday } from '../profile/index.ts';
import type { Routine } from '../training-records/index.ts';
import type { PlannedWorkout } from './schema.ts';

export function buildRoutineWorkout({ id, name, exercises }: Routine): PlannedWorkout {
  return { key: id, routineId: id, name, exercises };
}

/** Two phones can each put a routine on `weekday`. The one saved last applies. */
export function findWeekdayRoutine(
  routines: readonly Routine[],
  weekday: Weekday,
): Routine | undefined {
  const candidates = routines.filter(({ weekdays }) => weekdays.includes(weekday));
  return sortByKey(candidates, ({ updatedAt, id }) => updatedAt + id).at(-1);
}
