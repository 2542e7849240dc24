import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { applyOpacity } from '../../theme.ts';
import { formatHexagonPoints } from './hexagon.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Column } from './Layout.tsx';

interface HexagonBadgeProps {
  icon: IconName;
  color: string;
  size?: number;
}

export function HexagonBadge({ icon, color, size = 56 }: HexagonBadgeProps): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Polygon
          points={formatHexagonPoints(size / 2, size / 2 - 1)}
          fill={applyOpacity(color, 0.12)}
          stroke={applyOpacity(color, 0.55)}
          strokeLinejoin="round"
        />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={icon} size={size * 0.44} color={color} />
      </Column>
    </View>
  );
}
