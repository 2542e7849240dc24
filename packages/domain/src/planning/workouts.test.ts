import { describe, expect, test } from 'vitest';
import {
  buildWeekPlanInput,
  listPlanCodes,
  listPlanExercises,
  listPlanWorkouts,
} from '../../../../test/support/records/planning.ts';
import { sumValues } from '../common/index.ts';
import { getExercise, hasLoad, type Muscle } from '../exercises/index.ts';
import { suggestTrainingWeekdays, WEEKDAYS } from '../profile/index.ts';
import { type Member, planWeek } from './index.ts';

function planMonday(member: Partial<Member>) {
  return planWeek(buildWeekPlanInput(member)).days[0]!.workout!.exercises;
}

function listMainCodes(member: Partial<Member>) {
  return planMonday(member)
    .filter(({ role }) => role === 'main')
    .map(({ code }) => code);
}

test.each([
  ['fatLoss', { code: 'backSquat', targetSets: 3, targetReps: 10, restSeconds: 60 }],
  ['muscleGain', { code: 'backSquat', targetSets: 4, targetReps: 8, restSeconds: 120 }],
  ['general', { code: 'backSquat', targetSets: 3, targetReps: 8, restSeconds: 90 }],
  ['sport', { code: 'backSquat', targetSets: 4, targetReps: 5, restSeconds: 180 }],
  ['health', { code: 'gobletSquat', targetSets: 2, targetReps: 12, restSeconds: 60 }],
] as const)('gives the %s goal its own squat', (goalPath, expected) => {
  expect(planMonday({ goalPath, sessionMin: 90 })).toContainEqual({ ...expected, role: 'main' });
});

test('starts a sport workout with power work', () => {
  const [first] = planMonday({ goalPath: 'sport', equipment: [] });

  expect(getExercise(first!.code).pattern).toBe('power');
});

test('gives spare time to cardio and not to more sets', () => {
  const [hour, longer] = [60, 90].map((sessionMin) =>
    planMonday({ goalPath: 'health', sessionMin }),
  );

  expect(longer!.filter(({ role }) => role !== 'conditioning')).toEqual(
    hour!.filter(({ role }) => role !== 'conditioning'),
  );
});

test('separates the three lifting days of a seven-day health plan', () => {
  const plan = planWeek(buildWeekPlanInput({ goalPath: 'health', trainingWeekdays: WEEKDAYS }));

  expect(listPlanWorkouts(plan).map(({ name }) => name)).toEqual([
    'Full body A',
    'Walk and balance',
    'Walk and stretch',
    'Full body B',
    'Walk and balance',
    'Full body C',
    'Walk and stretch',
  ]);
});

test('starts a 72-year-old without equipment on the easiest variants', () => {
  expect(listMainCodes({ age: 72, equipment: [] })).toEqual([
    'chairSitToStand',
    'wallPushUp',
    'doorwayRow',
    'hipHinge',
  ]);
});

test('adds balance work for an older adult', () => {
  expect(listPlanCodes(planWeek(buildWeekPlanInput({ age: 72 })))).toContain('tandemStand');
});

test('gives an older adult only the barbell lifts that they calibrated', () => {
  expect(listMainCodes({ age: 72, calibratedCodes: ['backSquat'] })).toEqual([
    'backSquat',
    'dumbbellBenchPress',
    'dumbbellRow',
    'dumbbellRomanianDeadlift',
  ]);
});

test('keeps the bodyweight variant that the history has reached', () => {
  expect(listMainCodes({ equipment: [], recentCodes: ['pushUp'] })).toContain('pushUp');
});

test.each([[['monday', 'tuesday', 'wednesday']], [['monday', 'saturday', 'sunday']]] as const)(
  'splits the body on the consecutive days %j',
  (weekdays) => {
    const plan = planWeek(buildWeekPlanInput({ trainingWeekdays: [...weekdays] }));

    expect(listPlanWorkouts(plan).map(({ name }) => name)).toEqual([
      'Lower body A',
      'Upper body A',
      'Full body',
    ]);
  },
);

describe('muscle gain on three consecutive days', () => {
  const member = {
    goalPath: 'muscleGain',
    sessionMin: 60,
    trainingWeekdays: ['friday', 'saturday', 'sunday'],
  } as const;
  const workouts = listPlanWorkouts(planWeek(buildWeekPlanInput(member)));

  test('has a squat on the first and the third day', () => {
    const hasSquat = workouts.map(({ exercises }) =>
      exercises.some(({ code }) => code === 'backSquat'),
    );

    expect(hasSquat).toEqual([true, false, true]);
  });

  test('has only leg and core accessories on the day after the upper body', () => {
    const accessories = workouts[2]!.exercises.filter(({ role }) => role === 'accessory');

    expect(accessories.map(({ code }) => code)).toEqual(['dumbbellReverseLunge', 'deadBug']);
  });
});

test.each(['Lower body A', 'Legs A'])('%s has hip abduction with an injured knee', (name) => {
  const plan = planWeek(
    buildWeekPlanInput({
      goalPath: 'muscleGain',
      trainingWeekdays: suggestTrainingWeekdays(5),
      screeningFlags: ['injury'],
      injuredAreas: ['knee'],
    }),
  );

  const workout = listPlanWorkouts(plan).find((item) => item.name === name);
  expect(workout?.exercises.map(({ code }) => code)).toContain('hipAbduction');
});

describe.each([3, 4, 5, 6])('muscle gain in a gym on %i days of an hour', (dayCount) => {
  const member = {
    goalPath: 'muscleGain',
    sessionMin: 60,
    trainingWeekdays: suggestTrainingWeekdays(dayCount),
  } as const;
  const loadedLifts = listPlanExercises(planWeek(buildWeekPlanInput(member))).filter(hasLoad);

  function countDirectSets(muscle: Muscle) {
    return sumValues(loadedLifts, (lift) => (lift.muscles[0] === muscle ? lift.targetSets : 0));
  }

  test('has six direct, loaded sets for each large muscle', () => {
    const muscles: Muscle[] = ['quadriceps', 'hamstrings', 'glutes', 'chest', 'back', 'shoulders'];

    expect(muscles.filter((muscle) => countDirectSets(muscle) < 6)).toEqual([]);
  });

  test('loads the calves', () => {
    expect(countDirectSets('calves')).toBeGreaterThan(0);
  });
});

test('a beginner lifts on three of five days', () => {
  const plan = planWeek(
    buildWeekPlanInput({
      trainingExperience: 'beginner',
      trainingWeekdays: suggestTrainingWeekdays(5),
    }),
  );

  expect(listPlanWorkouts(plan).filter(({ name }) => name.startsWith('Full body'))).toHaveLength(3);
});

test('gives a beginner with dumbbells no push-ups in the first week', () => {
  const plan = planWeek(
    buildWeekPlanInput({ equipment: ['dumbbells'], trainingExperience: 'beginner' }),
  );

  expect(listPlanCodes(plan)).not.toContain('kneePushUp');
});

test('gives a multi-joint accessory two sets when the weekly limit leaves no room for three', () => {
  const exercises = planMonday({
    goalPath: 'sport',
    sessionMin: 75,
    trainingWeekdays: suggestTrainingWeekdays(4),
  });

  expect(exercises.find(({ code }) => code === 'latPulldown')?.targetSets).toBe(2);
});
