import { computeBarLoading, findInventory, isAtHome } from '@fettle/domain/loads';
import { formatLoad, formatLoadValue } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../../hooks/workout/useIsShortScreen.ts';
import { useLoadContext } from '../../../hooks/workout/useLoadContext.ts';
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

/** Shows what goes on each side of a barbell for `loadKg`, in the unit of the plates. */
export function PlateGuide({ loadKg }: { loadKg: number }): ReactNode {
  const isShortScreen = useIsShortScreen();
  const context = useLoadContext();
  const inventory = findInventory(context.member, isAtHome(context));
  const { units } = inventory ?? context.member;
  const loading = computeBarLoading(loadKg, units, inventory);
  if (!loading) return null;

  const plateKgs = loading.plateKgs ?? [];
  const isEmpty = loading.plateKgs?.length === 0;
  const perSide = isEmpty ? 'No plates' : `${formatLoad(loading.perSideKg, units)} per side`;
  const bar = ` on a ${formatLoad(loading.barKg, units)} bar`;
  const plates = plateKgs.map((plateKg) => formatLoadValue(plateKg, units)).join(' + ');
  const hasPlateList = plateKgs.length > 1;
  return (
    <Row style={styles.guide}>
      <Column flex={1}>
        <Text variant="caption">
          <Text variant="smallLabel">{perSide}</Text>
          {isShortScreen && hasPlateList ? `: ${plates}` : bar}
        </Text>
        {!isShortScreen && hasPlateList && <Text variant="caption">{plates}</Text>}
      </Column>
      {!isShortScreen && loading.plateKgs && (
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
