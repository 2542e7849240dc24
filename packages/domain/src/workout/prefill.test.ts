import { expect, test } from 'vitest';
import type { SetTarget } from '../training-records/index.ts';
import { predictNextSet, type PrefillInput } from './prefill.ts';

const RAMP = [50, 55, 60];

function buildSets(loadKgs: number[]) {
  return loadKgs.map((kg) => ({ kg, reps: 8 }));
}

function predictSet(overrides: Partial<PrefillInput>) {
  const defaults = {
    target: { kg: 57.5, reps: 8 },
    targetSets: 3,
    loggedSets: [],
    earlierWorkouts: [],
  };
  return predictNextSet({ ...defaults, ...overrides });
}

test.each([
  ['a repeated ramp', [RAMP, [45, 52.5, 55]], [52.5, 57.5, 62.5]],
  [
    'a repeated back-off',
    [
      [55, 55, 45],
      [50, 50, 40],
    ],
    [57.5, 57.5, 47.5],
  ],
  ['a ramp done once', [RAMP, [55, 55, 55]], [57.5, 57.5, 57.5]],
  ['no history', [], [57.5, 57.5, 57.5]],
])('prefills a target of 57.5 kg after %s', (_case, earlierKgs, expected) => {
  const loggedSets: SetTarget[] = [];

  while (loggedSets.length < 3) {
    loggedSets.push(predictSet({ loggedSets, earlierWorkouts: earlierKgs.map(buildSets) }));
  }

  expect(loggedSets.map(({ kg }) => kg)).toEqual(expected);
});

test('shifts a ramp to the load that was just lifted', () => {
  const earlierWorkouts = [buildSets(RAMP), buildSets(RAMP)];

  expect(predictSet({ earlierWorkouts, loggedSets: buildSets([70]) }).kg).toBe(75);
});

test('repeats the falling reps of a pyramid', () => {
  const pyramid = [
    { kg: 55, reps: 8 },
    { kg: 65, reps: 5 },
  ];

  expect(
    predictSet({ earlierWorkouts: [pyramid, pyramid], loggedSets: buildSets([57.5]), minReps: 8 }),
  ).toEqual({ kg: 67.5, reps: 5 });
});

test.each([
  [10, 10],
  [6, 8],
])('after %d reps with a minimum of 8, prefills %d', (reps, expected) => {
  expect(predictSet({ loggedSets: [{ kg: 57.5, reps }], minReps: 8 }).reps).toBe(expected);
});
