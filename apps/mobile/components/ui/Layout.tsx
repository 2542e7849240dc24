import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, spacing } from '../../theme.ts';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 0, align, justify, flex, style, ...props }: FlexProps): ReactNode {
  return (
    <View {...props} style={[{ gap, alignItems: align, justifyContent: justify, flex }, style]} />
  );
}

export function Row({ gap = spacing.sm, align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column {...props} gap={gap} align={align} style={[styles.row, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.fill },
});
