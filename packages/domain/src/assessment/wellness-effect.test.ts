import { expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildDomainScores,
  buildScoredResult,
} from '../../../../test/support/records/assessment.ts';
import { computeWellnessEffect } from './wellness-effect.ts';

const NEXT_DAY = '2027-01-08';

test('the effect of a result excludes a birthday since the previous one', () => {
  const retest = buildAssessmentResult({ score: 90, takenOn: NEXT_DAY, age: 41 });

  expect(computeWellnessEffect(retest, buildDomainScores([60, 70, 80]))).toMatchObject({
    before: 35,
    after: 32,
  });
});

test.each([
  [{ rawValue: 17 }, { rawValue: 22 }, 'realChange'],
  [
    { testCode: 'restingHeartRate', rawValue: 70 },
    { testCode: 'restingHeartRate', rawValue: 68 },
    'noise',
  ],
  [
    { testCode: 'bmi', rawValue: 36 },
    { testCode: 'waistToHeightRatio', rawValue: 0.61 },
    'differentTest',
  ],
  [{ testCode: 'pushUp' }, { testCode: 'waistToHeightRatio', rawValue: 0.61 }, 'newDomain'],
  [
    { testCode: 'waistToHeightRatio', rawValue: 0.7 },
    { testCode: 'waistToHeightRatio', rawValue: 0.61 },
    'other',
  ],
] as const)('after %j, the effect of %j has the cause %s', (previous, current, expected) => {
  const result = buildScoredResult({ ...current, takenOn: NEXT_DAY });

  expect(computeWellnessEffect(result, [buildScoredResult(previous)]).cause).toBe(expected);
});
