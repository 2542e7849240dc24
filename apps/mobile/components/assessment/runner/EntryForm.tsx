import {
  buildTestEntry,
  evaluateTestEntry,
  formatTestValue,
  removeBlankInputs,
  type TestEntry,
  type TestEntryContext,
  type TestOutcome,
  type TimerPhase,
} from '@fettle/domain/assessment';
import { listKeys } from '@fettle/domain/common';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, domainStyles, spacing } from '../../../theme.ts';
import { useAppForm, useUnsavedChangesGuard } from '../../form/index.ts';
import { Row, Text } from '../../ui/index.ts';
import { EntryField } from './EntryField.tsx';
import { TimerButton } from './TimerButton.tsx';

interface EntryFormProps {
  context: TestEntryContext;
  knownValues: TestEntry;
  onSubmit: (outcome: TestOutcome) => unknown;
}

function DerivedValue({
  entry,
  context,
}: {
  entry: TestEntry;
  context: TestEntryContext;
}): ReactNode {
  // A count is its own result.
  if ('count' in entry) return null;
  const { test, unitSystem } = context;
  const { outcome } = evaluateTestEntry(entry, context);
  return (
    <Text color={colors.mutedText} aria-live="polite">
      Your result:{' '}
      <Text variant="label">
        {outcome ? formatTestValue(test.code, outcome.rawValue, unitSystem) : '–'}
      </Text>
    </Text>
  );
}

/** The timer and the inputs of a protocol, the value derived from them, and the save button. */
export function EntryForm({ context, knownValues, onSubmit }: EntryFormProps): ReactNode {
  const { test, protocol } = context;
  const { inputs, timerPhases } = protocol;
  const form = useAppForm({
    defaultValues: buildTestEntry(protocol, knownValues),
    canSubmitWhenInvalid: true,
    validators: {
      onChange({ value }) {
        const { outcome, errors } = evaluateTestEntry(value, context);
        return outcome ? undefined : { fields: errors };
      },
    },
    async onSubmit({ value }) {
      const { outcome } = evaluateTestEntry(value, context);
      if (outcome) await onSubmit(outcome);
    },
  });
  const { values, isDefaultValue, isSubmitting, isSubmitted } = useStore(
    form.store,
    (state) => state,
  );
  // `onSubmit` may navigate, so the guard is off from the start of a submission until it fails.
  const { discardDialog } = useUnsavedChangesGuard(
    !isDefaultValue && !isSubmitting && !isSubmitted,
  );

  function recordTime(phase: TimerPhase, elapsedSeconds: number): void {
    const timedValues = phase.recordTime?.(elapsedSeconds, removeBlankInputs(values)) ?? {};
    for (const key of listKeys(timedValues)) form.setFieldValue(key, timedValues[key]);
  }

  const hasTimer = timerPhases.length > 0;
  const isTimerNext = hasTimer && isDefaultValue;
  const timerButton = hasTimer && (
    <TimerButton
      title={test.name}
      phases={timerPhases}
      color={domainStyles[test.domain].color}
      isPrimary={isTimerNext}
      isIconOnly={test.camera !== null}
      onPhaseFinish={recordTime}
    />
  );
  const fields = inputs.map((input) => (
    <form.AppField key={input.key} name={input.key}>
      {() => <EntryField input={input} context={context} />}
    </form.AppField>
  ));
  const saveButton = (
    <form.SubmitButton
      label="Save"
      variant={test.camera || isTimerNext ? 'secondary' : 'primary'}
      flex={test.camera ? undefined : 1}
      style={styles.save}
    />
  );

  return (
    <form.AppForm>
      {test.camera ? (
        <Row align="flex-start">
          {timerButton}
          {fields}
          {saveButton}
        </Row>
      ) : (
        <>
          <Row align="flex-start" style={styles.grid}>
            {fields}
          </Row>
          <DerivedValue entry={values} context={context} />
          <Row align="stretch">
            {timerButton}
            {saveButton}
          </Row>
        </>
      )}
      {discardDialog}
    </form.AppForm>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', paddingTop: spacing.xs },
  save: { minWidth: 96 },
});
