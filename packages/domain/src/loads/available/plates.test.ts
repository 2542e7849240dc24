import { expect, test } from 'vitest';
import { buildInventory } from '../../../../../test/support/load-context.ts';
import { POUND, toDisplayValue, toMetricValue } from '../../common/index.ts';
import { computeBarLoading } from './plates.ts';

test.each([
  [20, []],
  [60, [20]],
  [117.5, [20, 20, 5, 2.5, 1.25]],
  [61, null],
])('loads %d kg with the plates %j on each side', (loadKg, expected) => {
  expect(computeBarLoading(loadKg, 'metric')?.plateKgs).toEqual(expected);
});

test('loads a 45 lb bar with pound plates', () => {
  const loading = computeBarLoading(toMetricValue(185, POUND), 'imperial');

  expect(loading?.plateKgs?.map((plateKg) => toDisplayValue(plateKg, POUND))).toEqual([45, 25]);
});

test('has no loading for a load under the empty bar', () => {
  expect(computeBarLoading(15, 'metric')).toBeNull();
});

test('has no loading for text that is not a number', () => {
  expect(computeBarLoading(Number.NaN, 'metric')).toBeNull();
});

test.each([
  [{ barKg: 15 }, 55, [20]],
  [{ smallestPlateKg: 2.5 }, 22.5, null],
  [{ smallestPlateKg: 0.5 }, 23, [0.5, 0.5, 0.5]],
])('with the inventory %j, loads %d kg with %j', (overrides, loadKg, expected) => {
  expect(computeBarLoading(loadKg, 'metric', buildInventory(overrides))?.plateKgs).toEqual(
    expected,
  );
});
