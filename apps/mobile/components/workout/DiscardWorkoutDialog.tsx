import { formatCount } from '@fettle/domain/common';
import type { TrainingSession } from '@fettle/domain/training-records';
import type { ReactNode } from 'react';
import { useEndWorkout } from '../../hooks/workout/useEndWorkout.ts';
import { ConfirmDialog } from '../ui/index.ts';

interface DiscardWorkoutDialogProps {
  session: TrainingSession;
  setCount: number;
  onClose: () => void;
}

export function DiscardWorkoutDialog({
  session,
  setCount,
  onClose,
}: DiscardWorkoutDialogProps): ReactNode {
  const { discardWorkout } = useEndWorkout(session);
  const message =
    setCount === 0
      ? 'You haven’t logged a set, so there is nothing to save.'
      : `This deletes the ${formatCount(setCount, 'set')} you’ve logged. It can’t be undone.`;
  return (
    <ConfirmDialog
      title="Discard this workout?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep going"
      isDestructive
      onConfirm={discardWorkout}
      onClose={onClose}
    />
  );
}
