import { formatTestValue, type TestOutcome } from '@fettle/domain/assessment';
import { type DuelView, getDuelStep, getRivalName } from '@fettle/domain/social';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useResultBuilder, useTestExclusion } from '../../../hooks/social/useCompetitionTest.ts';
import { useResultQueue } from '../../../hooks/social/useResultQueue.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { TestRunner } from '../../assessment/TestRunner.tsx';

export function RecordDuelScreen({ duel }: { duel: DuelView }): ReactNode {
  const { units } = useProfile();
  const { enqueueResult } = useResultQueue();
  const buildResult = useResultBuilder(duel);
  const exclusion = useTestExclusion(duel);
  const { id, testCode, variant } = duel;

  async function submitResult(outcome: TestOutcome): Promise<void> {
    const { rawValue, cameraVerified } = outcome;
    const assessmentResult = buildResult(outcome);
    const result = { value: rawValue, cameraVerified, recordedAt: assessmentResult.takenAt };
    await enqueueResult({
      id,
      label: `${formatTestValue(testCode, rawValue, units)} against ${getRivalName(duel)}`,
      submission: { type: 'duel', duelId: id, result },
      assessmentResult,
    });
    router.dismissTo(`/duels/${id}`);
  }

  if (getDuelStep(duel) !== 'record' || exclusion !== null)
    return <Redirect href={`/duels/${id}`} />;
  return (
    <TestRunner testCode={testCode} variant={variant} isCameraOnly onComplete={submitResult} />
  );
}
