import { describeScoreTarget, type ScoredResult } from '@fettle/domain/assessment';
import { preventUnitBreaks } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useAssessmentOverview } from '../../hooks/assessment/useAssessmentOverview.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { domainStyles } from '../../theme.ts';
import { Icon, Text } from '../ui/index.ts';
import { CardFooter } from './CardFooter.tsx';

/** A card footer that says what reaches the next ten. */
export function TargetFooter({ result }: { result: ScoredResult }): ReactNode {
  const { units } = useProfile();
  const status = useAssessmentOverview().statuses.find(({ domain }) => domain === result.domain);
  if (!status?.allowsTarget) return null;
  return (
    <CardFooter>
      <Icon name="flag" size={18} color={domainStyles[result.domain].color} />
      <Text variant="label">{preventUnitBreaks(describeScoreTarget(result, units))}</Text>
    </CardFooter>
  );
}
