import type { SetValues } from '@fettle/domain/loads';
import type { SetLog } from '@fettle/domain/training-records';
import {
  canAddDropSet,
  canRestoreSet,
  draftDropSet,
  formatSetName,
  getDropLoad,
  isOnlySet,
  type LoggedWorkout,
  type WorkoutAction,
  type WorkoutChange,
} from '@fettle/domain/workout';
import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { saveSetChange } from '../../../hooks/workout/session-store.ts';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { useServices } from '../../../providers/services-context.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { useAppForm } from '../../form/index.ts';
import { Button, ConfirmDialog, Divider } from '../../ui/index.ts';
import { SubmitSheet } from '../../form/SubmitSheet.tsx';
import { EffortField } from './EffortField.tsx';
import { buildSetFormOptions } from './set-form.ts';
import { SetCard } from './SetCard.tsx';
import { TargetFields } from './TargetFields.tsx';

interface SetEditorProps {
  workout: LoggedWorkout;
  set: SetLog;
  /** True if `set` is not stored yet. */
  isNew?: boolean;
  /** Replaces the direct write, so that a workout in progress can undo it. */
  onCommit?: (action: WorkoutAction, change: WorkoutChange) => Promise<void>;
  onClose: () => void;
}

function SetSheet({
  workout: { session, setLogs },
  set,
  isNew,
  onCommit,
  onClose,
  onAddDropSet,
}: SetEditorProps & { onAddDropSet: () => void }): ReactNode {
  const { generateId } = useServices();
  const { store } = useUserSession();
  const { showToast } = useToasts();
  const [isDeletingWorkout, setIsDeletingWorkout] = useState(false);
  const exercise = useCatalog().getExercise(set.exerciseCode);
  const form = useAppForm({ ...buildSetFormOptions(set, saveSet), formId: set.id });
  const isUnchanged = useStore(form.store, (state) => state.isDefaultValue);

  function commitChange(action: WorkoutAction, change: WorkoutChange): Promise<void> {
    return onCommit ? onCommit(action, change) : saveSetChange(store, change);
  }

  async function saveSet(values: SetValues): Promise<void> {
    if (isNew) await commitChange('logSet', { addedSet: { ...set, ...values } });
    else await commitChange('editSet', { editedSet: { ...set, ...values } });
    onClose();
  }

  async function restoreSet(): Promise<void> {
    const storedSets = await store.loadRecords('setLogs', { from: set.date, to: set.date });
    if (!canRestoreSet(set, storedSets)) {
      return showToast({ message: 'You’ve already logged that set again.' });
    }
    return commitChange('logSet', { addedSet: { ...set, id: generateId() } });
  }

  async function deleteSet(): Promise<void> {
    await commitChange('deleteSet', { deletedSet: set });
    onClose();
    showToast({ message: 'Set deleted.', action: { label: 'Undo', onPress: restoreSet } });
  }

  return (
    <SubmitSheet title={exercise.name} form={form} onClose={onClose}>
      <SetCard key={set.id} title={formatSetName(set)}>
        <TargetFields form={form} exercise={exercise} purpose="set" />
        <Divider />
        <form.AppField name="rpe">{() => <EffortField measure={exercise.measure} />}</form.AppField>
      </SetCard>
      {!isNew && canAddDropSet(exercise, set) && (
        <Button
          label="Add a drop set"
          icon="trending-down"
          variant="outlined"
          size="medium"
          isDisabled={!isUnchanged}
          onPress={onAddDropSet}
        />
      )}
      {!isNew && (
        <Button
          label="Delete set"
          icon="trash-outline"
          variant="destructive"
          size="medium"
          onPress={isOnlySet(set, session, setLogs) ? () => setIsDeletingWorkout(true) : deleteSet}
        />
      )}
      {isDeletingWorkout && (
        <ConfirmDialog
          title="Delete this workout?"
          message="This is its only set, so the whole workout will be gone for good."
          confirmLabel="Delete workout"
          isDestructive
          onConfirm={() => store.deleteRecord('trainingSessions', session)}
          onClose={() => setIsDeletingWorkout(false)}
        />
      )}
    </SubmitSheet>
  );
}

/** Edits `set`, or a new drop set after it. */
export function SetEditor({ set, isNew, ...props }: SetEditorProps): ReactNode {
  const { clock, generateId } = useServices();
  const exercise = useCatalog().getExercise(set.exerciseCode);
  const { limits } = useExerciseSetting(exercise);
  const [dropSet, setDropSet] = useState<SetLog | null>(null);

  function addDropSet(): void {
    const draft = draftDropSet(set, props.workout, generateId(), clock.getCurrentTime());
    setDropSet({ ...draft, ...getDropLoad(exercise, set, limits) });
  }

  return (
    <SetSheet
      {...props}
      set={dropSet ?? set}
      isNew={dropSet !== null || isNew}
      onAddDropSet={addDropSet}
    />
  );
}
