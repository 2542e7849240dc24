import { listSessionNotes, type OfferedWorkout } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { useSuggestedSession } from '../../hooks/planning/useSuggestedSession.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { Card, LoadingState, Text } from '../ui/index.ts';
import { IntensityPill } from './IntensityPill.tsx';
import { IntensityReason } from './IntensityReason.tsx';
import { PrescriptionList } from './PrescriptionList.tsx';
import { StartControls } from './StartControls.tsx';
import { WorkoutHeading } from './WorkoutHeading.tsx';

export function SuggestedSessionCard({
  week,
  workout,
}: {
  week: WeekPlan;
  workout: OfferedWorkout;
}): ReactNode {
  const suggestion = useSuggestedSession(week, workout);
  if (!suggestion) return <LoadingState />;
  const { session, decision } = suggestion;
  const notes = listSessionNotes(session, { ...week, isCapped: decision.isCapped });
  return (
    <Card>
      <WorkoutHeading
        overline="Suggested session"
        pill={<IntensityPill intensity={session.intensity} />}
        workout={session}
      />
      <IntensityReason decision={decision} />
      <PrescriptionList exercises={session.exercises} collapsedRowCount={3} />
      <StartControls label="Start workout" week={week} session={session} />
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </Card>
  );
}
