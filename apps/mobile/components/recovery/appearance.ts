import type { HealthMetric } from '@fettle/domain/recovery';
import type { Intensity } from '@fettle/domain/training-records';
import { colors } from '../../theme.ts';
import type { IconName } from '../ui/index.ts';

interface MetricAppearance {
  title: string;
  description: string;
  icon: IconName;
  color: string;
}

export const METRIC_APPEARANCES: Record<HealthMetric, MetricAppearance> = {
  sleepMin: {
    title: 'Sleep',
    description: 'Best from 7 to 9 hours',
    icon: 'moon',
    color: colors.violet,
  },
  restingHr: {
    title: 'Resting heart rate',
    description: 'Best at or below your usual',
    icon: 'heart',
    color: colors.pink,
  },
  hrvMs: {
    title: 'Heart-rate variability',
    description: 'Best at or above your usual',
    icon: 'pulse',
    color: colors.teal,
  },
};

export const RECOVERY_COLORS: Record<Intensity, string> = {
  high: colors.green,
  moderate: colors.amber,
  low: colors.blue,
};
