import { describeDistribution, type ScoredResult } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useProfile } from '../../../hooks/useProfile.ts';
import { colors, domainStyles, fonts } from '../../../theme.ts';
import { Column, Row, Text } from '../../ui/index.ts';

const WIDTH = 316;
const HEIGHT = 78;
const BASELINE_Y = HEIGHT - 1;
const PEAK_HEIGHT = 50;
const MARKER_WIDTH = 40;
const MARKER_HEIGHT = 20;
const SEGMENT_COUNT = 40;

/** Wide enough for the marker of a score of 1 or 99 to fit. */
const MAX_Z_SCORE = 2.7;

function getX(zScore: number): number {
  return (WIDTH / 2) * (1 + zScore / MAX_Z_SCORE);
}

function getY(zScore: number): number {
  return BASELINE_Y - PEAK_HEIGHT * Math.exp(-(zScore ** 2) / 2);
}

interface CurveSectionProps {
  startZ: number;
  endZ: number;
  color: string;
}

function CurveSection({ startZ, endZ, color }: CurveSectionProps): ReactNode {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const zScore = startZ + ((endZ - startZ) * index) / SEGMENT_COUNT;
    return `${getX(zScore)},${getY(zScore)}`;
  });
  const outline = `M${points.join(' L')}`;
  return (
    <>
      <Path d={`${outline} V${BASELINE_Y} H${getX(startZ)} Z`} fill={color} fillOpacity={0.28} />
      <Path d={outline} fill="none" stroke={color} strokeWidth={2} />
    </>
  );
}

interface DistributionCurveProps {
  result: ScoredResult;
  markerLabel: string;
}

/** The position of the score on a normal curve. Better scores are always to the right. */
export function DistributionCurve({ result, markerLabel }: DistributionCurveProps): ReactNode {
  const { zScore, worstLabel, typicalLabel, bestLabel } = describeDistribution(
    result,
    useProfile().units,
  );
  const x = getX(zScore);
  return (
    <Column gap={2}>
      <View aria-hidden style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <CurveSection startZ={zScore} endZ={MAX_Z_SCORE} color={colors.outline} />
          <CurveSection
            startZ={-MAX_Z_SCORE}
            endZ={zScore}
            color={domainStyles[result.domain].color}
          />
          <Line
            x1={getX(0)}
            y1={getY(0)}
            x2={getX(0)}
            y2={BASELINE_Y}
            stroke={colors.mutedText}
            strokeDasharray={[3, 3]}
          />
          <Line x1={x} y1={0} x2={x} y2={BASELINE_Y} stroke={colors.text} strokeWidth={2} />
          <Circle cx={x} cy={getY(zScore)} r={4} fill={colors.text} />
          <Rect
            x={x - MARKER_WIDTH / 2}
            width={MARKER_WIDTH}
            height={MARKER_HEIGHT}
            rx={MARKER_HEIGHT / 2}
            fill={colors.text}
          />
          <SvgText
            x={x}
            y={14.5}
            textAnchor="middle"
            fontFamily={fonts.semibold}
            fontSize={12}
            fill={colors.inverseText}
          >
            {markerLabel}
          </SvgText>
        </Svg>
      </View>
      <Row>
        <Text variant="caption" style={styles.endLabel}>
          {worstLabel}
        </Text>
        <Text variant="caption">{typicalLabel}</Text>
        <Text variant="caption" align="right" style={styles.endLabel}>
          {bestLabel}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: WIDTH / HEIGHT },
  endLabel: { flex: 1 },
});
