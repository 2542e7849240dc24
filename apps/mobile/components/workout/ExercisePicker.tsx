import type { Exercise } from '@fettle/domain/exercises';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.ts';
import { ExerciseList } from '../exercises/ExerciseList.tsx';
import { Sheet } from '../ui/index.ts';

interface ExercisePickerProps {
  title: string;
  exercises: readonly Exercise[];
  onSelect: (exercise: Exercise) => unknown;
  /** Called on cancel, and after `onSelect` has succeeded. */
  onClose: () => void;
}

export function ExercisePicker({
  title,
  exercises,
  onSelect,
  onClose,
}: ExercisePickerProps): ReactNode {
  const { runAction } = useAsyncAction(async (exercise: Exercise) => {
    await onSelect(exercise);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <ExerciseList exercises={exercises} onSelect={runAction} />
    </Sheet>
  );
}
