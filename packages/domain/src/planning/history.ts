import { addCalendarDays, getWeekStart, type LocalDate } from '../common/index.ts';
import { type ExerciseCatalog, hasLoad } from '../exercises/index.ts';
import { listFamiliarCodes, type Member } from './member.ts';
import type { PlanDraft } from './schema.ts';

const HISTORY_WEEK_COUNT = 3;

/** Returns the first day whose records the planner reads. It is at most 27 days before `today`. */
export function getPlanningHistoryStart(today: LocalDate): LocalDate {
  return addCalendarDays(getWeekStart(today), -7 * HISTORY_WEEK_COUNT);
}

/** True when `plan` has loaded lifts, and `member` has neither calibrated nor performed any. */
export function needsCalibration(
  plan: PlanDraft,
  member: Member,
  catalog: ExerciseCatalog,
): boolean {
  const exercises = plan.days.flatMap(({ workout }) => workout?.exercises ?? []);
  return (
    exercises.some(({ code }) => hasLoad(catalog.getExercise(code))) &&
    !listFamiliarCodes(member).map(catalog.getExercise).some(hasLoad)
  );
}
