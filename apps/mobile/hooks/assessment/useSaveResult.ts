import { createAssessmentResult, type TestCode, type TestOutcome } from '@fettle/domain/assessment';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useAssessedMember } from './useAssessedMember.ts';

/** Returns a function that scores and stores an outcome, and resolves to the result's id. */
export function useSaveResult(testCode: TestCode): (outcome: TestOutcome) => Promise<string> {
  const { store } = useUserSession();
  const { clock, generateId } = useServices();
  const member = useAssessedMember();

  return async (outcome) => {
    const id = generateId();
    const time = clock.getCurrentTime();
    const result = createAssessmentResult({ id, testCode, outcome, member, time });
    await store.saveRecord('assessmentResults', result);
    return id;
  };
}
