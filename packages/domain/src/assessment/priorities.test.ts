import { expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildScoredResult,
  buildTestMember,
} from '../../../../test/support/records/assessment.ts';
import { findExercise } from '../exercises/index.ts';
import { NORM_TABLES } from './norms.ts';
import { listTrainingPriorities } from './priorities.ts';
import type { AssessmentResult } from './schema.ts';
import { findAdvisedExercise, findTrainingTip, getTrainingAdvice } from './training-advice.ts';

const FEW_PUSH_UPS = buildScoredResult({ rawValue: 2 });
const SHORT_REACH = buildScoredResult({ testCode: 'sitAndReach', rawValue: -20 });
const TYPICAL_PULSE = buildScoredResult({ testCode: 'restingHeartRate', rawValue: 71 });

function listDomains(results: AssessmentResult[], member = buildTestMember()) {
  return listTrainingPriorities(results, member).map(({ domain }) => domain);
}

test('the two lowest scores are the priorities', () => {
  expect(listDomains([TYPICAL_PULSE, SHORT_REACH, FEW_PUSH_UPS])).toEqual([
    'strength',
    'flexibility',
  ]);
});

test('a high-risk value precedes lower scores', () => {
  const waist = buildScoredResult({ testCode: 'waistToHeightRatio', rawValue: 0.61, age: 74 });

  expect(listDomains([waist, SHORT_REACH, FEW_PUSH_UPS])).toEqual(['bodyComposition', 'strength']);
});

test.each([
  ['a score over 70', [buildScoredResult({ rawValue: 22 })]],
  ['a healthy BMI', [buildScoredResult({ testCode: 'bmi', rawValue: 24.9, age: 20 })]],
  [
    'a BMI before an underweight one',
    [
      buildScoredResult({ testCode: 'bmi', rawValue: 30, takenOn: '2026-01-01' }),
      buildAssessmentResult({
        testCode: 'bmi',
        rawValue: 18,
        score: null,
        unscoredReason: 'lowWeight',
      }),
    ],
  ],
])('%s is no priority', (_, results) => {
  expect(listDomains(results)).toEqual([]);
});

test('there are no priorities in pregnancy', () => {
  expect(listDomains([FEW_PUSH_UPS], buildTestMember({ flags: ['pregnancy'] }))).toEqual([]);
});

test.each([
  [{ rawValue: 55 }, 'pushUp', 2, /^You’re strong/],
  [{ rawValue: 12, sex: 'female', variant: 'knees' }, 'kneePushUp', 3, /^Keep a few reps/],
  [
    { testCode: 'gripStrength', rawValue: 13.5, sex: 'female', age: 74 },
    'dumbbellRow',
    3,
    /^Start light/,
  ],
  [{ testCode: 'kneeToWall', rawValue: 3 }, 'ankleRock', 4, /^Stretch when/],
] as const)('the advice for %j is %s on %d days', (overrides, code, weeklyCount, tipPattern) => {
  const advice = getTrainingAdvice(buildScoredResult(overrides));

  expect([advice.exerciseCodes[0], advice.weeklyCount, advice.tip]).toEqual([
    code,
    weeklyCount,
    expect.stringMatching(tipPattern),
  ]);
});

test.each([10, 50, 90])(
  'at a score of %d, every test advises exercises of the catalogue',
  (score) => {
    for (const { testCode } of NORM_TABLES) {
      const { exerciseCodes } = getTrainingAdvice({
        ...buildAssessmentResult({ testCode }),
        score,
      });

      expect(exerciseCodes).not.toEqual([]);
      expect(exerciseCodes.filter((code) => !findExercise(code))).toEqual([]);
    }
  },
);

test.each([
  [['pushUp', 'kneePushUp'], { code: 'kneePushUp', weeklyCount: 2 }],
  [['pushUp'], null],
])('of %j, the workouts contain %j', (codes, expected) => {
  const workouts = ['kneePushUp', 'plank', 'kneePushUp'].map((code) => ({ exercises: [{ code }] }));

  expect(findAdvisedExercise(codes, workouts)).toEqual(expected);
});

test('a member under an effort ceiling gets no tip that asks for harder effort', () => {
  const member = buildTestMember({ ceilingFlag: 'medicalCondition' });

  expect(findTrainingTip(TYPICAL_PULSE, member)).toBeNull();
});

test('a member under an effort ceiling gets the tip for starting gently', () => {
  const member = buildTestMember({ ceilingFlag: 'medicalCondition' });

  expect(findTrainingTip(FEW_PUSH_UPS, member)).toMatch(/^Start light/);
});
