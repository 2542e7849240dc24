import type { ReactNode } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors } from '../../theme.ts';

const WIDTH = 144;
const HEIGHT = 46;
const BAR_WIDTH = 6;
/** The axis starts at this fraction of the lowest value, so that small changes are visible. */
const AXIS_START_FRACTION = 0.75;

interface BaselineSparklineProps {
  /** One value a day. The last one is highlighted. */
  values: readonly (number | null)[];
  baseline: number | null;
  color: string;
}

/** A decorative bar for each day, with a dashed line at `baseline`. */
export function BaselineSparkline({ values, baseline, color }: BaselineSparklineProps): ReactNode {
  const recordedValues = values.filter((value) => value !== null);
  if (recordedValues.length === 0) return null;

  const axisStart = Math.min(...recordedValues) * AXIS_START_FRACTION;
  const axisEnd = Math.max(...recordedValues);
  const barSpacing = (WIDTH - BAR_WIDTH) / (values.length - 1);
  function getY(value: number): number {
    return (HEIGHT * (axisEnd - value)) / (axisEnd - axisStart);
  }

  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      {values.map((value, index) => {
        const y = value === null ? HEIGHT - BAR_WIDTH : getY(value);
        const barColor = index === values.length - 1 ? color : colors.border;
        return (
          <Rect
            key={index}
            x={index * barSpacing}
            y={y}
            width={BAR_WIDTH}
            height={HEIGHT - y}
            rx={BAR_WIDTH / 2}
            fill={value === null ? colors.fill : barColor}
          />
        );
      })}
      {baseline !== null && (
        <Line
          x2={WIDTH}
          y1={getY(baseline)}
          y2={getY(baseline)}
          stroke={colors.mutedText}
          strokeDasharray={[3, 3]}
        />
      )}
    </Svg>
  );
}
