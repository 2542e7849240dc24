import { expect, test } from 'vitest';
import { buildTestMember } from '../../../../test/support/records/assessment.ts';
import { getFitnessTest, getTestProtocol } from './catalog/index.ts';
import { evaluateTestEntry, type TestEntry, type TestEntryContext } from './entry.ts';
import type { TestCode } from './fitness-test.ts';
import { estimateWalkVo2Max } from './vo2-max.ts';

function evaluateEntry(
  testCode: TestCode,
  entry: TestEntry,
  overrides: Partial<TestEntryContext> = {},
) {
  const fitnessTest = getFitnessTest(testCode);
  return evaluateTestEntry(entry, {
    test: fitnessTest,
    protocol: fitnessTest.protocols[0],
    subject: buildTestMember(),
    unitSystem: 'metric',
    ...overrides,
  });
}

test.each([
  ['pushUp', { count: 0 }, 0],
  ['gripStrength', { left: 40, right: 45 }, 42.5],
  ['restingHeartRate', { beatCount: 31 }, 62],
  ['restingHeartRate', { heartRateBpm: 62, beatCount: null }, 62],
  ['benchPressRatio', { liftedKg: 75, repCount: 6, weightKg: 80 }, 1.125],
  ['benchPressRatio', { liftedKg: 80, repCount: 1, weightKg: 80 }, 1],
  ['sitAndReach', { reachCm: 5, reachSign: 1 }, 5],
  ['sitAndReach', { reachCm: 5, reachSign: -1 }, -5],
  ['sitAndReach', { reachCm: -5, reachSign: -1 }, -5],
  ['sitAndReach', { reachCm: -5 }, -5],
  ['sitAndReach', { reachCm: 0, reachSign: -1 }, 0],
  ['singleLegStanceEyesClosed', { attempt1: 8, attempt2: 12.5, attempt3: null }, 12.5],
  ['functionalReach', { attempt1: 30, attempt2: null, attempt3: 35 }, 32.5],
  ['waistToHeightRatio', { waistCm: 72 }, 0.4],
  ['bmi', { weightKg: 59.94 }, 18.5],
] as const)('%s derives its raw value from %j as %d', (testCode, entry, expected) => {
  expect(evaluateEntry(testCode, entry).outcome?.rawValue).toBe(expected);
});

test.each([
  ['pushUp', { count: null }, { count: 'Enter 0 to 150 push-ups' }],
  ['pushUp', { count: 2.5 }, { count: 'Enter a whole number' }],
  ['restingHeartRate', {}, { heartRateBpm: 'Fill in just one of these' }],
  [
    'restingHeartRate',
    { heartRateBpm: 62, beatCount: 35 },
    { heartRateBpm: 'Fill in just one of these' },
  ],
  ['gripStrength', { left: 40 }, { right: 'Enter 2 to 100 kg' }],
  ['sitAndReach', { reachCm: 5 }, { reachSign: 'Choose one' }],
  ['functionalReach', { attempt1: 30, attempt2: Number.NaN }, { attempt2: 'Enter 0 to 70 cm' }],
  [
    'bmi',
    { weightKg: 32 },
    { weightKg: 'That works out at 9.9 kg/m². We accept 12 kg/m² to 90 kg/m².' },
  ],
] as const)('%s rejects %j with %j', (testCode, entry, errors) => {
  expect(evaluateEntry(testCode, entry)).toEqual({ outcome: null, errors });
});

test('an error states the range in the user’s units', () => {
  const { errors } = evaluateEntry(
    'waistToHeightRatio',
    { waistCm: 300 },
    { unitSystem: 'imperial' },
  );

  expect(errors).toEqual({ waistCm: 'Enter 18 to 86 in' });
});

test.each([
  ['female', 32.1],
  ['male', 38.5],
  ['unspecified', 35.3],
] as const)('a mile in 15:30 at 135 bpm gives sex %s a VO2max of %d', (sex, expected) => {
  const walk = { sex, age: 45, weightKg: 68, durationMin: 15.5, heartRateBpm: 135 };

  expect(estimateWalkVo2Max(walk)).toBeCloseTo(expected, 1);
});

test('the walk converts its seconds and its 15-second pulse count to minutes', () => {
  const { outcome } = evaluateEntry('vo2Max', {
    minutes: 14,
    seconds: 30,
    beatCount: 33,
    weightKg: 80,
  });

  expect(outcome?.rawValue).toBeCloseTo(42.1, 1);
});

test('a 21-minute mile by a woman of 65 and 85 kg gets the lowest estimate', () => {
  const subject = buildTestMember({ sex: 'female', age: 65 });
  const { outcome } = evaluateEntry(
    'vo2Max',
    { minutes: 21, beatCount: 32, weightKg: 85 },
    { subject },
  );

  expect(outcome?.rawValue).toBe(5);
});

test.each([
  ['run1_5Mile', 10, 51.8],
  ['run1_5Mile', 15, 35.7],
  ['run5Km', 20, 49.8],
  ['run5Km', 40, 21.7],
] as const)('a %s in %d minutes gives a VO2max of %d', (variant, minutes, expected) => {
  const protocol = getTestProtocol('vo2Max', variant);

  expect(evaluateEntry('vo2Max', { minutes }, { protocol }).outcome?.rawValue).toBeCloseTo(
    expected,
    1,
  );
});

test('a 12-minute run of 2,400 m gives a VO2max of 42.4', () => {
  const protocol = getTestProtocol('vo2Max', 'run');

  expect(evaluateEntry('vo2Max', { distanceM: 2400 }, { protocol }).outcome?.rawValue).toBeCloseTo(
    42.4,
    1,
  );
});
