import { type AssessmentResult, hasKnownDomain } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { domainStyles } from '../../theme.ts';
import { Text } from '../ui/index.ts';

/** The score of `result` at the end of a list row. */
export function ScoreFigure({ result }: { result: AssessmentResult }): ReactNode {
  if (result.score === null) return <Text variant="caption">No score</Text>;
  const color = hasKnownDomain(result) ? domainStyles[result.domain].color : undefined;
  return (
    <Text variant="headline" color={color}>
      {result.score}
    </Text>
  );
}
