import {
  type BodyEstimates,
  type BodyScan,
  computeScanChange,
  formatScanValue,
  getScanMetricUnit,
  GIRTH_SITES,
  SCAN_METRIC_LABELS,
  type ScanMetric,
} from '@fettle/domain/body-scan';
import { formatDate, toLocalDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme.ts';
import { CardFooter } from '../assessment/CardFooter.tsx';
import { Disclaimer } from '../assessment/Disclaimer.tsx';
import { Card, Column, IconCaption, Pill, Row, Text } from '../ui/index.ts';
import { BODY_DIAGRAM_HEIGHT, BodyDiagram } from './BodyDiagram.tsx';

interface Comparison {
  estimates: BodyEstimates;
  previous: BodyScan | undefined;
}

function EstimateRow({
  metric,
  estimates,
  previous,
}: Comparison & { metric: ScanMetric }): ReactNode {
  const unit = getScanMetricUnit(metric, useProfile().units);
  const change = previous ? computeScanChange(previous[metric], estimates[metric], unit) : 0;
  return (
    <Row accessible justify="space-between" style={styles.row}>
      <Column flex={1}>
        <Text variant="overline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {SCAN_METRIC_LABELS[metric]}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1}>
          {formatScanValue(estimates[metric], unit)}
          <Text variant="caption"> {unit.symbol}</Text>
        </Text>
      </Column>
      {change !== 0 && (
        <Pill label={`${change > 0 ? '+' : '−'}${Math.abs(change).toFixed(unit.decimalCount)}`} />
      )}
    </Row>
  );
}

export function EstimatesCard({ title, ...comparison }: Comparison & { title: string }): ReactNode {
  const { previous } = comparison;
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {previous && (
          <Text variant="caption">
            Change since {formatDate(toLocalDate(previous.at), 'd MMM')}
          </Text>
        )}
      </Row>
      <Row>
        <BodyDiagram hasLeaders />
        <Column flex={1}>
          {GIRTH_SITES.map((site) => (
            <EstimateRow key={site} metric={`${site}Cm`} {...comparison} />
          ))}
        </Column>
      </Row>
      <Column style={styles.inset}>
        <EstimateRow metric="estBodyFatPct" {...comparison} />
      </Column>
      <CardFooter>
        <Disclaimer />
      </CardFooter>
    </Card>
  );
}

export function AccuracyCaption(): ReactNode {
  return (
    <IconCaption
      icon="repeat"
      text="A scan is less exact than a tape measure. Use the same spot and clothes each time, and go by the trend."
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BODY_DIAGRAM_HEIGHT / GIRTH_SITES.length },
  inset: { paddingHorizontal: spacing.md, borderRadius: radii.md, backgroundColor: colors.page },
});
