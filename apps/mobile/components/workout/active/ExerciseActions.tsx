import type { Exercise } from '@fettle/domain/exercises';
import { type ExerciseLog, listSwapOptions } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useLastingSwap } from '../../../hooks/routines/useLastingSwap.ts';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { useMember } from '../../../hooks/workout/useMember.ts';
import { useSessionEdits } from '../../../hooks/workout/useSessionEdits.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { DislikeSwitch } from '../../exercises/DislikeSwitch.tsx';
import { Button, Row, Text } from '../../ui/index.ts';
import { ExercisePickerButton } from '../ExercisePickerButton.tsx';
import { TargetsSheet } from '../TargetsSheet.tsx';

interface ExerciseActionsProps {
  workout: ActiveWorkout;
  log: ExerciseLog;
}

export function ExerciseActions({ workout, log }: ExerciseActionsProps): ReactNode {
  const { exercise, prescription, sets } = log;
  const catalog = useCatalog();
  const member = useMember();
  const { showToast } = useToasts();
  const edits = useSessionEdits(workout);
  const offerLastingSwap = useLastingSwap(workout.session);
  const [isAdjusting, setIsAdjusting] = useState(false);

  async function swapExercise(replacement: Exercise): Promise<void> {
    await edits.swapExercise(exercise.code, replacement);
    offerLastingSwap(prescription, replacement);
  }

  async function skipExercise(): Promise<void> {
    await edits.skipExercise(exercise.code);
    showToast({
      message: `${exercise.name} skipped.`,
      action: { label: 'Undo', onPress: () => edits.restoreExercise(exercise.code) },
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
        onSelect={swapExercise}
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
      {sets.length === 0 && (
        <Button
          label="Adjust"
          aria-label="Adjust sets, reps and rest"
          icon="options-outline"
          variant="outlined"
          size="small"
          flex={1}
          onPress={() => setIsAdjusting(true)}
        />
      )}
      {isAdjusting && (
        <TargetsSheet
          prescription={prescription}
          onChange={(targets) => edits.setTargets(exercise.code, targets)}
          onClose={() => setIsAdjusting(false)}
        >
          <Text variant="caption">For today. Change a workout for good under Your plan.</Text>
          {!prescription.isChosen && <DislikeSwitch code={exercise.code} />}
        </TargetsSheet>
      )}
    </Row>
  );
}
