import { addCalendarDays, getWeekStart, listWeekDates, type LocalDate } from '../common/index.ts';
import type { Activity } from '../planning/index.ts';
import { listFinishedSessions, type TrainingSession } from '../training-records/index.ts';

export const PROGRESS_WEEK_COUNT = 16;

export interface CalendarDay {
  date: LocalDate;
  status: 'workout' | 'activity' | 'rest' | 'future';
}

export interface TrainingCalendar {
  /** Oldest first, each from Monday. */
  weeks: { weekStart: LocalDate; days: CalendarDay[] }[];
  workoutCount: number;
}

/** Returns the first day of the calendar and of the trends. */
export function getProgressStart(today: LocalDate): LocalDate {
  return addCalendarDays(getWeekStart(today), -7 * (PROGRESS_WEEK_COUNT - 1));
}

export function buildTrainingCalendar(
  sessions: readonly TrainingSession[],
  activities: readonly Activity[],
  today: LocalDate,
): TrainingCalendar {
  const from = getProgressStart(today);
  const workoutDates = listFinishedSessions(sessions)
    .map(({ date }) => date)
    .filter((date) => date >= from && date <= today);
  const activityDates = activities.map(({ date }) => date);

  function getStatus(date: LocalDate): CalendarDay['status'] {
    if (date > today) return 'future';
    if (workoutDates.includes(date)) return 'workout';
    return activityDates.includes(date) ? 'activity' : 'rest';
  }

  const weeks = Array.from({ length: PROGRESS_WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addCalendarDays(from, 7 * weekIndex);
    const days = listWeekDates(weekStart).map((date) => ({ date, status: getStatus(date) }));
    return { weekStart, days };
  });
  return { weeks, workoutCount: workoutDates.length };
}
