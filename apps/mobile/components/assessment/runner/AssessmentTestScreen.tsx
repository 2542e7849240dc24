import { type FitnessTest, resolveTestOffer, type TestOutcome } from '@fettle/domain/assessment';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { useBenchPressSet } from '../../../hooks/assessment/useBenchPressSet.ts';
import { useSaveResult } from '../../../hooks/assessment/useSaveResult.ts';
import { TestRunner } from '../TestRunner.tsx';
import { ExcludedTestScreen } from './ExcludedTestScreen.tsx';

interface AssessmentTestScreenProps {
  test: FitnessTest;
  /** The waist that a body scan estimated, if the test was opened from one. */
  scanWaistCm: number | null;
}

/** Runs `test`, stores its result and opens it. */
export function AssessmentTestScreen({ test, scanWaistCm }: AssessmentTestScreenProps): ReactNode {
  const offer = resolveTestOffer(test, useAssessedMember());
  const saveResult = useSaveResult(test.code);
  const set = useBenchPressSet(test.code);

  async function completeTest(outcome: TestOutcome): Promise<void> {
    const isFromScan = outcome.measurements.waistCm === scanWaistCm;
    const resultId = await saveResult({ ...outcome, isFromScan });
    router.replace(`/results/${resultId}`);
  }

  if (offer.protocols.length === 0) return <ExcludedTestScreen offer={offer} />;
  return (
    <TestRunner
      testCode={test.code}
      prefilledEntry={{ waistCm: scanWaistCm, liftedKg: set?.kg, repCount: set?.reps }}
      onComplete={completeTest}
    />
  );
}
