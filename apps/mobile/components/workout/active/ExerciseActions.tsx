import type { Exercise } from '@fettle/domain/exercises';
import { listSwapOptions } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { useMember } from '../../../hooks/workout/useMember.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { Button, Row } from '../../ui/index.ts';
import { ExercisePickerButton } from '../ExercisePickerButton.tsx';

interface ExerciseActionsProps {
  workout: ActiveWorkout;
  exercise: Exercise;
}

export function ExerciseActions({ workout, exercise }: ExerciseActionsProps): ReactNode {
  const catalog = useCatalog();
  const member = useMember();
  const { showToast } = useToasts();
  const edits = useSessionEdits(workout);

  async function skipExercise(): Promise<void> {
    await edits.skipExercise(exercise.code);
    showToast({
      message: `${exercise.name} skipped.`,
      action: { label: 'Undo', onPress: () => edits.openExercise(exercise.code) },
    });
  }

  return (
    <Row>
      <ExercisePickerButton
        label="Swap"
        aria-label="Swap exercise"
        icon="swap-horizontal"
        size="small"
        flex={1}
        sheetTitle={`Swap ${exercise.pluralName}`}
        exercises={listSwapOptions(workout.session, exercise, member, catalog)}
        onSelect={(replacement) => edits.swapExercise(exercise.code, replacement)}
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
    </Row>
  );
}
