import {
  describeWorkoutSize,
  type OfferedWorkout,
  planExtraWorkout,
} from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { useSuggestedSession } from '../../hooks/planning/useSuggestedSession.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { spacing } from '../../theme.ts';
import { Column, Divider, LoadingState, Row, Text } from '../ui/index.ts';
import { IntensityPill } from './IntensityPill.tsx';
import { IntensityReason } from './IntensityReason.tsx';
import { PrescriptionList } from './PrescriptionList.tsx';
import { StartControls } from './StartControls.tsx';

interface ExtraWorkoutOfferProps {
  label: string;
  week: WeekPlan;
  overdueWorkout: OfferedWorkout | null;
}

export function ExtraWorkoutOffer({
  label,
  week,
  overdueWorkout,
}: ExtraWorkoutOfferProps): ReactNode {
  const suggestion = useSuggestedSession(week, planExtraWorkout({ ...week, overdueWorkout }));
  if (!suggestion) return <LoadingState />;
  const { session, decision } = suggestion;
  return (
    <Column gap={spacing.md}>
      <Divider />
      <Column gap={2}>
        <Row justify="space-between">
          <Text variant="overline">If you feel like it</Text>
          <IntensityPill intensity={session.intensity} />
        </Row>
        <Text variant="heading">{session.name}</Text>
        <Text variant="caption">{describeWorkoutSize(session)}</Text>
      </Column>
      {decision.recovery && <IntensityReason decision={decision} />}
      <PrescriptionList exercises={session.exercises} collapsedRowCount={0} />
      <StartControls label={label} variant="secondary" week={week} session={session} />
    </Column>
  );
}
