import { findLapsedLift } from '@fettle/domain/loads';
import { needsCalibration } from '@fettle/domain/planning';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useLoadContext } from '../../hooks/workout/useLoadContext.ts';
import { IconTile, ListCard, ListRow } from '../ui/index.ts';

export function CalibrationPrompt({ week }: { week: WeekPlan }): ReactNode {
  const context = useLoadContext();
  const lapsedLift = findLapsedLift(week.plan, context);
  if (!lapsedLift && !needsCalibration(week.plan, week.member, context.catalog)) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="speedometer" />}
        title="Find your starting loads"
        description={
          lapsedLift
            ? `Your last ${lapsedLift.pluralName} here were over a year ago. Tell us a recent set.`
            : 'Lifted before? Tell us a recent set.'
        }
        onPress={() => router.navigate('/calibration')}
      />
    </ListCard>
  );
}
