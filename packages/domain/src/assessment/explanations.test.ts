import { expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildScoredResult,
  buildTestMember,
} from '../../../../test/support/records/assessment.ts';
import {
  describeDistribution,
  describePercentile,
  findPregnancyNote,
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

test.each([
  ['during', ['pregnancy'], false],
  ['after', [], true],
] as const)('%s a pregnancy, its scores name their comparison group', (_, flags, isPregnant) => {
  const note = findPregnancyNote(
    [buildAssessmentResult({ isPregnant })],
    buildTestMember({ flags: [...flags] }),
  );

  expect(note).toContain('women who are not pregnant');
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
  ['bmi', 68 / 1.65 ** 2, 'metric', '24.9 kg/m²'],
  ['bmi', 50.3 / 1.65 ** 2, 'metric', '18.4 kg/m²'],
  ['bmi', 23.98, 'metric', '24 kg/m²'],
  ['waistToHeightRatio', 82 / 165, 'metric', '0.49 × height'],
  ['waistToHeightRatio', 82.6 / 165, 'metric', '0.5 × height'],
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
