import { listCalibratableLifts, listKeyLifts } from '@fettle/domain/loads';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import { useMember } from '../../hooks/workout/useMember.ts';
import { useSaveCalibrations } from '../../hooks/workout/useSaveCalibrations.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { colors } from '../../theme.ts';
import { useAppForm, useUnsavedChangesGuard } from '../form/index.ts';
import { AdviceBanner } from '../profile/AdviceNotice.tsx';
import { Button, DetailScreen, EmptyState, navigateBack, Text } from '../ui/index.ts';
import { ExercisePickerButton } from '../workout/ExercisePickerButton.tsx';
import { listLiftValues } from './calibration-form.ts';
import { LiftFields } from './LiftFields.tsx';

const TITLE = 'Strength calibration';

function PausedScreen(): ReactNode {
  return (
    <DetailScreen title={TITLE}>
      <EmptyState
        icon="medkit"
        title="See a doctor first"
        message="You told us about symptoms that need checking, so lifting and calibration can wait until then."
        action={{
          label: 'Review my answers',
          onPress: () => router.replace('/settings/screening'),
        }}
      />
    </DetailScreen>
  );
}

function NoLiftsScreen(): ReactNode {
  return (
    <DetailScreen title={TITLE}>
      <EmptyState
        icon="barbell"
        title="Nothing to calibrate"
        message="Calibration sets starting loads for weights. Bodyweight and band exercises adapt to the reps you log."
        action={{ label: 'Change my equipment', onPress: () => router.replace('/plan-settings') }}
      />
    </DetailScreen>
  );
}

export function CalibrationScreen(): ReactNode {
  const member = useMember();
  const calibrations = useRecords('calibrations');
  const saveCalibrations = useSaveCalibrations();
  const { showToast } = useToasts();
  const [defaultValues] = useState(() => ({
    lifts: listLiftValues(listKeyLifts(member), calibrations),
  }));
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    onSubmit: submitLifts,
    onSubmitInvalid: () => showToast({ message: 'Check the fields marked in red.', isError: true }),
  });
  const lifts = useStore(form.store, (state) => state.values.lifts);
  const hasChanges = JSON.stringify(lifts) !== JSON.stringify(defaultValues.lifts);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(hasChanges);
  const otherLifts = listCalibratableLifts(member).filter(
    ({ code }) => !lifts.some((lift) => lift.exerciseCode === code),
  );

  async function submitLifts({ value }: { value: typeof defaultValues }): Promise<void> {
    await saveCalibrations(value.lifts);
    showToast({ message: 'Starting loads saved.' });
    leaveScreen(navigateBack);
  }

  if (member.limits.isGentleOnly) return <PausedScreen />;
  if (lifts.length + otherLifts.length === 0) return <NoLiftsScreen />;
  return (
    <DetailScreen
      title={TITLE}
      footer={<Button label="Save" isDisabled={!hasChanges} onPress={() => form.handleSubmit()} />}
    >
      <AdviceBanner effect="Use a set you’ve already done, and don’t test your limit." />
      <Text color={colors.mutedText}>
        Enter a recent {member.limits.flags.length > 0 ? 'set' : 'hard set'} of up to 10 reps, and
        skip any lift you don’t know. Each lift you change starts again from 60% of your estimated
        one-rep max (1RM).
      </Text>
      {lifts.map((lift, index) => (
        <LiftFields key={lift.exerciseCode} form={form} lift={lift} index={index} />
      ))}
      {otherLifts.length > 0 && (
        <ExercisePickerButton
          label="Add another lift"
          exercises={otherLifts}
          onSelect={({ code }) =>
            form.pushFieldValue('lifts', { exerciseCode: code, weightKg: null, reps: null })
          }
        />
      )}
      {discardDialog}
    </DetailScreen>
  );
}
