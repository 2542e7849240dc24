import type { ImagePoint } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme.ts';
import type { StartPosition } from './prompts.ts';

interface Figure {
  head: ImagePoint;
  bodyPath: string;
  chairPath?: string;
  floorY: number;
}

/** Pictograms in the coordinates of a camera frame. */
export const START_POSITION_FIGURES: Record<StartPosition, Figure> = {
  pushUp: { head: { x: 32, y: 134 }, bodyPath: 'M58 207V149L204 198V207', floorY: 216 },
  kneePushUp: { head: { x: 36, y: 132 }, bodyPath: 'M62 207V149L164 207L208 178', floorY: 216 },
  squat: { head: { x: 126, y: 62 }, bodyPath: 'M68 92H128V279H112', floorY: 288 },
  sitToStand: {
    head: { x: 136, y: 112 },
    bodyPath: 'M114 146L112 172L138 142L142 210H88V279H72',
    chairPath: 'M168 150V286M168 230H112V286',
    floorY: 288,
  },
};

interface StartPositionFigureProps {
  startPosition: StartPosition;
  color: string;
}

export function StartPositionFigure({ startPosition, color }: StartPositionFigureProps): ReactNode {
  const { head, bodyPath, chairPath } = START_POSITION_FIGURES[startPosition];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {chairPath !== undefined && <Path d={chairPath} stroke={colors.outline} strokeWidth={5} />}
      <Path d={bodyPath} stroke={color} strokeWidth={17} />
      <Circle cx={head.x} cy={head.y} r={16} fill={color} />
    </G>
  );
}
