import {
  type AssessmentResult,
  describeMeasurements,
  formatTestValue,
  UNSCORED_EXPLANATIONS,
} from '@fettle/domain/assessment';
import { preventUnitBreaks } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, domainStyles, spacing } from '../../../theme.ts';
import { Card, Column, HexagonBadge, Row, Text } from '../../ui/index.ts';
import { ResultHeading } from '../ResultHeading.tsx';

export function UnscoredCard({ result }: { result: AssessmentResult }): ReactNode {
  const { units } = useProfile();
  const measurements = describeMeasurements(result, units);
  return (
    <Card>
      <ResultHeading result={result} />
      <Row gap={spacing.md}>
        <HexagonBadge {...domainStyles[result.domain]} />
        <Column flex={1}>
          <Text variant="title">{formatTestValue(result.testCode, result.rawValue, units)}</Text>
          {measurements !== null && (
            <Text variant="smallLabel">{preventUnitBreaks(measurements)}</Text>
          )}
          <Text color={colors.mutedText}>Saved without a score</Text>
        </Column>
      </Row>
      {result.unscoredReason !== null && (
        <Text>{UNSCORED_EXPLANATIONS[result.unscoredReason]}</Text>
      )}
    </Card>
  );
}
