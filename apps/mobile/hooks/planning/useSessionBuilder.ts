import { prescribeWorkout } from '@fettle/domain/loads';
import { getDayCheckIns, nameAdaptedWorkout, type OfferedWorkout } from '@fettle/domain/planning';
import type { NewWorkout } from '@fettle/domain/workout';
import { useLoadContext } from '../workout/useLoadContext.ts';
import { type TodayIntensity, useTodayIntensity } from './useTodayIntensity.ts';
import type { WeekPlan } from './useWeekPlan.ts';

interface SessionBuilder {
  decision: TodayIntensity;
  /** Adapts `workout` to today's intensity and check-ins. */
  buildSession: (workout: OfferedWorkout) => NewWorkout;
}

/** Returns `undefined` while records load. */
export function useSessionBuilder(week: WeekPlan): SessionBuilder | undefined {
  const checkIns = getDayCheckIns(week.plan, week.today);
  const context = useLoadContext(checkIns);
  const decision = useTodayIntensity(week);
  if (!decision) return undefined;

  const member = { ...context.member, ...week.member };
  return {
    decision,
    buildSession: (workout) => ({
      name: nameAdaptedWorkout(workout, checkIns, context.catalog),
      planId: week.plan.id,
      plannedDate: workout.plannedDate,
      routineId: workout.routineId,
      intensity: decision.intensity,
      adjustments: checkIns,
      exercises: prescribeWorkout(workout, decision.prescribedIntensity, { ...context, member }),
    }),
  };
}
