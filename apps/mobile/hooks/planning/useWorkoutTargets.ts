import { isCatalogExercise } from '@fettle/domain/exercises';
import {
  applyCheckInsToExercises,
  fitToSessionLength,
  type PlannedWorkout,
  type Trainee,
} from '@fettle/domain/planning';
import type { CheckIn, Intensity, SessionExercise } from '@fettle/domain/workout';
import { usePrescriptions } from '../workout/usePrescriptions.ts';

interface WorkoutConditions {
  trainee: Trainee;
  intensity: Intensity;
  checkIns: readonly CheckIn[];
}

/** Returns the exercises of `workout` with their loads, or `undefined` while history is read. */
export function useWorkoutTargets(
  workout: PlannedWorkout,
  { trainee, intensity, checkIns }: WorkoutConditions,
): SessionExercise[] | undefined {
  const catalogExercises = workout.exercises.filter(isCatalogExercise);
  const exercises = applyCheckInsToExercises(catalogExercises, checkIns, trainee);
  const prescriptions = usePrescriptions({ exercises, intensity, checkIns });
  return prescriptions && fitToSessionLength(prescriptions, trainee.sessionMin);
}
