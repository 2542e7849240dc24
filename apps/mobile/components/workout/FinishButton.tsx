import { formatCount } from '@fettle/domain/common';
import type { TrainingSession } from '@fettle/domain/training-records';
import type { SetCounts } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useEndWorkout } from '../../hooks/workout/useEndWorkout.ts';
import { Button, type ButtonProps, ConfirmDialog } from '../ui/index.ts';
import { DiscardWorkoutDialog } from './DiscardWorkoutDialog.tsx';

interface FinishButtonProps extends Omit<ButtonProps, 'onPress'> {
  session: TrainingSession;
  setCounts: SetCounts;
  onFinished?: () => void;
}

/** Finishes a complete workout at once, asks first if sets remain, and discards an empty one. */
export function FinishButton({
  session,
  setCounts,
  onFinished,
  ...buttonProps
}: FinishButtonProps): ReactNode {
  const { finishWorkout } = useEndWorkout(session);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { doneCount, totalCount } = setCounts;
  const isComplete = doneCount > 0 && doneCount === totalCount;

  async function finishAndNotify(): Promise<void> {
    await finishWorkout();
    onFinished?.();
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={isComplete ? finishAndNotify : () => setIsDialogOpen(true)}
      />
      {isDialogOpen && doneCount === 0 && (
        <DiscardWorkoutDialog
          session={session}
          setCount={0}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
      {isDialogOpen && doneCount > 0 && (
        <ConfirmDialog
          title={`Finish with ${formatCount(totalCount - doneCount, 'set')} left?`}
          message="Everything you’ve logged is kept. A load only goes up when all its sets are done."
          confirmLabel="Finish workout"
          cancelLabel="Keep going"
          onConfirm={finishAndNotify}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
