import { formatDate, getMassUnit, toDisplayValue } from '@fettle/domain/common';
import type { ExerciseSummary } from '@fettle/domain/exercise-history';
import { type Exercise, hasLoad } from '@fettle/domain/exercises';
import { getDistanceUnit } from '@fettle/domain/training-records';
import { getRepsRules } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { TrendChart } from '../charts/TrendChart.tsx';
import { buildOptions, SegmentedControl, Text } from '../ui/index.ts';

const PERIOD_OPTIONS = buildOptions({ recent: 'Recent', monthly: 'By month' });

interface ProgressChartProps {
  exercise: Exercise;
  history: ExerciseSummary;
}

export function ProgressChart({ exercise, history }: ProgressChartProps): ReactNode {
  const { units } = useProfile();
  const [period, setPeriod] = useState<'recent' | 'monthly'>('recent');
  const axes = {
    oneRepMax: { name: 'Estimated 1RM', unit: getMassUnit(units) },
    load: { name: hasLoad(exercise) ? 'Heaviest set' : 'Added weight', unit: getMassUnit(units) },
    assistance: { name: 'Least assistance', unit: getMassUnit(units) },
    reps: { name: 'Best set', unit: getRepsRules(exercise, 'set').unit },
    distance: { name: 'Distance', unit: getDistanceUnit(units) },
  };
  const { name, unit } = axes[history.metric];
  const label = `${name} in ${unit.symbol}`;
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
