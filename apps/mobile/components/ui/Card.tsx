import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, getTintStyle, radii, spacing } from '../../theme.ts';
import { Touchable } from './Touchable.tsx';

interface CardProps {
  children: ReactNode;
  /** A theme colour for the fill and the border. */
  tint?: string;
  gap?: number;
  onPress?: () => unknown;
  /** The accessible name of a card that has `onPress`. Defaults to its text. */
  label?: string;
  style?: ViewProps['style'];
}

export function Card({
  children,
  tint,
  gap = spacing.md,
  onPress,
  label,
  style,
}: CardProps): ReactNode {
  const cardStyle = [styles.card, { gap }, tint !== undefined && getTintStyle(tint), style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={label} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
