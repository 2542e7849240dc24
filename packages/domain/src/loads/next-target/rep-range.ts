import { clampToRange } from '../../common/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import { isLighter, type RepRange } from '../../training-records/index.ts';
import { getMaxRpe, getMinReps, MAX_RPE, type SetValues } from './outcome.ts';

const LARGE_STEP_FACTOR = 1.1;
const MIN_REPS_FRACTION = 0.6;
const REPS_IN_RESERVE = 2;

/** The fraction of their reps that four in five lifters keep after a step under `stepFactor`. */
const RETAINED_REPS = [
  { stepFactor: LARGE_STEP_FACTOR, fraction: 0.76 },
  { stepFactor: 1.2, fraction: 0.67 },
];

export function getRangeMinReps(targetReps: number): number {
  return Math.round(targetReps * MIN_REPS_FRACTION);
}

/** True for a step of 10% or more on anything but a barbell. */
export function isLargeStep(exercise: Exercise, fromKg: number, toKg: number): boolean {
  return exercise.loadType !== 'barbell' && !isLighter(toKg, fromKg * LARGE_STEP_FACTOR);
}

/**
 * Returns the range up to `targetReps` for the first workout after a step to `toKg`. After easy
 * sets, `estimatedMaxReps` at that load raises the expected reps.
 */
export function createRepRange(
  targetReps: number,
  fromKg: number,
  toKg: number,
  estimatedMaxReps: number,
): RepRange {
  const retained = RETAINED_REPS.find(({ stepFactor }) => isLighter(toKg, fromKg * stepFactor));
  const retainedReps = Math.round(targetReps * (retained?.fraction ?? MIN_REPS_FRACTION));
  return {
    minReps: getRangeMinReps(targetReps),
    expectedReps: clampToRange(estimatedMaxReps - REPS_IN_RESERVE, {
      min: retainedReps,
      max: targetReps,
    }),
  };
}

/** Returns the range in which one load builds up from `startReps` to `targetReps`. */
export function createRebuildRange(startReps: number, targetReps: number): RepRange {
  const expectedReps = clampToRange(startReps, { min: 1, max: targetReps });
  return { minReps: Math.min(expectedReps, getRangeMinReps(targetReps)), expectedReps };
}

/** Expects one rep more than the shortest of `sets`, unless one of them reached failure. */
export function advanceRepRange(
  { minReps }: RepRange,
  targetReps: number,
  sets: readonly SetValues[],
): RepRange {
  const reps = getMinReps(sets) + (getMaxRpe(sets) === MAX_RPE ? 0 : 1);
  return { minReps, expectedReps: clampToRange(reps, { min: minReps, max: targetReps }) };
}
