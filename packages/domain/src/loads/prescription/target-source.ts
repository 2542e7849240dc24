import { toLocalDate } from '../../common/index.ts';
import { estimateOneRepMaxKg } from '../../training-records/index.ts';
import { calibrateExercise } from '../available/calibration.ts';
import type { ExerciseState } from './exercise-state.ts';
import { createTarget, type TargetSource } from './target.ts';

/** Returns the newest of the exercise's override, calibration and last session, if it has any. */
export function findTargetSource(
  { exercise, limits, progression, calibration, override }: ExerciseState,
  plannedReps: number,
): TargetSource | undefined {
  if (override?.type === 'target') {
    // An override of the load alone keeps the reps that progression has added.
    const hasSuggestedReps = progression?.target.reps === override.reps;
    const ownPlannedReps = hasSuggestedReps ? progression.target.state.plannedReps : override.reps;
    const target = createTarget(override, 'You chose this target', ownPlannedReps);
    return {
      target: { ...target, hasEffortCeiling: override.hasEffortCeiling ?? false },
      at: override.at,
      layoffStartDate: toLocalDate(override.at),
      oneRepMaxKg: Math.min(
        estimateOneRepMaxKg(override.kg, override.reps),
        progression?.oneRepMaxKg ?? Infinity,
      ),
      hash: null,
    };
  }
  if (!calibration) return progression;

  const { est1RM, startLoadKg: kg } = calibrateExercise(exercise, calibration, limits);
  return {
    target: createTarget({ kg, reps: plannedReps }, 'The starting load from your calibration'),
    at: calibration.at,
    layoffStartDate: null,
    oneRepMaxKg: est1RM,
    hash: null,
  };
}
