import { formatNumber, listKeys, sumValues } from '@fettle/domain/common';
import { hasLoad } from '@fettle/domain/exercises';
import { estimateWorkoutSeconds } from '@fettle/domain/planning';
import type { Figure } from '../figure.ts';
import { type MemberName, MEMBERS } from './members.ts';
import type { PerformedExercise, Run } from './records.ts';
import { countStalledWorkouts } from './stalls.ts';
import { simulateTraining, WEEK_COUNT } from './weeks.ts';
import { findDumbbellKgs, getPrefilledReps } from './workout.ts';

const SEED_COUNT = 10;
const MAX_STALLED_WORKOUT_COUNT = 4;
const GAIN_MUSCLES = ['quadriceps', 'chest', 'back'] as const;

type GainPercents = Record<(typeof GAIN_MUSCLES)[number], number>;

/** The gains of the members without a ceiling under release 1.0, with the same seeds and body. */
const BASELINE_GAIN_PERCENTS: Partial<Record<MemberName, GainPercents>> = {
  lifter: { quadriceps: 8.94, chest: 12.5, back: 13.45 },
  home: { quadriceps: 11.06, chest: 20.34, back: 11.55 },
  older: { quadriceps: 21.82, chest: 20.59, back: 22.1 },
  footballer: { quadriceps: 9.94, chest: 9.47, back: 10.93 },
  traveller: { quadriceps: 6.53, chest: 7.64, back: 8.87 },
  weekend: { quadriceps: 36.17, chest: 44.59, back: 29.9 },
  untrained: { quadriceps: 16.06, chest: 17.8, back: 20.97 },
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

function measureGains(runs: readonly Run[], baseline: GainPercents): Figure[] {
  return GAIN_MUSCLES.map((muscle) => {
    const percent =
      (100 * sumValues(runs, ({ body }) => body.gains.get(muscle) ?? 0)) / runs.length;
    return {
      label: `strength gain, ${muscle}`,
      value: `${percent.toFixed(2)}%`,
      target: `at least ${baseline[muscle].toFixed(2)}%`,
      isMet: percent >= baseline[muscle],
    };
  });
}

function measureMember(name: MemberName): Figure[] {
  const member = MEMBERS[name];
  const runs = Array.from({ length: SEED_COUNT }, (_, index) =>
    simulateTraining(member, index + 1),
  );
  const workoutMinutes = runs.flatMap(({ workouts }) =>
    workouts.map(({ exercises }) => estimateWorkoutSeconds(exercises) / 60),
  );
  const baseline = BASELINE_GAIN_PERCENTS[name];
  const figures = [
    measureCount('loads that the member does not have', sumValues(runs, countMissingLoads), 0),
    ...measureEffort(runs),
    measureCount(
      'stalled workouts of a main lift before a change',
      Math.max(...runs.map(countStalledWorkouts)),
      MAX_STALLED_WORKOUT_COUNT,
    ),
    measureCount(
      'minutes of the longest workout',
      Math.max(...workoutMinutes),
      member.profile.sessionMin,
    ),
    ...(baseline ? measureGains(runs, baseline) : []),
  ];
  return figures.map((figure) => ({ ...figure, label: `${name}, ${figure.label}` }));
}

export function measureTraining(): Figure[] {
  return listKeys(MEMBERS).flatMap(measureMember);
}
