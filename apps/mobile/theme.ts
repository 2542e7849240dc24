import type { FitnessDomain } from '@fettle/domain/assessment';
import type { TextStyle } from 'react-native';

export const colors = {
  page: '#0a0a0a',
  card: '#18181b',
  /** Secondary buttons, dividers and progress tracks. */
  fill: '#27272a',
  border: '#3f3f46',
  /** Input borders and inactive chart marks. Its contrast is too low for text. */
  outline: '#71717a',
  text: '#fafafa',
  mutedText: '#a1a1aa',
  /** Text on `action`, `text` or another bright fill. */
  inverseText: '#0a0a0a',
  backdrop: '#000000b3',
  action: '#ef6f4f',
  orange: '#fb923c',
  green: '#22c55e',
  amber: '#f59e0b',
  red: '#f87171',
  blue: '#7dd3fc',
  pink: '#fb7185',
  violet: '#a78bfa',
  teal: '#2dd4bf',
  lime: '#a3e635',
} as const;

export const domainStyles = {
  strength: { icon: 'barbell', color: colors.orange },
  cardio: { icon: 'heart', color: colors.pink },
  flexibility: { icon: 'body', color: colors.violet },
  balance: { icon: 'footsteps', color: colors.blue },
  bodyComposition: { icon: 'scale', color: colors.teal },
  functional: { icon: 'walk', color: colors.lime },
} as const satisfies Record<FitnessDomain, unknown>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radii = { sm: 6, md: 10, lg: 16, xl: 20, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** The largest font scale for text that shares a row and has no room to wrap. */
export const COMPACT_FONT_SCALE = 1.3;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.semibold, fontSize: 56, lineHeight: 64, letterSpacing: -2 },
  figure: { fontFamily: fonts.semibold, fontSize: 38, lineHeight: 44, letterSpacing: -1.2 },
  title: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  headline: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  smallLabel: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Returns the six-digit `hexColor` with an alpha channel. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns the fill and the border of a status surface in `hexColor`. */
export function getTintStyle(hexColor: string): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: applyOpacity(hexColor, 0.12),
    borderColor: applyOpacity(hexColor, 0.3),
  };
}
