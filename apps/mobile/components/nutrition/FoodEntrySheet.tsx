import {
  buildFoodEntry,
  createSingleServing,
  type FoodLog,
  foodLogSchema,
  MEAL_SLOT_LABELS,
} from '@fettle/domain/nutrition';
import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFoodLogActions } from '../../hooks/nutrition/useFoodLogActions.ts';
import { useToday } from '../../hooks/useClock.ts';
import { radii } from '../../theme.ts';
import { DiscardDialog, useAppForm } from '../form/index.ts';
import { buildOptions, Button, Card, FieldFrame, Row, Sheet } from '../ui/index.ts';
import { DateStepper } from './DateStepper.tsx';
import { type FoodFormValues, prefillFoodForm, toFoodEntryFields } from './food-form.ts';
import { NutrientFields } from './NutrientFields.tsx';
import { ServingFields } from './ServingFields.tsx';

const SLOT_OPTIONS = buildOptions(MEAL_SLOT_LABELS);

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
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const form = useAppForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    onSubmit: submitEntry,
  });
  const date = useStore(form.store, (state) => state.values.date) ?? today;
  const { saveEntry, deleteLog } = useFoodLogActions(date);

  async function submitEntry({ value }: { value: FoodFormValues }): Promise<void> {
    await saveEntry(buildFoodEntry(toFoodEntryFields(value, date), editedLog), editedLog);
    onSaved();
  }

  function requestClose(): void {
    if (form.state.isDirty) setIsDiscardOpen(true);
    else onClose();
  }

  const footer = (
    <Row>
      {editedLog && (
        <Button
          label="Delete"
          variant="destructive"
          flex={1}
          onPress={() => deleteLog(editedLog).then(onClose)}
        />
      )}
      <form.AppForm>
        <form.SubmitButton label={editedLog ? 'Save' : 'Add to log'} flex={2} />
      </form.AppForm>
    </Row>
  );
  return (
    <Sheet title={editedLog ? 'Edit entry' : 'Log food'} onClose={requestClose} footer={footer}>
      <form.AppField name="name" validators={{ onChange: foodLogSchema.shape.name }}>
        {(field) => <field.TextField label="Name" />}
      </form.AppField>
      <ServingFields form={form} />
      <NutrientFields form={form} />
      <form.AppField name="slot">
        {(field) => <field.SegmentedField label="Meal" options={SLOT_OPTIONS} />}
      </form.AppField>
      <form.AppField name="date">
        {(field) => (
          <FieldFrame label="Day">
            <Card style={styles.dateCard}>
              <DateStepper date={date} maxDate={today} onChange={field.handleChange} />
            </Card>
          </FieldFrame>
        )}
      </form.AppField>
      {isDiscardOpen && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscardOpen(false)} />
      )}
    </Sheet>
  );
}

export function EditFoodSheet({ log, onClose }: { log: FoodLog; onClose: () => void }): ReactNode {
  const { name, slot, date } = log;
  const values = { ...prefillFoodForm(name, createSingleServing(log)), slot, date };
  return (
    <FoodEntrySheet initialValues={values} editedLog={log} onSaved={onClose} onClose={onClose} />
  );
}

const styles = StyleSheet.create({
  dateCard: { padding: 0, borderRadius: radii.md },
});
