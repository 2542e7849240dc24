import {
  type BodyScan,
  getScanMetricUnit,
  SCAN_METRIC_LABELS,
  type ScanMetric,
} from '@fettle/domain/body-scan';
import { toDisplayValue, toLocalDate } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { colors } from '../../theme.ts';
import { HistoryChart } from '../assessment/HistoryChart.tsx';
import { buildOptions, Card, SegmentedControl } from '../ui/index.ts';

const METRIC_OPTIONS = buildOptions(SCAN_METRIC_LABELS);

/** `scans` are oldest first. */
export function ScanTrendCard({ scans }: { scans: readonly BodyScan[] }): ReactNode {
  const [metric, setMetric] = useState<ScanMetric>('waistCm');
  const unit = getScanMetricUnit(metric, useProfile().units);
  const history = scans.map((scan) => ({
    date: toLocalDate(scan.at),
    value: toDisplayValue(scan[metric], unit),
  }));
  return (
    <Card>
      <SegmentedControl
        label="Measurement"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <HistoryChart
        title={`${SCAN_METRIC_LABELS[metric]} over time (${unit.symbol})`}
        history={history}
        color={colors.teal}
      />
    </Card>
  );
}
