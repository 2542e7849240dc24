import { type DatedValue, formatHistoryDate, sampleHistory } from '@fettle/domain/assessment';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { spacing } from '../../theme.ts';
import { TrendChart } from '../charts/TrendChart.tsx';
import { Column, Text } from '../ui/index.ts';

interface HistoryChartProps {
  title: string;
  /** At least one value, oldest first. */
  history: readonly DatedValue[];
  color?: string;
  minSpan?: number;
}

export function HistoryChart({ title, history, ...chartProps }: HistoryChartProps): ReactNode {
  const today = useToday();
  const points = sampleHistory(history).map(({ date, value }) => ({
    label: formatHistoryDate(date, today),
    value,
  }));
  return (
    <Column gap={spacing.xs}>
      <Text variant="overline">{title}</Text>
      <TrendChart {...chartProps} label={title} points={points} />
    </Column>
  );
}
