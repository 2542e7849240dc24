import { expect, test } from 'vitest';
import { parseNumberInput, validateNumber } from './number-input.ts';
import { createUnit, KILOGRAM, POUND } from './units.ts';

const WEIGHT_RANGE = { min: 30, max: 300 };

test.each([
  ['62.5', 62.5],
  ['65,5', 65.5],
  ['33,', 33],
  [',5', 0.5],
  [' 80 KG ', 80],
  ['62,500', 62.5],
  ['−4', -4],
  ['８０', 80],
  ['٦٢٫٥', 62.5],
])('parses %j as %d kg', (text, expected) => {
  expect(parseNumberInput(text, WEIGHT_RANGE, KILOGRAM)).toBe(expected);
});

test.each(['1,200', '1.200', '1 200'])('parses %j as 1200 where the range allows it', (text) => {
  expect(parseNumberInput(text, { min: 0, max: 5000 }, createUnit('kcal'))).toBe(1200);
});

test.each(['1.2,5', '1e3', '0x10', 'kg', '80 lb', '6 2'])('parses %j as NaN', (text) => {
  expect(parseNumberInput(text, WEIGHT_RANGE, KILOGRAM)).toBeNaN();
});

test('parses blank text as null', () => {
  expect(parseNumberInput('  ', WEIGHT_RANGE, KILOGRAM)).toBeNull();
});

test.each([935, null, Number.NaN])('the message for %d names the accepted range', (value) => {
  expect(validateNumber(value, WEIGHT_RANGE, KILOGRAM)).toBe('Enter 30 to 300 kg');
});

test('the message gives the range in the display unit', () => {
  expect(validateNumber(1, WEIGHT_RANGE, POUND)).toBe('Enter 67 to 661 lb');
});

test('rejects a fraction in an integer range', () => {
  const range = { min: 1, max: 10, isInteger: true };

  expect(validateNumber(8.5, range, createUnit('reps'))).toBe('Enter a whole number');
});
