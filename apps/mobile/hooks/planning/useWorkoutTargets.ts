import { prescribeWorkout } from '@fettle/domain/loads';
import { getPlannedIntensity, type PlannedWorkout } from '@fettle/domain/planning';
import type { SessionExercise } from '@fettle/domain/training-records';
import { useLoadContext } from '../workout/useLoadContext.ts';
import type { WeekPlan } from './useWeekPlan.ts';

/** Returns the exercises of `workout` with their targets for a day of full recovery. */
export function useWorkoutTargets(
  workout: PlannedWorkout,
  { member, plan }: WeekPlan,
): SessionExercise[] {
  const context = useLoadContext([]);
  return prescribeWorkout(workout, getPlannedIntensity(member, plan), {
    ...context,
    member: { ...context.member, ...member },
  });
}
