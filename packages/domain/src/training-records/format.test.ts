import { expect, test } from 'vitest';
import { POUND, toMetricValue } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import { formatLoad, formatSets } from './format.ts';

test.each([
  [24, 'metric', '24 kg'],
  [24, 'imperial', '52.9 lb'],
  [61.25, 'metric', '61.25 kg'],
  [toMetricValue(25, POUND), 'metric', '11.3 kg'],
  [toMetricValue(233, POUND), 'imperial', '233 lb'],
] as const)('formats %d kg in %s units as %s', (loadKg, units, expected) => {
  expect(formatLoad(loadKg, units)).toBe(expected);
});

test.each([
  ['backSquat', [8, 8, 8], 60, '3 × 8 · 60 kg'],
  ['backSquat', [8, 8, 6], 60, '8, 8, 6 · 60 kg'],
  ['plank', [30, 30], 0, '2 × 30 s'],
  ['briskWalk', [750], 0, '12 min 30 s'],
])('formats %s sets of %j at %d kg as %s', (code, repCounts, kg, expected) => {
  const sets = repCounts.map((reps) => ({ reps, kg }));

  expect(formatSets(getExercise(code), sets, 'metric')).toBe(expected);
});

test('formats unequal loads as a range', () => {
  const sets = [20, 40, 60].map((kg) => ({ reps: 8, kg }));

  expect(formatSets(getExercise('backSquat'), sets, 'metric')).toBe('3 × 8 · 20–60 kg');
});
