import { expect, test } from 'vitest';
import { buildPerformance, repeatSet, trainLift } from '../../../../test/support/load-context.ts';
import {
  buildMemberFromRecords,
  buildWeekPlanInput,
  listChangeReasons,
  planNextWeek,
} from '../../../../test/support/records/planning.ts';
import { planWeek } from './index.ts';

function listStallReasons(workoutCount: number) {
  const { workouts, today } = trainLift(
    {},
    Array.from({ length: workoutCount }, () => repeatSet({ rpe: 9 })),
    { workouts: [buildPerformance({ targetKg: 95 })] },
  );
  const member = buildMemberFromRecords({ workouts }, {}, today);
  const plan = planNextWeek(planWeek(buildWeekPlanInput(member)), member);
  return listChangeReasons(plan).filter((reason) => reason.startsWith('Back squat'));
}

test('the plan names the rep target that a stall gave last week', () => {
  expect(listStallReasons(6)).toEqual([
    'Back squat didn’t move in four workouts, so it now has sets of 5.',
  ]);
});

test('the plan names a stall only once', () => {
  expect(listStallReasons(7)).toEqual([]);
});
