import { expect, test } from 'vitest';
import { createTypedMedication } from '../medications/index.ts';
import { describeScreeningFlags, listScreeningFlags } from './screening.ts';

test('a GLP-1 medication sets the flag although the question was answered with no', () => {
  const answers = { screeningFlags: [], medications: [createTypedMedication('Ozempic')] };

  expect(listScreeningFlags(answers)).toEqual(['glp1']);
});

test('a medication without a screened class sets no flag', () => {
  const answers = { screeningFlags: [], medications: [createTypedMedication('ibuprofen')] };

  expect(listScreeningFlags(answers)).toEqual([]);
});

test('describes several flags as one phrase', () => {
  expect(describeScreeningFlags(['pregnancy', 'injury', 'betaBlocker'])).toBe(
    'pregnancy, an injury and a beta blocker',
  );
});
