import { expect, test } from 'vitest';
import { buildAssessmentResult } from '../../../../test/support/records/assessment.ts';
import type { TestCode } from './fitness-test.ts';
import { computeTestProgress } from './test-progress.ts';

/** Builds a result for each of `rawValues`, on consecutive days. */
function buildSeries(testCode: TestCode, rawValues: readonly number[]) {
  return rawValues.map((rawValue, index) =>
    buildAssessmentResult({ testCode, rawValue, takenOn: `2027-01-0${index + 1}` }),
  );
}

test.each([
  ['pushUp', [30, 17, 22], { amount: 5, isImprovement: true }],
  ['pushUp', [22, 20], { amount: -2, isImprovement: false }],
  ['restingHeartRate', [70, 64], { amount: -6, isImprovement: true }],
  ['bmi', [24.3, 23.1], { amount: -1.2, isImprovement: false }],
] as const)('the change in %s after %j is %j', (testCode, rawValues, expected) => {
  const results = buildSeries(testCode, rawValues);

  expect(computeTestProgress(results.at(-1)!, results, 'metric').change).toMatchObject(expected);
});

test.each([
  ['pushUp', [17, 22, 22]],
  ['restingHeartRate', [70, 60, 64]],
] as const)('the personal best in %s of %j is the second result', (testCode, rawValues) => {
  const results = buildSeries(testCode, rawValues);

  expect(computeTestProgress(results[2]!, results, 'metric').personalBest).toBe(results[1]);
});

test('body composition has no personal best', () => {
  const results = buildSeries('bmi', [26, 24]);

  expect(computeTestProgress(results[1]!, results, 'metric').personalBest).toBeNull();
});

test('a result is not compared with another variant', () => {
  const onKnees = buildAssessmentResult({ variant: 'knees', takenOn: '2027-01-01' });
  const onToes = buildAssessmentResult({ variant: 'toes' });

  expect(computeTestProgress(onToes, [onKnees, onToes], 'metric').change).toBeNull();
});
