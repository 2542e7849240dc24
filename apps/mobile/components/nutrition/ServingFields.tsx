import { createUnit, listKeys, validateNumber } from '@fettle/domain/common';
import {
  computeServingNutrients,
  formatServingSuffix,
  type Serving,
  SERVING_QUANTITY_RANGE,
} from '@fettle/domain/nutrition';
import { useStore } from '@tanstack/react-form';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme.ts';
import { buildNumberValidators, withForm } from '../form/index.ts';
import { Chip, Column } from '../ui/index.ts';
import { EMPTY_FOOD_FORM } from './food-form.ts';

const QUANTITY_UNIT = createUnit('', 2);

/** The amount of a known food. A change overwrites the nutrient fields. */
export const ServingFields = withForm({
  defaultValues: EMPTY_FOOD_FORM,
  render: function Fields({ form }) {
    const servings = useStore(form.store, (state) => state.values.servings);
    const selectedServing = useStore(form.store, (state) => state.values.serving);

    function fillNutrients(serving: Serving, quantity: number | null): void {
      if (quantity === null || validateNumber(quantity, SERVING_QUANTITY_RANGE, QUANTITY_UNIT))
        return;
      const nutrients = computeServingNutrients(serving, quantity);
      for (const name of listKeys(nutrients)) {
        form.setFieldValue(name, nutrients[name], { dontUpdateMeta: true });
      }
      void form.validateField('kcal', 'change');
    }

    /** Keeps a typed quantity, because many members enter the number before they choose its unit. */
    function selectServing(serving: Serving): void {
      if (serving.label === selectedServing?.label) return;
      form.setFieldValue('serving', serving);
      if (!form.getFieldMeta('quantity')?.isDirty) {
        form.setFieldValue('quantity', serving.defaultQuantity, { dontUpdateMeta: true });
      }
      fillNutrients(serving, form.getFieldValue('quantity'));
    }

    if (!selectedServing) return null;
    return (
      <Column gap={spacing.sm}>
        <form.AppField
          name="quantity"
          validators={buildNumberValidators(SERVING_QUANTITY_RANGE, QUANTITY_UNIT)}
          listeners={{ onChange: ({ value }) => fillNutrients(selectedServing, value) }}
        >
          {(field) => (
            <field.NumberField
              label="Amount"
              range={SERVING_QUANTITY_RANGE}
              unit={QUANTITY_UNIT}
              suffix={formatServingSuffix(selectedServing)}
            />
          )}
        </form.AppField>
        {servings.length > 1 && (
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Portion"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.servings}
          >
            {servings.map((serving) => (
              <Chip
                key={serving.label}
                role="radio"
                label={serving.label}
                isSelected={serving.label === selectedServing.label}
                onPress={() => selectServing(serving)}
              />
            ))}
          </ScrollView>
        )}
      </Column>
    );
  },
});

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  servings: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
