import { groupByKey, sumValues } from '@fettle/domain/common';
import type { PerformedExercise, Run } from './records.ts';
import { findDumbbellKgs, getPrefilledReps } from './workout.ts';

const LAYOFF_WEEK_COUNT = 4;

function getMeanReps({ sets }: PerformedExercise): number {
  return sumValues(sets, (set) => set.reps) / sets.length;
}

function isMatchedBy(lift: PerformedExercise, earlier: PerformedExercise): boolean {
  return earlier.targetKg >= lift.targetKg && getMeanReps(earlier) >= getMeanReps(lift);
}

function hasHarderTarget(lift: PerformedExercise, last: PerformedExercise): boolean {
  if (lift.targetKg !== last.targetKg) return lift.targetKg > last.targetKg;
  return getPrefilledReps(lift) > getPrefilledReps(last);
}

/** A best result, a stall response or time off restarts the count. A harder target pauses it. */
function countLongestStall(lifts: readonly PerformedExercise[]): number {
  let longestCount = 0;
  let count = 0;
  let earlierLifts: PerformedExercise[] = [];
  for (const lift of lifts) {
    const last = earlierLifts.at(-1) ?? lift;
    const isResponse = lift.reason.startsWith('No progress');
    if (isResponse || lift.weekNumber - last.weekNumber >= LAYOFF_WEEK_COUNT) earlierLifts = [];

    if (!earlierLifts.some((earlier) => isMatchedBy(lift, earlier))) count = 0;
    else if (lift.role === 'main' && !hasHarderTarget(lift, last)) count++;
    longestCount = Math.max(longestCount, count);
    earlierLifts.push(lift);
  }
  return longestCount;
}

/** Returns the most workouts for which a main lift without an effort ceiling stayed stalled. */
export function countStalledWorkouts(run: Run): number {
  const lifts = run.workouts
    .flatMap(({ exercises }) => exercises)
    .filter(({ isLight, hasEffortCeiling }) => !isLight && !hasEffortCeiling);
  // A lift at the hotel's heaviest dumbbell has a target of its own there.
  const series = groupByKey(lifts, ({ code, exercise, location, targetKg }) => {
    const isLimited =
      location === 'hotel' && targetKg === findDumbbellKgs(run, exercise, location)?.at(-1);
    return isLimited ? `${code}:${location}` : code;
  });
  return Math.max(0, ...[...series.values()].map(countLongestStall));
}
