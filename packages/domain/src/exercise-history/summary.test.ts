import { expect, test } from 'vitest';
import { buildHistory } from '../../../../test/support/load-context.ts';
import { buildFinishedWorkout } from '../../../../test/support/records/workout.ts';
import { getExercise } from '../exercises/index.ts';
import { summarizeExerciseHistory } from './summary.ts';

const HISTORY = buildHistory([
  buildFinishedWorkout({ date: '2027-01-05', sets: [{ reps: 1, kg: 90 }] }),
  buildFinishedWorkout({ date: '2026-12-01', sets: [{ reps: 10, kg: 75 }] }),
  buildFinishedWorkout({ date: '2026-12-08', sets: [{ reps: 10, kg: 60 }] }),
]);
const SUMMARY = summarizeExerciseHistory(getExercise('backSquat'), HISTORY)!;

test('distinguishes the best estimated maximum from the heaviest load', () => {
  expect(SUMMARY).toMatchObject({ bestSet: { score: 100 }, heaviestSet: { kg: 90 } });
});

test('lists the best set of each month, oldest first', () => {
  expect(SUMMARY.monthlyBests.map(({ set }) => set.date)).toEqual(['2026-12-01', '2027-01-05']);
});

test('has no history for an exercise without sets', () => {
  expect(summarizeExerciseHistory(getExercise('benchPress'), HISTORY)).toBeNull();
});

test('has no history for an exercise with only a warm-up', () => {
  expect(buildHistory([buildFinishedWorkout({ sets: [{ kind: 'warmUp' }] })]).size).toBe(0);
});

test('a set of 0 reps is not the heaviest', () => {
  const history = buildHistory([buildFinishedWorkout({ sets: [{}, { kg: 183.7, reps: 0 }] })]);

  expect(summarizeExerciseHistory(getExercise('backSquat'), history)?.heaviestSet?.kg).toBe(60);
});

test('charts the load of a lift whose sets have too many reps for an estimate', () => {
  const history = buildHistory([buildFinishedWorkout({ sets: [{ reps: 15 }] })]);

  expect(summarizeExerciseHistory(getExercise('backSquat'), history)).toMatchObject({
    bestSet: undefined,
    metric: 'load',
    recentBests: [{ score: 60 }],
  });
});
