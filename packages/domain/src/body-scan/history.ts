import {
  createUnit,
  type DisplayUnit,
  getLengthUnit,
  roundToDecimals,
  sortByKey,
  toDisplayValue,
  type UnitSystem,
} from '../common/index.ts';
import type { BodyEstimates, BodyScan } from './schema.ts';

export type ScanMetric = keyof BodyEstimates;

export const SCAN_METRIC_LABELS: Record<ScanMetric, string> = {
  chestCm: 'Chest',
  waistCm: 'Waist',
  hipCm: 'Hips',
  estBodyFatPct: 'Body fat',
};

const PERCENT = createUnit('%', 1);

export function getScanMetricUnit(metric: ScanMetric, unitSystem: UnitSystem): DisplayUnit {
  return metric === 'estBodyFatPct' ? PERCENT : getLengthUnit(unitSystem);
}

/** Formats `metricValue` in `unit`, with trailing zeros and no symbol: `84.0`. */
export function formatScanValue(metricValue: number, unit: DisplayUnit): string {
  return toDisplayValue(metricValue, unit).toFixed(unit.decimalCount);
}

/** Returns the difference in `unit` between the two values as they are displayed. */
export function computeScanChange(previous: number, current: number, unit: DisplayUnit): number {
  const change = toDisplayValue(current, unit) - toDisplayValue(previous, unit);
  return roundToDecimals(change, unit.decimalCount);
}

/** Returns `scans` oldest first. */
export function sortScans(scans: readonly BodyScan[]): BodyScan[] {
  return sortByKey(scans, (scan) => scan.at);
}
