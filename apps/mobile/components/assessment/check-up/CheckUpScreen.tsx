import { listTestEquipment } from '@fettle/domain/assessment';
import { formatCount } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { useAssessmentOverview } from '../../../hooks/assessment/useAssessmentOverview.ts';
import { type CheckUpController, useCheckUp } from '../../../hooks/assessment/useCheckUp.ts';
import { useTestParticipant } from '../../../hooks/assessment/useTestParticipant.ts';
import {
  Button,
  ConfirmDialog,
  DetailScreen,
  ListCard,
  PageTitle,
  ProgressBar,
  Row,
} from '../../ui/index.ts';
import { EquipmentCaption, IconCaption } from '../IconCaption.tsx';
import { openTest, openWellnessAge, returnToHub } from '../navigation.ts';
import { WellnessCard } from '../WellnessCard.tsx';
import { CheckUpStepRow } from './CheckUpStepRow.tsx';

interface CheckUpProps {
  checkUp: CheckUpController;
}

function CheckUpHeading({ checkUp: { isStarted, steps, pendingTests } }: CheckUpProps): ReactNode {
  const overview = useAssessmentOverview();
  if (!isStarted) {
    return (
      <PageTitle
        overline="About 20 minutes"
        title="One test in each area"
        description="Stop at any point and carry on later."
      />
    );
  }
  if (pendingTests.length === 0) {
    return (
      <>
        <PageTitle
          title="Check-up complete"
          description="Come back in 8 weeks to see what’s changed."
        />
        <WellnessCard overview={overview} onPress={openWellnessAge} />
      </>
    );
  }
  return (
    <>
      <PageTitle
        overline="In progress"
        title={`${formatCount(pendingTests.length, 'test')} to go`}
      />
      <ProgressBar fraction={1 - pendingTests.length / steps.length} />
    </>
  );
}

export function CheckUpScreen(): ReactNode {
  const checkUp = useCheckUp();
  const participant = useTestParticipant();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { isStarted, steps, pendingTests } = checkUp;
  const [nextTest] = pendingTests;

  async function finishCheckUp(): Promise<void> {
    returnToHub();
    await checkUp.endCheckUp();
  }

  function renderFooter(): ReactNode {
    if (!nextTest) return <Button label="Done" onPress={finishCheckUp} />;
    return (
      <Row>
        {isStarted && (
          <Button
            label="Skip"
            aria-label={`Skip: ${nextTest.name}`}
            variant="secondary"
            flex={1}
            onPress={() => checkUp.skipDomain(nextTest.domain)}
          />
        )}
        <Button
          label={isStarted ? 'Continue' : 'Start check-up'}
          flex={2}
          onPress={async () => {
            if (!isStarted) await checkUp.startCheckUp();
            openTest(nextTest.code);
          }}
        />
      </Row>
    );
  }

  return (
    <DetailScreen
      title="Full check-up"
      headerAction={
        isStarted &&
        nextTest && (
          <Button
            label="End"
            aria-label="End check-up"
            variant="text"
            size="small"
            onPress={() => setIsConfirmingEnd(true)}
          />
        )
      }
      footer={renderFooter()}
    >
      <CheckUpHeading checkUp={checkUp} />
      <ListCard>
        {steps.map((step) => (
          <CheckUpStepRow
            key={step.domain}
            step={step}
            isNext={isStarted && step.domain === nextTest?.domain}
            isStarted={isStarted}
          />
        ))}
      </ListCard>
      <EquipmentCaption equipment={listTestEquipment(pendingTests, participant)} />
      {isStarted && nextTest && (
        <IconCaption icon="swap-horizontal" text="Tap an area to do a different test for it." />
      )}
      {isConfirmingEnd && (
        <ConfirmDialog
          title="End this check-up?"
          message="The results you’ve saved are kept. Your next check-up starts from the beginning."
          confirmLabel="End now"
          onConfirm={finishCheckUp}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </DetailScreen>
  );
}
