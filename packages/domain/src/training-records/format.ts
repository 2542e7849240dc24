import {
  formatCount,
  formatNumber,
  getMassUnit,
  roundToDecimals,
  type UnitSystem,
} from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import type { SessionExercise } from './sessions.ts';
import { isLighter } from './steps.ts';

/** A duration from this length is displayed in minutes. */
const LONG_DURATION_SECONDS = 120;

export interface SetTarget {
  kg: number;
  reps: number;
}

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

/** Formats `8 reps at 60 kg`, or `12 reps` without a load. */
export function formatSet(exercise: Exercise, { reps, kg }: SetTarget, units: UnitSystem): string {
  const repsText = formatReps(exercise, reps);
  return kg > 0 ? `${repsText} at ${formatLoad(kg, units)}` : repsText;
}

/** Formats `60 kg`, or `40–60 kg` for unequal loads. */
function formatLoadRange(loadKgs: readonly number[], units: UnitSystem): string {
  const lightestKg = Math.min(...loadKgs);
  const heaviestKg = Math.max(...loadKgs);
  const heaviest = formatLoad(heaviestKg, units);
  if (!isLighter(lightestKg, heaviestKg)) return heaviest;
  return `${formatLoadValue(lightestKg, units)}–${heaviest}`;
}

/** Formats `3 × 8 · 60 kg`, or `8, 8, 6 · 40–60 kg` for unequal sets. */
export function formatSets(
  exercise: Exercise,
  sets: readonly SetTarget[],
  units: UnitSystem,
): string {
  const isTimed = exercise.measure === 'seconds';
  const amounts = sets.map(({ reps }) => (isTimed ? formatReps(exercise, reps) : String(reps)));
  const isList = new Set(amounts).size > 1 || (isTimed && sets.length === 1);
  const setsText = isList ? amounts.join(', ') : `${sets.length} × ${amounts[0]}`;
  const loadKgs = sets.map((set) => set.kg);
  if (loadKgs.every((kg) => kg === 0)) return setsText;
  return `${setsText} · ${formatLoadRange(loadKgs, units)}`;
}

/** Formats `3 × 8 · 60 kg`, `3 × 7–12 · 10 kg` or `3 × 10 · each side`. */
export function formatPrescription(
  exercise: Exercise,
  prescription: SessionExercise,
  units: UnitSystem,
): string {
  const { targetSets, targetReps: reps, targetKg: kg, repRange } = prescription;
  const sets = Array.from({ length: targetSets }, () => ({ reps, kg }));
  const setsText = repRange
    ? `${targetSets} × ${repRange.minReps}–${reps} · ${formatLoad(kg, units)}`
    : formatSets(exercise, sets, units);
  return exercise.isPerSide ? `${setsText} · each side` : setsText;
}
