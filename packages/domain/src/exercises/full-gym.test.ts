import { expect, test } from 'vitest';
import { EQUIPMENT } from '../profile/index.ts';
import { hasFullGym, isMinimalFullGym } from './full-gym.ts';

const FREE_WEIGHT_GYM = [
  'barbell',
  'dumbbells',
  'kettlebell',
  'bench',
  'cable',
  'bands',
  'pullUpBar',
] as const;

test('a full gym does not require machines', () => {
  expect(hasFullGym(FREE_WEIGHT_GYM)).toBe(true);
});

test('machines do not make up for a missing barbell', () => {
  expect(hasFullGym(EQUIPMENT.filter((item) => item !== 'barbell'))).toBe(false);
});

test.each([
  [FREE_WEIGHT_GYM, true],
  [[...FREE_WEIGHT_GYM, 'dipBars'], false],
  [['dumbbells'], false],
] as const)('%j is a full gym with no other item: %s', (equipment, expected) => {
  expect(isMinimalFullGym(equipment)).toBe(expected);
});
