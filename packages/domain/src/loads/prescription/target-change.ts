import type { UnitSystem } from '../../common/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  formatLoad,
  formatLoadValue,
  formatReps,
  isSameLoad,
  type SessionExercise,
} from '../../training-records/index.ts';

export interface TargetChange {
  direction: 'up' | 'down';
  /** `+5 kg` or `−1 rep`. */
  label: string;
  /** The previous value without its unit. */
  from: string;
  /** The new value with its unit. */
  to: string;
}

function describeDifference(
  difference: number,
  amount: string,
): Pick<TargetChange, 'direction' | 'label'> {
  return difference > 0
    ? { direction: 'up', label: `+${amount}` }
    : { direction: 'down', label: `−${amount}` };
}

/** Formats the target load, or the target reps of an exercise without a load. */
export function formatTargetValue(
  exercise: Exercise,
  { targetKg, targetReps }: SessionExercise,
  units: UnitSystem,
): string {
  return hasLoad(exercise) ? formatLoad(targetKg, units) : formatReps(exercise, targetReps);
}

/** Describes the change of load or, at an equal load, of reps. Returns `null` if neither changed. */
export function describeTargetChange(
  exercise: Exercise,
  { targetKg, targetReps, previous }: SessionExercise,
  units: UnitSystem,
): TargetChange | null {
  if (!previous) return null;
  const differenceKg = targetKg - previous.kg;
  if (hasLoad(exercise) && !isSameLoad(targetKg, previous.kg)) {
    const change = describeDifference(differenceKg, formatLoad(Math.abs(differenceKg), units));
    return {
      ...change,
      from: formatLoadValue(previous.kg, units),
      to: formatLoad(targetKg, units),
    };
  }

  const repDifference = targetReps - previous.reps;
  if (repDifference === 0) return null;
  const change = describeDifference(repDifference, formatReps(exercise, Math.abs(repDifference)));
  return { ...change, from: String(previous.reps), to: formatReps(exercise, targetReps) };
}

/** Formats a rep range, or reps that changed together with the load. Otherwise returns `null`. */
export function describeTargetReps({
  targetKg,
  targetReps,
  repRange,
  previous,
}: SessionExercise): string | null {
  if (repRange) return `${repRange.minReps}–${targetReps} reps`;
  const haveBothChanged =
    previous !== null && previous.reps !== targetReps && !isSameLoad(previous.kg, targetKg);
  return haveBothChanged ? `${targetReps} reps` : null;
}
