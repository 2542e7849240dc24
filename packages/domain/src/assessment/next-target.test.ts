import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildMeasuredResult,
  buildScoredResult,
} from '../../../../test/support/records/assessment.ts';
import { UNIT_SYSTEMS } from '../common/index.ts';
import { getFitnessTest } from './catalog/index.ts';
import { describeScoreTarget, findScoreTarget } from './next-target.ts';
import { NORM_TABLES } from './norms.ts';
import { computePercentile } from './percentile.ts';

/** A result that has a target, anywhere in the plausible range of any table. */
const targetCases = fc
  .tuple(
    fc.constantFrom(...NORM_TABLES),
    fc.integer({ min: 0, max: 997 }),
    fc.constantFrom(...UNIT_SYSTEMS),
  )
  .map(([{ testCode, sex, minAge: age }, position, unitSystem]) => {
    const { plausibleRange, displayUnits, higherIsBetter } = getFitnessTest(testCode);
    const { min, max, isInteger } = plausibleRange;
    const exactValue = min + ((max - min) * position) / 997;
    const input = {
      testCode,
      sex,
      age,
      variant: null,
      rawValue: isInteger ? Math.round(exactValue) : exactValue,
    };
    if (computePercentile(input) === null) return null;

    const result = buildScoredResult(input);
    const target = findScoreTarget(result, unitSystem);
    const { metricFactor, decimalCount } = displayUnits[unitSystem];
    const computeScoreAfter = (gain: number, startValue = result.rawValue) =>
      computePercentile({ ...input, rawValue: startValue + (higherIsBetter ? gain : -gain) });
    return target && { target, computeScoreAfter, step: metricFactor / 10 ** decimalCount };
  })
  .filter((targetCase) => targetCase !== null);

test('improving by the stated difference reaches the target score', async () => {
  const property = fc.property(targetCases, ({ target, computeScoreAfter }) => {
    expect(computeScoreAfter(target.rawDifference)).toBeGreaterThanOrEqual(target.score);
  });
  await fc.assert(property, { numRuns: 1000 });
});

test('one display step short of the target value misses the target score', async () => {
  const property = fc.property(targetCases, ({ target, computeScoreAfter, step }) => {
    expect(computeScoreAfter(-step, target.rawValue)).toBeLessThan(target.score);
  });
  await fc.assert(property, { numRuns: 1000 });
});

test('a BMI target is never below 21.7', async () => {
  const property = fc.property(
    fc.integer({ min: 185, max: 400 }),
    fc.integer({ min: 18, max: 90 }),
    (tenths, age) => {
      const result = buildScoredResult({
        testCode: 'bmi',
        rawValue: tenths / 10,
        age,
        sex: 'female',
      });

      expect(findScoreTarget(result, 'metric')?.rawValue ?? Infinity).toBeGreaterThanOrEqual(21.7);
    },
  );
  await fc.assert(property, { numRuns: 500 });
});

test.each([
  ['pushUp', 22, '3 more push-ups reach 80'],
  ['pushUp', 24, '1 more push-up reaches 80'],
  ['pushUp', 60, 'You’re in the top band for this test'],
  ['restingHeartRate', 68, '3 bpm slower reaches 70'],
  ['sitAndReach', -4, '0.9 cm further reaches 50'],
  ['waistToHeightRatio', 0.49, 'You’re in the healthy range'],
  ['bmi', 24.9, 'You’re in the healthy range'],
] as const)('a %s of %d reads "%s"', (testCode, rawValue, expected) => {
  expect(describeScoreTarget(buildScoredResult({ testCode, rawValue }), 'metric')).toBe(expected);
});

test('a full one-leg stand has no target although it scores 73', () => {
  const result = buildScoredResult({ testCode: 'singleLegStanceEyesOpen', rawValue: 45, age: 65 });

  expect(findScoreTarget(result, 'metric')).toBeNull();
});

test.each([
  ['metric', 'A waist of 100.8 cm would reach 60'],
  ['imperial', 'A waist of 39.6 in would reach 60'],
] as const)('a waist target is stated as a %s measurement', (unitSystem, expected) => {
  const result = buildScoredResult({
    testCode: 'waistToHeightRatio',
    rawValue: 104 / 180,
    measurements: { waistCm: 104 },
  });

  expect(describeScoreTarget(result, unitSystem)).toBe(expected);
});

test.each([
  ['vo2Max', 'run', { distanceM: 2400 }, '65 m further reaches 80'],
  ['vo2Max', 'run5Km', { minutes: 27, seconds: 30 }, '20 s faster reaches 50'],
  ['vo2Max', 'walk', { minutes: 16, beatCount: 33, weightKg: 80 }, '50 s faster reaches 70'],
  [
    'benchPressRatio',
    null,
    { liftedKg: 50, repCount: 5, weightKg: 80 },
    '2.8 kg more on the bar reaches 60',
  ],
] as const)(
  'the target of %s, %s, from %j reads "%s"',
  (testCode, variant, measurements, expected) => {
    expect(
      describeScoreTarget(buildMeasuredResult({ testCode, variant, measurements }), 'metric'),
    ).toBe(expected);
  },
);

test('a raised waist ratio that outscores its peers is not called the top band', () => {
  const result = buildScoredResult({ testCode: 'waistToHeightRatio', rawValue: 0.505, age: 74 });

  expect(describeScoreTarget(result, 'metric')).toBe('The healthy range is under 0.5');
});
