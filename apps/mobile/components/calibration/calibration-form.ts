import type { Exercise } from '@fettle/domain/exercises';
import { findLatestCalibration, type LiftValues } from '@fettle/domain/loads';
import type { Calibration } from '@fettle/domain/training-records';

export const EMPTY_CALIBRATION_FORM: { lifts: LiftValues[] } = { lifts: [] };

/** Returns the key lifts, then the other calibrated ones, each with its stored values. */
export function listLiftValues(
  keyLifts: readonly Exercise[],
  calibrations: readonly Calibration[],
): LiftValues[] {
  const codes = new Set([
    ...keyLifts.map((lift) => lift.code),
    ...calibrations.map((calibration) => calibration.exerciseCode),
  ]);
  return [...codes].map((exerciseCode) => {
    const stored = findLatestCalibration(calibrations, exerciseCode);
    return { exerciseCode, weightKg: stored?.weightKg ?? null, reps: stored?.reps ?? null };
  });
}
