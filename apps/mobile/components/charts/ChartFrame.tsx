import { formatNumber } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../theme.ts';
import { Text } from '../ui/index.ts';
import { type Axis, listAxisLabels } from './axis.ts';

const PLOT_HEIGHT = 104;
const PLOT_TOP_MARGIN = 10;
const Y_LABEL_WIDTH = 32;
const X_LABEL_WIDTH = 72;
const LABEL_HEIGHT = 16;

const COMMON_PLOT_PROPS = {
  height: PLOT_HEIGHT,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: PLOT_TOP_MARGIN,
  xAxisColor: colors.fill,
  rulesColor: colors.fill,
  rulesType: 'solid',
  disableScroll: true,
};

export type PlotProps = typeof COMMON_PLOT_PROPS & {
  width: number;
  maxValue: number;
  noOfSections: number;
};

export interface ChartPoint {
  label: string;
  value: number;
}

interface ChartFrameProps {
  /** The accessible name. The values are appended to it. */
  label: string;
  points: readonly ChartPoint[];
  axis: Axis;
  maxLabelCount: number;
  highlightedIndex: number;
  /** Returns the horizontal centre of the point at `index`. */
  getPointX: (index: number, plotWidth: number) => number;
  renderPlot: (plotProps: PlotProps) => ReactNode;
  /** The precision of the values in the accessible name. */
  decimalCount?: number;
  hasYLabels?: boolean;
}

/** Returns the distance of `value` from the top of the plot. */
export function getValueY({ min, step, sectionCount }: Axis, value: number): number {
  return PLOT_TOP_MARGIN + PLOT_HEIGHT * (1 - (value - min) / (step * sectionCount));
}

/** Measures the plot and draws its labels, which the library would clip to the point spacing. */
export function ChartFrame({
  label,
  points,
  axis,
  maxLabelCount,
  highlightedIndex,
  getPointX,
  renderPlot,
  decimalCount = 1,
  hasYLabels = true,
}: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  const plotLeft = hasYLabels ? Y_LABEL_WIDTH : 0;
  const labelStride = Math.ceil(points.length / maxLabelCount);
  const description = points.map(
    (point) => `${point.label}: ${formatNumber(point.value, decimalCount)}`,
  );
  const plotProps = {
    ...COMMON_PLOT_PROPS,
    width,
    maxValue: axis.step * axis.sectionCount,
    noOfSections: axis.sectionCount,
  };

  function renderYLabel(text: string, index: number): ReactNode {
    const top = PLOT_HEIGHT * (1 - index / axis.sectionCount);
    return (
      <Text key={text} allowFontScaling={false} style={[styles.label, styles.yLabel, { top }]}>
        {text}
      </Text>
    );
  }

  function renderXLabel(point: ChartPoint, index: number): ReactNode {
    if ((points.length - 1 - index) % labelStride !== 0) return null;
    const left = plotLeft + getPointX(index, width) - X_LABEL_WIDTH / 2;
    return (
      <Text
        key={index}
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.label,
          styles.xLabel,
          index === highlightedIndex && styles.highlighted,
          { left },
        ]}
      >
        {point.label}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...description].join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width - plotLeft)}
      style={styles.frame}
    >
      {hasYLabels && listAxisLabels(axis).map(renderYLabel)}
      <View key={width} style={[styles.plot, { left: plotLeft }]}>
        {width > 0 && renderPlot(plotProps)}
      </View>
      {points.map(renderXLabel)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: PLOT_TOP_MARGIN + PLOT_HEIGHT + LABEL_HEIGHT + 8, pointerEvents: 'none' },
  plot: {
    position: 'absolute',
    right: 0,
    top: 0,
    bottom: 0,
    overflow: 'hidden',
  },
  label: { position: 'absolute', color: colors.mutedText, fontSize: 11, lineHeight: LABEL_HEIGHT },
  yLabel: { width: Y_LABEL_WIDTH - 4, marginTop: PLOT_TOP_MARGIN - LABEL_HEIGHT / 2 },
  xLabel: { bottom: 0, width: X_LABEL_WIDTH, textAlign: 'center' },
  highlighted: { color: colors.text, fontFamily: fonts.semibold },
});
