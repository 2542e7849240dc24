import { formatDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { WeekOverview } from '../../../components/planning/WeekOverview.tsx';
import { TabScreen } from '../../../components/shell/TabScreen.tsx';
import { useToday } from '../../../hooks/useClock.ts';

export default function WorkoutRoute(): ReactNode {
  const today = useToday();
  return (
    <TabScreen overline={formatDate(today, 'EEEE d MMMM')} title="Workout">
      <WeekOverview />
    </TabScreen>
  );
}
