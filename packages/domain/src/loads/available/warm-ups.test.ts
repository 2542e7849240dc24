import { expect, test } from 'vitest';
import { suggestWarmUps } from './warm-ups.ts';

const BARBELL_LIMITS = { stepKg: 2.5, minLoadKg: 20, maxLoadKg: 500 };

test.each([
  [20, []],
  [30, [20]],
  [100, [35, 60, 80]],
])('warms up for %d kg with %j', (targetKg, expected) => {
  const warmUps = suggestWarmUps({ role: 'main', targetKg }, BARBELL_LIMITS);

  expect(warmUps.map((set) => set.kg)).toEqual(expected);
});

test('suggests no warm-up for an accessory', () => {
  expect(suggestWarmUps({ role: 'accessory', targetKg: 100 }, BARBELL_LIMITS)).toEqual([]);
});
