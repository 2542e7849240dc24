import {
  buildTestEntry,
  evaluateTestEntry,
  listRemainingPhases,
  removeBlankInputs,
  type TestEntry,
  type TestEntryContext,
  type TestOutcome,
} from '@fettle/domain/assessment';
import { listKeys } from '@fettle/domain/common';
import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTimedEntry } from '../../../hooks/assessment/useTimedEntry.ts';
import { domainStyles, spacing } from '../../../theme.ts';
import { DiscardDialog, useAppForm, useUnsavedChangesGuard } from '../../form/index.ts';
import { Notice, Row } from '../../ui/index.ts';
import { DerivedValue } from './DerivedValue.tsx';
import { EntryField } from './EntryField.tsx';
import { TestPage } from './TestPage.tsx';
import { TimerButton } from './TimerButton.tsx';
import { UnrecordedTimeNotice } from './UnrecordedTimeNotice.tsx';

/** A footer with more inputs does not fit above the keyboard of a small phone. */
const MAX_FOOTER_INPUT_COUNT = 3;

interface EntryPageProps {
  context: TestEntryContext;
  description: string;
  /** Rendered only if the camera can count the test. */
  cameraOption: ReactNode;
  /** Replaces the page while the camera is open. The form keeps its values. */
  cameraScreen: ReactNode;
  knownValues: TestEntry;
  onSubmit: (outcome: TestOutcome) => unknown;
  /** Replaces leaving the screen. */
  onBack: (() => void) | undefined;
  /** The instructions. */
  children: ReactNode;
}

/** A test page with the timer, the inputs and the save button of a protocol. */
export function EntryPage({
  context,
  description,
  cameraOption,
  cameraScreen,
  knownValues,
  onSubmit,
  onBack,
  children,
}: EntryPageProps): ReactNode {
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
  const { values, isDefaultValue, isValid, isSubmitting, isSubmitted, submissionAttempts } =
    useStore(form.store, (state) => state);
  // `onSubmit` may navigate, so the guard is off from the start of a submission until it fails.
  // The camera has its own guard.
  const { discardDialog } = useUnsavedChangesGuard(
    !isDefaultValue && !isSubmitting && !isSubmitted && !cameraScreen,
  );

  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const measurements = removeBlankInputs(values);
  const timedEntry = useTimedEntry(measurements, (timedValues) => {
    for (const key of listKeys(timedValues)) form.setFieldValue(key, timedValues[key]);
  });
  if (cameraScreen) return cameraScreen;

  const phases = listRemainingPhases(timerPhases, measurements);
  const hasTimer = timerPhases.length > 0;
  const isTimerNext = hasTimer && isDefaultValue;
  const timerButton = hasTimer && (
    <TimerButton
      title={test.name}
      label={phases.length < timerPhases.length ? 'Count pulse' : 'Start timer'}
      phases={phases}
      color={domainStyles[test.domain].color}
      isPrimary={isTimerNext}
      isIconOnly={test.camera !== null}
      onPhaseFinish={timedEntry.recordTime}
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

  const fieldGrid = (
    <>
      <Row align="flex-start" style={styles.grid}>
        {fields}
      </Row>
      <DerivedValue entry={values} context={context} />
    </>
  );
  const fitsInFooter = inputs.length <= MAX_FOOTER_INPUT_COUNT;
  // After the timer the fields are what the member needs, so they move above the instructions.
  const areFieldsFirst = !fitsInFooter && timedEntry.hasTimerFinished;
  const areFieldsLast = !fitsInFooter && !areFieldsFirst;
  const footer = test.camera ? (
    <>
      {cameraOption}
      <Row align="flex-start">
        {timerButton}
        {fields}
        {saveButton}
      </Row>
    </>
  ) : (
    <>
      {fitsInFooter && fieldGrid}
      {areFieldsLast && submissionAttempts > 0 && !isValid && (
        <Notice tone="error" message="Check your figures below the steps." />
      )}
      <Row align="stretch">
        {timerButton}
        {saveButton}
      </Row>
    </>
  );

  return (
    <form.AppForm>
      <TestPage
        test={test}
        description={description}
        footer={footer}
        scrollKey={String(timedEntry.hasTimerFinished)}
        onBack={onBack && !isDefaultValue ? () => setIsConfirmingBack(true) : onBack}
      >
        <UnrecordedTimeNotice timedEntry={timedEntry} />
        {areFieldsFirst && fieldGrid}
        {children}
        {areFieldsLast && fieldGrid}
        {isConfirmingBack && onBack && (
          <DiscardDialog onDiscard={onBack} onClose={() => setIsConfirmingBack(false)} />
        )}
        {discardDialog}
      </TestPage>
    </form.AppForm>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', paddingTop: spacing.xs },
  save: { minWidth: 96 },
});
