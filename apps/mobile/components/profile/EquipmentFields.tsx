import { EQUIPMENT, EQUIPMENT_LABELS } from '@fettle/domain/profile';
import { spacing } from '../../theme.ts';
import { withForm } from '../form/index.ts';
import { FreeWeightQuestions } from '../inventory/FreeWeightQuestions.tsx';
import { buildOptions, Button, Column } from '../ui/index.ts';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';

// These labels fit half the width of a small phone.
const EQUIPMENT_OPTIONS = buildOptions({
  ...EQUIPMENT_LABELS,
  barbell: 'Barbell & rack',
  cable: 'Cables',
  bands: 'Bands',
  machines: 'Machines',
  cardioMachines: 'Bike & rower',
});

export const EquipmentFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: ({ form }) => (
    <Column gap={spacing.lg}>
      <Column gap={spacing.sm}>
        <form.AppField name="equipment">
          {(field) => (
            <field.ChecklistField label="Where you usually train" options={EQUIPMENT_OPTIONS} />
          )}
        </form.AppField>
        <Button
          label="I have a full gym"
          icon="checkmark-done"
          variant="outlined"
          size="small"
          onPress={() => form.setFieldValue('equipment', EQUIPMENT)}
        />
      </Column>
      <form.Subscribe selector={(state) => state.values}>
        {(answers) => (
          <FreeWeightQuestions
            answers={answers}
            onChange={(inventory) => form.setFieldValue('inventory', inventory)}
          />
        )}
      </form.Subscribe>
      <form.AppField name="homeEquipment">
        {(field) => (
          <field.ChecklistField
            label="At home"
            hint="Used on days when you tell the coach you’re at home."
            options={EQUIPMENT_OPTIONS}
          />
        )}
      </form.AppField>
    </Column>
  ),
});
