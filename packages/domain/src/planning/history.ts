import { addCalendarDays, getWeekStart, type LocalDate } from '../common/index.ts';
import { getExercise, hasLoad } from '../exercises/index.ts';
import type { TrainingSession } from '../workout/schema.ts';
import type { PlanDraft } from './schema.ts';
import { listFamiliarCodes, type Trainee } from './trainee.ts';

const HISTORY_WEEK_COUNT = 3;

/** Returns the first day whose records the planner reads. It is at most 27 days before `today`. */
export function getPlanningHistoryStart(today: LocalDate): LocalDate {
  return addCalendarDays(getWeekStart(today), -7 * HISTORY_WEEK_COUNT);
}

export function listPerformedCodes(sessions: readonly TrainingSession[]): string[] {
  const exercises = sessions.flatMap((session) => session.exercises);
  return [...new Set(exercises.filter(({ isPerformed }) => isPerformed).map(({ code }) => code))];
}

/** True when `plan` has loaded lifts, and `trainee` has neither calibrated nor performed any. */
export function needsCalibration(plan: PlanDraft, trainee: Trainee): boolean {
  const exercises = plan.days.flatMap(({ workout }) => workout?.exercises ?? []);
  return (
    exercises.some(({ code }) => hasLoad(getExercise(code))) &&
    !listFamiliarCodes(trainee).map(getExercise).some(hasLoad)
  );
}
