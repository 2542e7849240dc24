import { sortByKey } from '../../common/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import {
  type Calibration,
  CALIBRATION_REPS_RANGE,
  estimateOneRepMaxKg,
  isLighter,
  roundDownToStep,
} from '../../training-records/index.ts';
import { DEFAULT_STEP_KG } from './inventory.ts';
import type { LoadLimits } from './limits.ts';
import { roundDownToAvailable } from './rounding.ts';

export const START_LOAD_FRACTION = 0.6;

interface CalibrationInput {
  weightKg: number;
  reps: number;
  stepKg?: number;
}

export interface LiftCalibration {
  est1RM: number;
  startLoadKg: number;
}

/** Throws a `RangeError` unless `weightKg` is positive and `reps` is an integer from 1 to 10. */
export function calibrateLift({
  weightKg,
  reps,
  stepKg = DEFAULT_STEP_KG.metric,
}: CalibrationInput): LiftCalibration {
  const { min, max } = CALIBRATION_REPS_RANGE;
  if (!Number.isInteger(reps) || reps < min || reps > max) {
    throw new RangeError(`reps must be an integer from ${min} to ${max}, got ${reps}`);
  }
  if (!Number.isFinite(weightKg) || weightKg <= 0) {
    throw new RangeError(`weightKg must be a positive number, got ${weightKg}`);
  }
  const est1RM = estimateOneRepMaxKg(weightKg, reps);
  return { est1RM, startLoadKg: roundDownToStep(est1RM * START_LOAD_FRACTION, stepKg) };
}

/** Like `calibrateLift`, within `limits`. A start load under the empty bar selects a variant. */
export function calibrateExercise(
  exercise: Exercise,
  { weightKg, reps }: Pick<Calibration, 'weightKg' | 'reps'>,
  limits: LoadLimits,
): LiftCalibration & { isUnderEmptyBar: boolean } {
  const { est1RM, startLoadKg } = calibrateLift({ weightKg, reps, stepKg: limits.stepKg });
  const maxStartKg = est1RM * START_LOAD_FRACTION;
  const isUnderEmptyBar =
    exercise.loadType === 'barbell' && isLighter(maxStartKg, limits.minLoadKg);
  return {
    est1RM,
    startLoadKg: isUnderEmptyBar ? startLoadKg : roundDownToAvailable(maxStartKg, limits),
    isUnderEmptyBar,
  };
}

export function findLatestCalibration(
  calibrations: readonly Calibration[],
  exerciseCode: string,
): Calibration | undefined {
  const matches = calibrations.filter((calibration) => calibration.exerciseCode === exerciseCode);
  return sortByKey(matches, (calibration) => calibration.at).at(-1);
}

/** A lift whose two fields are blank is not calibrated. */
export interface LiftValues {
  exerciseCode: string;
  weightKg: number | null;
  reps: number | null;
}

/** Saving an unchanged lift would make it newer than its sessions, and reset its load. */
export function listChangedLifts(
  lifts: readonly LiftValues[],
  calibrations: readonly Calibration[],
): LiftValues[] {
  return lifts.filter(({ exerciseCode, weightKg, reps }) => {
    const latest = findLatestCalibration(calibrations, exerciseCode);
    return latest?.weightKg !== weightKg || latest.reps !== reps;
  });
}
