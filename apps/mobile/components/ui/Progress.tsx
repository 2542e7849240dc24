import { clampToRange } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radii } from '../../theme.ts';
import { Column } from './Layout.tsx';

const FRACTION_RANGE = { min: 0, max: 1 };

interface ProgressBarProps {
  /** From 0 to 1. The bar is decorative, so the value must also appear as text. */
  fraction: number;
  color?: string;
  height?: number;
}

export function ProgressBar({
  fraction,
  color = colors.action,
  height = 5,
}: ProgressBarProps): ReactNode {
  const width = `${clampToRange(fraction, FRACTION_RANGE) * 100}%` as const;
  return (
    <View style={[styles.bar, { height }]}>
      <View style={[styles.bar, { height, width, backgroundColor: color }]} />
    </View>
  );
}

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  color?: string;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth = 10,
  color = colors.action,
  children,
}: ProgressRingProps): ReactNode {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} aria-hidden>
        <Circle {...circle} stroke={colors.fill} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[
              circumference * clampToRange(fraction, FRACTION_RANGE),
              circumference,
            ]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round, backgroundColor: colors.fill },
});
