import { createUnit, type DisplayUnit, validateNumber } from '@fettle/domain/common';
import {
  FOOD_KCAL_RANGE,
  FOOD_MACRO_GRAMS_RANGE,
  validateFoodEnergy,
} from '@fettle/domain/nutrition';
import { useStore } from '@tanstack/react-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.ts';
import { withForm } from '../form/index.ts';
import { Column, FieldFrame, Row, SegmentedControl } from '../ui/index.ts';
import { MACRO_STYLES } from './display.ts';
import { EMPTY_FOOD_FORM, ENERGY_UNITS, readFormNutrients } from './food-form.ts';

const GRAM = createUnit('g', 1);
const UNIT_OPTIONS = ENERGY_UNITS.map((unit) => ({ value: unit, label: unit.symbol }));
/** A typed energy is rounded to whole kilocalories when it is saved. */
const ENERGY_RANGE = { ...FOOD_KCAL_RANGE, isInteger: false };

function validateOptionalGrams({ value }: { value: number | null }): string | undefined {
  return validateNumber(value ?? 0, FOOD_MACRO_GRAMS_RANGE, GRAM);
}

export const NutrientFields = withForm({
  defaultValues: EMPTY_FOOD_FORM,
  render: function Fields({ form }) {
    const energyUnit = useStore(form.store, (state) => state.values.energyUnit);

    function validateEnergy(): string | undefined {
      const { values } = form.state;
      const rangeError = validateNumber(values.kcal, ENERGY_RANGE, values.energyUnit);
      return rangeError ?? validateFoodEnergy(readFormNutrients(values));
    }

    /** Keeps a typed number, because many members enter it before they choose its unit. */
    function selectUnit(unit: DisplayUnit): void {
      const kcal = form.getFieldValue('kcal');
      form.setFieldValue('energyUnit', unit);
      if (kcal === null || !form.getFieldMeta('kcal')?.isDirty) return;
      form.setFieldValue('kcal', (kcal / energyUnit.metricFactor) * unit.metricFactor);
    }

    return (
      <Column gap={spacing.md}>
        <Row align="flex-start">
          <Column flex={1}>
            <form.AppField
              name="kcal"
              validators={{
                onChange: validateEnergy,
                onChangeListenTo: ['proteinG', 'carbsG', 'fatG'],
              }}
            >
              {(field) => (
                <field.NumberField
                  label={energyUnit.symbol === 'kJ' ? 'Energy' : 'Calories'}
                  range={ENERGY_RANGE}
                  unit={energyUnit}
                />
              )}
            </form.AppField>
          </Column>
          <Column style={styles.unit}>
            <FieldFrame label="Unit">
              <Column style={styles.unitControl}>
                <SegmentedControl
                  label="Unit"
                  options={UNIT_OPTIONS}
                  value={energyUnit}
                  onChange={selectUnit}
                />
              </Column>
            </FieldFrame>
          </Column>
        </Row>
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
    );
  },
});

const styles = StyleSheet.create({
  unit: { width: 132 },
  unitControl: { paddingTop: spacing.xs },
});
