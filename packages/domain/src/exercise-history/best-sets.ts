import type { Instant, LocalDate } from '../common/index.ts';
import { CALIBRATION_REPS_RANGE, getNetLoadKg, type SetResult } from '../training-records/index.ts';
import type { ExerciseEntry } from './entries.ts';

/** A set with the date and the start of its session. */
export interface DatedSet extends SetResult {
  date: LocalDate;
  startedAt: Instant;
}

/** Returns the sets of `entry` that have a completed repetition. */
export function listDatedSets({ session: { date, startedAt }, sets }: ExerciseEntry): DatedSet[] {
  return sets
    .filter((set) => set.reps > 0)
    .map(({ kg, assistanceKg, reps, distanceM }) => ({
      kg,
      assistanceKg,
      reps,
      distanceM,
      date,
      startedAt,
    }));
}

/** A set with too many reps for a 1RM estimate does not dominate one that has an estimate. */
function isDominatedBy(set: SetResult, other: SetResult): boolean {
  if (other.reps < set.reps || getNetLoadKg(other) < getNetLoadKg(set)) return false;
  if ((other.distanceM ?? 0) < (set.distanceM ?? 0)) return false;
  return set.reps > CALIBRATION_REPS_RANGE.max || other.reps <= CALIBRATION_REPS_RANGE.max;
}

/** Appends each of `laterSets` that no set before it equals or exceeds in load, reps and distance. */
export function appendBestSets(
  bestSets: readonly DatedSet[],
  laterSets: readonly DatedSet[],
): DatedSet[] {
  const appended = [...bestSets];
  for (const set of laterSets) {
    if (!appended.findLast((other) => isDominatedBy(set, other))) appended.push(set);
  }
  return appended;
}

/** Returns the Pareto frontier of `sets` in load, reps and distance. */
export function listUndominatedSets(sets: readonly DatedSet[]): DatedSet[] {
  return appendBestSets([], appendBestSets([], sets).reverse()).reverse();
}
