import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { computeAge } from '../common/index.ts';
import { SEXES } from '../profile/index.ts';
import { getFitnessTest } from './catalog/index.ts';
import { NORM_TABLES } from './norms.ts';
import { computePercentile, type PercentileInput } from './percentile.ts';

function computeScore(overrides: Partial<PercentileInput>) {
  return computePercentile({
    testCode: 'pushUp',
    rawValue: 22,
    sex: 'male',
    age: 35,
    ...overrides,
  });
}

const TABLE_POINTS = NORM_TABLES.flatMap(({ testCode, sex, minAge, points }) =>
  points.map(([percentile, rawValue]) => ({ testCode, sex, age: minAge, rawValue, percentile })),
);

describe('norm tables', () => {
  test('there are tables for 17 tests', () => {
    expect(new Set(NORM_TABLES.map((table) => table.testCode)).size).toBe(17);
  });

  test.each([0, 1])(
    'coordinate %d of the points is strictly increasing in every table',
    (index) => {
      for (const { points } of NORM_TABLES) {
        const coordinates = points.map((point) => point[index]!);

        expect(coordinates).toEqual([...new Set(coordinates)].sort((left, right) => left - right));
      }
    },
  );

  test('where higher is better, every point scores its percentile', () => {
    const points = TABLE_POINTS.filter((point) => getFitnessTest(point.testCode).higherIsBetter);

    expect(points.map(computePercentile)).toEqual(
      points.map((point) => Math.round(point.percentile)),
    );
  });

  test.each([
    ['restingHeartRate', 40, 100],
    ['waistToHeightRatio', 0.45, 1.2],
    ['bmi', 21.7, 90],
  ])('every %s point from %d to %d scores 100 minus its percentile, up to 95', (code, min, max) => {
    const points = TABLE_POINTS.filter(
      ({ testCode, rawValue }) => testCode === code && rawValue >= min && rawValue <= max,
    );

    expect(points.map(computePercentile)).toEqual(
      points.map((point) => Math.min(95, Math.round(100 - point.percentile))),
    );
  });
});

describe('interpolation', () => {
  test.each([
    [22, 60],
    [26, 70],
    [23, 63],
  ])('%d push-ups score %d, linearly between the points', (rawValue, expected) => {
    expect(computeScore({ rawValue })).toBe(expected);
  });

  test.each([
    [38, 92],
    [6, 6],
    [0, 1],
    [150, 99],
  ])('%d push-ups score %d, on the tail in z-score space', (rawValue, expected) => {
    expect(computeScore({ rawValue })).toBe(expected);
  });

  test('a better value never scores lower', async () => {
    const fraction = fc.integer({ min: 0, max: 2000 }).map((step) => step / 2000);
    const property = fc.property(
      fc.constantFrom(...NORM_TABLES),
      fc.constantFrom(...SEXES),
      fc.array(fraction, { minLength: 40, maxLength: 40 }),
      ({ testCode, minAge }, sex, fractions) => {
        const { plausibleRange, higherIsBetter } = getFitnessTest(testCode);
        const { min, max } = plausibleRange;
        const scores = fractions
          .map((value) => min + value * (max - min))
          .sort((left, right) => (higherIsBetter ? left - right : right - left))
          .flatMap((rawValue) => computePercentile({ testCode, rawValue, sex, age: minAge }) ?? []);

        expect(scores).toEqual([...scores].sort((left, right) => left - right));
      },
    );
    await fc.assert(property, { numRuns: 1000 });
  });

  test('a raw value that is not finite is rejected', () => {
    expect(() => computeScore({ rawValue: Number.NaN })).toThrow(
      'rawValue must be finite, got NaN',
    );
  });
});

describe('limits', () => {
  test.each([
    ['singleLegStanceEyesOpen', 44.9, 47],
    ['singleLegStanceEyesOpen', 45, 73],
    ['singleLegStanceEyesOpen', 90, 73],
    ['restingHeartRate', 39, null],
    ['restingHeartRate', 40, 95],
    ['restingHeartRate', 100, 2],
    ['restingHeartRate', 101, null],
    ['bmi', 18.4, null],
    ['waistToHeightRatio', 0.39, null],
  ] as const)('at 65, a %s of %d scores %s', (testCode, rawValue, expected) => {
    expect(computeScore({ testCode, rawValue, age: 65 })).toBe(expected);
  });

  test.each([18.5, 20, 21.7])('a BMI of %d is scored as 21.7', (rawValue) => {
    expect(computeScore({ testCode: 'bmi', rawValue, age: 25 })).toBe(80);
  });

  test.each([
    ['pushUp', 70],
    ['pushUp', 17],
    ['armCurl', 59],
    ['squat60s', 35],
  ] as const)('%s has no table and no score at age %d', (testCode, age) => {
    expect(computeScore({ testCode, age })).toBeNull();
  });
});

describe('comparison group', () => {
  test.each([
    ['1997-01-08', 40],
    ['1997-01-07', 60],
    ['1987-01-08', 60],
    ['1987-01-07', 73],
    ['1957-01-08', 88],
    ['1957-01-07', null],
  ])('on 2027-01-07, 22 push-ups by a man born on %s score %s', (birthDate, expected) => {
    expect(computeScore({ age: computeAge(birthDate, '2027-01-07') })).toBe(expected);
  });

  test.each([
    ['male', 70],
    ['female', 44],
    ['unspecified', 57],
  ] as const)('a reach of 2.2 cm at 45 scores by sex %s as %d', (sex, expected) => {
    expect(computeScore({ testCode: 'sitAndReach', rawValue: 2.2, age: 45, sex })).toBe(expected);
  });

  test.each([
    ['toes', 60],
    ['knees', 66],
  ] as const)(
    'with sex unspecified, push-ups on the %s use the table of that variant',
    (variant, expected) => {
      expect(computeScore({ sex: 'unspecified', variant })).toBe(expected);
    },
  );

  test('a variant that was not measured on the sex has no score', () => {
    expect(computeScore({ sex: 'male', variant: 'knees' })).toBeNull();
  });
});
