import { formatNumber, getMassUnit, sumValues, type UnitSystem } from '../common/index.ts';
import { isProgressive } from '../loads/index.ts';
import type { SetLog, TrainingSession } from '../training-records/index.ts';
import { getDurationMin } from './active-time.ts';
import type { ExerciseLog } from './progress.ts';

/** The sum of reps × load, without warm-ups. A pair of dumbbells counts once, as it is logged. */
export function computeVolumeKg(setLogs: readonly SetLog[]): number {
  return sumValues(setLogs, (set) => (set.kind === 'warmUp' ? 0 : set.reps * set.kg));
}

/** Formats `volumeKg` in the display unit, without the symbol: `3,290`. */
export function formatVolumeValue(volumeKg: number, units: UnitSystem): string {
  return formatNumber(volumeKg / getMassUnit(units).metricFactor);
}

/** Formats `34 min · 3,290 kg`, or only the duration if no load was lifted. */
export function formatSessionTotals(
  session: TrainingSession,
  setLogs: readonly SetLog[],
  units: UnitSystem,
): string {
  const duration = `${getDurationMin(session)} min`;
  const volumeKg = computeVolumeKg(setLogs);
  if (volumeKg === 0) return duration;
  return `${duration} · ${formatVolumeValue(volumeKg, units)} ${getMassUnit(units).symbol}`;
}

/** Returns the sets whose missing RPE keeps the exercise's target from rising. */
export function listUnratedSets({ exercise, prescription, sets }: ExerciseLog): SetLog[] {
  if (!isProgressive(exercise, prescription.role)) return [];
  return sets.filter((set) => set.kind === 'working' && set.rpe === null);
}

export function hasUnratedSets(log: ExerciseLog): boolean {
  return listUnratedSets(log).length > 0;
}
