import { FITNESS_DOMAINS, type FitnessDomain, type ScoredResult } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { colors, domainStyles } from '../../theme.ts';
import { formatHexagonPoints, getHexagonVertex, type Point } from '../ui/hexagon.ts';
import { Icon } from '../ui/index.ts';

const ICON_SIZE = 18;
const ICON_DISTANCE = 16;
const INNER_RING_FRACTIONS = [0.25, 0.5, 0.75];

interface Spoke {
  domain: FitnessDomain;
  isScored: boolean;
  end: Point;
  scorePoint: Point;
  previousPoint: Point;
  iconCenter: Point;
}

interface DomainRadarProps {
  domainScores: readonly ScoredResult[];
  /** Drawn as a dashed outline. */
  previousScores?: readonly ScoredResult[];
  radius: number;
}

function SpokeIcon({ spoke }: { spoke: Spoke }): ReactNode {
  const { icon, color } = domainStyles[spoke.domain];
  return (
    <View style={[styles.icon, { left: spoke.iconCenter.x, top: spoke.iconCenter.y }]}>
      <Icon
        name={spoke.isScored ? icon : `${icon}-outline`}
        size={ICON_SIZE}
        color={spoke.isScored ? color : colors.mutedText}
      />
    </View>
  );
}

/** A decorative chart of the six domain scores. They must also be available as text. */
export function DomainRadar({ domainScores, previousScores, radius }: DomainRadarProps): ReactNode {
  const center = radius + ICON_DISTANCE + ICON_SIZE / 2;
  const spokes = FITNESS_DOMAINS.map((domain, index): Spoke => {
    const score = domainScores.find((result) => result.domain === domain)?.score;
    const previousScore = previousScores?.find((result) => result.domain === domain)?.score;
    return {
      domain,
      isScored: score !== undefined,
      end: getHexagonVertex(center, radius, index),
      scorePoint: getHexagonVertex(center, (radius * (score ?? 0)) / 100, index),
      previousPoint: getHexagonVertex(center, (radius * (previousScore ?? 0)) / 100, index),
      iconCenter: getHexagonVertex(center, radius + ICON_DISTANCE, index),
    };
  });

  return (
    <View aria-hidden>
      <Svg width={center * 2} height={center * 2} fill="none">
        <Polygon
          points={formatHexagonPoints(center, radius)}
          fill={colors.page}
          stroke={colors.outline}
        />
        {INNER_RING_FRACTIONS.map((fraction) => (
          <Polygon
            key={fraction}
            points={formatHexagonPoints(center, radius * fraction)}
            stroke={colors.border}
          />
        ))}
        {spokes.map(({ domain, end, isScored }) => (
          <Line
            key={domain}
            x1={center}
            y1={center}
            x2={end.x}
            y2={end.y}
            stroke={isScored ? colors.border : colors.outline}
            strokeDasharray={isScored ? undefined : [2, 4]}
          />
        ))}
        <Polygon
          points={spokes.map(({ scorePoint }) => `${scorePoint.x},${scorePoint.y}`).join(' ')}
          fill={colors.action}
          fillOpacity={0.28}
          stroke={colors.action}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {previousScores && (
          <Polygon
            points={spokes
              .map(({ previousPoint }) => `${previousPoint.x},${previousPoint.y}`)
              .join(' ')}
            stroke={colors.text}
            strokeOpacity={0.7}
            strokeDasharray={[3, 3]}
          />
        )}
        {spokes
          .filter((spoke) => spoke.isScored)
          .map(({ domain, scorePoint }) => (
            <Circle
              key={domain}
              cx={scorePoint.x}
              cy={scorePoint.y}
              r={5.5}
              fill={domainStyles[domain].color}
              stroke={colors.page}
              strokeWidth={1.5}
            />
          ))}
      </Svg>
      {spokes.map((spoke) => (
        <SpokeIcon key={spoke.domain} spoke={spoke} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', marginLeft: -ICON_SIZE / 2, marginTop: -ICON_SIZE / 2 },
});
