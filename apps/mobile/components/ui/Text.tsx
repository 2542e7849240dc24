import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { colors, textStyles } from '../../theme.ts';

const LARGE_FONT_SIZE = 22;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  /** Defaults to `mutedText` for `caption` and `overline`, otherwise to `text`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Uses equal-width digits, for a number that changes while it is displayed. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const isMuted = variant === 'caption' || variant === 'overline';
  const defaultColor = isMuted ? colors.mutedText : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={textStyles[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      {...props}
      style={[
        styles.text,
        textStyles[variant],
        { color: color ?? defaultColor, textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without `flexShrink`, text in a row overflows on a phone. A browser wraps it either way.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
