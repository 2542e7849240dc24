import type { OfferedWorkout } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSuggestedSession } from '../../hooks/planning/useSuggestedSession.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { Card, Text } from '../ui/index.ts';
import { IntensityPill } from './IntensityPill.tsx';
import { IntensityReason } from './IntensityReason.tsx';
import { PrescriptionList } from './PrescriptionList.tsx';
import { StartControls } from './StartControls.tsx';
import { WorkoutHeading } from './WorkoutHeading.tsx';

const TALL_WINDOW_HEIGHT = 840;

interface SuggestedSessionCardProps {
  week: WeekPlan;
  workout: OfferedWorkout;
}

export function SuggestedSessionCard({ week, workout }: SuggestedSessionCardProps): ReactNode {
  const { height } = useWindowDimensions();
  const { session, decision, notes } = useSuggestedSession(week, workout);

  // A short window, the advice banner, the member's own names or superset labels would
  // push the button off the screen.
  const hasAdviceBanner = week.member.limits.flags.length > 0;
  const isOwnWorkout = Boolean(workout.routineId ?? workout.editId);
  const hasSuperset = workout.exercises.some(({ supersetNo }) => supersetNo);
  const isStartFirst =
    height < TALL_WINDOW_HEIGHT || hasAdviceBanner || isOwnWorkout || hasSuperset;
  const intensityReason = decision && <IntensityReason decision={decision} />;
  const startControls = <StartControls label="Start workout" week={week} session={session} />;
  return (
    <Card>
      <WorkoutHeading
        overline="Suggested session"
        pill={session && <IntensityPill session={session} />}
        workout={session ?? workout}
      />
      {!hasAdviceBanner && intensityReason}
      {isStartFirst && startControls}
      {hasAdviceBanner && intensityReason}
      <PrescriptionList exercises={session?.exercises} collapsedRowCount={3} />
      {!isStartFirst && startControls}
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </Card>
  );
}
