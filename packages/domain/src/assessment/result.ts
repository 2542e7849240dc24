import { toLocalDate } from '../common/index.ts';
import { computeBmi } from '../profile/index.ts';
import { type AssessedMember, findScreeningReason, isPregnant } from './availability.ts';
import { getFitnessTest, getTestProtocol } from './catalog/index.ts';
import type { TestOutcome } from './entry.ts';
import type { FitnessTest, TestCode } from './fitness-test.ts';
import { computePercentile } from './percentile.ts';
import type { AssessmentResult } from './schema.ts';
import { findGuardReason } from './scoring-limits.ts';

interface CompletedTest {
  id: string;
  testCode: TestCode;
  outcome: TestOutcome;
  member: AssessedMember;
  time: Date;
}

function scoreOutcome(
  test: FitnessTest,
  { rawValue, variant, measurements }: TestOutcome,
  member: AssessedMember,
): Pick<AssessmentResult, 'score' | 'unscoredReason'> {
  const { sex, age, flags } = member;
  const unscoredReason =
    findScreeningReason(test, getTestProtocol(test.code, variant), flags) ??
    findGuardReason(test.code, rawValue, computeBmi(member));
  if (unscoredReason !== null) return { score: null, unscoredReason };

  const score = computePercentile({
    testCode: test.code,
    rawValue,
    sex,
    age,
    variant,
    measurements,
  });
  return { score, unscoredReason: score === null ? 'noNorms' : null };
}

/** Scores a completed test. The score is stored, so later profile changes do not affect it. */
export function createAssessmentResult({
  id,
  testCode,
  outcome,
  member,
  time,
}: CompletedTest): AssessmentResult {
  const test = getFitnessTest(testCode);
  return {
    ...outcome,
    ...scoreOutcome(test, outcome, member),
    id,
    testCode,
    domain: test.domain,
    unit: test.unit,
    age: member.age,
    sex: member.sex,
    isPregnant: isPregnant(member),
    takenAt: time.toISOString(),
    takenOn: toLocalDate(time),
    updatedAt: time.toISOString(),
  };
}
