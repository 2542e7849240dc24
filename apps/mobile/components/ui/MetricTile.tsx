import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme.ts';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';

interface MetricTileProps {
  label: string;
  /** `null` is displayed as a dash. */
  value: string | null;
  unit?: string;
  hint?: string;
  color?: string;
}

/** One figure in a `Row` of tiles inside a card. */
export function MetricTile({ label, value, unit, hint, color }: MetricTileProps): ReactNode {
  return (
    <Column accessible gap={2} style={styles.tile}>
      <Text variant="overline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="headline" color={color}>
        {value ?? '–'}
        {value !== null && unit !== undefined && <Text variant="caption"> {unit}</Text>}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
