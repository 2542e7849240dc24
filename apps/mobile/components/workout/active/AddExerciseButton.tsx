import { listAddableExercises } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { useMember } from '../../../hooks/workout/useMember.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { ExercisePickerButton } from '../ExercisePickerButton.tsx';

export function AddExerciseButton({ workout }: { workout: ActiveWorkout }): ReactNode {
  const exercises = listAddableExercises(workout.session, useMember(), useCatalog());
  const { addExercise } = useSessionEdits(workout);
  return (
    <ExercisePickerButton label="Add an exercise" exercises={exercises} onSelect={addExercise} />
  );
}
