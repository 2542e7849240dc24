import { type ReactNode, useId } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { colors } from '../../theme.ts';
import { computeTrendAxis } from './axis.ts';
import { ChartFrame, type ChartPoint } from './ChartFrame.tsx';

const EDGE_MARGIN = 18;
const MAX_MARKED_POINT_COUNT = 16;

interface TrendChartProps {
  /** The accessible name. */
  label: string;
  /** At least one point, oldest first. The points are equally spaced. */
  points: readonly ChartPoint[];
  color?: string;
  /** The minimum range of the y axis, so that a small change is not drawn as a large one. */
  minSpan?: number;
}

function renderGradient(id: string, color: string): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={color} stopOpacity={0.2} />
      <Stop offset="1" stopColor={color} stopOpacity={0.06} />
    </LinearGradient>
  );
}

export function TrendChart({
  label,
  points,
  color = colors.action,
  minSpan,
}: TrendChartProps): ReactNode {
  // The library gives every chart's gradient the same id.
  const gradientId = useId();
  const values = points.map((point) => point.value);
  const axis = computeTrendAxis(values, minSpan);
  const lastIndex = points.length - 1;
  const data = values.map((value, index) => ({
    value: value - axis.min,
    dataPointRadius: index === lastIndex ? 6 : 3.5,
    hideDataPoint: index < lastIndex && points.length > MAX_MARKED_POINT_COUNT,
  }));

  function getPointX(index: number, plotWidth: number): number {
    if (lastIndex === 0) return plotWidth / 2;
    return EDGE_MARGIN + (index * (plotWidth - 2 * EDGE_MARGIN)) / lastIndex;
  }

  return (
    <ChartFrame
      label={label}
      points={points}
      axis={axis}
      maxLabelCount={4}
      highlightedIndex={lastIndex}
      getPointX={getPointX}
      renderPlot={(plotProps) => (
        <LineChart
          {...plotProps}
          data={data}
          initialSpacing={getPointX(0, plotProps.width)}
          spacing={lastIndex === 0 ? EDGE_MARGIN : getPointX(1, plotProps.width) - EDGE_MARGIN}
          endSpacing={EDGE_MARGIN}
          color={color}
          thickness={2.5}
          dataPointsColor={color}
          areaChart
          areaGradientId={gradientId}
          areaGradientComponent={() => renderGradient(gradientId, color)}
        />
      )}
    />
  );
}
