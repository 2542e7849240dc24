import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { ListCard, SectionHeader, SwitchRow } from '../ui/index.ts';

export function ReminderSettings(): ReactNode {
  const { store } = useUserSession();
  const { notifications } = useServices();
  const { showToast } = useToasts();
  const profile = useProfile();

  async function setReminders(
    fieldName: 'hasRestReminders' | 'hasDuelReminders',
    isEnabled: boolean,
  ): Promise<void> {
    await store.updateProfile({ [fieldName]: isEnabled });
    if (!isEnabled || (await notifications.requestPermission())) return;
    showToast({
      message: 'Notifications are off for Fettle.',
      isError: true,
      action: { label: 'Open settings', onPress: () => Linking.openSettings() },
    });
  }

  return (
    <>
      <SectionHeader title="Reminders" />
      <ListCard>
        <SwitchRow
          title="End of rest"
          description="When your phone is locked between sets"
          value={profile.hasRestReminders}
          onChange={(isEnabled) => setReminders('hasRestReminders', isEnabled)}
        />
        <SwitchRow
          title="Duel deadlines"
          description="Before a duel runs out"
          value={profile.hasDuelReminders}
          onChange={(isEnabled) => setReminders('hasDuelReminders', isEnabled)}
        />
      </ListCard>
    </>
  );
}

export function GroupSettings(): ReactNode {
  const { store } = useUserSession();
  const profile = useProfile();
  return (
    <>
      <SectionHeader title="Groups" />
      <ListCard>
        <SwitchRow
          title="Share challenge entries"
          description="Preselected. You confirm each entry."
          value={profile.sharesEntriesByDefault}
          onChange={(sharesEntriesByDefault) => store.updateProfile({ sharesEntriesByDefault })}
        />
        <SwitchRow
          title="Share test results"
          description="Preselected. You confirm each result."
          value={profile.sharesResultsByDefault}
          onChange={(sharesResultsByDefault) => store.updateProfile({ sharesResultsByDefault })}
        />
        <SwitchRow
          title="Trainer mode"
          description="Create groups and run challenges"
          value={profile.role === 'trainer'}
          onChange={(isTrainer) => store.updateProfile({ role: isTrainer ? 'trainer' : 'member' })}
        />
      </ListCard>
    </>
  );
}
