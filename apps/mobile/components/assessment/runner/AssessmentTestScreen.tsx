import {
  type FitnessTest,
  resolveTestOffer,
  type TestEntry,
  type TestOutcome,
} from '@fettle/domain/assessment';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { useSaveResult } from '../../../hooks/assessment/useSaveResult.ts';
import { TestRunner } from '../TestRunner.tsx';
import { ExcludedTestScreen } from './ExcludedTestScreen.tsx';

interface AssessmentTestScreenProps {
  test: FitnessTest;
  prefilledEntry: TestEntry;
}

/** Runs `test`, stores its result and opens it. */
export function AssessmentTestScreen({
  test,
  prefilledEntry,
}: AssessmentTestScreenProps): ReactNode {
  const offer = resolveTestOffer(test, useAssessedMember());
  const saveResult = useSaveResult(test.code);

  async function completeTest(outcome: TestOutcome): Promise<void> {
    const resultId = await saveResult(outcome);
    router.replace(`/results/${resultId}`);
  }

  if (offer.protocols.length === 0) return <ExcludedTestScreen offer={offer} />;
  return (
    <TestRunner testCode={test.code} prefilledEntry={prefilledEntry} onComplete={completeTest} />
  );
}
