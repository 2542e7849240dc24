import { type Exercise, getExercise, isCatalogExercise } from '../exercises/index.ts';
import { isExerciseSuitable, planExercise, type Trainee } from '../planning/index.ts';
import type { PlannedExercise, SessionExercise } from '../workout/schema.ts';
import { findLatestCalibration } from './calibration.ts';
import type { LoadContext } from './context.ts';
import { findLastEntry, findLastVariantEntry, isProgressive } from './history.ts';
import { findSetting } from './limits.ts';
import { computeProgression } from './progression.ts';
import { findVariant } from './variants.ts';

export function hasNextTarget(performed: SessionExercise): boolean {
  return isProgressive(performed) && [performed, performed.planned].every(isCatalogExercise);
}

/** Plans `performed` again, with the rep target of the current goal and screening of `trainee`. */
export function replanExercise(performed: SessionExercise, trainee: Trainee): PlannedExercise {
  return planExercise(getExercise(performed.planned.code), performed, trainee);
}

/** True when the last counted session of its planned exercise used the variant of `performed`. */
export function isLatestVariant(performed: SessionExercise, context: LoadContext): boolean {
  const entry = findLastVariantEntry(context.history.index, performed.planned.code);
  return entry?.prescription.code === performed.code;
}

/** Returns the variant to offer if the last session missed the lightest target of `exercise`. */
export function findEasierOffer(exercise: Exercise, context: LoadContext): Exercise | undefined {
  const entry = findLastEntry(context.history.index, exercise.code);
  if (!entry || !computeProgression(entry, context).hasMissedMinimum) return undefined;
  return findVariant(exercise, 'easierCode', (variant) =>
    isExerciseSuitable(variant, context.member),
  );
}

/** True when the user's override of `code` is newer than its last session and its calibration. */
export function hasActiveOverride(code: string, context: LoadContext): boolean {
  const override = findSetting(context.settings, code)?.override;
  if (!override) return false;
  const sessionAt = findLastEntry(context.history.index, code)?.session.startedAt ?? '';
  const calibrationAt = findLatestCalibration(context.calibrations, code)?.at ?? '';
  return override.at > sessionAt && override.at >= calibrationAt;
}
