import {
  getFitnessTest,
  selectTestProtocols,
  type TestCode,
  type TestVariant,
} from '@fettle/domain/assessment';
import { type ReactNode, useState } from 'react';
import { useAssessedMember } from '../../hooks/assessment/useAssessedMember.ts';
import { ExcludedTestScreen } from './runner/ExcludedTestScreen.tsx';
import { ProtocolRunner, type RunnerOptions } from './runner/ProtocolRunner.tsx';
import { VariantChoice } from './runner/VariantChoice.tsx';

interface TestRunnerProps extends RunnerOptions {
  testCode: TestCode;
  /** Fixes the variant. By default the user gets those that suit their profile. */
  variant?: TestVariant | null;
}

/** A screen that guides the user through one test. It stores nothing. */
export function TestRunner({ testCode, variant, ...options }: TestRunnerProps): ReactNode {
  const offer = selectTestProtocols(getFitnessTest(testCode), useAssessedMember(), variant);
  const [chosenVariant, setChosenVariant] = useState<TestVariant | null>(null);
  const { protocols } = offer;
  if (protocols.length === 0) return <ExcludedTestScreen offer={offer} />;

  const hasChoice = protocols.length > 1;
  const protocol = protocols.find((candidate) => !hasChoice || candidate.variant === chosenVariant);
  if (!protocol) return <VariantChoice offer={offer} onChoose={setChosenVariant} />;
  return (
    <ProtocolRunner
      {...options}
      offer={offer}
      protocol={protocol}
      onBack={hasChoice ? () => setChosenVariant(null) : undefined}
    />
  );
}
