import { createAssessmentResult, type TestCode, type TestOutcome } from '@fettle/domain/assessment';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { saveBodyWeight } from '../weight/weight-store.ts';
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
    // An unchanged weight was prefilled, so it is not a weigh-in. The weight is saved first,
    // because repeating that write after a failure creates no duplicate.
    const { weightKg = member.weightKg } = outcome.measurements;
    if (weightKg !== member.weightKg) await saveBodyWeight(store, result.takenOn, weightKg);
    await store.saveRecord('assessmentResults', result);
    return id;
  };
}
