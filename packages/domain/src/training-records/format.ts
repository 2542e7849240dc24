import {
  type DisplayUnit,
  formatCount,
  formatNumber,
  formatQuantity,
  getMassUnit,
  roundToDecimals,
  sumValues,
  type UnitSystem,
} from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import type { SessionExercise } from './sessions.ts';
import { getNetLoadKg, getSetTarget, type SetResult } from './set-load.ts';
import { isLighter } from './steps.ts';

/** A duration from this length is displayed in minutes. */
const LONG_DURATION_SECONDS = 120;

export const KILOMETER: DisplayUnit = { symbol: 'km', metricFactor: 1000, decimalCount: 2 };
export const MILE: DisplayUnit = { symbol: 'mi', metricFactor: 1609.344, decimalCount: 2 };

/** Formats `62.5`, `61.25`, or one decimal for a load converted from the other unit system. */
export function formatLoadValue(loadKg: number, units: UnitSystem): string {
  const value = loadKg / getMassUnit(units).metricFactor;
  const isQuarterMultiple = Number.isInteger(roundToDecimals(value * 4, 6));
  return formatNumber(value, isQuarterMultiple ? 2 : 1);
}

export function formatLoad(loadKg: number, units: UnitSystem): string {
  return `${formatLoadValue(loadKg, units)} ${getMassUnit(units).symbol}`;
}

/** Formats `8 reps`, `45 s`, `12 min` or `12 min 30 s`. */
export function formatReps(exercise: Exercise, reps: number): string {
  if (exercise.measure === 'reps') return formatCount(reps, 'rep');
  if (reps < LONG_DURATION_SECONDS) return `${reps} s`;
  const minutes = `${Math.floor(reps / 60)} min`;
  return reps % 60 === 0 ? minutes : `${minutes} ${reps % 60} s`;
}

export function getDistanceUnit(units: UnitSystem): DisplayUnit {
  return units === 'metric' ? KILOMETER : MILE;
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  return formatQuantity(distanceM, getDistanceUnit(units));
}

/** Formats `60 kg` or, on a bodyweight exercise, `+10 kg`, `30 kg assist` or `bodyweight`. */
export function formatNetLoad(exercise: Exercise, netLoadKg: number, units: UnitSystem): string {
  if (netLoadKg < 0) return `${formatLoad(-netLoadKg, units)} assist`;
  if (hasLoad(exercise)) return formatLoad(netLoadKg, units);
  return netLoadKg > 0 ? `+${formatLoad(netLoadKg, units)}` : 'bodyweight';
}

/** Formats `8 reps at 60 kg`, `12 reps` without a load, or `5 km in 30 min`. */
export function formatSet(exercise: Exercise, set: SetResult, units: UnitSystem): string {
  const netLoadKg = getNetLoadKg(set);
  const distance = set.distanceM ? `${formatDistance(set.distanceM, units)} in ` : '';
  const separator = netLoadKg < 0 ? ', ' : ' at ';
  const load = netLoadKg === 0 ? '' : separator + formatNetLoad(exercise, netLoadKg, units);
  return distance + formatReps(exercise, set.reps) + load;
}

/** Formats `60 kg` or, for unequal loads, `40–60 kg`, `20–30 kg assist` or `bodyweight to +5 kg`. */
function formatLoadRange(
  exercise: Exercise,
  netLoadKgs: readonly number[],
  units: UnitSystem,
): string {
  const minKg = Math.min(...netLoadKgs);
  const maxKg = Math.max(...netLoadKgs);
  const lightest = formatNetLoad(exercise, minKg, units);
  const heaviest = formatNetLoad(exercise, maxKg, units);
  if (!isLighter(minKg, maxKg)) return heaviest;
  if (maxKg < 0) return `${formatLoadValue(-maxKg, units)}–${lightest}`;
  return hasLoad(exercise)
    ? `${formatLoadValue(minKg, units)}–${heaviest}`
    : `${lightest} to ${heaviest}`;
}

/** Formats `3 × 8 · 60 kg`, `8, 8, 6 · 40–60 kg` for unequal sets, or `30 min · 5 km`. */
export function formatSets(
  exercise: Exercise,
  sets: readonly SetResult[],
  units: UnitSystem,
): string {
  const isTimed = exercise.measure === 'seconds';
  const amounts = sets.map(({ reps }) => (isTimed ? formatReps(exercise, reps) : String(reps)));
  const isList = new Set(amounts).size > 1 || (isTimed && sets.length === 1);
  const setsText = isList ? amounts.join(', ') : `${sets.length} × ${amounts[0]}`;
  const parts = [setsText];
  const netLoadKgs = sets.map(getNetLoadKg);
  if (netLoadKgs.some((kg) => kg !== 0)) parts.push(formatLoadRange(exercise, netLoadKgs, units));
  const distanceM = sumValues(sets, (set) => set.distanceM ?? 0);
  if (distanceM > 0) parts.push(formatDistance(distanceM, units));
  return parts.join(' · ');
}

/** Formats `3 × 8 · 60 kg`, `3 × 7–12 · 10 kg` or `3 × 10 · each side`. */
export function formatPrescription(
  exercise: Exercise,
  prescription: SessionExercise,
  units: UnitSystem,
): string {
  const { targetSets, targetReps: reps, targetKg: kg, repRange } = prescription;
  const sets = Array.from({ length: targetSets }, () => getSetTarget(prescription));
  const setsText = repRange
    ? `${targetSets} × ${repRange.minReps}–${reps} · ${formatLoad(kg, units)}`
    : formatSets(exercise, sets, units);
  return exercise.isPerSide ? `${setsText} · each side` : setsText;
}
