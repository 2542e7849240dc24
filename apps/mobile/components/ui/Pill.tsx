import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, COMPACT_FONT_SCALE, getTintStyle, radii, spacing } from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface PillProps {
  label: string;
  color?: string;
  icon?: IconName;
}

/** A status label. Wrap it in a `Row` so that it does not stretch in a column. */
export function Pill({ label, color = colors.mutedText, icon }: PillProps): ReactNode {
  return (
    <Row gap={spacing.xs} style={[styles.pill, getTintStyle(color)]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="smallLabel" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    flexShrink: 1,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
