import type { DuelRequest, DuelView } from '@fettle/domain/social';
import { useServices } from '../../providers/services-context.ts';
import { useProfile } from '../useProfile.ts';
import { useSocialMutations } from './useSocialMutations.ts';

interface DuelMutations {
  startDuel: (request: DuelRequest) => Promise<DuelView>;
  acceptDuel: (duelId: string) => Promise<DuelView>;
  declineDuel: (duelId: string) => Promise<DuelView>;
}

export function useDuelMutations(): DuelMutations {
  const { notifications } = useServices();
  const { hasDuelReminders } = useProfile();
  const { runMutation } = useSocialMutations();

  /** Runs before the queries are refetched, because the new data schedules the reminders. */
  async function requestReminderPermission(duel: DuelView): Promise<DuelView> {
    if (hasDuelReminders) await notifications.requestPermission();
    return duel;
  }

  return {
    startDuel: (request) =>
      runMutation((client) => client.startDuel(request).then(requestReminderPermission)),
    acceptDuel: (duelId) =>
      runMutation((client) =>
        client.respondToDuel(duelId, 'accept').then(requestReminderPermission),
      ),
    declineDuel: (duelId) => runMutation((client) => client.respondToDuel(duelId, 'decline')),
  };
}
