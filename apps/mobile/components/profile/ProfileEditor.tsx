import { pickChangedFields, profileSchema } from '@fettle/domain/profile';
import { computeLimits, hasNewLimit, type MemberLimits } from '@fettle/domain/screening';
import { useStore } from '@tanstack/react-form';
import { Fragment, type ReactNode, useState } from 'react';
import { useInvalidFieldsToast } from '../../hooks/profile/useInvalidFieldsToast.ts';
import { useToday } from '../../hooks/useClock.ts';
import { useAge, useProfile } from '../../hooks/useProfile.ts';
import { saveBodyWeight } from '../../hooks/weight/weight-store.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { useAppForm, useUnsavedChangesGuard } from '../form/index.ts';
import { Button, DetailScreen, navigateBack, SectionHeader } from '../ui/index.ts';
import { AdviceSheet } from './AdviceSheet.tsx';
import type { ProfileFormValues } from './profile-form.ts';
import { PROFILE_SECTIONS, type ProfileSectionName } from './sections.ts';

interface ProfileEditorProps {
  title: string;
  sectionNames: readonly ProfileSectionName[];
  /** Content above the fields. */
  children?: ReactNode;
}

/** A screen that edits the given sections of the profile. */
export function ProfileEditor({ title, sectionNames, children }: ProfileEditorProps): ReactNode {
  const { store } = useUserSession();
  const today = useToday();
  const age = useAge();
  const { showToast } = useToasts();
  const [initialProfile] = useState(useProfile());
  const [advisedLimits, setAdvisedLimits] = useState<MemberLimits | null>(null);
  const showInvalidFields = useInvalidFieldsToast();
  const form = useAppForm({
    defaultValues: initialProfile as ProfileFormValues,
    canSubmitWhenInvalid: true,
    onSubmit: submitProfile,
    onSubmitInvalid: showInvalidFields,
  });
  const hasUnsavedChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(hasUnsavedChanges);

  async function submitProfile({ value }: { value: ProfileFormValues }): Promise<void> {
    const initialLimits = computeLimits({ ...initialProfile, age }, today);
    const limits = computeLimits({ ...profileSchema.parse(value), age }, today);
    if (hasNewLimit(initialLimits, limits)) setAdvisedLimits(limits);
    else await saveProfile();
  }

  async function saveProfile(): Promise<void> {
    const fields = pickChangedFields(initialProfile, profileSchema.parse(form.state.values));
    await store.updateProfile(fields, initialProfile);
    if (fields.weightKg !== undefined) await saveBodyWeight(store, today, fields.weightKg);
    setAdvisedLimits(null);
    showToast({ message: 'Saved.' });
    leaveScreen(navigateBack);
  }

  return (
    <DetailScreen
      title={title}
      footer={
        <Button label="Save" isDisabled={!hasUnsavedChanges} onPress={() => form.handleSubmit()} />
      }
    >
      {children}
      {sectionNames.map((sectionName) => {
        const { name, Fields } = PROFILE_SECTIONS[sectionName];
        return (
          <Fragment key={sectionName}>
            {sectionNames.length > 1 && <SectionHeader title={name} />}
            <Fields form={form} />
          </Fragment>
        );
      })}
      {advisedLimits && (
        <AdviceSheet
          limits={advisedLimits}
          footer={<Button label="I understand" onPress={saveProfile} />}
          onClose={() => setAdvisedLimits(null)}
        />
      )}
      {discardDialog}
    </DetailScreen>
  );
}
