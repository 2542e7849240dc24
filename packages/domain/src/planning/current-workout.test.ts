import { expect, test } from 'vitest';
import { buildRoutine, buildStoredEdit } from '../../../../test/support/records/own-training.ts';
import {
  buildMember,
  buildWeekPlanInput,
  type TestMember,
} from '../../../../test/support/records/planning.ts';
import { buildFinishedWorkout } from '../../../../test/support/records/workout.ts';
import { getCurrentWorkout, planWeek } from './index.ts';

/** Returns Monday's workout, which was planned for `before` and done, as `after` has it. */
function getMondayWorkout(before: Partial<TestMember>, after: Partial<TestMember>) {
  const plan = planWeek(buildWeekPlanInput(before));
  const sessions = [buildFinishedWorkout({ date: '2027-01-04' }).session];
  return getCurrentWorkout(plan.days[0]!.workout!, { member: buildMember(after), plan, sessions });
}

test('a workout edited after it was done has the edit', () => {
  expect(getMondayWorkout({}, { workoutEdits: [buildStoredEdit()] }).exercises[0]?.code).toBe(
    'frontSquat',
  );
});

test('a workout reverted after it was done is the planned one', () => {
  const workout = getMondayWorkout(
    { workoutEdits: [buildStoredEdit()] },
    { workoutEdits: [buildStoredEdit({ exercises: [] })] },
  );

  expect(workout).toEqual(getMondayWorkout({}, {}));
});

test('a routine edited after it was done has the edit', () => {
  const routine = buildRoutine({ weekdays: ['monday'] });

  const workout = getMondayWorkout(
    { routines: [routine] },
    { routines: [{ ...routine, name: 'Squats' }] },
  );

  expect(workout.name).toBe('Squats');
});
