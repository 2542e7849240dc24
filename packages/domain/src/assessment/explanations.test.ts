import { expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildScoredResult,
} from '../../../../test/support/records/assessment.ts';
import {
  describeDistribution,
  describePercentile,
  findProfessionalAdvice,
  listScoreNotes,
} from './explanations.ts';
import { formatTestValue } from './format.ts';
import { findNormSource, listNormCitations } from './norm-sources.ts';

test.each([
  [{ age: 18 }, 'men aged 18–29'],
  [{ age: 49, sex: 'female', variant: 'knees' }, 'women aged 40–49'],
  [{ age: 30, sex: 'unspecified', variant: 'knees' }, 'women aged 30–39'],
  [{ age: 85, sex: 'unspecified', testCode: 'gripStrength' }, 'adults aged 70 and over'],
] as const)('the comparison group of %j is "%s"', (overrides, expected) => {
  expect(describePercentile(buildScoredResult(overrides)).group).toBe(expected);
});

test('body composition is compared in neutral words', () => {
  expect(describePercentile(buildScoredResult({ testCode: 'bmi' })).comparison).toBe('Lower than');
});

test.each([
  [{ rawValue: 22 }, []],
  [{ rawValue: 38 }, ['Your value is outside the published range, so the score is less certain.']],
  [{ sex: 'unspecified' }, ['We used the table for the version of the test that you did.']],
  [
    { testCode: 'sitAndReach', rawValue: 2, sex: 'unspecified' },
    ['This is the average of your scores on the women’s and the men’s tables.'],
  ],
  [
    { testCode: 'bmi', rawValue: 20, age: 25 },
    ['From here, a lower value doesn’t raise the score.'],
  ],
  [{ testCode: 'restingHeartRate', rawValue: 52 }, ['This test scores 95 at most.']],
] as const)('the notes for %j are %j', (overrides, expected) => {
  expect(listScoreNotes(buildScoredResult(overrides))).toEqual(expected);
});

test('where lower is better, the distribution runs from high values to low', () => {
  const result = buildScoredResult({ testCode: 'restingHeartRate', rawValue: 62 });

  expect(describeDistribution(result, 'metric')).toEqual({
    zScore: expect.closeTo(0.84),
    worstLabel: 'Faster',
    typicalLabel: 'Typical: 71',
    bestLabel: 'Slower',
  });
});

test('a pulse under 40 gets advice although a beta blocker is why it has no score', () => {
  const result = buildAssessmentResult({
    testCode: 'restingHeartRate',
    rawValue: 36,
    score: null,
    unscoredReason: 'betaBlocker',
  });

  expect(findProfessionalAdvice(result)).toContain('talk to your doctor');
});

test.each([
  [59, 'Rodriguez-Castro and others, 2025'],
  [60, 'Senior Fitness Test norms, 1999'],
])('the chair stand’s source at age %d is %s', (age, expected) => {
  expect(findNormSource('chairStand30s', age)?.name).toBe(expected);
});

test.each([
  ['pushUp', 1, 'metric', '1 push-up'],
  ['gripStrength', 45, 'imperial', '99.2 lb'],
  ['sitAndReach', -5.08, 'imperial', '2 in short'],
  ['sitAndReach', 3.5, 'metric', '3.5 cm past toes'],
  ['sitAndReach', 0, 'metric', '0 cm'],
] as const)(
  'a %s of %d is formatted in %s units as "%s"',
  (testCode, rawValue, unitSystem, expected) => {
    expect(formatTestValue(testCode, rawValue, unitSystem)).toBe(expected);
  },
);

test('a study that several tests share is cited once', () => {
  expect(listNormCitations().filter((citation) => citation.startsWith('Rikli'))).toHaveLength(1);
});
