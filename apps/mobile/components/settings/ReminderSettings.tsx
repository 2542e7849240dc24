import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useExactAlarms } from '../../hooks/useExactAlarms.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { ListCard, ListRow, SectionHeader, SwitchRow } from '../ui/index.ts';

export function ReminderSettings(): ReactNode {
  const { store } = useUserSession();
  const { notifications } = useServices();
  const { showToast } = useToasts();
  const profile = useProfile();
  const exactAlarms = useExactAlarms();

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
        {exactAlarms.isDenied && profile.hasRestReminders && (
          <ListRow
            title="Get them on time"
            description="Allow “Alarms & reminders” for Fettle"
            onPress={exactAlarms.requestPermission}
          />
        )}
      </ListCard>
    </>
  );
}
