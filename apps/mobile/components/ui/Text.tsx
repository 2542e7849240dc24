import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { colors, textStyles } from '../../theme.ts';

/** Limits the system's font scale. Text that is already large grows less. */
const MAX_FONT_SCALES: Record<keyof typeof textStyles, number> = {
  display: 1,
  figure: 1,
  title: 1.2,
  headline: 1.3,
  heading: 1.6,
  label: 1.7,
  body: 2,
  smallLabel: 2,
  caption: 2,
  overline: 1.6,
};

const IsInsideTextContext = createContext(false);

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
  const { lineHeight, ...fontStyle } = textStyles[variant];
  const isNested = use(IsInsideTextContext);
  return (
    <IsInsideTextContext value>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : MAX_FONT_SCALES[variant]}
        {...props}
        style={[
          styles.text,
          fontStyle,
          // Android applies a nested line height to the whole line, which clips the larger text.
          !isNested && { lineHeight },
          { color: color ?? defaultColor, textAlign: align },
          isTabular && styles.tabular,
          style,
        ]}
      />
    </IsInsideTextContext>
  );
}

const styles = StyleSheet.create({
  // Without `flexShrink`, text in a row overflows on a phone. A browser wraps it either way.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
