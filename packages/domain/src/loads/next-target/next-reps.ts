import { clampToRange, type NumberRange } from '../../common/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import { roundDownToStep } from '../../training-records/index.ts';
import type { ProgressionReason, SetValues } from './outcome.ts';

export const REP_STEPS: Record<Exercise['measure'], number> = { reps: 1, seconds: 5 };

interface NextRepsInput {
  reason: ProgressionReason;
  targetReps: number;
  sets: readonly SetValues[];
  measure: Exercise['measure'];
  range: NumberRange;
}

/** Returns the next target, in `measure`, of an exercise whose load cannot change. */
export function computeNextReps({
  reason,
  targetReps,
  sets,
  measure,
  range,
}: NextRepsInput): number {
  const step = REP_STEPS[measure];
  const doneReps = sets.map((set) => roundDownToStep(set.reps, step));
  // The user's own target can be outside `range`.
  const bounds = { min: Math.min(range.min, targetReps), max: Math.max(range.max, targetReps) };
  if (reason === 'completed') return clampToRange(Math.min(...doneReps) + step, bounds);
  if (reason === 'missedTarget') {
    return clampToRange(Math.min(targetReps - step, Math.max(...doneReps)), bounds);
  }
  return targetReps;
}
