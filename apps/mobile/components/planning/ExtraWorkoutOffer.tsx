import {
  describeWorkoutSize,
  type OfferedWorkout,
  planExtraWorkout,
} from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { useSuggestedSession } from '../../hooks/planning/useSuggestedSession.ts';
import type { WeekPlan } from '../../hooks/planning/useWeekPlan.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useTrainingHistory } from '../../hooks/workout/useTrainingHistory.ts';
import { spacing } from '../../theme.ts';
import { type ButtonProps, Column, Divider, Row, Text } from '../ui/index.ts';
import { IntensityPill } from './IntensityPill.tsx';
import { IntensityReason } from './IntensityReason.tsx';
import { PrescriptionList } from './PrescriptionList.tsx';
import { StartControls } from './StartControls.tsx';

interface ExtraWorkoutOfferProps extends Pick<ButtonProps, 'label' | 'variant'> {
  week: WeekPlan;
  movableWorkout: OfferedWorkout | null;
}

export function ExtraWorkoutOffer({
  week,
  movableWorkout,
  ...buttonProps
}: ExtraWorkoutOfferProps): ReactNode {
  const catalog = useCatalog();
  const history = useTrainingHistory();
  const workout = planExtraWorkout({ ...week, catalog, history, movableWorkout });
  const { session, decision, notes } = useSuggestedSession(week, workout);
  return (
    <Column gap={spacing.md}>
      <Divider />
      <Column gap={2}>
        <Row justify="space-between">
          <Text variant="overline">If you feel like it</Text>
          {session && <IntensityPill session={session} />}
        </Row>
        <Text variant="heading">{(session ?? workout).name}</Text>
        <Text variant="caption">{describeWorkoutSize(session ?? workout, catalog)}</Text>
      </Column>
      {decision && (decision.limit ?? decision.recovery) && <IntensityReason decision={decision} />}
      <PrescriptionList exercises={session?.exercises} collapsedRowCount={0} />
      <StartControls {...buttonProps} week={week} session={session} />
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </Column>
  );
}
