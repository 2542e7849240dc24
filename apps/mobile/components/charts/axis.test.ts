import { expect, test } from 'vitest';
import { computeAxis, computeTrendAxis, listAxisLabels } from './axis.ts';

test.each([
  [0, 8765, ['0', '5k', '10k']],
  [41, 70, ['40', '50', '60', '70']],
  [34, 34, ['34', '35', '36']],
  [-12, 4, ['-20', '-10', '0', '10']],
])('the axis for values from %d to %d has the labels %j', (minValue, maxValue, expected) => {
  expect(listAxisLabels(computeAxis(minValue, maxValue))).toEqual(expected);
});

test.each([
  [[95], ['70', '80', '90', '100']],
  [
    [73, 74],
    ['50', '60', '70', '80'],
  ],
  [[1], ['0', '10', '20']],
])('a trend axis of %j with a minimum span of 20 has the labels %j', (values, expected) => {
  expect(listAxisLabels(computeTrendAxis(values, 20))).toEqual(expected);
});
