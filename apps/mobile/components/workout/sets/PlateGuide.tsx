import { computeBarLoading } from '@fettle/domain/loads';
import { formatLoad, formatLoadValue } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, radii, spacing } from '../../../theme.ts';
import { Column, Row, Text } from '../../ui/index.ts';

const BAR_HEIGHT = 26;
const FULL_SIZE_PLATE_KG = 20;

function PlateStack({ plateKgs }: { plateKgs: readonly number[] }): ReactNode {
  return (
    <Row gap={1} style={styles.stack}>
      {plateKgs.map((plateKg, index) => {
        const scale = Math.cbrt(Math.min(1, plateKg / FULL_SIZE_PLATE_KG));
        return (
          <View
            key={index}
            style={[styles.plate, { width: 9 * scale, height: BAR_HEIGHT * scale }]}
          />
        );
      })}
    </Row>
  );
}

/** Shows what goes on each side of a barbell for `loadKg`. */
export function PlateGuide({ loadKg }: { loadKg: number }): ReactNode {
  const { units } = useProfile();
  const loading = computeBarLoading(loadKg, units);
  if (!loading) return null;

  const bar = `${formatLoad(loading.barKg, units)} bar`;
  const isEmpty = loading.plateKgs?.length === 0;
  const plateKgs = loading.plateKgs ?? [];
  return (
    <Row style={styles.guide}>
      <Column flex={1}>
        <Text variant="caption">
          <Text variant="smallLabel">
            {isEmpty ? 'No plates' : `${formatLoad(loading.perSideKg, units)} per side`}
          </Text>
          {` on a ${bar}`}
        </Text>
        {plateKgs.length > 1 && (
          <Text variant="caption">
            {plateKgs.map((plateKg) => formatLoadValue(plateKg, units)).join(' + ')}
          </Text>
        )}
      </Column>
      {loading.plateKgs && (
        <Row aria-hidden justify="center" gap={spacing.xxl} style={styles.barbell}>
          <View style={styles.bar} />
          <PlateStack plateKgs={[...plateKgs].reverse()} />
          <PlateStack plateKgs={plateKgs} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  guide: { paddingHorizontal: 2 },
  barbell: { width: '27%', height: BAR_HEIGHT },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  stack: { flexShrink: 1 },
  plate: { flexShrink: 1, borderRadius: 2, backgroundColor: colors.blue },
});
