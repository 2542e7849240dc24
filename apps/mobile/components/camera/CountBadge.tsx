import { formatCount } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { applyOpacity, spacing } from '../../theme.ts';
import { formatHexagonPoints } from '../ui/hexagon.ts';
import { Column, Text } from '../ui/index.ts';
import { DistantNumber } from './DistantText.tsx';

const SIZE = 320;
const CENTER = SIZE / 2;

export function CountBadge({ count, color }: { count: number; color: string }): ReactNode {
  return (
    <View>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Polygon
          points={formatHexagonPoints(CENTER, CENTER - 1)}
          fill="none"
          stroke={applyOpacity(color, 0.3)}
        />
        <Polygon
          points={formatHexagonPoints(CENTER, CENTER - spacing.lg)}
          fill={applyOpacity(color, 0.12)}
          stroke={color}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <DistantNumber value={count} label={formatCount(count, 'rep')} />
        <Text aria-hidden variant="headline" color={color} style={styles.unit}>
          {count === 1 ? 'rep' : 'reps'}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { marginTop: -spacing.gutter },
});
