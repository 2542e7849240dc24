import { addCalendarDays, formatDate, formatNumber, sortByKey } from '@fettle/domain/common';
import {
  type Activity,
  ACTIVITY_LABELS,
  type CardioMinutes,
  countCardioMinutes,
  describeCardioMinutes,
  listWeekWorkouts,
  WEEKLY_CARDIO_GOAL_MIN,
} from '@fettle/domain/planning';
import { type ReactNode, useState } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useDatedRecords } from '../../hooks/useRecords.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useTrainingHistory } from '../../hooks/workout/useTrainingHistory.ts';
import { colors, spacing } from '../../theme.ts';
import { Card, ListCard, ListRow, ProgressBar, SectionHeader, Text } from '../ui/index.ts';
import { ActivitySheet } from './ActivitySheet.tsx';

function CardioTotal({ minutes }: { minutes: CardioMinutes }): ReactNode {
  return (
    <Card gap={spacing.sm}>
      <Text color={colors.mutedText}>
        <Text variant="headline">{formatNumber(minutes.doneMin)}</Text> of {WEEKLY_CARDIO_GOAL_MIN}{' '}
        min
      </Text>
      <ProgressBar fraction={minutes.doneMin / WEEKLY_CARDIO_GOAL_MIN} color={colors.pink} />
      <Text variant="caption">{describeCardioMinutes(minutes)}</Text>
    </Card>
  );
}

export function CardioSection({ week }: { week: WeekPlan }): ReactNode {
  const { plan, sessions, today, member } = week;
  const { weekStart } = plan;
  const catalog = useCatalog();
  const history = useTrainingHistory();
  const activities = useDatedRecords('activities', {
    from: weekStart,
    to: addCalendarDays(weekStart, 6),
  });
  const [editedActivity, setEditedActivity] = useState<Activity | 'new' | null>(null);
  // A goal would urge a member who should see a doctor first to do more.
  if (!activities || member.limits.isGentleOnly) return null;

  const upcomingWorkouts = listWeekWorkouts(plan, sessions, today)
    .filter(({ status }) => status === 'planned')
    .map(({ workout }) => workout);
  return (
    <>
      <SectionHeader
        title="Cardio this week"
        action={{ label: 'Log activity', icon: 'add', onPress: () => setEditedActivity('new') }}
      />
      <CardioTotal
        minutes={countCardioMinutes({ weekStart, history, activities, upcomingWorkouts, catalog })}
      />
      {activities.length > 0 && (
        <ListCard>
          {sortByKey(activities, ({ date }) => date).map((activity) => (
            <ListRow
              key={activity.id}
              title={ACTIVITY_LABELS[activity.type]}
              description={formatDate(activity.date, 'EEEE')}
              trailing={<Text variant="label">{activity.durationMin} min</Text>}
              onPress={() => setEditedActivity(activity)}
            />
          ))}
        </ListCard>
      )}
      {editedActivity !== null && (
        <ActivitySheet
          activity={editedActivity === 'new' ? null : editedActivity}
          onClose={() => setEditedActivity(null)}
        />
      )}
    </>
  );
}
