import { formatCount } from '@fettle/domain/common';
import { formatHealthValue, type RecoveryPart } from '@fettle/domain/recovery';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.ts';
import { Card, Column, IconTile, Pill, Row, Text } from '../ui/index.ts';
import { METRIC_APPEARANCES, RECOVERY_COLORS } from './appearance.ts';
import { BaselineSparkline } from './BaselineSparkline.tsx';

export function RecoveryPartCard({ part }: { part: RecoveryPart }): ReactNode {
  const { metric, value, previousValues, baseline, missingDayCount, rating } = part;
  const { title, description, icon, color } = METRIC_APPEARANCES[metric];
  return (
    <Card>
      <Row accessible gap={spacing.md}>
        <IconTile name={icon} color={color} />
        <Column flex={1}>
          <Row>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            {rating && (
              <Pill label={`${rating.score}/100`} color={RECOVERY_COLORS[rating.intensity]} />
            )}
          </Row>
          <Text variant="caption">{description}</Text>
        </Column>
      </Row>
      <Row accessible align="flex-end">
        <Column flex={1}>
          <Text variant="headline" color={value === null ? colors.mutedText : colors.text}>
            {value === null ? 'No reading' : formatHealthValue(metric, value)}
          </Text>
          <Text variant="caption">
            {baseline === null
              ? `Your usual in ${formatCount(missingDayCount, 'day')}`
              : `Usually ${formatHealthValue(metric, baseline)}`}
          </Text>
        </Column>
        <BaselineSparkline values={[...previousValues, value]} baseline={baseline} color={color} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
