import { formatCount, formatList } from '../common/index.ts';
import type { HealthMetric } from './daily-health.ts';
import type { RecoveryPart } from './report.ts';

const METRIC_NAMES: Record<HealthMetric, string> = {
  sleepMin: 'sleep',
  restingHr: 'resting heart rate',
  hrvMs: 'heart-rate variability',
};

/** Explains why `parts` give no score. */
export function describeMissingData(parts: readonly RecoveryPart[]): string {
  const sentences = ['A score needs your sleep, or both heart readings.'];
  const missingNames = parts
    .filter(({ value }) => value === null)
    .map(({ metric }) => METRIC_NAMES[metric]);
  sentences.push(`Missing today: ${formatList(missingNames)}.`);
  for (const { metric, value, missingDayCount } of parts) {
    if (value === null || missingDayCount === 0) continue;
    sentences.push(
      `Your ${METRIC_NAMES[metric]} needs ${formatCount(missingDayCount, 'more day')} from the same device.`,
    );
  }
  return sentences.join(' ');
}
