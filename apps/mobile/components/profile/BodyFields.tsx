import { validateBodyWeight } from '@fettle/domain/body-weight';
import { CENTIMETER } from '@fettle/domain/common';
import { HEIGHT_CM_RANGE, profileSchema, SEX_LABELS } from '@fettle/domain/profile';
import { useStore } from '@tanstack/react-form';
import { spacing } from '../../theme.ts';
import { buildNumberValidators, withForm } from '../form/index.ts';
import { buildOptions, Column } from '../ui/index.ts';
import { BodyWeightField } from '../weight/BodyWeightField.tsx';
import { ImperialHeightField } from './ImperialHeightField.tsx';
import { EMPTY_PROFILE_FORM } from './profile-form.ts';

const SEX_OPTIONS = buildOptions(SEX_LABELS);
const UNIT_OPTIONS = buildOptions({ metric: 'Metric (kg)', imperial: 'Imperial (lb)' });

export const BodyFields = withForm({
  defaultValues: EMPTY_PROFILE_FORM,
  render: function Fields({ form }) {
    const unitSystem = useStore(form.store, (state) => state.values.units);
    const weighsInStones = useStore(form.store, (state) => state.values.weighsInStones);
    return (
      <Column gap={spacing.lg}>
        <form.AppField
          name="displayName"
          validators={{ onChange: profileSchema.shape.displayName }}
        >
          {(field) => (
            <field.TextField
              label="Display name"
              hint="What friends and groups see."
              autoComplete="nickname"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="sex" validators={{ onChange: profileSchema.shape.sex }}>
          {(field) => <field.SegmentedField label="Sex" options={SEX_OPTIONS} />}
        </form.AppField>
        <form.AppField name="units">
          {(field) => <field.SegmentedField label="Units" options={UNIT_OPTIONS} />}
        </form.AppField>
        <form.AppField
          name="heightCm"
          validators={buildNumberValidators(HEIGHT_CM_RANGE, CENTIMETER)}
        >
          {(field) =>
            unitSystem === 'metric' ? (
              <field.NumberField label="Height" range={HEIGHT_CM_RANGE} unit={CENTIMETER} />
            ) : (
              <ImperialHeightField />
            )
          }
        </form.AppField>
        <form.AppField
          name="weightKg"
          validators={{
            onChange: ({ value }) => validateBodyWeight(value, form.state.values),
            onChangeListenTo: ['units'],
          }}
        >
          {(field) => (
            <BodyWeightField
              units={unitSystem}
              weighsInStones={weighsInStones}
              onChangeWeighsInStones={(value) => {
                form.setFieldValue('weighsInStones', value);
                return field.validate('change');
              }}
            />
          )}
        </form.AppField>
      </Column>
    );
  },
});
