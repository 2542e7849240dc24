import { expect, test } from 'vitest';
import { buildAssessmentResult } from '../../../../test/support/records/assessment.ts';
import { classifyResultChange, compareResults, countRealPoints } from './real-change.ts';

test.each([
  ['pushUp', 20, 24, 'unchanged'],
  ['pushUp', 20, 25, 'improved'],
  ['pushUp', 20, 15, 'declined'],
  ['restingHeartRate', 70, 68, 'unchanged'],
  ['restingHeartRate', 70, 58, 'improved'],
  ['restingHeartRate', 70, 82, 'declined'],
  ['sitAndReach', -6, -2, 'improved'],
  ['singleLegStanceEyesClosed', 2, 6, 'unchanged'],
  ['singleLegStanceEyesClosed', 12, 23, 'unchanged'],
  ['singleLegStanceEyesClosed', 12, 24, 'improved'],
  ['singleLegStanceEyesClosed', 12, 6, 'declined'],
  ['sitToStand1Min', 10, 13, 'unchanged'],
  ['sitToStand1Min', 40, 47, 'unchanged'],
  ['sitToStand1Min', 40, 48, 'improved'],
  ['waistToHeightRatio', 0.575, 0.55, 'improved'],
  ['bmi', 30, 29.6, 'unchanged'],
  ['bmi', 30, 29.55, 'improved'],
  ['bmi', 19, 17.5, 'declined'],
  ['bmi', 17.5, 19, 'improved'],
] as const)('%s from %d to %d is %s', (testCode, previousValue, currentValue, expected) => {
  expect(classifyResultChange({ testCode, previousValue, currentValue })).toBe(expected);
});

test.each([
  [{ testCode: 'pushUp' }, { testCode: 'gripStrength' }, 'differentTest'],
  [{ testCode: 'waistToHeightRatio' }, { isFromScan: true }, 'differentTest'],
  [{ testCode: 'bmi', rawValue: 22 }, { rawValue: 19 }, 'changed'],
  [
    { testCode: 'bmi', rawValue: 24 },
    { rawValue: 29, score: null, unscoredReason: 'pregnancy' },
    'changed',
  ],
] as const)('a result with %j, repeated with %j, compares as %s', (previous, changes, expected) => {
  const current = buildAssessmentResult({ ...previous, ...changes });

  expect(compareResults(buildAssessmentResult(previous), current)).toBe(expected);
});

test('a decline that a new age band scores higher gains no points', () => {
  const previous = buildAssessmentResult({ rawValue: 22, score: 40 });

  expect(countRealPoints(previous, buildAssessmentResult({ rawValue: 17, score: 45 }))).toBe(0);
});
