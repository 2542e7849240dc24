import { listAddableExercises } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { Button } from '../../ui/index.ts';
import { ExercisePicker } from '../ExercisePicker.tsx';

export function AddExerciseButton({ workout }: { workout: ActiveWorkout }): ReactNode {
  const profile = useProfile();
  const { addExercise } = useSessionEdits(workout);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button
        label="Add an exercise"
        icon="add"
        variant="outlined"
        size="medium"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ExercisePicker
          title="Add an exercise"
          exercises={listAddableExercises(workout.session, profile)}
          onSelect={addExercise}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
