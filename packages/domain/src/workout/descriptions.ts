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
  formatDistance,
  formatLoad,
  formatNetLoad,
  formatPrescription,
  formatReps,
  formatSets,
  getNetLoadKg,
  type SetLog,
} from '../training-records/index.ts';
import type { PersonalRecord } from './personal-records.ts';
import type { ExerciseLog } from './progress.ts';

export function formatSetName({ kind, setNo }: SetLog): string {
  if (kind === 'drop') return 'Drop set';
  return kind === 'warmUp' ? 'Warm-up' : `Set ${setNo}`;
}

/** Formats `Tuesday 5 January`, with the year unless it is that of `today`. */
export function formatSessionDate(date: LocalDate, today: LocalDate): string {
  return formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy',
  );
}

/** Formats the logged sets of an exercise, or its targets before the first. */
export function formatSetsOrTargets(log: ExerciseLog, units: UnitSystem): string {
  return log.sets.length > 0
    ? formatSets(log.exercise, log.sets, units)
    : formatPrescription(log.exercise, log.prescription, units);
}

/** Formats `heaviest 60 kg`, `with 20 kg assist`, `best 15 reps` or `longest 45 s`. */
function describeTopSet({ exercise, sets }: ExerciseLog, units: UnitSystem): string {
  const heaviestKg = Math.max(...sets.map(getNetLoadKg));
  const load = formatNetLoad(exercise, heaviestKg, units);
  if (heaviestKg > 0) return `heaviest ${load}`;
  const topSets = sets.filter((set) => getNetLoadKg(set) === heaviestKg);
  if (heaviestKg < 0) return `${topSets.length === sets.length ? 'with' : 'down to'} ${load}`;
  const mostReps = formatReps(exercise, Math.max(...topSets.map((set) => set.reps)));
  return `${exercise.measure === 'reps' ? 'best' : 'longest'} ${mostReps}`;
}

/** Returns the text around the exercise's `pluralName` in `3 sets of squats, heaviest 60 kg`. */
export function describeExerciseLog(
  log: ExerciseLog,
  units: UnitSystem,
): { prefix: string; suffix: string } {
  const { exercise, sets, dropSets } = log;
  if (exercise.pattern === 'cardio' || exercise.pattern === 'mobility') {
    const totalSeconds = sumValues(sets, (set) => set.reps);
    const distanceM = sumValues(sets, (set) => set.distanceM ?? 0);
    const suffix = distanceM > 0 ? `, ${formatDistance(distanceM, units)}` : '';
    return { prefix: `${formatReps(exercise, totalSeconds)} of `, suffix };
  }
  const drops = dropSets.length > 0 ? `, plus ${formatCount(dropSets.length, 'drop set')}` : '';
  return {
    prefix: `${formatCount(sets.length, 'set')} of `,
    suffix: `, ${describeTopSet(log, units)}${drops}`,
  };
}

/** Formats an estimated load with one decimal, without the symbol: `76.0`. */
export function formatEstimateValue(estimateKg: number, units: UnitSystem): string {
  return (estimateKg / getMassUnit(units).metricFactor).toFixed(1);
}

function describeLoadRecord(
  { exercise, score, previousScore }: PersonalRecord,
  units: UnitSystem,
): string {
  if (score > 0) return `Your heaviest, up from ${formatNetLoad(exercise, previousScore, units)}`;
  if (score === 0) return 'Your first without assistance';
  return `Assistance down from ${formatLoad(-previousScore, units)}`;
}

/** Formats `Estimated 1RM 76.0 kg, up 6.3 kg` or `Up from 12 reps`. */
export function describePersonalRecord(record: PersonalRecord, units: UnitSystem): string {
  const { exercise, metric, set, score, previousScore } = record;
  if (metric === 'load') return describeLoadRecord(record, units);
  if (metric === 'distance')
    return `Your farthest, up from ${formatDistance(previousScore, units)}`;
  if (metric === 'reps') {
    const previousReps = formatReps(exercise, previousScore);
    if (set.assistanceKg) return `Up from ${previousReps} with this assistance or less`;
    return `Up from ${previousReps}${hasLoad(exercise) || set.kg > 0 ? ' at this load or more' : ''}`;
  }
  const { symbol } = getMassUnit(units);
  const gain = formatEstimateValue(score - previousScore, units);
  return `Estimated 1RM ${formatEstimateValue(score, units)} ${symbol}, up ${gain} ${symbol}`;
}
