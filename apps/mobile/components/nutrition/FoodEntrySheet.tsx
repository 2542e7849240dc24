import {
  buildFoodEntry,
  type FoodLog,
  foodLogSchema,
  listItemServings,
} from '@fettle/domain/nutrition';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useFoodLogActions } from '../../hooks/nutrition/useFoodLogActions.ts';
import { useToday } from '../../hooks/useClock.ts';
import { FormSheet } from '../form/FormSheet.tsx';
import { useAppForm } from '../form/index.ts';
import { DayField } from './DateStepper.tsx';
import { SLOT_OPTIONS } from './display.ts';
import { type FoodFormValues, prefillFoodForm, readFormItem } from './food-form.ts';
import { NutrientFields } from './NutrientFields.tsx';
import { ServingFields } from './ServingFields.tsx';

interface FoodEntrySheetProps {
  initialValues: FoodFormValues;
  /** The log that the entry replaces. */
  editedLog?: FoodLog;
  onSaved: () => void;
  onClose: () => void;
}

export function FoodEntrySheet({
  initialValues,
  editedLog,
  onSaved,
  onClose,
}: FoodEntrySheetProps): ReactNode {
  const today = useToday();
  const form = useAppForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    onSubmit: submitEntry,
  });
  const date = useStore(form.store, (state) => state.values.date) ?? today;
  const { addEntries, replaceLog, deleteLog } = useFoodLogActions(date);

  async function submitEntry({ value }: { value: FoodFormValues }): Promise<void> {
    const entry = buildFoodEntry({ ...readFormItem(value), date, slot: value.slot }, editedLog);
    await (editedLog ? replaceLog(editedLog, entry) : addEntries([entry]));
    onSaved();
  }

  const footer = (
    <form.AppForm>
      <form.SheetActions
        submitLabel={editedLog ? 'Save' : 'Add to log'}
        onDelete={editedLog && (() => deleteLog(editedLog).then(onClose))}
      />
    </form.AppForm>
  );
  return (
    <FormSheet
      title={editedLog ? 'Edit entry' : 'Log food'}
      hasUnsavedChanges={() => form.state.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <form.AppField name="name" validators={{ onChange: foodLogSchema.shape.name }}>
        {(field) => <field.TextField label="Name" />}
      </form.AppField>
      <ServingFields form={form} />
      <NutrientFields form={form} />
      <form.AppField name="slot">
        {(field) => <field.SegmentedField label="Meal" options={SLOT_OPTIONS} />}
      </form.AppField>
      <form.AppField name="date">
        {(field) => <DayField date={date} onChange={field.handleChange} />}
      </form.AppField>
    </FormSheet>
  );
}

export function EditFoodSheet({ log, onClose }: { log: FoodLog; onClose: () => void }): ReactNode {
  const { name, slot, date } = log;
  const values = { ...prefillFoodForm(name, listItemServings(log)), slot, date };
  return (
    <FoodEntrySheet initialValues={values} editedLog={log} onSaved={onClose} onClose={onClose} />
  );
}
