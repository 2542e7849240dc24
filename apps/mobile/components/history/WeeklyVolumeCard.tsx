import { formatDate, getMassUnit, type LocalDate } from '@fettle/domain/common';
import {
  computeWeeklyVolume,
  formatVolumeValue,
  getWeeklyVolumeStart,
} from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { colors, spacing } from '../../theme.ts';
import { ColumnChart } from '../charts/ColumnChart.tsx';
import { Card, Column, LoadingState, Pill, Row, Text } from '../ui/index.ts';

function VolumeChange({ percent }: { percent: number }): ReactNode {
  const label = `${Math.abs(percent)}%`;
  return (
    <Row
      accessible
      role="img"
      aria-label={`${percent < 0 ? 'Down' : 'Up'} ${label} on this time last week`}
    >
      {percent < 0 ? (
        <Pill icon="arrow-down" label={label} />
      ) : (
        <Pill icon="arrow-up" label={label} color={colors.green} />
      )}
    </Row>
  );
}

/** Renders nothing for someone who has lifted no external load in the charted weeks. */
export function WeeklyVolumeCard({ today }: { today: LocalDate }): ReactNode {
  const { units } = useProfile();
  const catalog = useCatalog();
  const setLogs = useDatedRecords('setLogs', { from: getWeeklyVolumeStart(today) });
  if (!setLogs) return <LoadingState />;

  const { weeks, currentKg, changePercent } = computeWeeklyVolume(setLogs, today, catalog);
  if (weeks.every((week) => week.volumeKg === 0)) return null;
  const { symbol, metricFactor } = getMassUnit(units);
  const points = weeks.map(({ weekStart, volumeKg }) => ({
    label: formatDate(weekStart, 'd MMM'),
    value: Math.round(volumeKg / metricFactor),
  }));
  return (
    <Card gap={spacing.sm}>
      <Row justify="space-between">
        <Column flex={1}>
          <Text variant="overline">Weekly volume</Text>
          <Text variant="title">
            {formatVolumeValue(currentKg, units)}
            <Text variant="caption"> {symbol} this week</Text>
          </Text>
        </Column>
        {changePercent !== null && <VolumeChange percent={changePercent} />}
      </Row>
      <ColumnChart label={`Weekly volume in ${symbol}`} points={points} />
    </Card>
  );
}
