import { formatNumber, type NumberRange } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { applyOpacity, radii } from '../../theme.ts';
import { Text } from '../ui/index.ts';
import type { Axis } from './axis.ts';
import { ChartFrame, type ChartPoint, getValueY, type PlotProps } from './ChartFrame.tsx';

const VALUE_LABEL_WIDTH = 48;
const VALUE_LABEL_OFFSET = 24;
/** As fractions of the plotted range: the space for the highest label and the lowest marker. */
const TOP_MARGIN_FRACTION = 0.2;
const BOTTOM_MARGIN_FRACTION = 0.12;
/** The band begins before the point that it surrounds, so that it contains the label. */
const BAND_MARGIN = 20;

interface BandChartProps {
  /** The accessible name. */
  label: string;
  /** One to six points, oldest first. */
  points: readonly ChartPoint[];
  /** The values that are shaded behind the last two points. */
  band: NumberRange;
  decimalCount: number;
  color: string;
}

function fitAxis(values: readonly number[]): Axis {
  const span = Math.max(...values) - Math.min(...values);
  return {
    min: Math.min(...values) - span * BOTTOM_MARGIN_FRACTION,
    step: span * (1 + BOTTOM_MARGIN_FRACTION + TOP_MARGIN_FRACTION),
    sectionCount: 1,
  };
}

/** A line chart with the value of each point above it, and a shaded range. */
export function BandChart({ label, points, band, decimalCount, color }: BandChartProps): ReactNode {
  const values = points.map((point) => point.value);
  const axis = fitAxis([...values, band.min, band.max]);
  const lastIndex = points.length - 1;

  function getPointX(index: number, plotWidth: number): number {
    return ((index + 0.5) * plotWidth) / points.length;
  }

  function renderPlot(plotProps: PlotProps): ReactNode {
    const { width } = plotProps;
    const top = getValueY(axis, band.max);
    const bandStyle = {
      top,
      height: getValueY(axis, band.min) - top,
      left: lastIndex === 0 ? 0 : getPointX(lastIndex - 1, width) - BAND_MARGIN,
      backgroundColor: applyOpacity(color, 0.16),
    };
    return (
      <>
        <View style={[styles.band, bandStyle]} />
        <LineChart
          {...plotProps}
          data={values.map((value, index) => ({
            value: value - axis.min,
            dataPointRadius: index === lastIndex ? 6 : 3.5,
          }))}
          initialSpacing={getPointX(0, width)}
          spacing={width / points.length}
          endSpacing={0}
          color={color}
          thickness={2.5}
          dataPointsColor={color}
          hideRules
        />
        {values.map((value, index) => (
          <Text
            key={getPointX(index, width)}
            variant={index === lastIndex ? 'smallLabel' : 'caption'}
            align="center"
            allowFontScaling={false}
            style={[styles.value, { left: getPointX(index, width), top: getValueY(axis, value) }]}
          >
            {formatNumber(value, decimalCount).replace('-', '−')}
          </Text>
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      label={label}
      points={points}
      axis={axis}
      decimalCount={decimalCount}
      hasYLabels={false}
      maxLabelCount={4}
      highlightedIndex={lastIndex}
      getPointX={getPointX}
      renderPlot={renderPlot}
    />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', right: 0, borderRadius: radii.sm },
  value: {
    position: 'absolute',
    width: VALUE_LABEL_WIDTH,
    marginLeft: -VALUE_LABEL_WIDTH / 2,
    marginTop: -VALUE_LABEL_OFFSET,
  },
});
