import { expect, test } from 'vitest';
import {
  buildPerformance,
  prescribeLift,
  repeatSet,
  trainLift,
} from '../../../../../test/support/load-context.ts';

const BENCH = { code: 'benchPress' };

test.each([
  ['a ramp around the target', 55, [50, 55, 60], 57.5],
  ['three heavier sets and a back-off', 100, [110, 110, 110, 95], 112.5],
  ['sets under the target', 60, [55, 55, 55], 55],
  ['the target as displayed in pounds', 70, [69.99, 69.99, 69.99], 72.5],
])('%s of %d kg, logged as %j, gives %d kg', (_description, targetKg, loadKgs, expected) => {
  const sets = loadKgs.map((kg) => ({ kg }));
  const workouts = [buildPerformance({ ...BENCH, targetKg }, { sets })];

  expect(prescribeLift(BENCH, { workouts }).targetKg).toBe(expected);
});

test.each([
  ['deadlift', [100, 100], 100],
  ['benchPress', [20, 80, 80], 82.5],
])('a first %s with sets of %j kg gives %d kg', (code, loadKgs, expected) => {
  expect(trainLift({ code }, [loadKgs.map((kg) => ({ kg }))]).next.targetKg).toBe(expected);
});

test('a workout whose sets were all deleted does not set the next load', () => {
  expect(trainLift(BENCH, [repeatSet({ kg: 60 }), []]).next.targetKg).toBe(62.5);
});
