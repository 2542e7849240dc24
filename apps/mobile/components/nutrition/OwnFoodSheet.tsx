import { createUnit, validateNumber } from '@fettle/domain/common';
import {
  listItemServings,
  type SavedFood,
  savedFoodSchema,
  SERVING_QUANTITY_RANGE,
} from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { useSavedFoodActions } from '../../hooks/nutrition/useSavedFoodActions.ts';
import { FormSheet } from '../form/FormSheet.tsx';
import { useAppForm } from '../form/index.ts';
import {
  EMPTY_FOOD_FORM,
  type FoodFormValues,
  prefillFoodForm,
  readFormNutrients,
} from './food-form.ts';
import { NutrientFields } from './NutrientFields.tsx';

const GRAM = createUnit('g', 1);

function validateOptionalWeight({ value }: { value: number | null }): string | undefined {
  return value === null ? undefined : validateNumber(value, SERVING_QUANTITY_RANGE, GRAM);
}

function prefillOwnFood(food: SavedFood | undefined): FoodFormValues {
  const item = food?.items[0];
  if (!item) return EMPTY_FOOD_FORM;
  const choices = listItemServings(item);
  const servingGrams = choices.serving.grams && choices.serving.grams * choices.quantity;
  return { ...prefillFoodForm(food.name, choices), servingGrams };
}

interface OwnFoodSheetProps {
  /** A saved food with one item. */
  editedFood?: SavedFood;
  onClose: () => void;
}

/** Creates or edits a food from the numbers on its label. */
export function OwnFoodSheet({ editedFood, onClose }: OwnFoodSheetProps): ReactNode {
  const { saveFood, deleteFood } = useSavedFoodActions();
  const form = useAppForm({
    defaultValues: prefillOwnFood(editedFood),
    canSubmitWhenInvalid: true,
    onSubmit: submitFood,
  });

  async function submitFood({ value }: { value: FoodFormValues }): Promise<void> {
    const amount = { quantity: 1, label: 'serving', grams: value.servingGrams };
    const item = { name: value.name, amount, ...readFormNutrients(value) };
    await saveFood({ name: value.name, items: [item] }, editedFood);
    onClose();
  }

  const footer = (
    <form.AppForm>
      <form.SheetActions onDelete={editedFood && (() => deleteFood(editedFood).then(onClose))} />
    </form.AppForm>
  );
  return (
    <FormSheet
      title={editedFood ? 'Edit food' : 'New food'}
      hasUnsavedChanges={() => form.state.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <form.AppField name="name" validators={{ onChange: savedFoodSchema.shape.name }}>
        {(field) => <field.TextField label="Name" />}
      </form.AppField>
      <form.AppField name="servingGrams" validators={{ onChange: validateOptionalWeight }}>
        {(field) => (
          <field.NumberField
            label="Serving weight"
            placeholder="Optional"
            hint="What the numbers below are for, such as 100 g. With it, you can log any weight."
            range={SERVING_QUANTITY_RANGE}
            unit={GRAM}
          />
        )}
      </form.AppField>
      <NutrientFields form={form} />
    </FormSheet>
  );
}
