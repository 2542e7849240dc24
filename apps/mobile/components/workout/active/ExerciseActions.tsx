import type { Exercise } from '@fettle/domain/exercises';
import { listSwapOptions } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { Button, Row } from '../../ui/index.ts';
import { ExercisePicker } from '../ExercisePicker.tsx';

interface ExerciseActionsProps {
  workout: ActiveWorkout;
  exercise: Exercise;
}

export function ExerciseActions({ workout, exercise }: ExerciseActionsProps): ReactNode {
  const profile = useProfile();
  const { showToast } = useToasts();
  const edits = useSessionEdits(workout);
  const [isSwapping, setIsSwapping] = useState(false);

  async function skipExercise(): Promise<void> {
    await edits.skipExercise(exercise.code);
    showToast({
      message: `${exercise.name} skipped.`,
      action: { label: 'Undo', onPress: () => edits.openExercise(exercise.code) },
    });
  }

  return (
    <Row>
      <Button
        label="Swap"
        aria-label="Swap exercise"
        icon="swap-horizontal"
        variant="outlined"
        size="small"
        flex={1}
        onPress={() => setIsSwapping(true)}
      />
      <Button
        label="Skip"
        aria-label="Skip exercise"
        icon="play-skip-forward-outline"
        variant="outlined"
        size="small"
        flex={1}
        onPress={skipExercise}
      />
      {isSwapping && (
        <ExercisePicker
          title={`Swap ${exercise.pluralName}`}
          exercises={listSwapOptions(workout.session, exercise, profile)}
          onSelect={(replacement) => edits.swapExercise(exercise.code, replacement)}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </Row>
  );
}
