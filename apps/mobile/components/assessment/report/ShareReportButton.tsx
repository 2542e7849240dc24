import {
  type CheckUpReport,
  describeWellnessProgress,
  type DomainChange,
  FITNESS_DOMAIN_LABELS,
} from '@fettle/domain/assessment';
import { formatDate } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { domainStyles, spacing } from '../../../theme.ts';
import { ShareCardSheet } from '../../share/ShareCardSheet.tsx';
import { Column, Icon, IconButton, Row, Text } from '../../ui/index.ts';
import { Disclaimer } from '../Disclaimer.tsx';
import { WellnessFigure } from '../WellnessFigure.tsx';

function ScoreRow({
  change: { result, previous, comparison },
}: {
  change: DomainChange;
}): ReactNode {
  const { icon, color } = domainStyles[result.domain];
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Column flex={1}>
        <Text variant="smallLabel">{FITNESS_DOMAIN_LABELS[result.domain]}</Text>
      </Column>
      {comparison === 'improved' && <Text variant="caption">{previous?.score} →</Text>}
      <Text variant="label" color={color}>
        {result.score}
      </Text>
    </Row>
  );
}

/** The card has scores only. Prompts, priorities and unscored results could disclose a condition. */
export function ShareReportButton({ report }: { report: CheckUpReport }): ReactNode {
  const [isSharing, setIsSharing] = useState(false);
  const { wellnessAge, lastResult } = report;
  const scoredChanges = report.changes.filter(({ result }) => result.score !== null);
  if (scoredChanges.length === 0) return null;
  return (
    <>
      <IconButton icon="share-outline" label="Share check-up" onPress={() => setIsSharing(true)} />
      {isSharing && (
        <ShareCardSheet title="Share your check-up" onClose={() => setIsSharing(false)}>
          <Column align="center">
            <Text variant="overline">
              {wellnessAge === null ? 'Check-up' : 'Wellness age'} ·{' '}
              {formatDate(lastResult.takenOn, 'd MMM yyyy')}
            </Text>
            {wellnessAge !== null && (
              <WellnessFigure
                wellnessAge={wellnessAge}
                progress={describeWellnessProgress(report)}
                isOnShareCard
              />
            )}
          </Column>
          <Column gap={spacing.sm}>
            {scoredChanges.map((change) => (
              <ScoreRow key={change.result.id} change={change} />
            ))}
          </Column>
          <Column align="center">
            <Disclaimer />
          </Column>
        </ShareCardSheet>
      )}
    </>
  );
}
