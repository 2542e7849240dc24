import type { DatedValue, FitnessDomain } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { domainStyles } from '../../theme.ts';
import { HistoryChart } from './HistoryChart.tsx';

const MIN_AXIS_SPAN = 20;

interface ScoreHistoryChartProps {
  title: string;
  domain: FitnessDomain;
  /** At least one score, oldest first. */
  history: readonly DatedValue[];
}

export function ScoreHistoryChart({ domain, ...props }: ScoreHistoryChartProps): ReactNode {
  return <HistoryChart {...props} color={domainStyles[domain].color} minSpan={MIN_AXIS_SPAN} />;
}
