import type { Trend } from '@fettle/domain/social';
import type { ReactNode } from 'react';
import { colors } from '../../../theme.ts';
import { Pill } from '../../ui/index.ts';

const TREND_PILLS = {
  improved: { label: 'Improving', color: colors.green },
  declined: { label: 'Slipping', color: colors.amber },
  mixed: { label: 'Mixed', color: colors.blue },
  unchanged: { label: 'About the same' },
};

export function TrendPill({ trend }: { trend: Trend | null }): ReactNode {
  return trend && <Pill {...TREND_PILLS[trend]} />;
}
