import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlanUpdates } from '../../hooks/planning/usePlanUpdates.ts';
import { useWeekPlan, type WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { PlanAdviceBanner } from '../planning/PlanAdviceBanner.tsx';
import { DislikedSection } from '../routines/DislikedSection.tsx';
import { EmptyWorkoutButton } from '../routines/EmptyWorkoutButton.tsx';
import { RoutinesSection } from '../routines/RoutinesSection.tsx';
import { DetailScreen, IconButton, LoadingState } from '../ui/index.ts';
import { BlockCard } from './BlockCard.tsx';
import { CardioSection } from './CardioSection.tsx';
import { PlanChanges } from './PlanChanges.tsx';
import { PlanWorkouts } from './PlanWorkouts.tsx';

function PlanContent({ week }: { week: WeekPlan }): ReactNode {
  const { changeBlock } = usePlanUpdates(week);
  return (
    <>
      <PlanAdviceBanner />
      <BlockCard week={week} onChangeBlock={changeBlock} />
      <PlanChanges changes={week.plan.changes ?? []} />
      <PlanWorkouts week={week} />
      <RoutinesSection week={week} />
      <CardioSection week={week} />
      <DislikedSection />
    </>
  );
}

export function PlanScreen(): ReactNode {
  const week = useWeekPlan();
  return (
    <DetailScreen
      title="Your plan"
      footer={week && <EmptyWorkoutButton week={week} />}
      headerAction={
        <IconButton
          icon="options-outline"
          label="Plan settings"
          onPress={() => router.navigate('/plan-settings')}
        />
      }
    >
      {week ? <PlanContent week={week} /> : <LoadingState label="Loading your plan" />}
    </DetailScreen>
  );
}
