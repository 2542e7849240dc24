import { expect, test } from 'vitest';
import { convertStonesToKg, formatBodyWeight, validateBodyWeight } from './units.ts';

const STONES = { units: 'metric', weighsInStones: true } as const;

test.each([
  [77.9, '12 st 3.7 lb'],
  [76.19, '12 st 0 lb'],
])('formats %d kg as %s', (weightKg, expected) => {
  expect(formatBodyWeight(weightKg, STONES)).toBe(expected);
});

test.each([
  [12, 7, 79.38],
  [12, null, 76.2],
  [null, 175, 79.38],
])('converts %s st %s lb to %d kg', (stones, pounds, expectedKg) => {
  expect(convertStonesToKg({ stones, pounds })).toBeCloseTo(expectedKg);
});

test.each([
  [12.7, null],
  [12, 70],
  [80, null],
])('rejects %s st %s lb', (stones, pounds) => {
  expect(validateBodyWeight(convertStonesToKg({ stones, pounds }), STONES)).toBe(
    'Enter whole stones from 5 to 47, then pounds under 14',
  );
});
