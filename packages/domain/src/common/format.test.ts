import { expect, test } from 'vitest';
import {
  formatNumber,
  formatQuantity,
  formatRelativeDate,
  formatTimer,
  preventUnitBreaks,
} from './format.ts';
import { KILOGRAM, POUND, toMetricValue } from './units.ts';

test.each([
  [3290, 0, '3,290'],
  [1234567.891, 1, '1,234,567.9'],
  [60, 1, '60'],
  [-0.01, 1, '0'],
])('formats %d with at most %i decimals as %s', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test('a weight entered in pounds is displayed unchanged after conversion to kilograms', () => {
  expect(formatQuantity(toMetricValue(233, POUND), POUND)).toBe('233 lb');
});

test('a converted weight is displayed with one decimal', () => {
  expect(formatQuantity(toMetricValue(25, POUND), KILOGRAM)).toBe('11.3 kg');
});

test.each([
  [84, '1:24'],
  [3725, '1:02:05'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2026-12-10', '10 Dec'],
  ['2026-01-07', '7 Jan 2026'],
])('on 7 January 2027 the date %s is formatted as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-07')).toBe(expected);
});

test('preventUnitBreaks joins a number to its unit symbol, and not to a word', () => {
  expect(preventUnitBreaks('5 sets, weighing 80 kg')).toBe('5 sets, weighing 80\u00A0kg');
});
