import type { Exercise } from '@fettle/domain/exercises';
import {
  findUsedField,
  getOptionalFieldRules,
  type InputPurpose,
  listOptionalFields,
  type OptionalField,
  stepValue,
} from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { colors, radii, spacing } from '../../../theme.ts';
import { buildNumberValidators, withForm } from '../../form/index.ts';
import { Column, Icon, type IconName, Text, Touchable } from '../../ui/index.ts';
import { EMPTY_SET_FORM } from './set-form.ts';
import { StepperField } from './StepperField.tsx';

const FIELD_BUTTONS: Record<OptionalField, { text: string; label: string; icon: IconName }> = {
  kg: { text: 'Weight', label: 'Add weight', icon: 'barbell-outline' },
  assistanceKg: { text: 'Assist', label: 'Add assistance', icon: 'arrow-up-circle-outline' },
  distanceM: { text: 'Distance', label: 'Add distance', icon: 'map-outline' },
};

function FieldButton({ field, onPress }: { field: OptionalField; onPress: () => void }): ReactNode {
  const { text, label, icon } = FIELD_BUTTONS[field];
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={colors.mutedText} />
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Touchable>
  );
}

/** The added weight, assistance or distance in use, or else a button for each that applies. */
export const OptionalFields = withForm({
  defaultValues: EMPTY_SET_FORM,
  props: {} as { exercise: Exercise; purpose: InputPurpose },
  render: function Fields({ form, exercise, purpose }) {
    const { units } = useProfile();
    const { limits } = useExerciseSetting(exercise);
    const [visibleField, setVisibleField] = useState(() =>
      findUsedField(exercise, form.state.values),
    );

    function showField(field: OptionalField): void {
      form.setFieldValue(field, stepValue(0, 1, getOptionalFieldRules(field, limits, units)));
      setVisibleField(field);
    }

    if (!visibleField) {
      return (
        <>
          {listOptionalFields(exercise, purpose).map((field) => (
            <FieldButton key={field} field={field} onPress={() => showField(field)} />
          ))}
        </>
      );
    }
    const rules = getOptionalFieldRules(visibleField, limits, units);
    return (
      <Column flex={7}>
        <form.AppField
          name={visibleField}
          validators={buildNumberValidators(rules.range, rules.unit)}
        >
          {() => <StepperField rules={rules} onRemove={() => setVisibleField(undefined)} />}
        </form.AppField>
      </Column>
    );
  },
});

const styles = StyleSheet.create({
  button: {
    minWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
