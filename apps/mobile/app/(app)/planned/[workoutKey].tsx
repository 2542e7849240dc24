import { findWorkoutByKey, getCurrentWorkout } from '@fettle/domain/planning';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingWorkoutScreen } from '../../../components/routines/MissingWorkoutScreen.tsx';
import { PlannedWorkoutEditor } from '../../../components/routines/PlannedWorkoutEditor.tsx';
import { DetailScreen, LoadingState } from '../../../components/ui/index.ts';
import { useWeekPlan } from '../../../hooks/planning/useWeekPlan.ts';

export default function PlannedWorkoutRoute(): ReactNode {
  const { workoutKey } = useLocalSearchParams<{ workoutKey: string }>();
  const week = useWeekPlan();
  if (!week)
    return (
      <DetailScreen title="Edit workout">
        <LoadingState />
      </DetailScreen>
    );

  const workout = findWorkoutByKey(week.plan, workoutKey);
  if (!workout || workout.routineId) return <MissingWorkoutScreen />;
  return <PlannedWorkoutEditor workout={getCurrentWorkout(workout, week)} />;
}
