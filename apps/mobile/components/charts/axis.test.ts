import { expect, test } from 'vitest';
import { computeAxis, listAxisLabels } from './axis.ts';

test.each([
  [0, 8765, ['0', '5k', '10k']],
  [41, 70, ['40', '50', '60', '70']],
  [34, 34, ['34', '35', '36']],
  [-12, 4, ['-20', '-10', '0', '10']],
])('the axis for values from %d to %d has the labels %j', (minValue, maxValue, expected) => {
  expect(listAxisLabels(computeAxis(minValue, maxValue))).toEqual(expected);
});
