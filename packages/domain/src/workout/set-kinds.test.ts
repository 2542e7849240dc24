import { describe, expect, test } from 'vitest';
import {
  buildHistory,
  buildLoadContext,
  buildPerformance,
  prescribeLift,
} from '../../../../test/support/load-context.ts';
import {
  buildSessionExercise,
  buildWorkoutInProgress,
  type Workout,
} from '../../../../test/support/records/workout.ts';
import { summarizeExerciseHistory } from '../exercise-history/index.ts';
import { BUILT_IN_CATALOG, getExercise } from '../exercises/index.ts';
import { getLoadLimits } from '../loads/index.ts';
import type { SetLog } from '../training-records/index.ts';
import { createCursor, findCurrentSet } from './cursor.ts';
import { describeExerciseLog, describePersonalRecord } from './descriptions.ts';
import { getDropLoad } from './drop-sets.ts';
import { findPersonalRecord } from './personal-records.ts';
import { listExerciseLogs, listSetsWithDrops } from './progress.ts';
import { computeVolumeKg } from './summary.ts';

const DROP_SET = { kind: 'drop', setNo: 1, kg: 40, reps: 4, rpe: 10 } as const;

function buildUnloadedWorkout(code: string, sets: Partial<SetLog>[], date?: string) {
  return buildPerformance({ code, targetKg: 0 }, { sets, date });
}

function getLog({ session, setLogs }: Workout) {
  return listExerciseLogs(session, setLogs, BUILT_IN_CATALOG)[0]!;
}

function getCurrentSet(workout: Workout) {
  const lastSet = workout.setLogs.at(-1)!;
  return findCurrentSet(
    [getLog(workout)],
    lastSet,
    createCursor(lastSet.id),
    'high',
    buildLoadContext(),
  );
}

test.each([
  ['pullUp', [{ kg: 10 }, {}], ', heaviest +10 kg'],
  ['pullUp', [{ assistanceKg: 30 }], ', with 30 kg assist'],
  ['pullUp', [{ assistanceKg: 30 }, { assistanceKg: 20 }], ', down to 20 kg assist'],
  ['pullUp', [{ reps: 2 }, { assistanceKg: 20 }], ', best 2 reps'],
  ['easyRun', [{ distanceM: 5200 }], ', 5.2 km'],
  ['backSquat', [{ kg: 60 }, DROP_SET], ', heaviest 60 kg, plus 1 drop set'],
])('History ends the sentence for %s %j with "%s"', (code, sets, expected) => {
  const log = getLog(buildUnloadedWorkout(code, sets));

  expect(describeExerciseLog(log, 'metric').suffix).toBe(expected);
});

test.each([
  [{ assistanceKg: 30 }, 0],
  [{ kg: 10 }, 80],
  [DROP_SET, 160],
])('the volume of pull-ups with %j is %d kg', (set, expected) => {
  expect(computeVolumeKg(buildUnloadedWorkout('pullUp', [set]).setLogs)).toBe(expected);
});

test.each([
  ['pullUp', { assistanceKg: 30 }, { assistanceKg: 25 }, 'Assistance down from 30 kg'],
  ['pullUp', { assistanceKg: 30 }, { assistanceKg: 35 }, undefined],
  [
    'pullUp',
    { assistanceKg: 30 },
    { assistanceKg: 30, reps: 9 },
    'Up from 8 reps with this assistance or less',
  ],
  ['pullUp', { assistanceKg: 30 }, { reps: 1 }, 'Your first without assistance'],
  ['pullUp', {}, { kg: 5, reps: 3 }, 'Your heaviest, up from bodyweight'],
  ['easyRun', { distanceM: 4000 }, { distanceM: 5000 }, 'Your farthest, up from 4 km'],
])('%s with %j and then %j gives the record %s', (code, earlierSet, set, expected) => {
  const history = buildHistory([buildUnloadedWorkout(code, [earlierSet], '2027-01-01')]);
  const workout = buildUnloadedWorkout(code, [set]);

  const record = findPersonalRecord(getLog(workout), workout.session, history);

  expect(record && describePersonalRecord(record, 'metric')).toBe(expected);
});

test.each([
  ['pullUp', 'assistance', [{ assistanceKg: 30 }, { assistanceKg: 20 }], 20],
  ['pullUp', 'reps', [{ reps: 2 }, { assistanceKg: 20 }], 2],
  ['pullUp', 'load', [{ kg: 10 }, {}], 10],
  ['easyRun', 'distance', [{ distanceM: 5000 }], 5000],
])('%s is charted by %s after %j', (code, metric, sets, score) => {
  const history = buildHistory([buildUnloadedWorkout(code, sets)]);

  expect(summarizeExerciseHistory(getExercise(code), history)).toMatchObject({
    metric,
    recentBests: [{ score }],
    monthlyBests: [{ score }],
  });
});

test.each([{ kg: 10 }, { kg: 0, assistanceKg: 30 }])('the next set is prefilled with %j', (set) => {
  const exercises = [buildSessionExercise({ code: 'pullUp', targetKg: 0 })];

  expect(getCurrentSet(buildWorkoutInProgress({ exercises, sets: [set] }))?.prefill).toEqual({
    ...set,
    reps: 8,
  });
});

describe('a drop set', () => {
  test('changes neither the number nor the prefill of the next set', () => {
    const workout = buildWorkoutInProgress({ sets: [{}, DROP_SET] });

    expect(getCurrentSet(workout)).toMatchObject({ setNo: 2, prefill: { kg: 60, reps: 8 } });
  });

  test('is outside progression', () => {
    const workouts = [buildPerformance({}, { sets: [{}, {}, {}, DROP_SET] })];

    expect(prescribeLift({}, { workouts }).targetKg).toBe(65);
  });

  test('is listed after the set that it follows', () => {
    const log = getLog(buildWorkoutInProgress({ sets: [{}, {}, DROP_SET] }));

    expect(listSetsWithDrops(log).map((set) => set.kind)).toEqual(['working', 'drop', 'working']);
  });

  test.each([
    ['backSquat', { kg: 100 }, { kg: 80 }],
    ['pullUp', { kg: 10 }, { kg: 0 }],
    ['pullUp', { kg: 0 }, { kg: 0, assistanceKg: 15 }],
  ])('of %s after %j is prefilled with %j', (code, set, expected) => {
    const exercise = getExercise(code);

    expect(getDropLoad(exercise, set, getLoadLimits(exercise, [], 'metric'))).toEqual(expected);
  });
});
