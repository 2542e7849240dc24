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
    const keptState = hasSuggestedReps ? progression.target.state : undefined;
    const target = createTarget(override, 'You chose this target', keptState?.plannedReps);
    const state = { ...target.state, alternateReps: keptState?.alternateReps ?? null };
    return {
      target: { ...target, state, hasEffortCeiling: override.hasEffortCeiling ?? false },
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
