import { createUnit, validateNumber } from '@fettle/domain/common';
import { FOOD_KCAL_RANGE, FOOD_MACRO_GRAMS_RANGE } from '@fettle/domain/nutrition';
import { spacing } from '../../theme.ts';
import { buildNumberValidators, withForm } from '../form/index.ts';
import { Column, Row } from '../ui/index.ts';
import { MACRO_STYLES } from './display.ts';
import { EMPTY_FOOD_FORM } from './food-form.ts';

const KILOCALORIE = createUnit('kcal');
const GRAM = createUnit('g', 1);

function validateOptionalGrams({ value }: { value: number | null }): string | undefined {
  return validateNumber(value ?? 0, FOOD_MACRO_GRAMS_RANGE, GRAM);
}

export const NutrientFields = withForm({
  defaultValues: EMPTY_FOOD_FORM,
  render: ({ form }) => (
    <Column gap={spacing.md}>
      <form.AppField name="kcal" validators={buildNumberValidators(FOOD_KCAL_RANGE, KILOCALORIE)}>
        {(field) => (
          <field.NumberField label="Calories" range={FOOD_KCAL_RANGE} unit={KILOCALORIE} />
        )}
      </form.AppField>
      <Row align="flex-start">
        {MACRO_STYLES.map(({ field: name, label }) => (
          <Column key={name} flex={1}>
            <form.AppField name={name} validators={{ onChange: validateOptionalGrams }}>
              {(field) => (
                <field.NumberField
                  label={label}
                  placeholder="0"
                  range={FOOD_MACRO_GRAMS_RANGE}
                  unit={GRAM}
                />
              )}
            </form.AppField>
          </Column>
        ))}
      </Row>
    </Column>
  ),
});
