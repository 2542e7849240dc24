import {
  describeTestAttempt,
  evaluateTestEntry,
  type TestEntry,
  type TestOffer,
  type TestOutcome,
  type TestProtocol,
} from '@fettle/domain/assessment';
import type { CameraTestResult } from '@fettle/domain/pose';
import { type ReactNode, useState } from 'react';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { CameraTestScreen } from '../../camera/CameraTestScreen.tsx';
import { CameraOption } from './CameraOption.tsx';
import { EntryPage } from './EntryPage.tsx';
import { TestInstructions } from './TestInstructions.tsx';
import { TestPage } from './TestPage.tsx';

export interface RunnerOptions {
  isCameraOnly?: boolean;
  prefilledEntry?: TestEntry;
  /** A rejection is shown to the user, and the entered values are kept. */
  onComplete: (outcome: TestOutcome) => unknown;
}

interface ProtocolRunnerProps extends RunnerOptions {
  offer: TestOffer;
  protocol: TestProtocol;
  /** Returns to the choice of variant, if there was one. */
  onBack: (() => void) | undefined;
}

export function ProtocolRunner({
  offer,
  protocol,
  isCameraOnly,
  prefilledEntry,
  onComplete,
  onBack,
}: ProtocolRunnerProps): ReactNode {
  const { test } = offer;
  const { units, weightKg } = useProfile();
  const { showToast } = useToasts();
  const results = useRecords('assessmentResults');
  const context = { test, protocol, subject: useAssessedMember(), unitSystem: units };
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function completeCameraTest({ count, cameraVerified }: CameraTestResult): Promise<void> {
    const { outcome, errors } = evaluateTestEntry({ count }, context);
    if (outcome) await onComplete({ ...outcome, cameraVerified });
    else showToast({ message: `That count can’t be saved. ${errors.count}.`, isError: true });
  }

  const cameraScreen = isCameraOpen && test.camera && (
    <CameraTestScreen
      {...test.camera}
      title={test.name}
      isKneeling={protocol.variant === 'knees'}
      isCameraOnly={isCameraOnly}
      onComplete={completeCameraTest}
      onCancel={() => setIsCameraOpen(false)}
    />
  );
  const description = describeTestAttempt(context, results);
  const instructions = <TestInstructions offer={offer} protocol={protocol} />;
  const cameraOption = (
    <CameraOption hasAlternative={!isCameraOnly} onOpen={() => setIsCameraOpen(true)} />
  );
  if (isCameraOnly && cameraScreen) return cameraScreen;
  if (isCameraOnly) {
    return (
      <TestPage test={test} description={description} footer={cameraOption} onBack={onBack}>
        {instructions}
      </TestPage>
    );
  }
  return (
    <EntryPage
      context={context}
      description={description}
      cameraOption={cameraOption}
      cameraScreen={cameraScreen}
      knownValues={{ weightKg, ...prefilledEntry }}
      onSubmit={onComplete}
      onBack={onBack}
    >
      {instructions}
    </EntryPage>
  );
}
