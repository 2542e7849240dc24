import { getFitnessTest, type TestCode, type TestVariant } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { DetailScreen } from '../ui/index.ts';

interface TestRunnerProps {
  testCode: TestCode;
  /** Fixes the variant. By default the user gets those that suit their profile. */
  variant?: TestVariant | null;
  isCameraOnly?: boolean;
  /** A rejection is shown to the user, and the entered values are kept. */
  onComplete: (outcome: {
    rawValue: number;
    variant: TestVariant | null;
    cameraVerified: boolean;
  }) => unknown;
}

export function TestRunner({ testCode }: TestRunnerProps): ReactNode {
  return <DetailScreen title={getFitnessTest(testCode).name}>{null}</DetailScreen>;
}
