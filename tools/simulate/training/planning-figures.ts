import { formatNumber, groupByKey, sumValues } from '@fettle/domain/common';
import { hasLoad, type Muscle } from '@fettle/domain/exercises';
import type { Figure } from '../figure.ts';
import { MEMBERS, type SimulatedMember, type TestValue } from './members.ts';
import type { PerformedExercise } from './records.ts';
import { simulateTraining, WEEK_COUNT } from './weeks.ts';

const MIN_WEEKLY_SETS: Partial<Record<Muscle, number>> = {
  quadriceps: 6,
  hamstrings: 6,
  glutes: 6,
  chest: 6,
  back: 6,
  shoulders: 6,
  calves: 1,
};

const MIN_WEEKLY_BALANCE_SETS = 6;

function listExercises(member: SimulatedMember, weekCount = WEEK_COUNT): PerformedExercise[] {
  return simulateTraining(member, 1, weekCount).workouts.flatMap(({ exercises }) => exercises);
}

/** Returns the first week of the traveller after `testValues`. */
function listFirstWeek(...testValues: TestValue[]): PerformedExercise[] {
  return listExercises({ ...MEMBERS.traveller, testValues }, 1);
}

function sumCardioMinutes(exercises: readonly PerformedExercise[]): number {
  const cardio = exercises.filter(({ exercise }) => exercise.pattern === 'cardio');
  return sumValues(cardio, ({ targetSets, targetReps }) => (targetSets * targetReps) / 60);
}

function countSets(exercises: readonly PerformedExercise[], code: string): number {
  return sumValues(exercises, (item) => (item.code === code ? item.targetSets : 0));
}

function measureDirectSets(): Figure[] {
  const lifts = listExercises(MEMBERS.lifter).filter(({ exercise }) => hasLoad(exercise));
  return Object.entries(MIN_WEEKLY_SETS).map(([muscle, minSetCount]) => {
    const muscleLifts = lifts.filter(({ exercise }) => exercise.muscles[0] === muscle);
    const setCount = sumValues(muscleLifts, (lift) => lift.targetSets) / WEEK_COUNT;
    return {
      label: `lifter, direct loaded sets a week, ${muscle}`,
      value: formatNumber(setCount, 1),
      target: `at least ${minSetCount}`,
      isMet: setCount >= minSetCount,
    };
  });
}

function measureWeakCardio(): Figure {
  const untestedMin = sumCardioMinutes(listFirstWeek());
  const weakMin = sumCardioMinutes(listFirstWeek({ testCode: 'restingHeartRate', rawValue: 85 }));
  return {
    label: 'weekly cardio minutes, without and with a weak cardio score',
    value: `${untestedMin} and ${weakMin}`,
    target: 'higher with it',
    isMet: weakMin > untestedMin,
  };
}

function measureOlderCardio(): Figure {
  const exercises = listExercises(MEMBERS.older);
  const minutes = Array.from({ length: WEEK_COUNT }, (_, index) =>
    sumCardioMinutes(exercises.filter(({ weekNumber }) => weekNumber === index + 1)),
  );
  const steps = minutes.filter((value, index) => value !== minutes[index - 1]);
  return {
    label: 'older, weekly cardio minutes',
    value: steps.join(', then '),
    target: 'never falls, and rises',
    isMet: steps.length > 1 && steps.every((value, index) => value > (steps[index - 1] ?? 0)),
  };
}

function measureOlderBalance(): Figure {
  const balanceWork = listExercises(MEMBERS.older).filter(
    ({ exercise, isLight }) => exercise.pattern === 'balance' && !isLight,
  );
  const weeks = groupByKey(balanceWork, ({ weekNumber }) => weekNumber);
  const [firstCount = 0, ...laterCounts] = [...weeks.values()].map((exercises) =>
    sumValues(exercises, ({ targetSets }) => targetSets),
  );
  const minCount = Math.min(...laterCounts);
  return {
    label: 'older, balance sets in week 1, and the fewest in a later building week',
    value: `${firstCount} and ${minCount}`,
    target: `at least ${MIN_WEEKLY_BALANCE_SETS}`,
    isMet: Math.min(firstCount, minCount) >= MIN_WEEKLY_BALANCE_SETS,
  };
}

function measureAnkleWork(): Figure {
  const [stiffSetCount = 0, averageSetCount = 0, mobileSetCount = 0] = [3, 11, 17].map((rawValue) =>
    countSets(listFirstWeek({ testCode: 'kneeToWall', rawValue }), 'ankleRock'),
  );
  return {
    label: 'weekly sets of ankle work for a stiff, an average and a mobile ankle',
    value: `${stiffSetCount}, ${averageSetCount} and ${mobileSetCount}`,
    target: 'more as the score falls',
    isMet: stiffSetCount > averageSetCount && averageSetCount > mobileSetCount,
  };
}

function measureSpeedDay(): Figure {
  const { workouts } = simulateTraining(MEMBERS.footballer, 1, 1);
  const speedDay = workouts.find(({ session }) => session.name === 'Speed and stamina');
  const codes = speedDay?.exercises.map(({ code }) => code) ?? [];
  return {
    label: 'footballer, speed day',
    value: codes.join(', '),
    target: 'sprints, changes of direction and hamstring work',
    isMet: ['sprint', 'lateralShuffle', 'nordicCurl'].every((code) => codes.includes(code)),
  };
}

export function measurePlanning(): Figure[] {
  return [
    ...measureDirectSets(),
    measureWeakCardio(),
    measureOlderCardio(),
    measureOlderBalance(),
    measureAnkleWork(),
    measureSpeedDay(),
  ];
}
