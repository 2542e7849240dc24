import {
  type AssessedMember,
  type AssessmentResult,
  computePercentile,
  FITNESS_DOMAINS,
  FITNESS_TESTS,
  type ScoredResult,
} from '@fettle/domain/assessment';
import { clampToRange } from '@fettle/domain/common';
import { buildRecordFields, TEST_INSTANT } from './common.ts';

/** Builds a result of `testCode`, or of the first test of `domain`. The default is 22 push-ups. */
export function buildAssessmentResult(overrides: Partial<AssessmentResult> = {}): AssessmentResult {
  const { testCode, domain = 'strength', takenOn } = overrides;
  const test = FITNESS_TESTS.find((candidate) =>
    testCode ? candidate.code === testCode : candidate.domain === domain,
  )!;
  const takenAt = overrides.takenAt ?? (takenOn ? `${takenOn}T08:00:00.000Z` : TEST_INSTANT);
  return {
    ...buildRecordFields(),
    domain: test.domain,
    testCode: test.code,
    variant: test.protocols[0].variant,
    measurements: {},
    rawValue: clampToRange(22, test.plausibleRange),
    unit: test.unit,
    cameraVerified: false,
    score: 73,
    unscoredReason: overrides.score === null ? 'noNorms' : null,
    age: 40,
    sex: 'male',
    takenAt,
    takenOn: takenAt.slice(0, 10),
    ...overrides,
  };
}

/** Builds a result whose score follows from its raw value. */
export function buildScoredResult(overrides: Partial<AssessmentResult> = {}): ScoredResult {
  const result = buildAssessmentResult(overrides);
  return { ...result, score: computePercentile(result)! };
}

/** Builds a result for each of `scores`, in domain order. */
export function buildDomainScores(scores: readonly number[]): ScoredResult[] {
  return scores.map((score, index) => ({
    ...buildAssessmentResult({ domain: FITNESS_DOMAINS[index]! }),
    score,
  }));
}

export function buildTestMember(overrides: Partial<AssessedMember> = {}): AssessedMember {
  return { sex: 'male', age: 40, heightCm: 180, weightKg: 80, flags: [], ...overrides };
}
