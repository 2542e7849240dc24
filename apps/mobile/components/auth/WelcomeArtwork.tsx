import { FITNESS_DOMAINS } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';
import { applyOpacity, colors, domainStyles, radii } from '../../theme.ts';
import { formatHexagonPoints, getHexagonVertex } from '../ui/hexagon.ts';
import { Column, HexagonBadge, Logo } from '../ui/index.ts';

/** The logo inside a hexagon that has one fitness domain at each vertex. */
export function WelcomeArtwork({ size }: { size: number }): ReactNode {
  const center = size / 2;
  const badgeSize = size * 0.17;
  const radius = center - badgeSize / 2;
  const vertices = FITNESS_DOMAINS.map((domain, index) => ({
    domain,
    ...getHexagonVertex(center, radius, index),
  }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Polygon points={formatHexagonPoints(center, radius)} fill="none" stroke={colors.border} />
        {[0.76, 0.54].map((scale) => (
          <Polygon
            key={scale}
            points={formatHexagonPoints(center, radius * scale)}
            fill={applyOpacity(colors.card, 0.5)}
            stroke={colors.fill}
          />
        ))}
        {vertices.map(({ domain, x, y }) => (
          <Line key={domain} x1={center} y1={center} x2={x} y2={y} stroke={colors.fill} />
        ))}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Logo size={size * 0.33} />
      </Column>
      {vertices.map(({ domain, x, y }) => (
        <View
          key={domain}
          style={[styles.badge, { left: x - badgeSize / 2, top: y - badgeSize / 2 }]}
        >
          <HexagonBadge {...domainStyles[domain]} size={badgeSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.page },
});
