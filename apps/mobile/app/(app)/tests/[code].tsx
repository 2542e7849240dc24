import { findFitnessTest } from '@fettle/domain/assessment';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssessmentTestScreen } from '../../../components/assessment/runner/AssessmentTestScreen.tsx';
import { NotFoundScreen } from '../../../components/assessment/NotFoundScreen.tsx';

export default function TestRoute(): ReactNode {
  const { code, waistCm } = useLocalSearchParams<{ code: string; waistCm?: string }>();
  const test = findFitnessTest(code);
  if (!test) {
    return (
      <NotFoundScreen
        screenTitle="Test"
        title="We can’t find that test"
        message="Choose an area to see its tests."
      />
    );
  }
  return <AssessmentTestScreen key={test.code} test={test} scanWaistCm={Number(waistCm) || null} />;
}
