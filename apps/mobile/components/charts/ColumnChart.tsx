import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { colors, radii } from '../../theme.ts';
import { computeAxis } from './axis.ts';
import { ChartFrame, type ChartPoint, type PlotProps } from './ChartFrame.tsx';

const BAR_WIDTH_FRACTION = 0.6;
const TARGET_LINE_STYLE = {
  color: colors.text,
  thickness: 1,
  type: 'dashed',
  dashWidth: 4,
  dashGap: 4,
};

interface ColumnChartProps {
  /** The accessible name. */
  label: string;
  points: readonly ChartPoint[];
  /** The column that is drawn in the action colour. Defaults to the last. */
  highlightedIndex?: number;
  /** Draws a dashed line at this value. */
  targetValue?: number;
}

export function ColumnChart({
  label,
  points,
  highlightedIndex = points.length - 1,
  targetValue,
}: ColumnChartProps): ReactNode {
  const data = points.map(({ value }, index) => ({
    value,
    frontColor: index === highlightedIndex ? colors.action : colors.outline,
  }));

  function renderPlot(plotProps: PlotProps): ReactNode {
    const slotWidth = plotProps.width / points.length;
    const gap = slotWidth * (1 - BAR_WIDTH_FRACTION);
    return (
      <View style={{ marginLeft: gap / 2 }}>
        <BarChart
          {...plotProps}
          width={plotProps.width - gap}
          data={data}
          barWidth={slotWidth - gap}
          spacing={gap}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={radii.sm}
          barBorderTopRightRadius={radii.sm}
          showReferenceLine1={targetValue !== undefined}
          referenceLine1Position={targetValue}
          referenceLine1Config={TARGET_LINE_STYLE}
          disablePress
        />
      </View>
    );
  }

  return (
    <ChartFrame
      label={label}
      points={points}
      axis={computeAxis(0, Math.max(targetValue ?? 0, ...points.map((point) => point.value)))}
      maxLabelCount={7}
      highlightedIndex={highlightedIndex}
      getPointX={(index, plotWidth) => ((index + 0.5) * plotWidth) / points.length}
      renderPlot={renderPlot}
    />
  );
}
