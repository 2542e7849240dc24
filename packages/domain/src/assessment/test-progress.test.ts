import { expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildMeasuredResult,
} from '../../../../test/support/records/assessment.ts';
import { describeTestProgress } from './change-descriptions.ts';
import type { TestCode } from './fitness-test.ts';
import type { AssessmentResult } from './schema.ts';
import { buildProgressChart, computeTestProgress } from './test-progress.ts';

/** Builds a result for each of `rawValues`, on consecutive days. */
function buildSeries(testCode: TestCode, rawValues: readonly number[]) {
  return rawValues.map((rawValue, index) =>
    buildAssessmentResult({ testCode, rawValue, takenOn: `2027-01-0${index + 1}` }),
  );
}

function computeLatestProgress(results: AssessmentResult[]) {
  return computeTestProgress(results.at(-1)!, results);
}

test.each([
  [
    'pushUp',
    [22],
    'Retest after 8 weeks. A real change is 5 push-ups or more, beyond the shaded band.',
  ],
  [
    'pushUp',
    [22, 15],
    '7 fewer push-ups than last time. A real change is 5 push-ups or more, beyond the shaded band.',
  ],
  [
    'restingHeartRate',
    [70, 68],
    '2 bpm slower than last time. A real change is 12 bpm or more, beyond the shaded band.',
  ],
  [
    'sitToStand1Min',
    [39, 39],
    'The same as last time. A real change is 8 stands or more, beyond the shaded band.',
  ],
  [
    'chairStand30s',
    [4, 8, 9],
    '1 more stand than last time. A real change is 3 stands or more, beyond the shaded band. Since January 2027 the change is real: 5 more stands.',
  ],
] as const)('%s values of %j read "%s"', (testCode, rawValues, expected) => {
  const progress = computeLatestProgress(buildSeries(testCode, rawValues));

  expect(describeTestProgress(progress, 'metric')).toBe(expected);
});

test('a change in a run is stated as a distance', () => {
  const runs = [2200, 2520].map((distanceM, index) =>
    buildMeasuredResult({
      testCode: 'vo2Max',
      variant: 'run',
      measurements: { distanceM },
      takenOn: `2027-01-0${index + 1}`,
    }),
  );

  expect(describeTestProgress(computeLatestProgress(runs), 'metric')).toBe(
    '320 m further than last time. A real change is 157 m or more, beyond the shaded band.',
  );
});

test('the chart shades the measurement error around the previous result', () => {
  const progress = computeLatestProgress(buildSeries('chairStand30s', [4, 8, 9]));

  expect(buildProgressChart(progress, 'metric').unchangedRange).toEqual({ min: 5, max: 11 });
});

test('the earliest highest count is the personal best, even without a real change', () => {
  const results = buildSeries('pushUp', [21, 22, 22]);

  expect(computeLatestProgress(results).personalBest).toBe(results[1]);
});

test.each([
  ['restingHeartRate', [70, 68]],
  ['waistToHeightRatio', [0.55, 0.5]],
] as const)('%s has no personal best', (testCode, rawValues) => {
  expect(computeLatestProgress(buildSeries(testCode, rawValues)).personalBest).toBeNull();
});

test('a result is not compared with another variant', () => {
  const onKnees = buildAssessmentResult({ variant: 'knees', takenOn: '2027-01-01' });
  const onToes = buildAssessmentResult({ variant: 'toes' });

  expect(computeTestProgress(onToes, [onKnees, onToes]).previous).toBeUndefined();
});
