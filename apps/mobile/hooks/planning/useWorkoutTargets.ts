import { prescribeWorkout } from '@fettle/domain/loads';
import type { Member, PlannedWorkout } from '@fettle/domain/planning';
import type { CheckIn, Intensity, SessionExercise } from '@fettle/domain/training-records';
import { useLoadContext } from '../workout/useLoadContext.ts';

interface WorkoutConditions {
  member: Member;
  intensity: Intensity;
  checkIns: readonly CheckIn[];
}

/** Returns the exercises of `workout` with their loads. */
export function useWorkoutTargets(
  workout: PlannedWorkout,
  { member, intensity, checkIns }: WorkoutConditions,
): SessionExercise[] {
  const context = useLoadContext(checkIns);
  return prescribeWorkout(workout, intensity, {
    ...context,
    member: { ...context.member, ...member },
  });
}
