import {
  formatCount,
  formatNumber,
  getMassUnit,
  sumValues,
  type UnitSystem,
} from '../common/index.ts';
import { formatLoad, formatReps, isProgressive } from '../loads/index.ts';
import type { PersonalRecord } from './personal-records.ts';
import type { ExerciseLog } from './progress.ts';
import type { SetLog, TrainingSession } from './schema.ts';

/** The sum of reps × load, without warm-ups. A pair of dumbbells counts once, as it is logged. */
export function computeVolumeKg(setLogs: readonly SetLog[]): number {
  return sumValues(setLogs, (set) => (set.kind === 'warmUp' ? 0 : set.reps * set.kg));
}

/** Formats `volumeKg` in the display unit, without the symbol: `3,290`. */
export function formatVolumeValue(volumeKg: number, units: UnitSystem): string {
  return formatNumber(volumeKg / getMassUnit(units).metricFactor);
}

/** Returns the length of a finished session in minutes, at least 1. */
export function getDurationMin({ startedAt, finishedAt }: TrainingSession): number {
  const durationMs = Date.parse(finishedAt ?? startedAt) - Date.parse(startedAt);
  return Math.max(1, Math.round(durationMs / 60_000));
}

/** Returns the sets whose missing RPE keeps the exercise's target from rising. */
export function listUnratedSets({ prescription, sets }: ExerciseLog): SetLog[] {
  if (!isProgressive(prescription)) return [];
  return sets.filter((set) => set.kind === 'working' && set.rpe === null);
}

/** Formats `heaviest 60 kg`, `best 15 reps` or `longest 45 s`. `log` must have a set. */
export function describeTopSet({ exercise, sets }: ExerciseLog, units: UnitSystem): string {
  const heaviestKg = Math.max(...sets.map((set) => set.kg));
  if (heaviestKg > 0) return `heaviest ${formatLoad(heaviestKg, units)}`;
  const mostReps = formatReps(exercise, Math.max(...sets.map((set) => set.reps)));
  return `${exercise.measure === 'reps' ? 'best' : 'longest'} ${mostReps}`;
}

/** Returns the text around the exercise's `pluralName` in `3 sets of squats, heaviest 60 kg`. */
export function describeExerciseLog(
  log: ExerciseLog,
  units: UnitSystem,
): { prefix: string; suffix: string } {
  const { exercise, sets } = log;
  if (exercise.pattern === 'cardio' || exercise.pattern === 'mobility') {
    const totalSeconds = sumValues(sets, (set) => set.reps);
    return { prefix: `${formatReps(exercise, totalSeconds)} of `, suffix: '' };
  }
  return {
    prefix: `${formatCount(sets.length, 'set')} of `,
    suffix: `, ${describeTopSet(log, units)}`,
  };
}

/** Formats an estimated load with one decimal, without the symbol: `76.0`. */
export function formatEstimateValue(estimateKg: number, units: UnitSystem): string {
  return (estimateKg / getMassUnit(units).metricFactor).toFixed(1);
}

/** Formats `Estimated 1RM 76.0 kg, up 6.3 kg` or `Up from 12 reps`. */
export function describePersonalRecord(
  { exercise, score, previousScore }: PersonalRecord,
  units: UnitSystem,
): string {
  if (exercise.loadType === 'none') return `Up from ${formatReps(exercise, previousScore)}`;
  const { symbol } = getMassUnit(units);
  const gain = formatEstimateValue(score - previousScore, units);
  return `Estimated 1RM ${formatEstimateValue(score, units)} ${symbol}, up ${gain} ${symbol}`;
}
