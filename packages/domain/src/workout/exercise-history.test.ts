import { expect, test } from 'vitest';
import { buildFinishedWorkout } from '../../../../test/support/records/workout.ts';
import { getExercise } from '../exercises/index.ts';
import { listMonthlyBests, summarizeExerciseHistory } from './exercise-history.ts';

const SET_LOGS = [
  buildFinishedWorkout({ date: '2027-01-05', sets: [{ reps: 1, kg: 90 }] }),
  buildFinishedWorkout({ date: '2026-12-01', sets: [{ reps: 10, kg: 75 }] }),
  buildFinishedWorkout({ date: '2026-12-08', sets: [{ reps: 10, kg: 60 }] }),
].flatMap((workout) => workout.setLogs);
const HISTORY = summarizeExerciseHistory(getExercise('backSquat'), SET_LOGS)!;

test('distinguishes the best estimated maximum from the heaviest load', () => {
  expect(HISTORY).toMatchObject({ bestSet: { score: 100 }, heaviestSet: { kg: 90 } });
});

test('lists the best session of each month, oldest first', () => {
  expect(listMonthlyBests(HISTORY.sessions).map(({ date }) => date)).toEqual([
    '2026-12-01',
    '2027-01-05',
  ]);
});

test('has no history for an exercise without sets', () => {
  expect(summarizeExerciseHistory(getExercise('benchPress'), SET_LOGS)).toBeNull();
});
