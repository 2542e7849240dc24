import { expect, test } from 'vitest';
import { buildTestMember } from '../../../../../test/support/records/assessment.ts';
import { selectTestProtocols } from '../availability.ts';
import type { TestCode, TestVariant } from '../fitness-test.ts';
import { formatTestName, formatTestValue } from '../format.ts';
import { getFitnessTest } from './index.ts';

const UNKNOWN_CODE = 'sidePlank60s' as TestCode;
const UNKNOWN_VARIANT = 'wideGrip' as TestVariant;

test.each([
  [UNKNOWN_CODE, null, 'Side plank 60s'],
  ['pushUp', UNKNOWN_VARIANT, 'Push-ups, wide grip'],
] as const)('test %s with variant %s is named "%s"', (testCode, variant, expected) => {
  expect(formatTestName(testCode, variant)).toBe(expected);
});

test('the value of an unknown test is a plain number', () => {
  expect(formatTestValue(UNKNOWN_CODE, 41.5, 'imperial')).toBe('41.5');
});

test.each([
  [UNKNOWN_CODE, null],
  ['pushUp', UNKNOWN_VARIANT],
] as const)('test %s with variant %s is not offered', (testCode, variant) => {
  expect(selectTestProtocols(getFitnessTest(testCode), buildTestMember(), variant)).toMatchObject({
    protocols: [],
    exclusion: 'Update Fettle to take this test.',
  });
});
