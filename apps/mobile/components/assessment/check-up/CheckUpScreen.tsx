import { listTestEquipment } from '@fettle/domain/assessment';
import { formatCount } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { type CheckUpController, useCheckUp } from '../../../hooks/assessment/useCheckUp.ts';
import {
  Button,
  DetailScreen,
  IconCaption,
  ListCard,
  PageTitle,
  ProgressBar,
} from '../../ui/index.ts';
import { EquipmentCaption } from '../EquipmentCaption.tsx';
import { leaveCheckUp } from '../navigation.ts';
import { ReportList } from '../report/ReportList.tsx';
import { EndCheckUpButton, StepActions } from './CheckUpActions.tsx';
import { CheckUpStepRow } from './CheckUpStepRow.tsx';

interface CheckUpProps {
  checkUp: CheckUpController;
}

function CheckUpHeading({
  checkUp: { isStarted, hasResults, steps, pendingTests },
}: CheckUpProps): ReactNode {
  if (!isStarted) {
    const hasEveryArea = pendingTests.length === steps.length;
    return (
      <PageTitle
        overline={hasEveryArea ? 'About 20 minutes' : undefined}
        title={hasEveryArea ? 'One test in each area' : 'The tests that suit you'}
        description="Stop at any point and carry on later."
      />
    );
  }
  if (pendingTests.length === 0) {
    return hasResults ? (
      <PageTitle title="Check-up complete" description="Your report is ready." />
    ) : (
      <PageTitle
        title="Nothing tested"
        description="Tap an area to take a test, or come back another day."
      />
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
  const member = useAssessedMember();
  const { isStarted, steps, pendingTests } = checkUp;
  const [nextTest] = pendingTests;
  const isInProgress = isStarted && nextTest !== undefined;

  async function finishCheckUp(): Promise<void> {
    leaveCheckUp(await checkUp.endCheckUp());
  }

  return (
    <DetailScreen
      title="Full check-up"
      headerAction={isInProgress && <EndCheckUpButton onConfirm={finishCheckUp} />}
      footer={
        nextTest ? (
          <StepActions checkUp={checkUp} nextTest={nextTest} />
        ) : (
          <Button label={checkUp.hasResults ? 'See your report' : 'Done'} onPress={finishCheckUp} />
        )
      }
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
      <EquipmentCaption equipment={listTestEquipment(pendingTests, member)} />
      {isInProgress && (
        <IconCaption icon="swap-horizontal" text="Tap an area to do a different test for it." />
      )}
      {!isStarted && <ReportList title="Past check-ups" />}
    </DetailScreen>
  );
}
