import type { FitnessTest } from '@fettle/domain/assessment';
import { type ReactNode, useState } from 'react';
import type { CheckUpController } from '../../../hooks/assessment/useCheckUp.ts';
import { Button, ConfirmDialog, Row } from '../../ui/index.ts';
import { openTest } from '../navigation.ts';

interface StepActionsProps {
  checkUp: CheckUpController;
  nextTest: FitnessTest;
}

export function StepActions({ checkUp, nextTest }: StepActionsProps): ReactNode {
  async function startCheckUp(): Promise<void> {
    await checkUp.startCheckUp();
    openTest(nextTest.code);
  }

  if (!checkUp.isStarted) return <Button label="Start check-up" onPress={startCheckUp} />;
  return (
    <Row>
      <Button
        label="Skip"
        aria-label={`Skip: ${nextTest.name}`}
        variant="secondary"
        flex={1}
        onPress={() => checkUp.skipDomain(nextTest.domain)}
      />
      <Button label="Continue" flex={2} onPress={() => openTest(nextTest.code)} />
    </Row>
  );
}

export function EndCheckUpButton({ onConfirm }: { onConfirm: () => Promise<void> }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="End"
        aria-label="End check-up"
        variant="text"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="End this check-up?"
          message="The results you’ve saved are kept, with their report. Your next check-up starts from the beginning."
          confirmLabel="End now"
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
