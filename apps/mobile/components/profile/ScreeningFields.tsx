import { spacing } from '../../theme.ts';
import { withForm } from '../form/index.ts';
import { Column } from '../ui/index.ts';
import { HealthFields } from './HealthFields.tsx';
import { MedicationsField } from './MedicationsField.tsx';
import { ChildbirthFields, PregnancyFields } from './PregnancyFields.tsx';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';

export const ScreeningFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: ({ form }) => (
    <Column gap={spacing.md}>
      <HealthFields form={form} />
      <PregnancyFields form={form} />
      <ChildbirthFields form={form} />
      <form.AppField name="medications">{() => <MedicationsField />}</form.AppField>
    </Column>
  ),
});
