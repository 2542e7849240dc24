import type { SetValues } from '@fettle/domain/loads';
import type { SetLog } from '@fettle/domain/training-records';
import { applySetTimer, findTimerAlert, type LoggedWorkout } from '@fettle/domain/workout';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useTimerAlert } from '../../../hooks/workout/useTimerAlert.ts';
import { useServices } from '../../../providers/services-context.ts';
import { spacing } from '../../../theme.ts';
import { useAppForm } from '../../form/index.ts';
import { Column, Screen } from '../../ui/index.ts';
import { buildSetFormOptions } from '../sets/set-form.ts';
import { SetEditor } from '../sets/SetEditor.tsx';
import { AllDoneView } from './AllDoneView.tsx';
import { CoachBar } from './CoachBar.tsx';
import { CurrentSetCard } from './CurrentSetCard.tsx';
import { ExerciseView } from './ExerciseView.tsx';
import { RestView } from './RestView.tsx';
import { WorkoutActions } from './WorkoutActions.tsx';
import { WorkoutHeader } from './WorkoutHeader.tsx';

export function ActiveWorkoutScreen({ session, setLogs }: LoggedWorkout): ReactNode {
  const { clock, keepScreenAwake } = useServices();
  const workout = useActiveWorkout(session, setLogs);
  const { currentSet, rest, isResting, setTimer } = workout;
  const [editedSet, setEditedSet] = useState<SetLog | null>(null);

  // A new `formId` replaces the form, so each set starts from its own prefill.
  const formId = JSON.stringify([
    currentSet?.log.exercise.code,
    currentSet?.setNo,
    currentSet?.prefill,
  ]);
  const form = useAppForm({
    ...buildSetFormOptions(currentSet?.prefill, submitSet),
    formId,
  });

  useEffect(() => keepScreenAwake(), [keepScreenAwake]);
  useTimerAlert(findTimerAlert(workout, useProfile().units));

  function submitSet(set: SetValues): Promise<void> {
    Keyboard.dismiss();
    return workout.logSet(applySetTimer(set, setTimer, clock.getCurrentTime()));
  }

  function renderContent(): ReactNode {
    const viewProps = { workout, onEditSet: setEditedSet };
    if (!currentSet) return <AllDoneView {...viewProps} />;
    if (rest && isResting) return <RestView {...viewProps} rest={rest} nextSet={currentSet} />;
    return (
      <ExerciseView {...viewProps} currentSet={currentSet}>
        <CurrentSetCard key={formId} form={form} currentSet={currentSet} setTimer={setTimer} />
      </ExerciseView>
    );
  }

  const footer = (
    <>
      <CoachBar form={form} workout={workout} />
      <WorkoutActions form={form} workout={workout} />
    </>
  );
  // The editor is outside `Screen`, whose children remount when `scrollKey` changes.
  return (
    <>
      <Screen
        header={<WorkoutHeader workout={workout} />}
        footer={footer}
        isFooterRaised
        scrollKey={`${currentSet?.log.exercise.code}:${isResting}`}
      >
        <Column gap={spacing.sm} style={styles.content}>
          {renderContent()}
        </Column>
      </Screen>
      {editedSet && (
        <SetEditor
          workout={{ session, setLogs }}
          set={editedSet}
          onCommit={workout.commitChange}
          onClose={() => setEditedSet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, marginVertical: -spacing.sm },
});
