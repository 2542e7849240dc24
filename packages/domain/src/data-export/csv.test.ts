import { expect, test } from 'vitest';
import { formatCsv } from './csv.ts';

function formatCell(value: unknown) {
  return formatCsv([{ value }], ['value']).split('\r\n')[1];
}

test.each(['=1+1', '+SUM(A1)', '-2+3', '@name'])(
  'the text %s is not written as a formula',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  },
);

test('a negative number stays a number', () => {
  expect(formatCell(-4.5)).toBe('-4.5');
});

test('text with a comma and quotes is one cell', () => {
  expect(formatCell('Fish, "large"')).toBe('"Fish, ""large"""');
});

test('a table without rows has its header', () => {
  expect(formatCsv<{ date: string; kcal: number }>([], ['date', 'kcal'])).toBe('\ufeffdate,kcal');
});
