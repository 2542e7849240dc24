import {
  buildTestEntry,
  describeTestAttempt,
  evaluateTestEntry,
  removeBlankInputs,
  type TestEntry,
  type TestOffer,
  type TestOutcome,
  type TestProtocol,
  type TimerPhase,
} from '@fettle/domain/assessment';
import { listKeys } from '@fettle/domain/common';
import { useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTestParticipant } from '../../../hooks/assessment/useTestParticipant.ts';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useRecords } from '../../../hooks/useRecords.ts';
import { useToasts } from '../../../providers/toast-context.ts';
import { domainStyles, spacing } from '../../../theme.ts';
import { CameraTestScreen } from '../../camera/CameraTestScreen.tsx';
import { useAppForm, useUnsavedChangesGuard } from '../../form/index.ts';
import { Button, Column } from '../../ui/index.ts';
import { CameraOption } from './CameraOption.tsx';
import { EntryFields } from './EntryFields.tsx';
import { TestInstructions } from './TestInstructions.tsx';
import { TestPage } from './TestPage.tsx';
import { TimerButton } from './TimerButton.tsx';

export interface RunnerOptions {
  isCameraOnly?: boolean;
  prefilledEntry?: TestEntry;
  /** A rejection is shown to the user, and the entered values are kept. */
  onComplete: (outcome: TestOutcome) => unknown;
}

interface ProtocolRunnerProps extends RunnerOptions {
  offer: TestOffer;
  protocol: TestProtocol;
  onChangeVariant?: () => void;
}

export function ProtocolRunner({
  offer,
  protocol,
  isCameraOnly = false,
  prefilledEntry,
  onComplete,
  onChangeVariant,
}: ProtocolRunnerProps): ReactNode {
  const { test } = offer;
  const { units, weightKg } = useProfile();
  const { showToast } = useToasts();
  const results = useRecords('assessmentResults');
  const context = { test, protocol, subject: useTestParticipant(), unitSystem: units };
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isCompleting, setIsCompleting] = useState(false);

  const form = useAppForm({
    defaultValues: buildTestEntry(protocol, { weightKg, ...prefilledEntry }),
    canSubmitWhenInvalid: true,
    validators: {
      onChange({ value }) {
        const { outcome, errors } = evaluateTestEntry(value, context);
        return outcome ? undefined : { fields: errors };
      },
    },
    onSubmit: ({ value }) => completeTest(value, false),
  });
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  // `onComplete` navigates away, so the guard is off from the moment that it is called.
  const { discardDialog } = useUnsavedChangesGuard(isEdited && !isCompleting);

  async function completeTest(entry: TestEntry, cameraVerified: boolean): Promise<void> {
    const { outcome, errors } = evaluateTestEntry(entry, context);
    if (!outcome) {
      showToast({ message: Object.values(errors).join(' '), isError: true });
      return;
    }
    setIsCompleting(true);
    try {
      await onComplete({ ...outcome, cameraVerified });
    } catch (error) {
      setIsCompleting(false);
      throw error;
    }
  }

  function recordTime(phase: TimerPhase, elapsedSeconds: number): void {
    const values = phase.recordTime?.(elapsedSeconds, removeBlankInputs(form.state.values)) ?? {};
    for (const key of listKeys(values)) form.setFieldValue(key, values[key]);
  }

  if (isCameraOpen && test.camera) {
    return (
      <>
        <CameraTestScreen
          {...test.camera}
          title={test.name}
          isCameraOnly={isCameraOnly}
          onComplete={({ count, cameraVerified }) => completeTest({ count }, cameraVerified)}
          onCancel={() => setIsCameraOpen(false)}
        />
        {discardDialog}
      </>
    );
  }

  return (
    <TestPage
      test={test}
      description={describeTestAttempt(context, results)}
      headerAction={
        onChangeVariant &&
        !isEdited && (
          <Button
            label="Change"
            aria-label="Change version"
            variant="text"
            size="small"
            onPress={onChangeVariant}
          />
        )
      }
    >
      <TestInstructions offer={offer} protocol={protocol} />
      <Column gap={spacing.md} justify="flex-end" style={styles.actions}>
        {test.camera && (
          <CameraOption hasAlternative={!isCameraOnly} onOpen={() => setIsCameraOpen(true)} />
        )}
        {!isCameraOnly && protocol.timerPhases.length > 0 && (
          <TimerButton
            title={test.name}
            phases={protocol.timerPhases}
            color={domainStyles[test.domain].color}
            isPrimary={!test.camera && !isEdited}
            onPhaseFinish={recordTime}
          />
        )}
        {!isCameraOnly && (
          <EntryFields
            form={form}
            context={context}
            isPrimary={!test.camera && (isEdited || protocol.timerPhases.length === 0)}
          />
        )}
      </Column>
      {discardDialog}
    </TestPage>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, marginTop: spacing.xs },
});
