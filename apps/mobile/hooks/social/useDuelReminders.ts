import {
  type DuelReminder,
  findCompetitionExclusion,
  listDuelReminders,
} from '@fettle/domain/social';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useAssessedMember } from '../assessment/useAssessedMember.ts';
import { useProfile } from '../useProfile.ts';
import { useDuels } from './useDuels.ts';

const SCHEDULED_REMINDER_IDS: LocalValue<string[]> = { key: 'duel-reminder-ids', defaultValue: [] };

/** Keeps the scheduled notifications equal to the reminders of the user's duels. */
export function useDuelReminders(): void {
  const { clock, notifications } = useServices();
  const { localValues } = useUserSession();
  const { hasDuelReminders } = useProfile();
  const member = useAssessedMember();
  const availableDuels = useDuels().data?.items.filter(
    (duel) => findCompetitionExclusion(duel, member) === null,
  );
  const lastUpdateRef = useRef<Promise<unknown>>(Promise.resolve());

  const duels = hasDuelReminders ? availableDuels : [];
  const reminders = duels && listDuelReminders(duels, clock.getCurrentTime().toISOString());

  async function replaceReminders(nextReminders: DuelReminder[]): Promise<void> {
    const previousIds = localValues.getValue(SCHEDULED_REMINDER_IDS);
    if (previousIds.length === 0 && nextReminders.length === 0) return;
    for (const id of previousIds) await notifications.cancelNotification(id);
    await localValues.setValue(
      SCHEDULED_REMINDER_IDS,
      nextReminders.map(({ id }) => id),
    );
    for (const reminder of nextReminders) await notifications.scheduleNotification(reminder);
  }

  // Updates run in sequence. A failed one is repeated at the next change or launch.
  const enqueueUpdate = useEffectEvent(() => {
    if (!reminders) return;
    const update = lastUpdateRef.current.then(() => replaceReminders(reminders));
    lastUpdateRef.current = Promise.allSettled([update]);
  });
  const serializedReminders = JSON.stringify(reminders);
  useEffect(() => enqueueUpdate(), [serializedReminders]);
}
