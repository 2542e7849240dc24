import { formatDate, getMassUnit, toDisplayValue } from '@fettle/domain/common';
import { type Exercise, hasLoad } from '@fettle/domain/exercises';
import { type ExerciseSession, getRepsRules, listMonthlyBests } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { TrendChart } from '../charts/TrendChart.tsx';
import { buildOptions, SegmentedControl, Text } from '../ui/index.ts';

const RECENT_POINT_COUNT = 12;
const PERIOD_OPTIONS = buildOptions({ recent: 'Recent', monthly: 'By month' });

interface ProgressChartProps {
  exercise: Exercise;
  /** Oldest first. */
  sessions: readonly ExerciseSession[];
}

export function ProgressChart({ exercise, sessions }: ProgressChartProps): ReactNode {
  const { units } = useProfile();
  const [period, setPeriod] = useState<'recent' | 'monthly'>('recent');
  const isLoaded = hasLoad(exercise);
  const unit = isLoaded ? getMassUnit(units) : getRepsRules(exercise, 'set').unit;
  const label = `${isLoaded ? 'Estimated 1RM' : 'Best set'} in ${unit.symbol}`;
  const chartedSessions =
    period === 'recent' ? sessions.slice(-RECENT_POINT_COUNT) : listMonthlyBests(sessions);
  const points = chartedSessions.map(({ date, bestScore }) => ({
    label: formatDate(date, period === 'recent' ? 'd MMM' : 'MMM yyyy'),
    value: toDisplayValue(bestScore, unit),
  }));
  return (
    <>
      <Text variant="overline">{label}</Text>
      <TrendChart label={label} points={points} />
      {sessions.length > RECENT_POINT_COUNT && (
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
