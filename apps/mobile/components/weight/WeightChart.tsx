import type { WeightTrendPoint } from '@fettle/domain/body-weight';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { colors } from '../../theme.ts';

const CHART_HEIGHT = 116;
const EDGE_MARGIN = 6;
const MAX_POINT_COUNT = 120;
/** The minimum range of the y axis, so that a small change is not drawn as a large one. */
const MIN_SPAN_KG = 2;

interface WeightChartProps {
  /** The accessible name. */
  label: string;
  /** At least two points, oldest first. */
  points: readonly WeightTrendPoint[];
}

/** Keeps evenly spaced points, including the newest. */
function samplePoints(points: readonly WeightTrendPoint[]): WeightTrendPoint[] {
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_, index) => (points.length - 1 - index) % stride === 0);
}

/** Returns a function that maps the range of `values` to the centre of `length` points. */
function createScale(values: number[], length: number, minSpan: number): (value: number) => number {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const factor = (length - 2 * EDGE_MARGIN) / Math.max(max - min, minSpan);
  return (value) => length / 2 + (value - (min + max) / 2) * factor;
}

/** Draws each weight as a dot and the trend as a line, spaced by date. */
export function WeightChart({ label, points }: WeightChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const samples = samplePoints(points);
  const dayNumbers = samples.map((point) => point.dayNumber);
  const weightsKg = samples.flatMap((point) => [point.weightKg, point.trendKg]);
  const getX = createScale(dayNumbers, width, 1);
  const getHeight = createScale(weightsKg, CHART_HEIGHT, MIN_SPAN_KG);
  const line = samples.map(
    (point) => `${getX(point.dayNumber)},${CHART_HEIGHT - getHeight(point.trendKg)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT} aria-hidden>
        {samples.map(({ date, dayNumber, weightKg }) => (
          <Circle
            key={date}
            cx={getX(dayNumber)}
            cy={CHART_HEIGHT - getHeight(weightKg)}
            r={2.2}
            fill={colors.outline}
          />
        ))}
        <Polyline
          points={line.join(' ')}
          fill="none"
          stroke={colors.teal}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
