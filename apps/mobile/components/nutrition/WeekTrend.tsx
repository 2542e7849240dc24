import {
  formatDate,
  formatNumber,
  getWeekStart,
  listWeekDates,
  type LocalDate,
} from '@fettle/domain/common';
import { type FoodLog, type MealPlan, summarizeIntake } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { colors } from '../../theme.ts';
import { ColumnChart } from '../charts/ColumnChart.tsx';
import { Card, EmptyState, MetricTile, Row, SectionHeader, Text } from '../ui/index.ts';
import { formatKcal } from './display.ts';

interface WeekTrendProps {
  /** The plan of the selected day, whose week is displayed. */
  plan: MealPlan;
  logs: readonly FoodLog[];
  today: LocalDate;
}

export function WeekTrend({ plan, logs, today }: WeekTrendProps): ReactNode {
  const weekStart = getWeekStart(plan.date);
  const dates = listWeekDates(weekStart);
  const { days, dailyMean, loggedDayCount } = summarizeIntake(dates, logs, today);
  return (
    <>
      <SectionHeader
        title={dates.includes(today) ? 'This week' : `Week of ${formatDate(weekStart, 'd MMM')}`}
        hint={`${loggedDayCount} of 7 days logged`}
      />
      {loggedDayCount === 0 ? (
        <EmptyState
          icon="stats-chart"
          title="No trend yet"
          message="Tick off a meal or add a food, and your week builds up here."
        />
      ) : (
        <Card>
          {dailyMean && (
            <Row>
              <MetricTile label="Daily average" value={formatNumber(dailyMean.kcal)} unit="kcal" />
              <MetricTile
                label="Protein"
                value={formatNumber(dailyMean.proteinG)}
                unit="g a day"
                color={colors.green}
              />
            </Row>
          )}
          <ColumnChart
            label="Calories eaten"
            points={days.map(({ date, kcal }) => ({ label: formatDate(date, 'EEE'), value: kcal }))}
            highlightedIndex={dates.indexOf(plan.date)}
            targetValue={plan.kcalTarget}
          />
          <Text variant="caption">
            The dashed line is your {formatKcal(plan.kcalTarget)} target.
          </Text>
        </Card>
      )}
    </>
  );
}
