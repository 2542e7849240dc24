import type { SetValues } from '@fettle/domain/loads';
import type { SetLog } from '@fettle/domain/training-records';
import {
  canRestoreSet,
  formatSetName,
  isOnlySet,
  type LoggedWorkout,
} from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useCatalog } from '../../../hooks/workout/useCatalog.ts';
import { useUserSession } from '../../../providers/auth-context.ts';
import { useServices } from '../../../providers/services-context.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { useAppForm } from '../../form/index.ts';
import { Button, ConfirmDialog, Divider } from '../../ui/index.ts';
import { FormSheet } from '../FormSheet.tsx';
import { EffortField } from './EffortField.tsx';
import { buildSetFormOptions } from './set-form.ts';
import { SetCard } from './SetCard.tsx';
import { TargetFields } from './TargetFields.tsx';

interface SetEditorProps {
  workout: LoggedWorkout;
  set: SetLog;
  /** True if `set` is not stored yet. */
  isNew?: boolean;
  onClose: () => void;
}

export function SetEditor({
  workout: { session, setLogs },
  set,
  isNew,
  onClose,
}: SetEditorProps): ReactNode {
  const { generateId } = useServices();
  const { store } = useUserSession();
  const { showToast } = useToasts();
  const [isDeletingWorkout, setIsDeletingWorkout] = useState(false);
  const exercise = useCatalog().getExercise(set.exerciseCode);
  const form = useAppForm(
    buildSetFormOptions({ reps: set.reps, kg: set.kg, rpe: set.rpe }, saveSet),
  );

  async function saveSet(values: SetValues): Promise<void> {
    await store.saveRecord('setLogs', { ...set, ...values });
    onClose();
  }

  async function restoreSet(): Promise<void> {
    const storedSets = await store.loadRecords('setLogs', { from: set.date, to: set.date });
    if (!canRestoreSet(set, storedSets)) {
      return showToast({ message: 'You’ve already logged that set again.' });
    }
    return store.saveRecord('setLogs', { ...set, id: generateId() });
  }

  async function deleteSet(): Promise<void> {
    await store.deleteRecord('setLogs', set);
    onClose();
    showToast({ message: 'Set deleted.', action: { label: 'Undo', onPress: restoreSet } });
  }

  return (
    <FormSheet title={exercise.name} form={form} onClose={onClose}>
      <SetCard title={formatSetName(set)}>
        <TargetFields form={form} exercise={exercise} purpose="set" />
        <Divider />
        <form.AppField name="rpe">{() => <EffortField measure={exercise.measure} />}</form.AppField>
      </SetCard>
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
    </FormSheet>
  );
}
