import { expect, test } from 'vitest';
import {
  buildDumbbellInventory,
  buildPerformance,
  prescribeLift,
  repeatSet,
} from '../../../../../test/support/load-context.ts';

const squat = { code: 'backSquat', targetSets: 4, targetReps: 10 };
const press = { code: 'dumbbellBenchPress', targetReps: 10 };
const today = '2027-01-11';

function buildSquatWorkout(rpe: number) {
  return buildPerformance(
    { ...squat, targetSets: 3, targetKg: 100 },
    { sets: repeatSet({ kg: 100, reps: 10, rpe }) },
  );
}

test('a taper has 80% of the reps at the usual load', () => {
  const workouts = [buildSquatWorkout(9)];

  expect(prescribeLift(squat, { workouts, today, intensity: 'taper' })).toMatchObject({
    targetReps: 8,
    targetKg: 100,
  });
});

test.each([
  ['muscleGain', 'main', 3],
  ['muscleGain', 'accessory', 2],
  ['general', 'main', 2],
  ['health', 'main', 2],
] as const)('a taper for %s gives the role %s %i sets', (goalPath, role, expected) => {
  const { targetSets } = prescribeLift(
    { ...squat, role },
    { member: { goalPath }, intensity: 'taper' },
  );

  expect(targetSets).toBe(expected);
});

test('a taper defers an earned increase', () => {
  const workouts = [buildSquatWorkout(7)];

  expect(prescribeLift(squat, { workouts, today, intensity: 'taper' }).targetKg).toBe(100);
});

test('the workout after a taper has the deferred increase', () => {
  const workouts = [buildSquatWorkout(7)];
  const tapered = prescribeLift(squat, { workouts, today, intensity: 'taper' });
  workouts.push(buildPerformance(tapered, { date: today, intensity: 'low' }));

  expect(prescribeLift(squat, { workouts, today: '2027-01-18' })).toMatchObject({
    targetReps: 10,
    targetKg: 105,
  });
});

test('a taper keeps the decrease after a miss', () => {
  const workouts = [
    buildPerformance({ ...squat, targetKg: 100 }, { sets: repeatSet({ kg: 100, reps: 6 }) }),
  ];

  expect(prescribeLift(squat, { workouts, today, intensity: 'taper' }).targetKg).toBe(95);
});

test('a taper uses an available load when the member no longer has the last one', () => {
  const workouts = [
    buildPerformance({ ...press, targetKg: 17.5 }, { sets: repeatSet({ kg: 17.5, reps: 10 }) }),
  ];
  const member = { inventory: buildDumbbellInventory([16, 20]) };

  expect(prescribeLift(press, { workouts, member, today, intensity: 'taper' }).targetKg).toBe(16);
});

test('a taper keeps the length of steady cardio', () => {
  const walk = { code: 'briskWalk', role: 'conditioning', targetSets: 1, targetReps: 600 } as const;

  expect(prescribeLift(walk, { intensity: 'taper' }).targetReps).toBe(600);
});
