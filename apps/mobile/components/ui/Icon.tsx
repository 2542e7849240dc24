import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii } from '../../theme.ts';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control that contains it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

/** An icon on a tinted square with sides of `size`. */
export function IconTile({ name, size = 40, color = colors.orange }: IconProps): ReactNode {
  return (
    <View style={[styles.tile, getTintStyle(color), { width: size, height: size }]}>
      <Icon name={name} size={size * 0.52} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
