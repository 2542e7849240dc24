import { formatCount } from '@fettle/domain/common';
import { GOAL_PATH_LABELS } from '@fettle/domain/profile';
import { listWorkoutWeekdays } from '@fettle/domain/routines';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { PlanUpdates } from '../../hooks/planning/usePlanUpdates.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { colors } from '../../theme.ts';
import { Button, IconTile, ListCard, ListRow, Pill, SectionHeader } from '../ui/index.ts';

const SOURCE_PILLS = {
  rules: { label: 'Standard plan' },
  ai: { label: 'AI plan', icon: 'sparkles', color: colors.violet },
} as const;

export function PlanSummary({
  week,
  updates,
}: {
  week: WeekPlan;
  updates: PlanUpdates;
}): ReactNode {
  const catalog = useCatalog();
  const { goalPath, trainingWeekdays, sessionMin, routines = [] } = week.member;
  const dayCount = listWorkoutWeekdays(trainingWeekdays, routines).length;
  return (
    <>
      <SectionHeader title="Your plan" />
      <ListCard>
        <ListRow
          title={GOAL_PATH_LABELS[goalPath]}
          description={`${formatCount(dayCount, 'day')} a week · ${sessionMin} min`}
          trailing={<Pill {...SOURCE_PILLS[week.plan.source]} />}
          onPress={() => router.navigate('/plan')}
        />
        <ListRow
          leading={<IconTile name="play-circle" />}
          title="Exercise library"
          description={`${catalog.exercises.filter(({ isOwn }) => !isOwn).length} exercises with videos`}
          onPress={() => router.navigate('/exercises')}
        />
      </ListCard>
      <Button
        label="Regenerate plan"
        icon="refresh"
        variant="outlined"
        size="medium"
        isBusy={updates.isUpdating}
        onPress={updates.regeneratePlan}
      />
    </>
  );
}
