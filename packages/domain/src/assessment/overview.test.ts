import { describe, expect, test } from 'vitest';
import {
  buildAssessmentResult,
  buildDomainScores,
  buildScoredResult,
  buildTestMember,
} from '../../../../test/support/records/assessment.ts';
import { TEST_DATE, TEST_INSTANT } from '../../../../test/support/records/common.ts';
import {
  isCheckUpExpired,
  listCheckUpSteps,
  listPendingTests,
  listTestEquipment,
} from './check-up.ts';
import { computeAssessmentOverview, findLargestGain } from './overview.ts';
import type { AssessmentResult } from './schema.ts';

const CHECK_UP = { startedAt: TEST_INSTANT, skippedDomains: [] };

function computeOverview(results: AssessmentResult[], member = buildTestMember()) {
  return computeAssessmentOverview(results, member, TEST_DATE);
}

describe('suggestions', () => {
  test('the first untested domain is suggested', () => {
    expect(computeOverview(buildDomainScores([60, 70, 80])).suggestion?.domain).toBe('balance');
  });

  test('a competition result without norms leaves its domain untested', () => {
    const squats = buildAssessmentResult({ testCode: 'squat60s', score: null });

    expect(computeOverview([squats]).testedCount).toBe(0);
  });

  test('a domain that screening leaves unscored is not suggested', () => {
    const overview = computeOverview(
      buildDomainScores([60]),
      buildTestMember({ flags: ['betaBlocker'] }),
    );

    expect(overview.suggestion?.domain).toBe('flexibility');
  });

  test.each([
    ['2026-11-13', false],
    ['2026-11-12', true],
  ])('after a result on %s, a retest is due on 2027-01-07: %s', (takenOn, expected) => {
    const [strength] = computeOverview([buildAssessmentResult({ takenOn })]).statuses;

    expect(strength?.isRetestDue).toBe(expected);
  });

  test('with every domain tested, the most overdue test is suggested again', () => {
    const { suggestion } = computeOverview([
      ...buildDomainScores([60, 60, 60, 60]),
      buildAssessmentResult({ testCode: 'bmi', takenOn: '2026-10-01' }),
      buildAssessmentResult({ testCode: 'chairStand30s', takenOn: '2026-09-01' }),
    ]);

    expect(suggestion?.preferredTest?.code).toBe('chairStand30s');
  });
});

describe('largest gain', () => {
  const pushUps = buildScoredResult({ rawValue: 33, age: 25 });
  const highBmi = buildScoredResult({ testCode: 'bmi', rawValue: 30, takenOn: '2026-06-01' });

  test('the largest gain is in the domain with the lowest score', () => {
    expect(findLargestGain(computeOverview([pushUps, highBmi]))).toEqual({
      result: highBmi,
      yearsPerTenPoints: 1.5,
    });
  });

  test('the largest gain is not in a body composition that is healthy already', () => {
    const healthyBmi = buildScoredResult({ testCode: 'bmi', rawValue: 24.5, age: 25 });

    expect(findLargestGain(computeOverview([pushUps, healthyBmi]))?.result).toBe(pushUps);
  });

  test('no domain has a target during pregnancy', () => {
    const overview = computeOverview([pushUps, highBmi], buildTestMember({ flags: ['pregnancy'] }));

    expect(findLargestGain(overview)).toBeNull();
  });

  test('the largest gain is not in body composition after an underweight result', () => {
    const lowBmi = buildAssessmentResult({
      testCode: 'bmi',
      rawValue: 18,
      score: null,
      unscoredReason: 'lowWeight',
    });

    expect(findLargestGain(computeOverview([pushUps, highBmi, lowBmi]))?.result).toBe(pushUps);
  });
});

describe('check-up', () => {
  test('the resting pulse comes first and the all-out tests last', () => {
    const steps = listCheckUpSteps(computeOverview([]).statuses, CHECK_UP);

    expect(listPendingTests(steps).map(({ code }) => code)).toEqual([
      'restingHeartRate',
      'sitAndReach',
      'singleLegStanceEyesClosed',
      'waistToHeightRatio',
      'pushUp',
      'sitToStand1Min',
    ]);
  });

  test.each([
    ['2027-01-07T07:59:00.000Z', 'pending'],
    ['2027-01-07T08:01:00.000Z', 'done'],
  ])('for a start at 08:00, a result at %s leaves its step %s', (takenAt, state) => {
    const { statuses } = computeOverview([buildAssessmentResult({ takenAt })]);

    expect(listCheckUpSteps(statuses, CHECK_UP)).toContainEqual(
      expect.objectContaining({ domain: 'strength', state }),
    );
  });

  test('the equipment at 74 includes one chair', () => {
    const member = buildTestMember({ age: 74 });
    const tests = listPendingTests(listCheckUpSteps(computeOverview([], member).statuses, null));

    expect(listTestEquipment(tests, member).filter((item) => item.includes('chair'))).toHaveLength(
      1,
    );
  });

  test('body composition is left out during pregnancy', () => {
    const { statuses } = computeOverview([], buildTestMember({ flags: ['pregnancy'] }));

    expect(listCheckUpSteps(statuses, CHECK_UP)).toContainEqual({
      domain: 'bodyComposition',
      state: 'unavailable',
    });
  });

  test.each([
    ['2027-01-20', false],
    ['2027-01-23', true],
  ])('on %s, a check-up from 7 January has expired: %s', (today, expected) => {
    expect(isCheckUpExpired(CHECK_UP, today)).toBe(expected);
  });
});
