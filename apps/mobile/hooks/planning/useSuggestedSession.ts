import type { NewWorkout } from '@fettle/domain/workout';
import {
  getDayCheckIns,
  listSessionNotes,
  nameAdaptedWorkout,
  type OfferedWorkout,
} from '@fettle/domain/planning';
import { useCatalog } from '../workout/useCatalog.ts';
import { type TodayIntensity, useTodayIntensity } from './useTodayIntensity.ts';
import type { WeekPlan } from './useWeekPlan.ts';
import { useWorkoutTargets } from './useWorkoutTargets.ts';

interface SuggestedSession {
  session: NewWorkout | undefined;
  decision: TodayIntensity | undefined;
  /** The sentences that explain how `session` was adapted. */
  notes: string[];
}

/** Adapts `workout` to today's intensity and check-ins. `session` is unset while records load. */
export function useSuggestedSession(week: WeekPlan, workout: OfferedWorkout): SuggestedSession {
  const catalog = useCatalog();
  const checkIns = getDayCheckIns(week.plan, week.today);
  const decision = useTodayIntensity(week);
  const intensity = decision?.intensity ?? 'moderate';
  const exercises = useWorkoutTargets(workout, { member: week.member, intensity, checkIns });
  if (!decision) return { session: undefined, decision, notes: [] };

  const session = {
    name: nameAdaptedWorkout(workout, checkIns, catalog),
    planId: week.plan.id,
    plannedDate: workout.plannedDate,
    routineId: workout.routineId,
    intensity,
    adjustments: checkIns,
    exercises,
  };
  const notes = listSessionNotes(session, {
    ...week,
    catalog,
    isCapped: decision.isCapped,
    workout,
  });
  return { session, decision, notes };
}
