import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildDomainScores,
} from '../../../../test/support/records/assessment.ts';
import { sumValues } from '../common/index.ts';
import type { FitnessDomain } from './fitness-test.ts';
import { appendCurrentWellnessAge, listDailyWellnessAges, sampleHistory } from './history.ts';
import {
  computeWellnessAge,
  deriveWellnessAge,
  listWellnessAges,
  listWellnessContributions,
} from './wellness-age.ts';
import { describeWellnessDifference, formatWellnessAge } from './wellness-format.ts';

const NEXT_DAY = '2027-01-08';

describe('formula', () => {
  test.each([
    [40, [60, 70, 80], 34],
    [40, [50, 50, 50, 50], 40],
    [40, [0, 0, 0], 55],
    [20, [100, 100, 100], 5],
    [40, [60, 70], null],
  ])('age %d with the scores %j gives %s', (chronologicalAge, domainScores, expected) => {
    expect(computeWellnessAge({ chronologicalAge, domainScores })).toBe(expected);
  });

  test('a later result replaces the score of its domain', () => {
    const retest = buildAssessmentResult({ score: 90, takenOn: NEXT_DAY });

    expect(deriveWellnessAge([retest, ...buildDomainScores([60, 70, 80])], 40)).toBe(31);
  });

  test('a later unscored result leaves the score of its domain', () => {
    const retest = buildAssessmentResult({ score: null, takenOn: NEXT_DAY });

    expect(deriveWellnessAge([retest, ...buildDomainScores([60, 70, 80])], 40)).toBe(34);
  });

  test('the displayed contributions sum to the displayed wellness age', async () => {
    const scoreLists = fc.array(fc.integer({ min: 1, max: 99 }), { minLength: 3, maxLength: 6 });
    const property = fc.property(scoreLists, fc.integer({ min: 33, max: 99 }), (scores, age) => {
      const results = buildDomainScores(scores);
      const totalYears = sumValues(listWellnessContributions(results), ({ years }) => years);

      expect((age + totalYears).toFixed(1)).toBe(
        formatWellnessAge(deriveWellnessAge(results, age)!),
      );
    });
    await fc.assert(property, { numRuns: 1000 });
  });
});

describe('history', () => {
  const results = buildDomainScores([60, 70, 80]);
  const retest = buildAssessmentResult({ score: 90, takenOn: NEXT_DAY, age: 41 });

  test('there is an estimate for each result from the third domain on, at the age of that day', () => {
    expect(listWellnessAges('user', [retest, ...results])).toMatchObject([
      { userId: 'user', value: 34, chronologicalAge: 40, computedAt: '2027-01-07T08:00:00.000Z' },
      { userId: 'user', value: 32, chronologicalAge: 41, computedAt: '2027-01-08T08:00:00.000Z' },
    ]);
  });

  test('an estimate lists the results that it was computed from', () => {
    const { inputIds } = listWellnessAges('user', [retest, ...results]).at(-1)!;

    expect(new Set(inputIds)).toEqual(new Set([retest.id, results[1]!.id, results[2]!.id]));
  });

  test('after a birthday the chart ends at the current estimate', () => {
    const history = listDailyWellnessAges(listWellnessAges('user', results));

    expect(appendCurrentWellnessAge(history, deriveWellnessAge(results, 41)!, NEXT_DAY)).toEqual([
      { date: '2027-01-07', value: 34 },
      { date: NEXT_DAY, value: 35 },
    ]);
  });

  test('a result in an unknown domain adds no estimate', () => {
    const unknown = { ...retest, domain: 'power' as FitnessDomain };

    expect(listWellnessAges('user', [unknown, ...results])).toHaveLength(1);
  });

  test('a chart has the last estimate of each day', () => {
    const estimates = listWellnessAges('user', buildDomainScores([60, 70, 80, 30]));

    expect(listDailyWellnessAges(estimates)).toEqual([{ date: '2027-01-07', value: 37 }]);
  });

  test('a long history is sampled to 24 points, from the first to the last', () => {
    const history = Array.from({ length: 260 }, (_, value) => ({ date: NEXT_DAY, value }));
    const values = sampleHistory(history).map((point) => point.value);

    expect([values.length, values[0], values.at(-1)]).toEqual([24, 0, 259]);
  });
});

describe('wording', () => {
  test.each([
    [34, '34.0'],
    [33.95, '34.0'],
    [18, '18.0'],
    [17.9, '18 or younger'],
  ])('%d is displayed as "%s"', (wellnessAge, expected) => {
    expect(formatWellnessAge(wellnessAge)).toBe(expected);
  });

  test.each([
    [34, 40, '6.0 years younger'],
    [41, 40, '1.0 year older'],
    [40.04, 40, 'The same'],
    [12, 20, 'Younger'],
  ])('%d compared with %d reads "%s"', (wellnessAge, referenceAge, expected) => {
    expect(describeWellnessDifference(wellnessAge, referenceAge).text).toBe(expected);
  });
});
