import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme.ts';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M48 9 81.8 28.5v39L48 87 14.2 67.5v-39z"
        fill={colors.action}
        stroke={colors.action}
        strokeWidth={14}
        strokeLinejoin="round"
      />
      <Path
        d="M37 69V40.5L60.5 27M37 58.5l21-12.1"
        fill="none"
        stroke={colors.page}
        strokeWidth={9.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
