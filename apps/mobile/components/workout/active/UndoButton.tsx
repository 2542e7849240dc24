import { WORKOUT_ACTION_LABELS } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { Button } from '../../ui/index.ts';

export function UndoButton({ workout }: { workout: ActiveWorkout }): ReactNode {
  const step = workout.undoSteps.at(-1);
  if (!step) return null;
  return (
    <Button
      label={`Undo ${WORKOUT_ACTION_LABELS[step.action]}`}
      icon="arrow-undo"
      variant="outlined"
      size="small"
      onPress={workout.undoLastAction}
    />
  );
}
