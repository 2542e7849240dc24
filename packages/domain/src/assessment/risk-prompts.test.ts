import { expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildMeasuredResult,
} from '../../../../test/support/records/assessment.ts';
import { findResultPrompt, findRiskPrompt } from './risk-prompts.ts';

const CUT_OFFS = [
  ['singleLegStanceEyesOpen', 'female', 74, 9.9, 10],
  ['singleLegStanceEyesOpen', 'female', 76, 4.9, 5],
  ['chairStand30s', 'female', 74, 9, 10],
  ['chairStand30s', 'male', 60, 13, 14],
  ['chairStand30s', 'male', 97, 6, 7],
  ['gripStrength', 'female', 74, 15.9, 16],
  ['gripStrength', 'male', 74, 26.9, 27],
  ['gripStrength', 'unspecified', 74, 15.9, 16],
  ['functionalReach', 'male', 74, 15, 15.1],
  ['twoMinuteStep', 'male', 74, 60, 61],
  ['waistToHeightRatio', 'female', 74, 0.5, 0.499],
  ['waistToHeightRatio', 'female', 30, 0.399, 0.4],
  ['bmi', 'male', 40, 25, 24.98],
  ['bmi', 'male', 40, 18.48, 18.5],
  ['restingHeartRate', 'male', 40, 101, 100],
] as const;

test.each(CUT_OFFS)(
  '%s for sex %s at %d prompts at %d and not at %d',
  (testCode, sex, age, promptValue, normalValue) => {
    expect(findRiskPrompt({ testCode, sex, age, rawValue: promptValue })).toMatchObject({
      title: expect.stringContaining('doctor'),
      message: expect.stringContaining('linked with'),
    });
    expect(findRiskPrompt({ testCode, sex, age, rawValue: normalValue })).toBeNull();
  },
);

test.each([
  ['chairStand30s', 59],
  ['singleLegStanceEyesClosed', 55],
  ['pushUp', 65],
] as const)('%s at %d has no published cut-off and no prompt', (testCode, age) => {
  expect(findRiskPrompt({ testCode, age, sex: 'male', rawValue: 1 })).toBeNull();
});

test('the grip cut-off applies to the stronger hand', () => {
  const result = buildMeasuredResult({
    testCode: 'gripStrength',
    measurements: { left: 20, right: 30 },
  });

  expect(findResultPrompt(result)).toBeNull();
});

test('a BMI of 31 in pregnancy has no prompt', () => {
  const result = buildAssessmentResult({
    testCode: 'bmi',
    rawValue: 31,
    score: null,
    unscoredReason: 'pregnancy',
  });

  expect(findResultPrompt(result)).toBeNull();
});

test('a pulse under 40 has a prompt although a beta blocker is why it has no score', () => {
  const result = buildAssessmentResult({
    testCode: 'restingHeartRate',
    rawValue: 36,
    score: null,
    unscoredReason: 'betaBlocker',
  });

  expect(findResultPrompt(result)?.message).toContain('talk to your doctor');
});
