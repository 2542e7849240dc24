import { expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildTestMember,
} from '../../../../test/support/records/assessment.ts';
import type { AssessedMember } from './availability.ts';
import { getFitnessTest } from './catalog/index.ts';
import type { TestCode } from './fitness-test.ts';
import { createAssessmentResult } from './result.ts';
import { assessmentResultSchema } from './schema.ts';

function createResult(testCode: TestCode, rawValue: number, overrides: Partial<AssessedMember>) {
  const { variant } = getFitnessTest(testCode).protocols[0];
  return createAssessmentResult({
    id: crypto.randomUUID(),
    testCode,
    outcome: { rawValue, variant, measurements: {}, cameraVerified: false },
    member: buildTestMember(overrides),
    time: new Date('2027-01-07T00:30'),
  });
}

test('a result keeps the age, sex, variant and local day that it was scored with', () => {
  expect(createResult('pushUp', 22, { age: 39 })).toMatchObject({
    score: 60,
    age: 39,
    sex: 'male',
    variant: 'toes',
    takenOn: '2027-01-07',
  });
});

test.each<[TestCode, number, Partial<AssessedMember>, string]>([
  ['bmi', 24, { flags: ['pregnancy'] }, 'pregnancy'],
  ['waistToHeightRatio', 0.5, { flags: ['pregnancy'] }, 'pregnancy'],
  ['restingHeartRate', 60, { flags: ['betaBlocker'] }, 'betaBlocker'],
  ['vo2Max', 40, { flags: ['betaBlocker'] }, 'betaBlocker'],
  ['restingHeartRate', 92, { flags: ['pregnancy'] }, 'pregnancy'],
  ['restingHeartRate', 38, {}, 'lowHeartRate'],
  ['restingHeartRate', 102, {}, 'highHeartRate'],
  ['bmi', 18, {}, 'lowWeight'],
  ['waistToHeightRatio', 0.42, { weightKg: 55 }, 'lowWeight'],
  ['pushUp', 10, { age: 70 }, 'noNorms'],
])(
  'a %s of %d with %j is unscored because of %s',
  (testCode, rawValue, overrides, unscoredReason) => {
    expect(createResult(testCode, rawValue, overrides)).toMatchObject({
      score: null,
      unscoredReason,
    });
  },
);

test('a beta blocker does not affect the step test', () => {
  expect(createResult('twoMinuteStep', 101, { age: 65, flags: ['betaBlocker'] }).score).toBe(50);
});

test('the BMI test is guarded by the entered weight, not the profile’s', () => {
  expect(createResult('bmi', 29.2, { weightKg: 55 }).score).toBe(50);
});

test.each([
  [{ rawValue: 151 }, 'rawValue must be in the plausible range of testCode'],
  [{ variant: 'walk' }, 'variant must be a variant of testCode'],
  [{ domain: 'cardio' }, 'domain and unit must be those of testCode'],
  [{ score: null }, 'Exactly one of score and unscoredReason must be null'],
  [{ testCode: 'plank' }, 'Invalid option'],
])('the schema rejects a push-up result with %j', (overrides, message) => {
  const { error } = assessmentResultSchema.safeParse({ ...buildAssessmentResult(), ...overrides });

  expect(error?.issues[0]?.message).toContain(message);
});
