import { describe, expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildCheckUp,
} from '../../../../test/support/records/assessment.ts';
import {
  buildCheckUpReport,
  describeWellnessProgress,
  listCheckUpSummaries,
} from './check-up-report.ts';
import type { AssessmentResult } from './schema.ts';

const PREVIOUS_DATE = '2026-11-12';
const DATE = '2027-01-07';
const PREVIOUS_RESULTS = [
  buildAssessmentResult({ rawValue: 15, score: 50, takenOn: PREVIOUS_DATE }),
  buildAssessmentResult({
    testCode: 'restingHeartRate',
    rawValue: 70,
    score: 50,
    takenOn: PREVIOUS_DATE,
  }),
  buildAssessmentResult({
    testCode: 'sitAndReach',
    rawValue: 0,
    score: 50,
    takenOn: PREVIOUS_DATE,
  }),
];
const MORE_PUSH_UPS = buildAssessmentResult({ rawValue: 22, score: 70 });
const SIMILAR_PULSE = buildAssessmentResult({
  testCode: 'restingHeartRate',
  rawValue: 68,
  score: 57,
});

function buildReport(results: AssessmentResult[]) {
  const allResults = [...PREVIOUS_RESULTS, ...results];
  const [previous, summary] = listCheckUpSummaries(
    [buildCheckUp(DATE), buildCheckUp(PREVIOUS_DATE)],
    allResults,
  );
  return buildCheckUpReport(summary!, previous, allResults);
}

describe('history', () => {
  test('a check-up without a result has no report', () => {
    expect(listCheckUpSummaries([buildCheckUp(DATE)], PREVIOUS_RESULTS)).toEqual([]);
  });

  test.each([
    ['ended', buildCheckUp(PREVIOUS_DATE)],
    ['expired', buildCheckUp(PREVIOUS_DATE, { endedAt: null })],
  ])('a check-up that has %s keeps its own results', (_, record) => {
    const [summary] = listCheckUpSummaries([record], [...PREVIOUS_RESULTS, MORE_PUSH_UPS]);

    expect(summary?.results).toEqual(PREVIOUS_RESULTS);
  });

  test('a later result does not change the wellness age of a report', () => {
    const laterResult = buildAssessmentResult({ score: 99, takenOn: '2027-02-01' });

    expect(buildReport([MORE_PUSH_UPS, laterResult]).wellnessAge).toBe(38);
  });
});

describe('changes', () => {
  test('each domain is compared with the previous check-up', () => {
    const { changes } = buildReport([
      MORE_PUSH_UPS,
      SIMILAR_PULSE,
      buildAssessmentResult({ testCode: 'kneeToWall' }),
      buildAssessmentResult({ testCode: 'bmi' }),
    ]);

    expect(changes.map(({ comparison }) => comparison)).toEqual([
      'improved',
      'unchanged',
      'differentTest',
      'first',
    ]);
  });

  test('a baseline that is over a year old is named with its year', () => {
    const report = buildReport([MORE_PUSH_UPS]);
    const baseline = { ...report.baseline!, date: '2025-11-12' };

    expect(describeWellnessProgress({ ...report, baseline })?.detail).toBe(
      'than on 12 November 2025',
    );
  });

  test('a retest between two check-ups is not the baseline', () => {
    const retest = buildAssessmentResult({ rawValue: 21, takenOn: '2026-12-20' });

    expect(buildReport([retest, MORE_PUSH_UPS]).changes[0]?.previous?.rawValue).toBe(15);
  });

  test.each([
    ['2.0 years younger than on 12 November', [MORE_PUSH_UPS]],
    ['2.0 years younger from real changes since 12 November', [MORE_PUSH_UPS, SIMILAR_PULSE]],
    ['About the same fitness as on 12 November', [SIMILAR_PULSE]],
    [
      '3.0 years younger than age 40',
      [buildAssessmentResult({ testCode: 'kneeToWall', score: 80 })],
    ],
  ])('the wellness age reads "%s"', (expected, results) => {
    const progress = describeWellnessProgress(buildReport(results));

    expect(`${progress?.text} ${progress?.detail}`).toBe(expected);
  });
});
