import { formatDate } from '@fettle/domain/common';
import type { PlannedWorkout, ScheduledDay } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useWorkoutTargets } from '../../hooks/planning/useWorkoutTargets.ts';
import { Card, Pill, Text } from '../ui/index.ts';
import { DayStatusCard } from './DayStatusCard.tsx';
import { PrescriptionList } from './PrescriptionList.tsx';
import { WorkoutHeading } from './WorkoutHeading.tsx';

interface UpcomingWorkoutCardProps {
  overline: string;
  workout: PlannedWorkout;
  week: WeekPlan;
}

function UpcomingWorkoutCard({ overline, workout, week }: UpcomingWorkoutCardProps): ReactNode {
  const exercises = useWorkoutTargets(workout, week);
  return (
    <Card>
      <WorkoutHeading
        overline={overline}
        pill={<Pill label="Planned" />}
        workout={{ ...workout, exercises }}
      />
      <PrescriptionList exercises={exercises} />
      <Text variant="caption">Loads and intensity can change before the day.</Text>
    </Card>
  );
}

/** The card of a selected day other than today. */
export function OtherDayCard({ week, day }: { week: WeekPlan; day: ScheduledDay }): ReactNode {
  const overline = formatDate(day.date, 'EEEE d MMMM');
  if (day.status !== 'planned') return <DayStatusCard overline={overline} day={day} />;
  return <UpcomingWorkoutCard overline={overline} workout={day.workout} week={week} />;
}
