import type { OfferedWorkout, ScheduledDay } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { DayStatusCard } from './DayStatusCard.tsx';
import { ExtraWorkoutOffer } from './ExtraWorkoutOffer.tsx';
import { SuggestedSessionCard } from './SuggestedSessionCard.tsx';

interface TodayCardProps {
  week: WeekPlan;
  day: ScheduledDay;
  movableWorkout: OfferedWorkout | null;
}

export function TodayCard({ week, day, movableWorkout }: TodayCardProps): ReactNode {
  if (day.status === 'planned') return <SuggestedSessionCard week={week} workout={day.workout} />;
  const isRestDay = day.status === 'rest';
  return (
    <DayStatusCard overline="Today" day={day}>
      <ExtraWorkoutOffer
        label={isRestDay ? 'Train anyway' : 'Train again'}
        variant={isRestDay ? 'primary' : 'secondary'}
        week={week}
        movableWorkout={movableWorkout}
      />
    </DayStatusCard>
  );
}
