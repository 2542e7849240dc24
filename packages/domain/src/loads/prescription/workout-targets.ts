import {
  applyCheckInsToExercises,
  fitToSessionLength,
  type PlannedWorkout,
} from '../../planning/index.ts';
import {
  normalizeSupersets,
  type PrescribedIntensity,
  type SessionExercise,
} from '../../training-records/index.ts';
import type { LoadContext } from './context.ts';
import { prescribeExercises } from './prescription.ts';

/** Adapts `workout` to the check-ins, gives it targets, and fits a generated one to the session length. */
export function prescribeWorkout(
  workout: PlannedWorkout,
  intensity: PrescribedIntensity,
  context: LoadContext,
): SessionExercise[] {
  const { catalog, checkIns, member } = context;
  const knownExercises = workout.exercises.filter(({ code }) => catalog.hasExercise(code));
  const exercises = applyCheckInsToExercises(knownExercises, checkIns, member, [], catalog);
  if (workout.editId || workout.routineId) {
    return prescribeExercises(normalizeSupersets(exercises), intensity, context);
  }
  const prescriptions = prescribeExercises(exercises, intensity, context);
  return fitToSessionLength(prescriptions, member.sessionMin, catalog);
}
