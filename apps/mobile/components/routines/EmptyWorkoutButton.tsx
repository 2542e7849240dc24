import type { OfferedWorkout } from '@fettle/domain/planning';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useStartOwnWorkout } from '../../hooks/routines/useStartOwnWorkout.ts';
import { useSessionInProgress } from '../../hooks/workout/useSessionInProgress.ts';
import { Button } from '../ui/index.ts';

const EMPTY_WORKOUT: OfferedWorkout = { name: 'Workout', exercises: [], plannedDate: null };

/** Only one workout can be in progress, so the button resumes that one if it exists. */
export function EmptyWorkoutButton({ week }: { week: WeekPlan }): ReactNode {
  const startWorkout = useStartOwnWorkout(week);
  const session = useSessionInProgress();
  if (session) {
    return (
      <Button
        label="Resume workout"
        icon="play"
        onPress={() => router.navigate(`/workout/${session.id}`)}
      />
    );
  }
  return (
    <Button
      label="Empty workout"
      icon="add"
      variant="secondary"
      isDisabled={!startWorkout}
      onPress={() => startWorkout?.(EMPTY_WORKOUT)}
    />
  );
}
