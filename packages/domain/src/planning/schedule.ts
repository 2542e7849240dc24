import { type LocalDate, sortByKey } from '../common/index.ts';
import type { TrainingSession } from '../training-records/index.ts';
import type { Plan, PlannedWorkout } from './schema.ts';

export interface OfferedWorkout extends PlannedWorkout {
  /** The plan day that the workout belongs to, or `null` for an extra workout. */
  plannedDate: LocalDate | null;
}

interface PlannedDay {
  date: LocalDate;
  status: 'planned';
  workout: OfferedWorkout;
}

/** A day that offers no planned workout. */
export interface UnplannedDay {
  date: LocalDate;
  status: 'inProgress' | 'done' | 'skipped' | 'rest';
  /** Oldest first. */
  finishedSessions: TrainingSession[];
}

export type ScheduledDay = PlannedDay | UnplannedDay;
export type DayStatus = ScheduledDay['status'];

/** Returns the workouts of `plan` that no session has started, in plan order. */
export function listPendingWorkouts(
  plan: Pick<Plan, 'days'>,
  sessions: readonly TrainingSession[],
): OfferedWorkout[] {
  const startedDates = new Set(sessions.map((session) => session.plannedDate));
  return plan.days.flatMap(({ date, workout }) =>
    workout && !startedDates.has(date) ? [{ ...workout, plannedDate: date }] : [],
  );
}

interface WeekSchedule {
  days: ScheduledDay[];
  /** The planned workout that an extra session may perform: an overdue one, or tomorrow's. */
  movableWorkout: OfferedWorkout | null;
}

/** An extra session of its own would train the same muscles on two consecutive days. */
function findTomorrowsLifting(
  days: readonly ScheduledDay[],
  today: LocalDate,
): OfferedWorkout | null {
  const [currentDay, nextDay] = days.filter(({ date }) => date >= today);
  if (currentDay?.status !== 'rest' || nextDay?.status !== 'planned') return null;
  return nextDay.workout.exercises.some(({ role }) => role === 'main') ? nextDay.workout : null;
}

/**
 * Derives each day's status. The workout of a missed day moves to the next training day, but a
 * routine stays on its weekday.
 */
export function buildWeekSchedule(
  plan: Pick<Plan, 'days'>,
  sessions: readonly TrainingSession[],
  today: LocalDate,
): WeekSchedule {
  const pendingWorkouts = listPendingWorkouts(plan, sessions);
  const queue = pendingWorkouts.filter(({ routineId }) => !routineId);
  const routines = pendingWorkouts.filter(({ routineId }) => routineId);
  const [nextWorkout = null] = queue;
  const sortedSessions = sortByKey(sessions, (session) => session.startedAt);

  const days = plan.days.map(({ date, workout }): ScheduledDay => {
    const daySessions = sortedSessions.filter((session) => session.date === date);
    const finishedSessions = daySessions.filter(({ status }) => status === 'done');
    const day = { date, finishedSessions };
    if (daySessions.length > finishedSessions.length) return { ...day, status: 'inProgress' };
    if (finishedSessions.length > 0) return { ...day, status: 'done' };
    const isDoneEarly = sessions.some(
      (session) => session.plannedDate === date && session.date < date,
    );
    if (isDoneEarly) return { ...day, status: 'rest' };
    if (workout && date < today) return { ...day, status: 'skipped' };

    const offeredWorkout = workout?.routineId
      ? routines.find(({ plannedDate }) => plannedDate === date)
      : workout && queue.shift();
    if (!offeredWorkout) return { ...day, status: 'rest' };
    return { date, status: 'planned', workout: offeredWorkout };
  });
  const missedRoutine = routines.findLast(({ plannedDate }) => plannedDate && plannedDate < today);
  if (missedRoutine) return { days, movableWorkout: missedRoutine };
  const isOverdue = queue.length > 0;
  return { days, movableWorkout: isOverdue ? nextWorkout : findTomorrowsLifting(days, today) };
}
