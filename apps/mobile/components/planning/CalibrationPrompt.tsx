import { needsCalibration } from '@fettle/domain/planning';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { IconTile, ListCard, ListRow } from '../ui/index.ts';

export function CalibrationPrompt({ week }: { week: WeekPlan }): ReactNode {
  const catalog = useCatalog();
  if (!needsCalibration(week.plan, week.member, catalog)) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="speedometer" />}
        title="Find your starting loads"
        description="Lifted before? Tell us a recent set."
        onPress={() => router.navigate('/calibration')}
      />
    </ListCard>
  );
}
