import { describe, expect, test } from 'vitest';
import { buildHistory, buildPerformance } from '../../../../test/support/load-context.ts';
import { buildRecordFields } from '../../../../test/support/records/common.ts';
import type { Workout } from '../../../../test/support/records/workout.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import {
  buildTrainingCalendar,
  countMuscleSets,
  getWeeklySetRange,
  listLiftTrends,
} from './index.ts';

const TODAY = '2027-01-07';

describe('buildTrainingCalendar', () => {
  test('marks each day of the current week', () => {
    const walk = {
      ...buildRecordFields(),
      date: '2027-01-06',
      type: 'walk',
      durationMin: 30,
    } as const;

    const { weeks } = buildTrainingCalendar([buildPerformance({}).session], [walk], TODAY);

    expect(
      weeks
        .at(-1)
        ?.days.map(({ status }) => status)
        .join(' '),
    ).toBe('rest workout activity rest future future future');
  });

  test('counts only the workouts of its 16 weeks', () => {
    const sessions = ['2026-09-20', '2026-09-21', '2027-01-08'].map(
      (date) => buildPerformance({}, { date }).session,
    );

    expect(buildTrainingCalendar(sessions, [], TODAY).workoutCount).toBe(1);
  });
});

describe('countMuscleSets', () => {
  function countSets(workout: Workout) {
    const muscleSets = countMuscleSets(buildHistory([workout]), BUILT_IN_CATALOG, TODAY);
    return Object.fromEntries(muscleSets.map(({ muscle, setCount }) => [muscle, setCount]));
  }

  test('gives a secondary muscle half a set', () => {
    expect(countSets(buildPerformance({ code: 'benchPress' }))).toMatchObject({
      chest: 3,
      triceps: 1.5,
      back: 0,
    });
  });

  test.each([
    ['a workout seven days ago', buildPerformance({}, { date: '2026-12-31' })],
    ['a warm-up', buildPerformance({}, { sets: [{ kind: 'warmUp' }] })],
    ['cardio', buildPerformance({ code: 'stationaryBike' })],
  ])('ignores %s', (_sets, workout) => {
    expect(countSets(workout).quadriceps).toBe(0);
  });
});

test('muscle gain aims for 10 to 16 weekly sets', () => {
  expect(getWeeklySetRange('muscleGain')).toEqual({ min: 10, max: 16 });
});

describe('listLiftTrends', () => {
  function listTrends(...workouts: Workout[]) {
    const first = buildPerformance({ targetKg: 50, targetReps: 6 }, { date: '2027-01-01' });
    return listLiftTrends(buildHistory([first, ...workouts]), BUILT_IN_CATALOG, TODAY);
  }

  test('gives the estimated maximum of each workout', () => {
    expect(listTrends(buildPerformance({ targetReps: 6 }))).toMatchObject([
      { metric: 'oneRepMax', valuesKg: [60, 72] },
    ]);
  });

  test('gives the heaviest load for sets of over 10 reps', () => {
    expect(listTrends(buildPerformance({ targetReps: 12 }))).toMatchObject([
      { metric: 'load', valuesKg: [50, 60] },
    ]);
  });

  test('lists a main lift before a more frequent accessory', () => {
    const accessories = [1, 2, 3].map(() =>
      buildPerformance({ code: 'legPress', role: 'accessory' }),
    );

    const trends = listTrends(buildPerformance({}), ...accessories);

    expect(trends.map(({ exercise }) => exercise.code)).toEqual(['backSquat', 'legPress']);
  });

  test('ignores a light session', () => {
    expect(listTrends(buildPerformance({}, { intensity: 'low' }))).toEqual([]);
  });
});
