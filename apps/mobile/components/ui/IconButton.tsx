import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii } from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: string;
  shape?: 'plain' | 'circle' | 'square';
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  shape = 'plain',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.plain, styles[shape], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center' },
  circle: { backgroundColor: colors.fill, borderRadius: radii.round },
  square: { backgroundColor: colors.fill, borderRadius: radii.md },
});
