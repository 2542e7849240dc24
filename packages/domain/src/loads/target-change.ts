import type { UnitSystem } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import type { SessionExercise } from '../workout/schema.ts';
import { formatLoad, formatLoadValue, formatReps } from './format.ts';
import { isLighter } from './steps.ts';

export interface TargetChange {
  direction: 'up' | 'down' | 'hold' | 'new';
  /** `+5 kg`, `−1 rep`, `Hold` or `New`. */
  label: string;
  /** The previous value without its unit, or `null` if nothing changed. */
  from: string | null;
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

/** Describes the change of load or, at an equal load, the change of reps. */
export function describeTargetChange(
  { code, targetKg, targetReps, previous }: SessionExercise,
  units: UnitSystem,
): TargetChange {
  const exercise = getExercise(code);
  const isLoaded = exercise.loadType !== 'none';
  const to = isLoaded ? formatLoad(targetKg, units) : formatReps(exercise, targetReps);
  if (!previous) return { direction: 'new', label: 'New', from: null, to };

  const differenceKg = targetKg - previous.kg;
  if (isLoaded && isLighter(0, Math.abs(differenceKg))) {
    const change = describeDifference(differenceKg, formatLoad(Math.abs(differenceKg), units));
    return { ...change, from: formatLoadValue(previous.kg, units), to };
  }
  const repDifference = targetReps - previous.reps;
  if (repDifference === 0) return { direction: 'hold', label: 'Hold', from: null, to };

  const change = describeDifference(repDifference, formatReps(exercise, Math.abs(repDifference)));
  return { ...change, from: String(previous.reps), to: formatReps(exercise, targetReps) };
}
