import type { UnitSystem } from '../../common/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  formatLoad,
  formatLoadValue,
  formatNetLoad,
  formatReps,
  getNetLoadKg,
  getSetTarget,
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

function describeLoadChange(
  exercise: Exercise,
  fromKg: number,
  toKg: number,
  units: UnitSystem,
): TargetChange {
  const amount = formatLoad(Math.abs(toKg - fromKg), units);
  const { direction, label } = describeDifference(toKg - fromKg, amount);
  const assistanceLabel = `${amount} ${direction === 'up' ? 'less' : 'more'} assist`;
  return {
    direction,
    label: Math.max(fromKg, toKg) <= 0 ? assistanceLabel : label,
    from: formatLoadValue(Math.abs(fromKg), units),
    to: formatNetLoad(exercise, toKg, units),
  };
}

/** Formats the target load, or the target reps if it has neither a load nor assistance. */
export function formatTargetValue(
  exercise: Exercise,
  prescription: SessionExercise,
  units: UnitSystem,
): string {
  const netLoadKg = getNetLoadKg(getSetTarget(prescription));
  return hasLoad(exercise) || netLoadKg !== 0
    ? formatNetLoad(exercise, netLoadKg, units)
    : formatReps(exercise, prescription.targetReps);
}

/** Describes the change of load or, at an equal load, of reps. Returns `null` if neither changed. */
export function describeTargetChange(
  exercise: Exercise,
  prescription: SessionExercise,
  units: UnitSystem,
): TargetChange | null {
  const { targetReps, previous } = prescription;
  if (!previous) return null;
  const fromKg = getNetLoadKg(previous);
  const toKg = getNetLoadKg(getSetTarget(prescription));
  if (!isSameLoad(fromKg, toKg)) return describeLoadChange(exercise, fromKg, toKg, units);

  const repDifference = targetReps - previous.reps;
  if (repDifference === 0) return null;
  const change = describeDifference(repDifference, formatReps(exercise, Math.abs(repDifference)));
  return { ...change, from: String(previous.reps), to: formatReps(exercise, targetReps) };
}

/** Formats a rep range, or reps that changed together with the load. Otherwise returns `null`. */
export function describeTargetReps(prescription: SessionExercise): string | null {
  const { targetReps, repRange, previous } = prescription;
  if (repRange) return `${repRange.minReps}–${targetReps} reps`;
  if (previous === null || previous.reps === targetReps) return null;
  const hasSameLoad = isSameLoad(getNetLoadKg(previous), getNetLoadKg(getSetTarget(prescription)));
  return hasSameLoad ? null : `${targetReps} reps`;
}
