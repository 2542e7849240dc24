import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.ts';

/** A darker panel inside a card. */
export function Inset({
  children,
  padding = spacing.md,
}: {
  children: ReactNode;
  padding?: number;
}): ReactNode {
  return <View style={[styles.inset, { paddingHorizontal: padding }]}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { borderRadius: radii.md, backgroundColor: colors.page },
});
