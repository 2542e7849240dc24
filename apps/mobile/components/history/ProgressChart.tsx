import { formatDate, getMassUnit, toDisplayValue } from '@fettle/domain/common';
import type { ExerciseSummary } from '@fettle/domain/exercise-history';
import type { Exercise } from '@fettle/domain/exercises';
import { getRepsRules } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { TrendChart } from '../charts/TrendChart.tsx';
import { buildOptions, SegmentedControl, Text } from '../ui/index.ts';

const METRIC_LABELS = { oneRepMax: 'Estimated 1RM', load: 'Heaviest set', reps: 'Best set' };
const PERIOD_OPTIONS = buildOptions({ recent: 'Recent', monthly: 'By month' });

interface ProgressChartProps {
  exercise: Exercise;
  history: ExerciseSummary;
}

export function ProgressChart({ exercise, history }: ProgressChartProps): ReactNode {
  const { units } = useProfile();
  const [period, setPeriod] = useState<'recent' | 'monthly'>('recent');
  const unit = history.metric === 'reps' ? getRepsRules(exercise, 'set').unit : getMassUnit(units);
  const label = `${METRIC_LABELS[history.metric]} in ${unit.symbol}`;
  const bests = period === 'recent' ? history.recentBests : history.monthlyBests;
  const points = bests.map(({ set, score }) => ({
    label: formatDate(set.date, period === 'recent' ? 'd MMM' : 'MMM yyyy'),
    value: toDisplayValue(score, unit),
  }));
  return (
    <>
      <Text variant="overline">{label}</Text>
      <TrendChart label={label} points={points} />
      {history.entryCount > history.recentEntries.length && (
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      )}
    </>
  );
}
