import { expect, test } from 'vitest';
import {
  buildPerformance,
  repeatSet,
  trainLift,
} from '../../../../../test/support/load-context.ts';

const squat = { code: 'gobletSquat', targetReps: 10 };

/** Performs `squat` once in place of a back squat, then holds its load for `workoutCount` weeks. */
function trainAfterSubstitution(workoutCount: number) {
  const substitution = buildPerformance(
    { ...squat, targetKg: 20, planned: { code: 'backSquat', targetReps: 10 } },
    { sets: repeatSet({ rpe: 9 }) },
  );
  const setsByWorkout = Array.from({ length: workoutCount }, () => repeatSet({ rpe: 9 }));
  return trainLift(squat, setsByWorkout, { workouts: [substitution] });
}

test('an old workout in place of another exercise does not disturb later targets', () => {
  const { prescriptions } = trainAfterSubstitution(24);

  const stallIndexes = prescriptions.flatMap(({ reason }, index) =>
    reason.startsWith('No progress') ? [index] : [],
  );

  expect(stallIndexes).toEqual([4, 9, 14, 19, 24]);
});
