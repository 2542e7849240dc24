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
import { useTestParticipant } from '../../../hooks/assessment/useTestParticipant.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { CameraTestScreen } from '../../camera/CameraTestScreen.tsx';
import { CameraOption } from './CameraOption.tsx';
import { EntryForm } from './EntryForm.tsx';
import { TestInstructions } from './TestInstructions.tsx';
import { TestPage } from './TestPage.tsx';

/** A footer with more inputs does not fit above the keyboard of a small phone. */
const MAX_FOOTER_INPUT_COUNT = 3;

export interface RunnerOptions {
  isCameraOnly?: boolean;
  prefilledEntry?: TestEntry;
  /** A rejection is shown to the user, and the entered values are kept. */
  onComplete: (outcome: TestOutcome) => unknown;
}

interface ProtocolRunnerProps extends RunnerOptions {
  offer: TestOffer;
  protocol: TestProtocol;
}

export function ProtocolRunner({
  offer,
  protocol,
  isCameraOnly,
  prefilledEntry,
  onComplete,
}: ProtocolRunnerProps): ReactNode {
  const { test } = offer;
  const { units, weightKg } = useProfile();
  const { showToast } = useToasts();
  const results = useRecords('assessmentResults');
  const context = { test, protocol, subject: useTestParticipant(), unitSystem: units };
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function completeCameraTest({ count, cameraVerified }: CameraTestResult): Promise<void> {
    const { outcome, errors } = evaluateTestEntry({ count }, context);
    if (outcome) await onComplete({ ...outcome, cameraVerified });
    else showToast({ message: `That count can’t be saved. ${errors.count}.`, isError: true });
  }

  if (isCameraOpen && test.camera) {
    return (
      <CameraTestScreen
        {...test.camera}
        title={test.name}
        isCameraOnly={isCameraOnly}
        onComplete={completeCameraTest}
        onCancel={() => setIsCameraOpen(false)}
      />
    );
  }

  const fitsInFooter = protocol.inputs.length <= MAX_FOOTER_INPUT_COUNT;
  const controls = (
    <>
      {test.camera && (
        <CameraOption hasAlternative={!isCameraOnly} onOpen={() => setIsCameraOpen(true)} />
      )}
      {!isCameraOnly && (
        <EntryForm
          context={context}
          knownValues={{ weightKg, ...prefilledEntry }}
          onSubmit={onComplete}
        />
      )}
    </>
  );
  return (
    <TestPage
      test={test}
      description={describeTestAttempt(context, results)}
      footer={fitsInFooter && controls}
    >
      <TestInstructions offer={offer} protocol={protocol} />
      {!fitsInFooter && controls}
    </TestPage>
  );
}
