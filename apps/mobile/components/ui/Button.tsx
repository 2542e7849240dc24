import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.ts';
import {
  colors,
  COMPACT_FONT_SCALE,
  getTintStyle,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

/** A local write completes within this time, so its button does not flicker. */
const SPINNER_DELAY_MS = 200;

const BUTTON_VARIANTS = {
  primary: {
    color: colors.inverseText,
    backgroundColor: colors.action,
    borderColor: colors.action,
  },
  secondary: { color: colors.text, backgroundColor: colors.fill, borderColor: colors.fill },
  outlined: { color: colors.text, backgroundColor: 'transparent', borderColor: colors.border },
  text: { color: colors.orange, backgroundColor: 'transparent', borderColor: 'transparent' },
  destructive: { color: colors.red, ...getTintStyle(colors.red) },
};

const BUTTON_HEIGHTS = { small: MIN_TOUCH_SIZE, medium: 48, large: 56 };

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof BUTTON_VARIANTS;
  size?: keyof typeof BUTTON_HEIGHTS;
  /** The button's share of the free width in a `Row`. */
  flex?: number;
  /** Shows the spinner for work that `onPress` did not start. */
  isBusy?: boolean;
}

function DelayedSpinner({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);
  return isVisible ? <ActivityIndicator color={color} aria-hidden /> : children;
}

/** Shows a spinner while the promise from `onPress` is pending. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  flex,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { runAction, isPending } = useAsyncAction(onPress);
  const { color, ...surfaceStyle } = BUTTON_VARIANTS[variant];
  const iconElement = icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={color} />;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending || isBusy}
      {...props}
      onPress={runAction}
      style={[styles.button, surfaceStyle, { minHeight: BUTTON_HEIGHTS[size], flex }, style]}
    >
      {isPending || isBusy ? (
        <DelayedSpinner color={color}>{iconElement}</DelayedSpinner>
      ) : (
        iconElement
      )}
      <Text
        variant={size === 'large' ? 'heading' : 'label'}
        color={color}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
