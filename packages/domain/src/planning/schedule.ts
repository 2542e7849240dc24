import { type LocalDate, sortByKey } from '../common/index.ts';
import type { TrainingSession } from '../workout/schema.ts';
import type { Plan, PlannedWorkout } from './schema.ts';

export type DayStatus = 'planned' | 'inProgress' | 'done' | 'skipped' | 'rest';

export interface OfferedWorkout extends PlannedWorkout {
  /** The plan day that the workout belongs to, or `null` for an extra workout. */
  plannedDate: LocalDate | null;
}

export interface ScheduledDay {
  date: LocalDate;
  status: DayStatus;
  /** Set when `status` is `planned`. */
  workout: OfferedWorkout | null;
  /** The sessions started on `date`, oldest first. */
  sessions: TrainingSession[];
}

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

export interface WeekSchedule {
  days: ScheduledDay[];
  /** The next workout, if missed days have left more workouts than training days. */
  overdueWorkout: OfferedWorkout | null;
}

/** Derives each day's status. The workout of a missed day moves to the next training day. */
export function buildWeekSchedule(
  plan: Pick<Plan, 'days'>,
  sessions: readonly TrainingSession[],
  today: LocalDate,
): WeekSchedule {
  const queue = listPendingWorkouts(plan, sessions);
  const [nextWorkout = null] = queue;

  const days = plan.days.map(({ date, workout }): ScheduledDay => {
    const daySessions = sortByKey(
      sessions.filter((session) => session.date === date),
      (session) => session.startedAt,
    );
    const day = { date, workout: null, sessions: daySessions };
    if (daySessions.some(({ status }) => status === 'inProgress'))
      return { ...day, status: 'inProgress' };
    if (daySessions.length > 0) return { ...day, status: 'done' };
    if (!workout) return { ...day, status: 'rest' };
    if (date < today) return { ...day, status: 'skipped' };

    const offeredWorkout = queue.shift();
    return offeredWorkout
      ? { ...day, status: 'planned', workout: offeredWorkout }
      : { ...day, status: 'rest' };
  });
  return { days, overdueWorkout: queue.length > 0 ? nextWorkout : null };
}
