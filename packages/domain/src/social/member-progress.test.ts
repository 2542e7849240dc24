import { expect, test } from 'vitest';
import type { TestCode } from '../assessment/index.ts';
import { getMemberTrend, getResultTrend } from './member-progress.ts';

function buildResult(
  baselineValue: number | null,
  rawValue: number,
  testCode: TestCode = 'squat60s',
) {
  const ids = { resultId: 'result', userId: 'member', displayName: 'kettle88' };
  const takenAt = '2027-01-07T09:00:00.000Z';
  return {
    ...ids,
    testCode,
    variant: null,
    baselineValue,
    rawValue,
    score: null,
    cameraVerified: false,
    takenAt,
  };
}

test.each([
  ['squat60s', null, 30, null],
  ['squat60s', 20, 30, 'improved'],
  ['squat60s', 30, 20, 'declined'],
  ['gripStrength', 40, 40.5, 'unchanged'],
  ['restingHeartRate', 80, 60, null],
  ['bmi', 24, 28, null],
] as const)(
  '%s from %s to %d has the trend %s',
  (testCode, baselineValue, rawValue, expectedTrend) => {
    expect(getResultTrend(buildResult(baselineValue, rawValue, testCode))).toBe(expectedTrend);
  },
);

test.each([
  { values: [40, 30], expectedTrend: 'improved' },
  { values: [40, 20], expectedTrend: 'mixed' },
  { values: [30, 20], expectedTrend: 'declined' },
  { values: [30], expectedTrend: 'unchanged' },
])('a member who went from 30 to $values is $expectedTrend', ({ values, expectedTrend }) => {
  expect(getMemberTrend(values.map((value) => buildResult(30, value)))).toBe(expectedTrend);
});
