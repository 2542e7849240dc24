import type { CameraMovement } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme.ts';
import { Card, Row, Text } from '../ui/index.ts';
import { START_POSITION_FIGURES, StartPositionFigure } from './StartPositionFigure.tsx';

const WIDTH = 320;
const HEIGHT = 180;
const FLOOR_Y = 178;
const FIGURE_X = 166;
const FIGURE_SCALE = 0.64;

interface PlacementDiagramProps {
  movement: CameraMovement;
  distanceLabel: string;
}

/** Shows a phone on the floor, its field of view, and the user in the start position. */
export function PlacementDiagram({ movement, distanceLabel }: PlacementDiagramProps): ReactNode {
  const figureY = FLOOR_Y - START_POSITION_FIGURES[movement].floorY * FIGURE_SCALE;
  return (
    <Card>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id="fieldOfView" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.action} stopOpacity={0.4} />
              <Stop offset="1" stopColor={colors.action} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`M24 134L270 0H${WIDTH}V${FLOOR_Y}H130Z`} fill="url(#fieldOfView)" />
          <Path d={`M0 ${FLOOR_Y}H${WIDTH}`} stroke={colors.border} strokeWidth={2} />
          <Rect
            x={10}
            y={124}
            width={28}
            height={52}
            rx={6}
            fill={colors.page}
            stroke={colors.text}
            strokeWidth={2.5}
          />
          <Circle cx={24} cy={134} r={3} fill={colors.action} />
          <G transform={`translate(${FIGURE_X} ${figureY}) scale(${FIGURE_SCALE})`}>
            <StartPositionFigure movement={movement} color={colors.text} />
          </G>
        </Svg>
      </View>
      <Row style={styles.dimension}>
        <View style={styles.dimensionLine} />
        <Text variant="smallLabel">{distanceLabel}</Text>
        <View style={styles.dimensionLine} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: WIDTH / HEIGHT },
  // Spans from the phone to the figure.
  dimension: {
    marginLeft: '7.5%',
    marginRight: '23%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
  },
  dimensionLine: { flex: 1, height: 1, backgroundColor: colors.outline },
});
