import { groupByKey, sumValues } from '@fettle/domain/common';
import { hasLoad } from '@fettle/domain/exercises';
import type { PerformedExercise, Run } from './records.ts';
import { findDumbbellKgs } from './workout.ts';

const STALL_WORKOUT_COUNT = 4;
const LAYOFF_WEEK_COUNT = 4;

function getMeanReps({ sets }: PerformedExercise): number {
  return sumValues(sets, (set) => set.reps) / sets.length;
}

function isMatchedBy(lift: PerformedExercise, earlier: PerformedExercise): boolean {
  return earlier.targetKg >= lift.targetKg && getMeanReps(earlier) >= getMeanReps(lift);
}

/** Returns the most consecutive workouts of one lift without a best result or a new rep target. */
function countLongestStall(lifts: readonly PerformedExercise[]): number {
  let longestCount = 0;
  let count = 0;
  let earlierLifts: PerformedExercise[] = [];
  for (const lift of lifts) {
    const last = earlierLifts.at(-1) ?? lift;
    const hasNewTarget = last.planned.targetReps !== lift.planned.targetReps;
    if (hasNewTarget || lift.weekNumber - last.weekNumber >= LAYOFF_WEEK_COUNT) earlierLifts = [];

    count = earlierLifts.some((earlier) => isMatchedBy(lift, earlier)) ? count + 1 : 0;
    longestCount = Math.max(longestCount, count);
    earlierLifts.push(lift);
  }
  return longestCount;
}

/** Returns the most workouts that a loaded main lift had between stalling and a new rep target. */
export function countStallDelay(run: Run): number {
  const lifts = run.workouts
    .flatMap(({ exercises }) => exercises)
    // At the heaviest dumbbell, a lift progresses by its reps and then by its variant.
    .filter(
      ({ exercise, location, targetKg, targetReps, planned }) =>
        targetKg !== findDumbbellKgs(run, exercise, location)?.at(-1) ||
        targetReps <= planned.targetReps,
    )
    .filter(
      ({ exercise, isLight, hasEffortCeiling }) =>
        hasLoad(exercise) && !isLight && !hasEffortCeiling,
    );
  const stallLengths = [...groupByKey(lifts, ({ code }) => code).values()]
    .filter((items) => items.some(({ role }) => role === 'main'))
    .map(countLongestStall);
  return Math.max(STALL_WORKOUT_COUNT, ...stallLengths) - STALL_WORKOUT_COUNT;
}
