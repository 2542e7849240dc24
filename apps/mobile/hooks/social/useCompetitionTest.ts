import {
  type AssessmentResult,
  createAssessmentResult,
  type TestOutcome,
} from '@fettle/domain/assessment';
import { type CompetitionTest, findCompetitionExclusion } from '@fettle/domain/social';
import { useServices } from '../../providers/services-context.ts';
import { useAssessedMember } from '../assessment/useAssessedMember.ts';

/** Returns why the member is not offered `test`, or `null` if they are. */
export function useTestExclusion(test: CompetitionTest): string | null {
  return findCompetitionExclusion(test, useAssessedMember());
}

/** Returns a function that scores an outcome of `test` at the current time, without saving it. */
export function useResultBuilder({
  testCode,
}: CompetitionTest): (outcome: TestOutcome) => AssessmentResult {
  const { clock, generateId } = useServices();
  const member = useAssessedMember();
  return (outcome) =>
    createAssessmentResult({
      id: generateId(),
      testCode,
      outcome,
      member,
      time: clock.getCurrentTime(),
    });
}
