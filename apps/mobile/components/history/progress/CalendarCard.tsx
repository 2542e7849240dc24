import { formatDate } from '@fettle/domain/common';
import {
  buildTrainingCalendar,
  getProgressStart,
  PROGRESS_WEEK_COUNT,
} from '@fettle/domain/training-progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useClock.ts';
import { useDatedRecords } from '../../../hooks/useRecords.ts';
import { useNonEmptySessions } from '../../../hooks/workout/useNonEmptySessions.ts';
import { colors, spacing } from '../../../theme.ts';
import { Card, Column, LoadingState, Row, Text } from '../../ui/index.ts';

const CELL_GAP = 3;
const DAY_COLORS = {
  workout: colors.green,
  activity: colors.pink,
  rest: colors.fill,
  future: colors.card,
};

function LegendItem({
  status,
  label,
}: {
  status: 'workout' | 'activity';
  label: string;
}): ReactNode {
  return (
    <Row gap={spacing.xs}>
      <View style={styles.legendCell}>
        <DayCell status={status} />
      </View>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

/** An activity is an outline, so that colour is not the only difference from a workout. */
function DayCell({ status }: { status: keyof typeof DAY_COLORS }): ReactNode {
  const color = DAY_COLORS[status];
  const backgroundColor = status === 'activity' ? colors.card : color;
  return <View style={[styles.cell, { borderColor: color, backgroundColor }]} />;
}

export function CalendarCard(): ReactNode {
  const today = useToday();
  const from = getProgressStart(today);
  const sessions = useNonEmptySessions(useDatedRecords('trainingSessions', { from }));
  const activities = useDatedRecords('activities', { from });
  // `useNonEmptySessions` recognizes an empty session once the sets of its month are in memory.
  const setLogs = useDatedRecords('setLogs', { from });
  if (!sessions || !activities || !setLogs) return <LoadingState />;

  const { weeks, workoutCount } = buildTrainingCalendar(sessions, activities, today);
  const weeklyCounts = weeks.map(
    ({ days }) => days.filter(({ status }) => status === 'workout').length,
  );
  return (
    <Card gap={spacing.sm}>
      <Text variant="title">
        {workoutCount}
        <Text color={colors.mutedText}>
          {workoutCount === 1 ? ' workout' : ' workouts'} in {PROGRESS_WEEK_COUNT} weeks
        </Text>
      </Text>
      <Row
        gap={CELL_GAP}
        accessible
        role="img"
        aria-label={`Days with a workout in each week, oldest first: ${weeklyCounts.join(', ')}`}
      >
        {weeks.map(({ weekStart, days }) => (
          <Column key={weekStart} flex={1} gap={CELL_GAP}>
            {days.map(({ date, status }) => (
              <DayCell key={date} status={status} />
            ))}
          </Column>
        ))}
      </Row>
      <Row justify="space-between" style={styles.footer}>
        <Text variant="caption">From {formatDate(from, 'd MMM')}</Text>
        <Row gap={spacing.md}>
          <LegendItem status="workout" label="Workout" />
          <LegendItem status="activity" label="Activity" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { height: 12, borderRadius: 3, borderWidth: 2 },
  legendCell: { width: 12 },
  footer: { flexWrap: 'wrap' },
});
