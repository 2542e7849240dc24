import { ALLERGEN_LABELS, DIET_LABELS, DIETS } from '@fettle/domain/profile';
import { spacing } from '../../theme.ts';
import { withForm } from '../form/index.ts';
import { buildOptions, Chip, ChipGrid, Column, FieldFrame } from '../ui/index.ts';
import { DislikesField } from './DislikesField.tsx';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';

const ALLERGEN_OPTIONS = buildOptions(ALLERGEN_LABELS);

export const DietFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: ({ form }) => (
    <Column gap={spacing.gutter}>
      <form.AppField name="dietPref">
        {(field) => (
          <FieldFrame label="Diet">
            <ChipGrid role="radiogroup" label="Diet">
              {DIETS.map((diet) => (
                <Chip
                  key={diet}
                  role="radio"
                  label={DIET_LABELS[diet]}
                  isSelected={field.state.value === diet}
                  onPress={() => field.handleChange(diet)}
                />
              ))}
            </ChipGrid>
          </FieldFrame>
        )}
      </form.AppField>
      <form.AppField name="allergies">
        {(field) => (
          <field.ChecklistField
            label="Allergies"
            hint="Planned meals leave these out. Always check the label too."
            options={ALLERGEN_OPTIONS}
          />
        )}
      </form.AppField>
      <form.AppField name="dislikedFoods">{() => <DislikesField />}</form.AppField>
    </Column>
  ),
});
