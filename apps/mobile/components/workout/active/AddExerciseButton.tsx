import { listAddableExercises, sortFamiliarFirst } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useLoadContext } from '../../../hooks/workout/useLoadContext.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import type { ButtonProps } from '../../ui/index.ts';
import { ExercisePickerButton } from '../ExercisePickerButton.tsx';

interface AddExerciseButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  workout: ActiveWorkout;
}

export function AddExerciseButton({ workout, ...buttonProps }: AddExerciseButtonProps): ReactNode {
  const { member, catalog, history } = useLoadContext();
  const exercises = listAddableExercises(workout.session, member, catalog);
  const { addExercise } = useSessionEdits(workout);
  return (
    <ExercisePickerButton
      {...buttonProps}
      label="Add an exercise"
      exercises={sortFamiliarFirst(exercises, history)}
      onSelect={addExercise}
    />
  );
}
