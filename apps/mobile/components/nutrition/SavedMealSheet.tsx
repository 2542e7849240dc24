import { type FoodItem, type SavedFood, savedFoodSchema } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useSavedFoodActions } from '../../hooks/nutrition/useSavedFoodActions.ts';
import { FormSheet } from '../form/FormSheet.tsx';
import { useAppForm } from '../form/index.ts';
import { FieldFrame } from '../ui/index.ts';
import { MealItems } from './MealItems.tsx';

interface SavedMealSheetProps {
  items: FoodItem[];
  editedMeal?: SavedFood;
  onClose: () => void;
}

/** Names a group of foods, so that it can be logged at once. */
export function SavedMealSheet({ items, editedMeal, onClose }: SavedMealSheetProps): ReactNode {
  const { saveFood, deleteFood } = useSavedFoodActions();
  const form = useAppForm({
    defaultValues: { name: editedMeal?.name ?? '', items },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => saveFood(value, editedMeal).then(onClose),
  });

  const footer = (
    <form.AppForm>
      <form.SheetActions onDelete={editedMeal && (() => deleteFood(editedMeal).then(onClose))} />
    </form.AppForm>
  );
  return (
    <FormSheet
      title={editedMeal ? 'Edit meal' : 'Save as a meal'}
      hasUnsavedChanges={() => form.state.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <form.AppField name="name" validators={{ onChange: savedFoodSchema.shape.name }}>
        {(field) => <field.TextField label="Name" placeholder="Weekday breakfast" />}
      </form.AppField>
      <form.AppField name="items" validators={{ onChange: savedFoodSchema.shape.items }}>
        {({ state, removeValue }) => (
          <FieldFrame label="Foods" error={state.meta.errors[0]?.message}>
            <MealItems
              items={state.value}
              onRemove={state.value.length > 1 ? removeValue : undefined}
            />
          </FieldFrame>
        )}
      </form.AppField>
    </FormSheet>
  );
}
