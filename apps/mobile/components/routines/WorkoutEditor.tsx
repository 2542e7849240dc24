import { assignLiftRoles } from '@fettle/domain/routines';
import {
  MAX_WORKOUT_NAME_LENGTH,
  type RoutineInput,
  routineInputSchema,
} from '@fettle/domain/training-records';
import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useInvalidFieldsToast } from '../../hooks/profile/useInvalidFieldsToast.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { useAppForm, useUnsavedChangesGuard } from '../form/index.ts';
import { WeekdaysField } from '../profile/WeekdaysField.tsx';
import { Button, ConfirmDialog, DetailScreen, navigateBack, Text } from '../ui/index.ts';
import { EntriesField } from './EntriesField.tsx';

const FIELD_SCHEMAS = routineInputSchema.shape;

/** The action that discards the stored workout, and the question that confirms it. */
interface Removal {
  label: string;
  question: string;
  message: string;
  onRemove: () => Promise<void>;
}

interface WorkoutEditorProps {
  title: string;
  /** The text below the name and the weekdays. */
  caption: string;
  initialValues: RoutineInput;
  isRoutine: boolean;
  onSave: (values: RoutineInput) => Promise<void>;
  removal?: Removal;
}

/** The screen that edits a routine or a planned workout. */
export function WorkoutEditor({
  title,
  caption,
  initialValues,
  isRoutine,
  onSave,
  removal,
}: WorkoutEditorProps): ReactNode {
  const catalog = useCatalog();
  const { showToast } = useToasts();
  const [defaultValues] = useState(initialValues);
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    onSubmit: saveWorkout,
    onSubmitInvalid: useInvalidFieldsToast({ name: 'name', exercises: 'exercises' }),
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(hasUnsavedChanges);

  async function saveWorkout({ value }: { value: RoutineInput }): Promise<void> {
    await onSave({ ...value, exercises: assignLiftRoles(value.exercises, catalog) });
    showToast({ message: 'Saved to your plan.' });
    leaveScreen(navigateBack);
  }

  async function removeWorkout(): Promise<void> {
    await removal?.onRemove();
    leaveScreen(navigateBack);
  }

  // A routine can be saved as it was prefilled. A planned workout without changes is not an edit.
  const canSave = isRoutine || hasUnsavedChanges;
  return (
    <DetailScreen
      title={title}
      footer={<Button label="Save" isDisabled={!canSave} onPress={() => form.handleSubmit()} />}
    >
      <form.AppField name="name" validators={{ onChange: FIELD_SCHEMAS.name }}>
        {(field) => (
          <field.TextField
            label="Name"
            placeholder="Push day"
            maxLength={MAX_WORKOUT_NAME_LENGTH}
          />
        )}
      </form.AppField>
      {isRoutine && <form.AppField name="weekdays">{() => <WeekdaysField />}</form.AppField>}
      <Text variant="caption">{caption}</Text>
      <form.AppField name="exercises" validators={{ onChange: FIELD_SCHEMAS.exercises }}>
        {() => <EntriesField />}
      </form.AppField>
      {removal && (
        <Button
          label={removal.label}
          variant="destructive"
          size="medium"
          onPress={() => setIsRemoving(true)}
        />
      )}
      {removal && isRemoving && (
        <ConfirmDialog
          title={removal.question}
          message={removal.message}
          confirmLabel={`Yes, ${removal.label.toLowerCase()}`}
          isDestructive
          onConfirm={removeWorkout}
          onClose={() => setIsRemoving(false)}
        />
      )}
      {discardDialog}
    </DetailScreen>
  );
}
