import { foldText, type LocalDate, sortByKey } from '../common/index.ts';
import {
  buildRoutineWorkout,
  listPendingWorkouts,
  type OfferedWorkout,
  type PlanDraft,
} from '../planning/index.ts';
import { type Weekday, WEEKDAYS } from '../profile/index.ts';
import type { Routine, TrainingSession } from '../training-records/index.ts';

/** Returns the other routines that lose a weekday to `saved`, without that weekday. */
export function listDisplacedRoutines(
  routines: readonly Routine[],
  saved: Pick<Routine, 'id' | 'weekdays'>,
): Routine[] {
  return routines.flatMap((routine) => {
    const weekdays = routine.weekdays.filter((weekday) => !saved.weekdays.includes(weekday));
    const isDisplaced = routine.id !== saved.id && weekdays.length < routine.weekdays.length;
    return isDisplaced ? { ...routine, weekdays } : [];
  });
}

/** Returns the weekdays that have a routine, Monday first. */
export function listRoutineWeekdays(routines: readonly Routine[]): Weekday[] {
  return WEEKDAYS.filter((weekday) => routines.some(({ weekdays }) => weekdays.includes(weekday)));
}

/** Returns the weekdays that have a planned workout or a routine, Monday first. */
export function listWorkoutWeekdays(
  plannedWeekdays: readonly Weekday[],
  routines: readonly Routine[],
): Weekday[] {
  const weekdays = [...plannedWeekdays, ...listRoutineWeekdays(routines)];
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
}

/** Sorts by first weekday. The routines without one follow, by name. */
export function sortRoutines(routines: readonly Routine[]): Routine[] {
  return sortByKey(
    sortByKey(routines, ({ name }) => foldText(name)),
    ({ weekdays: [weekday] }) => (weekday ? WEEKDAYS.indexOf(weekday) : WEEKDAYS.length),
  );
}

interface Week {
  plan: PlanDraft;
  sessions: readonly TrainingSession[];
  today: LocalDate;
}

/** A start today counts for the routine's last open day up to today, or else for its next one. */
export function offerRoutine(routine: Routine, { plan, sessions, today }: Week): OfferedWorkout {
  const openDates = listPendingWorkouts(plan, sessions)
    .filter(({ routineId }) => routineId === routine.id)
    .flatMap(({ plannedDate }) => plannedDate ?? []);
  const plannedDate = openDates.findLast((date) => date <= today) ?? openDates[0] ?? null;
  return { ...buildRoutineWorkout(routine), plannedDate };
}
