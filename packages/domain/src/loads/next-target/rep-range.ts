import { clampToRange } from '../../common/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import { isLighter, type RepRange } from '../../training-records/index.ts';

const LARGE_STEP_FACTOR = 1.1;
const MIN_REPS_FRACTION = 0.6;

/** The fraction of their reps that four in five lifters keep after a step under `stepFactor`. */
const RETAINED_REPS = [
  { stepFactor: LARGE_STEP_FACTOR, fraction: 0.76 },
  { stepFactor: 1.2, fraction: 0.67 },
];

/** True for a step of 10% or more on anything but a barbell. */
export function isLargeStep(exercise: Exercise, fromKg: number, toKg: number): boolean {
  return exercise.loadType !== 'barbell' && !isLighter(toKg, fromKg * LARGE_STEP_FACTOR);
}

/** Returns the range up to `targetReps` for the first workout after a step to `toKg`. */
export function createRepRange(targetReps: number, fromKg: number, toKg: number): RepRange {
  const retained = RETAINED_REPS.find(({ stepFactor }) => isLighter(toKg, fromKg * stepFactor));
  return {
    minReps: Math.round(targetReps * MIN_REPS_FRACTION),
    expectedReps: Math.round(targetReps * (retained?.fraction ?? MIN_REPS_FRACTION)),
  };
}

/** Returns the range in which a load that was completed for `doneReps` builds up to `targetReps`. */
export function extendRepTarget(doneReps: number, targetReps: number): RepRange {
  return { minReps: Math.round(targetReps * MIN_REPS_FRACTION), expectedReps: doneReps + 1 };
}

/** Expects one rep more than `doneReps`, within the range. */
export function advanceRepRange(
  { minReps }: RepRange,
  targetReps: number,
  doneReps: number,
): RepRange {
  return { minReps, expectedReps: clampToRange(doneReps + 1, { min: minReps, max: targetReps }) };
}
