import { sumValues } from '../common/index.ts';
import {
  type ExerciseEntry,
  type ExerciseHistory,
  getExerciseHistory,
  isCounted,
  type TrainingHistory,
} from '../exercise-history/index.ts';
import { getNetLoadKg, isLighter, type SetTarget } from '../training-records/index.ts';
import type { StalledLift } from './member.ts';

const STALL_WORKOUT_COUNT = 4;

/** Returns the heaviest net load of `entry`, and the mean reps of the sets at that load. */
function summarizeEntry({ sets }: ExerciseEntry): SetTarget {
  const kg = Math.max(...sets.map(getNetLoadKg));
  const heaviestSets = sets.filter((set) => !isLighter(getNetLoadKg(set), kg));
  return { kg, reps: sumValues(heaviestSets, (set) => set.reps) / heaviestSets.length };
}

/** Returns the counted entries since the last layoff or change of rep target, newest first. */
function listComparableEntries({ recentEntries, layoffs }: ExerciseHistory): ExerciseEntry[] {
  const restartDate = layoffs.at(-1)?.to ?? '';
  const entries = recentEntries.filter(isCounted);
  const plannedReps = entries[0]?.prescription.planned.targetReps;
  const endIndex = entries.findIndex(
    ({ session, prescription }) =>
      session.date < restartDate || prescription.planned.targetReps !== plannedReps,
  );
  return endIndex === -1 ? entries : entries.slice(0, endIndex);
}

/** True when `entry` is no miss, and none of `earlierEntries` equals its result. */
function isProgress(entry: ExerciseEntry, earlierEntries: readonly ExerciseEntry[]): boolean {
  const { repRange, targetReps, targetKg } = entry.prescription;
  const result = summarizeEntry(entry);
  const isMiss = !isLighter(targetKg, result.kg) && result.reps < (repRange?.minReps ?? targetReps);
  if (isMiss) return false;
  return earlierEntries
    .map(summarizeEntry)
    .every((earlier) => isLighter(earlier.kg, result.kg) || earlier.reps < result.reps);
}

function hasStalled(entries: readonly ExerciseEntry[]): boolean {
  if (entries.length <= STALL_WORKOUT_COUNT) return false;
  return entries
    .slice(0, STALL_WORKOUT_COUNT)
    .every((entry, index) => !isProgress(entry, entries.slice(index + 1)));
}

/** The plan's rep target has no effect on reps that the member chose, or at their heaviest load. */
function hasOwnRepTarget({ prescription }: ExerciseEntry): boolean {
  const { isChosen, repRange, targetReps, planned } = prescription;
  return isChosen === true || (!repRange && targetReps > planned.targetReps);
}

/** Returns those of `codes` that are main lifts without progress in their last four workouts. */
export function listStalledLifts(
  history: TrainingHistory,
  codes: readonly string[],
): StalledLift[] {
  return codes.flatMap((code) => {
    const entries = listComparableEntries(getExerciseHistory(history, code));
    if (entries.slice(0, 1).some(hasOwnRepTarget)) return [];
    const mainEntry = entries.find(
      ({ prescription }) => prescription.role === 'main' && prescription.planned.code === code,
    );
    return mainEntry && hasStalled(entries) ? [mainEntry.prescription.planned] : [];
  });
}
