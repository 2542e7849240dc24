import {
  type AssessedMember,
  type AssessmentResult,
  buildAssessedMember,
  type CheckUpRecord,
  computePercentile,
  FITNESS_DOMAINS,
  FITNESS_TESTS,
  getTestProtocol,
  type ScoredResult,
} from '@fettle/domain/assessment';
import { clampToRange } from '@fettle/domain/common';
import type { Profile } from '@fettle/domain/profile';
import { buildProfile } from '../users.ts';
import { buildRecordFields, TEST_DATE, TEST_INSTANT } from './common.ts';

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

/** Builds a result whose raw value and score follow from its measurements, at a height of 180 cm. */
export function buildMeasuredResult(overrides: Partial<AssessmentResult>): ScoredResult {
  const { testCode, variant, measurements, sex, age } = buildAssessmentResult(overrides);
  const rawValue = getTestProtocol(testCode, variant).deriveValue(measurements, {
    sex,
    age,
    heightCm: 180,
  });
  return buildScoredResult({ ...overrides, rawValue });
}

/** Builds a result for each of `scores`, in domain order. */
export function buildDomainScores(scores: readonly number[]): ScoredResult[] {
  return scores.map((score, index) => ({
    ...buildAssessmentResult({ domain: FITNESS_DOMAINS[index]! }),
    score,
  }));
}

/** Builds a member whose limits follow from `profile`. */
export function buildScreenedMember(profile: Partial<Profile> = {}, age = 40): AssessedMember {
  return buildAssessedMember(buildProfile(profile), age, TEST_DATE);
}

export function buildTestMember(overrides: Partial<AssessedMember> = {}): AssessedMember {
  return { ...buildScreenedMember(), ...overrides };
}

/** Builds a check-up that covers the results that `buildAssessmentResult` dates on `date`. */
export function buildCheckUp(date: string, overrides: Partial<CheckUpRecord> = {}): CheckUpRecord {
  return {
    ...buildRecordFields(),
    startedAt: `${date}T07:30:00.000Z`,
    endedAt: `${date}T08:30:00.000Z`,
    ...overrides,
  };
}
