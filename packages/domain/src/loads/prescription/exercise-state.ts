import { findLastEntry } from '../../exercise-history/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import type { Calibration, TargetOverride } from '../../training-records/index.ts';
import { findLatestCalibration } from '../available/calibration.ts';
import { findSetting, getLoadLimits, type LoadLimits } from '../available/limits.ts';
import type { LoadContext } from './context.ts';
import { computeProgression, type Progression } from './progression.ts';

/** What the earlier stages know about one exercise. A prescription computes it once. */
export interface ExerciseState {
  exercise: Exercise;
  limits: LoadLimits;
  /** Follows from the last counted entry. */
  progression: Progression | undefined;
  calibration: Calibration | undefined;
  override: TargetOverride | null;
}

export function buildExerciseState(exercise: Exercise, context: LoadContext): ExerciseState {
  const limits = getLoadLimits(exercise, context.settings, context.member.units);
  const entry = findLastEntry(context.history, exercise.code);
  return {
    exercise,
    limits,
    progression: entry && computeProgression(exercise, entry, limits, context),
    calibration: findLatestCalibration(context.calibrations, exercise.code),
    override: findSetting(context.settings, exercise.code)?.override ?? null,
  };
}
