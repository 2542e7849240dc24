import { countSets, getTimerSeconds, type SetTimer } from '@fettle/domain/workout';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useTimerValue } from '../../../hooks/workout/useTimerValue.ts';
import { withForm } from '../../form/index.ts';
import { Button, Row } from '../../ui/index.ts';
import { FinishButton } from '../FinishButton.tsx';
import { EMPTY_SET_FORM } from '../sets/set-form.ts';
import { AddExerciseButton } from './AddExerciseButton.tsx';

const REST_ADJUSTMENT_SECONDS = 15;

interface RestActionsProps {
  restSeconds: number;
  onChange: (restSeconds: number) => unknown;
}

function RestActions({ restSeconds, onChange }: RestActionsProps): ReactNode {
  return (
    <Row>
      <Button
        label={`−${REST_ADJUSTMENT_SECONDS} s`}
        variant="secondary"
        flex={2}
        isRepeatable
        onPress={() => onChange(restSeconds - REST_ADJUSTMENT_SECONDS)}
      />
      <Button
        label={`+${REST_ADJUSTMENT_SECONDS} s`}
        variant="secondary"
        flex={2}
        isRepeatable
        onPress={() => onChange(restSeconds + REST_ADJUSTMENT_SECONDS)}
      />
      <Button
        label="Skip"
        aria-label="Skip rest"
        icon="play-skip-forward"
        flex={3}
        onPress={() => onChange(0)}
      />
    </Row>
  );
}

/** Cancels the set timer or, after the first side of an exercise, restarts it. */
function TimerButton({ workout, timer }: { workout: ActiveWorkout; timer: SetTimer }): ReactNode {
  const { durationSeconds } = timer;
  const hasEnded = useTimerValue((timeMs) => getTimerSeconds(timer, timeMs) === durationSeconds);
  if (hasEnded && workout.currentSet?.log.exercise.isPerSide) {
    return (
      <Button
        label="Other side"
        icon="play"
        variant="secondary"
        flex={1}
        onPress={() => workout.startSetTimer(durationSeconds)}
      />
    );
  }
  return (
    <Button label="Reset timer" variant="secondary" flex={1} onPress={workout.cancelSetTimer} />
  );
}

export const WorkoutActions = withForm({
  defaultValues: EMPTY_SET_FORM,
  props: {} as { workout: ActiveWorkout },
  render: function Actions({ form, workout }) {
    const { session, exerciseLogs, currentSet, rest, isResting, setTimer } = workout;
    const validReps = useStore(form.store, (state) =>
      state.isFieldsValid ? state.values.reps : null,
    );

    if (exerciseLogs.length === 0)
      return <AddExerciseButton workout={workout} variant="primary" size="large" />;
    if (!currentSet) {
      return (
        <FinishButton
          label="Finish workout"
          session={session}
          setCounts={countSets(exerciseLogs)}
        />
      );
    }
    if (rest && isResting) {
      return <RestActions restSeconds={rest.durationSeconds} onChange={workout.setRestSeconds} />;
    }
    const canStartTimer = currentSet.log.exercise.measure === 'seconds' && !setTimer;
    return (
      <Row>
        {setTimer && <TimerButton workout={workout} timer={setTimer} />}
        {canStartTimer && (
          <Button
            label="Start timer"
            icon="play"
            flex={1}
            isDisabled={!validReps}
            onPress={() => workout.startSetTimer(validReps)}
          />
        )}
        <Button
          label="Log set"
          icon="checkmark"
          variant={canStartTimer ? 'secondary' : 'primary'}
          flex={1}
          onPress={() => form.handleSubmit()}
        />
      </Row>
    );
  },
});
