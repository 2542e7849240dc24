import { isProgressive, prescribeExercises } from '@fettle/domain/loads';
import type { CheckIn, Intensity, PlannedExercise, SessionExercise } from '@fettle/domain/workout';
import { useLoadContext } from './useLoadContext.ts';

interface PrescriptionRequest {
  /** The planned exercises, after the check-ins have been applied. */
  exercises: readonly PlannedExercise[];
  intensity: Intensity;
  checkIns: readonly CheckIn[];
}

function listProgressiveCodes(exercises: readonly PlannedExercise[]): string[] {
  return exercises.filter(isProgressive).map((exercise) => exercise.code);
}

/** Returns the targets of `exercises`, or `undefined` until the history that they need is read. */
export function usePrescriptions({
  exercises,
  intensity,
  checkIns,
}: PrescriptionRequest): SessionExercise[] | undefined {
  // The history of the planned exercises selects the variants, which can have an older history.
  const plannedCodes = listProgressiveCodes(exercises);
  const variantContext = useLoadContext({ plannedCodes, codes: [] }, checkIns);
  const variants = variantContext && prescribeExercises(exercises, intensity, variantContext);

  const codes = listProgressiveCodes(variants ?? []);
  const context = useLoadContext({ plannedCodes, codes }, checkIns);
  return variants && context && prescribeExercises(exercises, intensity, context);
}
