import type { AssessmentResult } from '@fettle/domain/assessment';
import { type ChallengeView, getChallengePhase } from '@fettle/domain/social';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useResultBuilder, useTestExclusion } from '../../../hooks/social/useCompetitionTest.ts';
import { useCurrentInstant } from '../../../hooks/social/useCurrentInstant.ts';
import { TestRunner } from '../../assessment/TestRunner.tsx';
import { EntryReviewScreen } from './EntryReviewScreen.tsx';

export function EnterChallengeScreen({ challenge }: { challenge: ChallengeView }): ReactNode {
  const buildResult = useResultBuilder(challenge);
  const exclusion = useTestExclusion(challenge);
  // Read once, so that the deadline does not interrupt a test in progress.
  const [initialPhase] = useState(getChallengePhase(challenge, useCurrentInstant()));
  const [result, setResult] = useState<AssessmentResult | null>(null);

  if (initialPhase !== 'live' || exclusion !== null)
    return <Redirect href={`/challenges/${challenge.id}`} />;
  if (result) return <EntryReviewScreen challenge={challenge} result={result} />;
  return (
    <TestRunner
      testCode={challenge.testCode}
      variant={challenge.variant}
      onComplete={(outcome) => setResult(buildResult(outcome))}
    />
  );
}
