import { describeWorkoutSize, type PlannedWorkout } from '@fettle/domain/planning';
import type { ReactNode } from 'react';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { Column, PageTitle, Row, Text } from '../ui/index.ts';

interface WorkoutHeadingProps {
  overline: string;
  pill: ReactNode;
  workout: PlannedWorkout;
}

export function WorkoutHeading({ overline, pill, workout }: WorkoutHeadingProps): ReactNode {
  const catalog = useCatalog();
  return (
    <Column gap={2}>
      <Row justify="space-between">
        <Text variant="overline">{overline}</Text>
        {pill}
      </Row>
      <PageTitle title={workout.name} description={describeWorkoutSize(workout, catalog)} />
    </Column>
  );
}
