import {
  describeBenchPressSet,
  findScreeningReason,
  type TestOffer,
  type TestProtocol,
  UNSCORED_EXPLANATIONS,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useAssessedMember } from '../../../hooks/assessment/useAssessedMember.ts';
import { useBenchPressSet } from '../../../hooks/assessment/useBenchPressSet.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { domainStyles, spacing } from '../../../theme.ts';
import { getTestClipCode } from '../../media/clips.ts';
import { DemoVideo } from '../../media/DemoVideo.tsx';
import { AdviceBanner } from '../../profile/AdviceNotice.tsx';
import { Column, IconCaption, Notice, NumberedSteps } from '../../ui/index.ts';
import { EquipmentCaption } from '../EquipmentCaption.tsx';

interface TestInstructionsProps {
  offer: TestOffer;
  protocol: TestProtocol;
}

export function TestInstructions({
  offer: { test, exclusion },
  protocol,
}: TestInstructionsProps): ReactNode {
  const unscoredReason = findScreeningReason(test, protocol, useAssessedMember().flags);
  const { units } = useProfile();
  const set = useBenchPressSet(test.code);
  return (
    <>
      {set && (
        <Notice
          icon="barbell"
          title="No need to lift again"
          message={`We’ve filled in ${describeBenchPressSet(set, units)}.`}
        />
      )}
      {protocol.isAllOut && (
        <AdviceBanner effect="This test is an all-out effort, so ask before you try it." />
      )}
      {unscoredReason !== null && (
        <Notice title="You won’t get a score" message={UNSCORED_EXPLANATIONS[unscoredReason]} />
      )}
      <Column gap={spacing.xs}>
        <EquipmentCaption equipment={protocol.equipment} />
        <IconCaption icon="shield-checkmark-outline" text={protocol.safetyNote} />
      </Column>
      <DemoVideo clipCode={getTestClipCode(test.code, protocol.variant)} label={test.name} />
      <NumberedSteps steps={protocol.steps} color={domainStyles[test.domain].color} />
      {exclusion !== null && <IconCaption icon="eye-off-outline" text={exclusion} />}
    </>
  );
}
