import type { ReactNode } from 'react';
import { AiHelpSettings } from '../../../components/ai/AiHelpSettings.tsx';
import { VoiceSettings } from '../../../components/coach/VoiceSettings.tsx';
import { HealthSettings } from '../../../components/recovery/HealthSettings.tsx';
import { AccountSettings } from '../../../components/settings/AccountSettings.tsx';
import { GroupSettings } from '../../../components/settings/GroupSettings.tsx';
import { ProfileSettings } from '../../../components/settings/ProfileSettings.tsx';
import { ReminderSettings } from '../../../components/settings/ReminderSettings.tsx';
import { SignOutButton } from '../../../components/settings/SignOutButton.tsx';
import { DetailScreen, ListCard, SectionHeader } from '../../../components/ui/index.ts';

export default function SettingsRoute(): ReactNode {
  return (
    <DetailScreen title="Settings">
      <ProfileSettings />
      <SectionHeader title="Recovery and coach" />
      <ListCard>
        <HealthSettings />
        <VoiceSettings />
        <AiHelpSettings />
      </ListCard>
      <ReminderSettings />
      <GroupSettings />
      <AccountSettings />
      <SignOutButton />
    </DetailScreen>
  );
}
