import {
  describeDomainChange,
  type DomainChange,
  FITNESS_DOMAIN_LABELS,
  RESULT_COMPARISON_LABELS,
} from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { domainStyles, spacing } from '../../../theme.ts';
import { Column, Icon, Row, Text, Touchable } from '../../ui/index.ts';
import { getComparisonColor } from '../comparison-colors.ts';
import { openResult } from '../navigation.ts';
import { ScoreFigure } from '../ScoreFigure.tsx';

export function ChangeRow({ change }: { change: DomainChange }): ReactNode {
  const { result, previous, comparison } = change;
  const { icon, color } = domainStyles[result.domain];
  const { units } = useProfile();
  const hasRealChange = comparison === 'improved' || comparison === 'declined';
  return (
    <Touchable onPress={() => openResult(result.id)}>
      <Row gap={spacing.md} style={styles.row}>
        <Icon name={icon} size={18} color={color} />
        <Column flex={1} gap={1}>
          <Text variant="label">{FITNESS_DOMAIN_LABELS[result.domain]}</Text>
          <Text variant="caption">
            <Text variant="caption" color={getComparisonColor(comparison)}>
              {RESULT_COMPARISON_LABELS[comparison]}
            </Text>
            {` · ${describeDomainChange(change, units)}`}
          </Text>
        </Column>
        <Row gap={6} align="baseline">
          {hasRealChange && result.score !== null && (
            <Text variant="caption">{previous?.score} →</Text>
          )}
          <ScoreFigure result={result} />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 10 },
});
