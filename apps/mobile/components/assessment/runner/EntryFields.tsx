import {
  evaluateTestEntry,
  formatTestValue,
  type TestEntry,
  type TestEntryContext,
  type TestInput,
} from '@fettle/domain/assessment';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme.ts';
import { withForm } from '../../form/index.ts';
import { Column, FieldFrame, Row, Text } from '../../ui/index.ts';

interface EntryFieldsProps {
  context: TestEntryContext;
  /** Whether saving is the screen's main action. */
  isPrimary: boolean;
}

/** The inputs of a protocol, the value derived from them, and the save button. */
export const EntryFields = withForm({
  // `withForm` uses these two values only for their types.
  defaultValues: {} as TestEntry,
  props: {} as EntryFieldsProps,
  render: function Fields({ form, context, isPrimary }) {
    const { test, protocol, unitSystem } = context;
    const { inputs } = protocol;
    const [firstInput] = inputs;
    const entry = useStore(form.store, (state) => state.values);
    const { outcome } = evaluateTestEntry(entry, context);

    function renderField(input: TestInput): ReactNode {
      return (
        <View key={input.key} style={{ flexGrow: 1, flexBasis: getFieldBasis(input, inputs) }}>
          <form.AppField name={input.key}>
            {(field) =>
              input.type === 'sign' ? (
                <field.SegmentedField label={input.label} options={input.options} isLabelHidden />
              ) : (
                <field.NumberField
                  label={input.label}
                  isLabelHidden={inputs.length === 1}
                  range={input.range}
                  unit={input.displayUnits[unitSystem]}
                />
              )
            }
          </form.AppField>
        </View>
      );
    }

    const saveButton = (
      <form.AppForm>
        <form.SubmitButton
          label="Save"
          variant={isPrimary ? 'primary' : 'secondary'}
          style={styles.save}
        />
      </form.AppForm>
    );
    const derivedValue = outcome && firstInput.key !== 'count' && (
      <Text color={colors.mutedText} aria-live="polite">
        Your result:{' '}
        <Text variant="label">{formatTestValue(test.code, outcome.rawValue, unitSystem)}</Text>
      </Text>
    );

    if (inputs.length === 1) {
      return (
        <FieldFrame label={firstInput.label} isLabelHidden={test.camera !== null}>
          <Row align="flex-start">
            {renderField(firstInput)}
            {saveButton}
          </Row>
          {derivedValue}
        </FieldFrame>
      );
    }
    return (
      <Column gap={spacing.md}>
        <Row align="flex-start" style={styles.grid}>
          {inputs.map(renderField)}
        </Row>
        {derivedValue}
        {saveButton}
      </Column>
    );
  },
});

/** A sign takes a whole row. Three numbers share one row, and other numbers go in pairs. */
function getFieldBasis(input: TestInput, inputs: readonly TestInput[]): `${number}%` {
  if (input.type === 'sign') return '100%';
  return inputs.length === 3 ? '30%' : '45%';
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', rowGap: spacing.md },
  save: { minWidth: 104 },
});
