import { expect, test } from 'vitest';
import { CENTIMETER, INCH } from '../common/index.ts';
import { computeScanChange, formatScanValue } from './history.ts';

test('keeps a trailing zero', () => {
  expect(formatScanValue(86.36, INCH)).toBe('34.0');
});

test('computes a change that agrees with the displayed values', () => {
  expect(computeScanChange(84.04, 84.06, CENTIMETER)).toBe(0.1);
});
