import { formatNumber, getMassUnit, sumValues, type UnitSystem } from '../common/index.ts';
import { BUILT_IN_CATALOG, type ExerciseCatalog } from '../exercises/index.ts';
import { countWeights, isProgressive } from '../loads/index.ts';
import type { SetLog, TrainingSession } from '../training-records/index.ts';
import { getDurationMin } from './active-time.ts';
import type { ExerciseLog } from './progress.ts';

/** The sum of reps × load, for both dumbbells and both sides, without warm-ups and timed sets. */
export function computeVolumeKg(
  setLogs: readonly SetLog[],
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): number {
  return sumValues(setLogs, ({ exerciseCode, kind, reps, kg }) => {
    const exercise = catalog.getExercise(exerciseCode);
    if (kind === 'warmUp' || exercise.measure === 'seconds') return 0;
    return reps * kg * countWeights(exercise) * (exercise.isPerSide ? 2 : 1);
  });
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
  catalog?: ExerciseCatalog,
): string {
  const duration = `${getDurationMin(session)} min`;
  const volumeKg = computeVolumeKg(setLogs, catalog);
  if (volumeKg === 0) return duration;
  return `${duration} · ${formatVolumeValue(volumeKg, units)} ${getMassUnit(units).symbol}`;
}

/** Returns the sets whose missing RPE keeps the exercise's target from rising. */
export function listUnratedSets({ exercise, prescription, sets }: ExerciseLog): SetLog[] {
  if (!isProgressive(exercise, prescription.role)) return [];
  const workingSets = sets.filter((set) => set.kind === 'working');
  // The rating of the last set stands for the unrated ones.
  return workingSets.at(-1)?.rpe === null ? workingSets.filter((set) => set.rpe === null) : [];
}

export function hasUnratedSets(log: ExerciseLog): boolean {
  return listUnratedSets(log).length > 0;
}
