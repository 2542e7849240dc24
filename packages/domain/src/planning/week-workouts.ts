import type { LocalDate } from '../common/index.ts';
import type { TrainingSession } from '../training-records/index.ts';
import { buildWeekSchedule } from './schedule.ts';
import type { Plan, PlannedWorkout } from './schema.ts';

export interface WeekWorkout {
  workout: PlannedWorkout;
  plannedDate: LocalDate;
  /** The day on which it was done or is offered. For a missed workout, `plannedDate`. */
  date: LocalDate;
  /** `planned` includes a workout in progress. */
  status: 'planned' | 'done' | 'missed';
}

/** Returns each workout of `plan` with its state on `today`, in plan order. */
export function listWeekWorkouts(
  plan: Pick<Plan, 'days'>,
  sessions: readonly TrainingSession[],
  today: LocalDate,
): WeekWorkout[] {
  const { days } = buildWeekSchedule(plan, sessions, today);

  function getState(plannedDate: LocalDate): Pick<WeekWorkout, 'date' | 'status'> {
    const session = sessions.find((item) => item.plannedDate === plannedDate);
    if (session)
      return { date: session.date, status: session.status === 'done' ? 'done' : 'planned' };

    const day = days.find(
      (item) => item.status === 'planned' && item.workout.plannedDate === plannedDate,
    );
    return day ? { date: day.date, status: 'planned' } : { date: plannedDate, status: 'missed' };
  }

  return plan.days.flatMap(({ date, workout }) =>
    workout ? [{ workout, plannedDate: date, ...getState(date) }] : [],
  );
}
