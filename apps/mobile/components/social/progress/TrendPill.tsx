import type { Trend } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { Pill } from '../../ui/index.ts';

const TREND_PILLS = {
  improved: { label: 'Improving', icon: 'trending-up', color: colors.green },
  declined: { label: 'Slipping', icon: 'trending-down', color: colors.amber },
  mixed: { label: 'Mixed', icon: 'swap-vertical', color: colors.blue },
  same: { label: 'About the same' },
} as const;

export function TrendPill({ trend }: { trend: Trend | null }): ReactNode {
  return trend && <Pill {...TREND_PILLS[trend]} />;
}
