import { CAMERA_FRAME_SIZE } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, COMPACT_FONT_SCALE } from '../../theme.ts';
import { Card, Text } from '../ui/index.ts';
import type { StartPosition } from './prompts.ts';
import { START_POSITION_FIGURES, StartPositionFigure } from './StartPositionFigure.tsx';

// The origin is on the floor below the figure.
const WIDTH = 280;
const HEIGHT = 208;
const FLOOR_Y = 124;
const PHONE_Y = 44;
const FIGURE_SCALES: Record<StartPosition, number> = {
  pushUp: 0.9,
  kneePushUp: 0.9,
  squat: 0.5,
  sitToStand: 0.6,
};

interface PlacementDiagramProps {
  startPosition: StartPosition;
  distanceLabel: string;
}

/** Shows the start position from behind the phone, with the phone's field of view on the floor. */
export function PlacementDiagram({
  startPosition,
  distanceLabel,
}: PlacementDiagramProps): ReactNode {
  const figureOffset = `${-CAMERA_FRAME_SIZE.width / 2} ${-START_POSITION_FIGURES[startPosition].floorY}`;
  return (
    <Card style={styles.card}>
      <Svg
        aria-hidden
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-FLOOR_Y} ${WIDTH} ${HEIGHT}`}
      >
        <Defs>
          <LinearGradient id="fieldOfView" x1="0" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={colors.action} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.action} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`M0 ${PHONE_Y + 8}L${-WIDTH / 2} -36h${WIDTH}Z`} fill="url(#fieldOfView)" />
        <G transform={`scale(${FIGURE_SCALES[startPosition]}) translate(${figureOffset})`}>
          <StartPositionFigure startPosition={startPosition} color={colors.text} />
        </G>
        <G stroke={colors.text} strokeWidth={2} strokeLinecap="round">
          <Path d={`M0 8V${PHONE_Y - 4}`} strokeDasharray={[1, 6]} />
          <Rect x={-11} y={PHONE_Y} width={22} height={38} rx={5} fill={colors.page} />
        </G>
        <Circle cy={PHONE_Y + 7} r={2.5} fill={colors.action} />
      </Svg>
      <Text variant="smallLabel" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.distance}>
        {distanceLabel} away
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  distance: { position: 'absolute', left: '57%', right: 0, bottom: 26 },
});
