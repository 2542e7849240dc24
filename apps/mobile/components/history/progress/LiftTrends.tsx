import { formatNumber, getMassUnit, type UnitSystem } from '@fettle/domain/common';
import { type LiftTrend, listLiftTrends } from '@fettle/domain/training-progress';
import { formatLoadValue } from '@fettle/domain/training-records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useLoadContext } from '../../../hooks/workout/useLoadContext.ts';
import { colors } from '../../../theme.ts';
import { Poster } from '../../media/Poster.tsx';
import { ListCard, ListRow, SectionHeader, Text } from '../../ui/index.ts';

const LINE_WIDTH = 60;
const LINE_HEIGHT = 28;
const STROKE_WIDTH = 2;

function Sparkline({ values }: { values: readonly number[] }): ReactNode {
  const max = Math.max(...values);
  const span = max - Math.min(...values);
  const points = values.map((value, index) => {
    const x = (index / (values.length - 1)) * (LINE_WIDTH - 2 * STROKE_WIDTH);
    const y = (span === 0 ? 0.5 : (max - value) / span) * (LINE_HEIGHT - 2 * STROKE_WIDTH);
    return `${x + STROKE_WIDTH},${y + STROKE_WIDTH}`;
  });
  return (
    <Svg width={LINE_WIDTH} height={LINE_HEIGHT} aria-hidden>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.orange}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function formatWholeLoad(loadKg: number, units: UnitSystem): string {
  return formatNumber(loadKg / getMassUnit(units).metricFactor);
}

function TrendRow({ trend: { exercise, metric, valuesKg } }: { trend: LiftTrend }): ReactNode {
  const { units } = useProfile();
  const formatValue = metric === 'oneRepMax' ? formatWholeLoad : formatLoadValue;
  const latestKg = valuesKg.at(-1) ?? 0;
  const changeKg = latestKg - (valuesKg[0] ?? 0);
  const difference = formatValue(Math.abs(changeKg), units);
  const isLevel = difference === '0';
  const change = isLevel
    ? `level for ${valuesKg.length} workouts`
    : `${changeKg > 0 ? 'up' : 'down'} ${difference}`;
  return (
    <ListRow
      title={exercise.name}
      description={
        <>
          {formatValue(latestKg, units)} {getMassUnit(units).symbol} ·{' '}
          <Text variant="caption" color={!isLevel && changeKg > 0 ? colors.green : undefined}>
            {change}
          </Text>
        </>
      }
      leading={<Poster clipCode={exercise.code} size={44} />}
      trailing={<Sparkline values={valuesKg} />}
      onPress={() => router.navigate(`/exercises/${exercise.code}`)}
    />
  );
}

function TrendSection({ title, trends }: { title: string; trends: LiftTrend[] }): ReactNode {
  if (trends.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {trends.map((trend) => (
          <TrendRow key={trend.exercise.code} trend={trend} />
        ))}
      </ListCard>
    </>
  );
}

export function LiftTrends(): ReactNode {
  const { history, catalog, today } = useLoadContext();
  const trends = listLiftTrends(history, catalog, today);
  if (trends.length === 0) {
    return (
      <Text variant="caption" align="center">
        Log a weighted lift in two workouts to see its trend here.
      </Text>
    );
  }
  return (
    <>
      <TrendSection
        title="Estimated 1RM"
        trends={trends.filter(({ metric }) => metric === 'oneRepMax')}
      />
      <TrendSection
        title="Heaviest set"
        trends={trends.filter(({ metric }) => metric === 'load')}
      />
    </>
  );
}
