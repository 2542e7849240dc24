import type { Exercise } from '@fettle/domain/exercises';
import { type ReactNode, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.ts';
import { ExerciseList } from '../exercises/ExerciseList.tsx';
import { Button, type ButtonProps, Sheet } from '../ui/index.ts';

interface ExercisePickerButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Defaults to `label`. */
  sheetTitle?: string;
  exercises: readonly Exercise[];
  onSelect: (exercise: Exercise) => unknown;
}

/** Opens a searchable list of `exercises`, which closes once `onSelect` has succeeded. */
export function ExercisePickerButton({
  sheetTitle,
  exercises,
  onSelect,
  ...buttonProps
}: ExercisePickerButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { runAction } = useAsyncAction(async (exercise: Exercise) => {
    await onSelect(exercise);
    setIsOpen(false);
  });
  return (
    <>
      <Button
        icon="add"
        variant="outlined"
        size="medium"
        {...buttonProps}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={sheetTitle ?? buttonProps.label}
          onClose={() => setIsOpen(false)}
          isScrollable={false}
        >
          <ExerciseList exercises={exercises} onSelect={runAction} />
        </Sheet>
      )}
    </>
  );
}
