import { type Profile, profileSchema } from '@fettle/domain/profile';
import { computeLimits, type MemberLimits } from '@fettle/domain/screening';
import { type ReactNode, useState } from 'react';
import { useInvalidFieldsToast } from '../../hooks/profile/useInvalidFieldsToast.ts';
import { useAndroidBack } from '../../hooks/useAndroidBack.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useLocalValue } from '../../hooks/useLocalValue.ts';
import { useAge } from '../../hooks/useProfile.ts';
import { useAuthController } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { spacing } from '../../theme.ts';
import { useAppForm } from '../form/index.ts';
import { AdviceSheet } from '../profile/AdviceSheet.tsx';
import { EMPTY_PROFILE_FORM, type ProfileFormValues } from '../profile/profile-form.ts';
import { PROFILE_SECTIONS } from '../profile/sections.ts';
import { Button, Column, ConfirmDialog, PageTitle, Screen } from '../ui/index.ts';
import { StepHeader } from './StepHeader.tsx';

const STEPS = Object.values(PROFILE_SECTIONS);

const ONBOARDING_DRAFT: LocalValue<{ stepIndex: number; values: ProfileFormValues }> = {
  key: 'onboarding-draft',
  defaultValue: { stepIndex: 0, values: EMPTY_PROFILE_FORM },
};

export function OnboardingScreen({
  onComplete,
}: {
  onComplete: (profile: Profile) => Promise<void>;
}): ReactNode {
  const authController = useAuthController();
  const age = useAge();
  const today = useToday();
  const { hideToast, showError } = useToasts();
  const [draft, setDraft] = useLocalValue(ONBOARDING_DRAFT);
  const [openModal, setOpenModal] = useState<'advice' | 'signOut' | null>(null);
  const { stepIndex } = draft;
  const showInvalidFields = useInvalidFieldsToast();
  const form = useAppForm({
    defaultValues: draft.values,
    listeners: { onChange: () => saveDraft(stepIndex) },
    canSubmitWhenInvalid: true,
    onSubmit: submitStep,
    onSubmitInvalid: showInvalidFields,
  });

  function saveDraft(nextStepIndex: number): void {
    setDraft({ stepIndex: nextStepIndex, values: form.state.values }).catch(showError);
  }

  function openStep(nextStepIndex: number): void {
    // Clears the errors and the submission count of the current step.
    form.reset(form.state.values);
    hideToast();
    saveDraft(nextStepIndex);
  }

  /** Requires the answers of every step. */
  function computeAnsweredLimits(): MemberLimits {
    return computeLimits({ ...profileSchema.parse(form.state.values), age }, today);
  }

  async function submitStep(): Promise<void> {
    if (stepIndex < STEPS.length - 1) openStep(stepIndex + 1);
    else if (computeAnsweredLimits().flags.length > 0) setOpenModal('advice');
    else await completeOnboarding();
  }

  async function completeOnboarding(): Promise<void> {
    await onComplete(profileSchema.parse(form.state.values));
    await setDraft(ONBOARDING_DRAFT.defaultValue);
  }

  function openPreviousStep(): void {
    if (stepIndex > 0) openStep(stepIndex - 1);
    else setOpenModal('signOut');
  }
  useAndroidBack(stepIndex > 0 ? openPreviousStep : undefined);

  const { name, question, description, Fields } = STEPS[stepIndex] ?? PROFILE_SECTIONS.body;
  return (
    <Screen
      scrollKey={name}
      header={
        <StepHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={openPreviousStep} />
      }
      footer={
        <Button
          label={stepIndex < STEPS.length - 1 ? 'Continue' : 'Finish'}
          onPress={() => form.handleSubmit()}
        />
      }
    >
      <Column gap={spacing.xl}>
        <PageTitle overline={name} title={question} description={description} />
        <Fields form={form} />
      </Column>
      {openModal === 'advice' && (
        <AdviceSheet
          limits={computeAnsweredLimits()}
          footer={<Button label="I understand" onPress={completeOnboarding} />}
          onClose={() => setOpenModal(null)}
        />
      )}
      {openModal === 'signOut' && (
        <ConfirmDialog
          title="Sign out?"
          message="Your answers so far will be cleared from this phone."
          confirmLabel="Sign out"
          onConfirm={() => authController.signOut('requested')}
          onClose={() => setOpenModal(null)}
        />
      )}
    </Screen>
  );
}
