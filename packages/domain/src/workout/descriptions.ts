import {
  formatCount,
  formatDate,
  getMassUnit,
  type LocalDate,
  sumValues,
  type UnitSystem,
} from '../common/index.ts';
import { hasLoad } from '../exercises/index.ts';
import {
  formatLoad,
  formatPrescription,
  formatReps,
  formatSets,
  type SetLog,
} from '../training-records/index.ts';
import type { PersonalRecord } from './personal-records.ts';
import type { ExerciseLog } from './progress.ts';

function isExerciseDone({ remainingSetCount, sets }: ExerciseLog): boolean {
  return remainingSetCount === 0 && sets.length > 0;
}

export function formatSetName({ kind, setNo }: SetLog): string {
  return kind === 'warmUp' ? 'Warm-up' : `Set ${setNo}`;
}

/** Formats `Tuesday 5 January`, with the year unless it is that of `today`. */
export function formatSessionDate(date: LocalDate, today: LocalDate): string {
  return formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy',
  );
}

/** Formats the logged sets of an exercise that has none left, and otherwise its targets. */
export function formatSetsOrTargets(log: ExerciseLog, units: UnitSystem): string {
  return isExerciseDone(log)
    ? formatSets(log.exercise, log.sets, units)
    : formatPrescription(log.exercise, log.prescription, units);
}

/** Formats `heaviest 60 kg`, `best 15 reps` or `longest 45 s`. `log` must have a set. */
function describeTopSet({ exercise, sets }: ExerciseLog, units: UnitSystem): string {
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
  { exercise, metric, score, previousScore }: PersonalRecord,
  units: UnitSystem,
): string {
  if (metric === 'load') return `Your heaviest, up from ${formatLoad(previousScore, units)}`;
  if (metric === 'reps') {
    const previousReps = formatReps(exercise, previousScore);
    return `Up from ${previousReps}${hasLoad(exercise) ? ' at this load or more' : ''}`;
  }
  const { symbol } = getMassUnit(units);
  const gain = formatEstimateValue(score - previousScore, units);
  return `Estimated 1RM ${formatEstimateValue(score, units)} ${symbol}, up ${gain} ${symbol}`;
}
