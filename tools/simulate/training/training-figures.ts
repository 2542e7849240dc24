import { formatNumber, listKeys, sumValues } from '@fettle/domain/common';
import { hasLoad, type Muscle } from '@fettle/domain/exercises';
import { estimateWorkoutSeconds } from '@fettle/domain/planning';
import type { Figure } from '../figure.ts';
import { type MemberName, MEMBERS } from './members.ts';
import type { PerformedExercise, Run } from './records.ts';
import { countStallDelay } from './stalls.ts';
import { simulateTraining, WEEK_COUNT } from './weeks.ts';
import { findDumbbellKgs, getPrefilledReps } from './workout.ts';

const SEED_COUNT = 10;
const MAX_STALL_DELAY = 4;
const GAIN_MUSCLES: Muscle[] = ['quadriceps', 'chest', 'back'];

/** The mean gain of `GAIN_MUSCLES` under the rules of release 1.0, with the same seeds and body. */
const BASELINE_GAIN_PERCENTS: Partial<Record<MemberName, number>> = {
  lifter: 11.63,
  home: 14.32,
  older: 21.5,
  footballer: 10.11,
  traveller: 7.68,
};

/** Returns no figure for an empty `lifts`. */
function measureShare(
  label: string,
  lifts: readonly PerformedExercise[],
  isCounted: (lift: PerformedExercise) => boolean,
  maxPercent: number,
): Figure[] {
  if (lifts.length === 0) return [];
  const percent = (100 * lifts.filter(isCounted).length) / lifts.length;
  return [
    {
      label,
      value: `${formatNumber(percent, 1)}%`,
      target: `at most ${maxPercent}%`,
      isMet: percent <= maxPercent,
    },
  ];
}

function measureCount(label: string, count: number, maxCount: number): Figure {
  return {
    label,
    value: formatNumber(count, 1),
    target: `at most ${maxCount}`,
    isMet: count <= maxCount,
  };
}

/** The bodyweight ratios are guesses, so these figures count loaded lifts only. */
function measureEffort(runs: readonly Run[]): Figure[] {
  const lifts = runs
    .flatMap(({ workouts }) => workouts.flatMap(({ exercises }) => exercises))
    .filter(({ exercise }) => hasLoad(exercise) && exercise.pattern !== 'power');
  const lateLifts = lifts.filter(({ weekNumber }) => weekNumber > WEEK_COUNT / 2);
  return [
    ...measureShare(
      'lifts short of the prefilled reps, weeks 14–26',
      lateLifts,
      (lift) => lift.sets.some(({ reps }) => reps < getPrefilledReps(lift)),
      25,
    ),
    ...measureShare(
      'lifts under the minimum reps, weeks 14–26',
      lateLifts,
      (lift) => lift.sets.some(({ reps }) => reps < (lift.repRange?.minReps ?? lift.targetReps)),
      10,
    ),
    ...measureShare(
      'lifts at effort 9 or more under a ceiling',
      lifts.filter(({ hasEffortCeiling }) => hasEffortCeiling),
      (lift) => lift.sets.some(({ rpe }) => rpe >= 9),
      15,
    ),
  ];
}

function countMissingLoads(run: Run): number {
  return run.workouts
    .flatMap(({ exercises }) => exercises)
    .filter(
      ({ exercise, location, targetKg }) =>
        findDumbbellKgs(run, exercise, location)?.includes(targetKg) === false,
    ).length;
}

function measureGain(runs: readonly Run[], baselinePercent: number): Figure {
  const percents = GAIN_MUSCLES.map(
    (muscle) => (100 * sumValues(runs, ({ body }) => body.gains.get(muscle) ?? 0)) / runs.length,
  );
  const meanPercent = sumValues(percents, (percent) => percent) / percents.length;
  return {
    label: `strength gain (${GAIN_MUSCLES.join(', ')})`,
    value: `${meanPercent.toFixed(1)}% (${percents.map((percent) => percent.toFixed(1)).join(', ')})`,
    target: `at least ${baselinePercent.toFixed(1)}%`,
    isMet: meanPercent >= baselinePercent,
  };
}

function measureMember(name: MemberName): Figure[] {
  const member = MEMBERS[name];
  const runs = Array.from({ length: SEED_COUNT }, (_, index) =>
    simulateTraining(member, index + 1),
  );
  const workoutMinutes = runs.flatMap(({ workouts }) =>
    workouts.map(({ exercises }) => estimateWorkoutSeconds(exercises) / 60),
  );
  const baselinePercent = BASELINE_GAIN_PERCENTS[name];
  const figures = [
    measureCount('loads that the member does not have', sumValues(runs, countMissingLoads), 0),
    ...measureEffort(runs),
    measureCount(
      'workouts from a stall to a change',
      Math.max(...runs.map(countStallDelay)),
      MAX_STALL_DELAY,
    ),
    measureCount(
      'minutes of the longest workout',
      Math.max(...workoutMinutes),
      member.profile.sessionMin,
    ),
    ...(baselinePercent === undefined ? [] : [measureGain(runs, baselinePercent)]),
  ];
  return figures.map((figure) => ({ ...figure, label: `${name}, ${figure.label}` }));
}

export function measureTraining(): Figure[] {
  return listKeys(MEMBERS).flatMap(measureMember);
}
