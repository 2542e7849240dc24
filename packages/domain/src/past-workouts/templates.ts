import { getWeekStart, type LocalDate } from '../common/index.ts';
import type { PlanDraft } from '../planning/index.ts';
import { listPendingWorkouts } from '../planning/schedule.ts';
import type { Routine, TrainingSession } from '../training-records/index.ts';
import type { PastWorkoutTemplate } from './past-session.ts';

export const EMPTY_TEMPLATE: PastWorkoutTemplate = {
  name: 'Other workout',
  plannedDate: null,
  exercises: [],
};

interface TemplateSources {
  plan: PlanDraft;
  sessions: readonly TrainingSession[];
  routines: readonly Routine[];
}

/** Returns what a workout on `date` can start from, with unique names and the plan's workouts first. */
export function listPastTemplates(
  date: LocalDate,
  { plan, sessions, routines }: TemplateSources,
): PastWorkoutTemplate[] {
  const pendingWorkouts =
    getWeekStart(date) === plan.weekStart ? listPendingWorkouts(plan, sessions) : [];
  const templates = [
    ...pendingWorkouts.map(({ name, plannedDate, routineId, exercises }) => ({
      name,
      plannedDate,
      routineId,
      exercises,
    })),
    ...routines.map(({ id, name, exercises }) => ({
      name,
      plannedDate: null,
      routineId: id,
      exercises,
    })),
    EMPTY_TEMPLATE,
  ];
  return templates.filter(
    (template) => template === templates.find(({ name }) => name === template.name),
  );
}
