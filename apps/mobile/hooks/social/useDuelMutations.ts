import type { DuelRequest, DuelView } from '@fettle/domain/social';
import type { SocialClient } from '../../api/social-client.ts';
import { useServices } from '../../providers/services-context.ts';
import { useProfile } from '../useProfile.ts';
import { useSocialMutations } from './useSocialMutations.ts';

interface DuelMutations {
  startDuel: (request: DuelRequest) => Promise<DuelView>;
  acceptDuel: (duelId: string) => Promise<DuelView>;
  declineDuel: (duelId: string) => Promise<DuelView>;
  cancelDuel: (duelId: string) => Promise<DuelView>;
}

export function useDuelMutations(): DuelMutations {
  const { notifications } = useServices();
  const { hasDuelReminders } = useProfile();
  const { runMutation } = useSocialMutations();

  /** Runs before the duel is cached, because the new data schedules the reminders. */
  async function requestReminderPermission(duel: DuelView): Promise<DuelView> {
    if (hasDuelReminders) await notifications.requestPermission();
    return duel;
  }

  function mutateDuel(sendRequest: (client: SocialClient) => Promise<DuelView>): Promise<DuelView> {
    return runMutation((client, cache) => sendRequest(client).then(cache.saveDuel));
  }

  return {
    startDuel: (request) =>
      mutateDuel((client) => client.startDuel(request).then(requestReminderPermission)),
    acceptDuel: (duelId) =>
      mutateDuel((client) =>
        client.respondToDuel(duelId, 'accept').then(requestReminderPermission),
      ),
    declineDuel: (duelId) => mutateDuel((client) => client.respondToDuel(duelId, 'decline')),
    cancelDuel: (duelId) => mutateDuel((client) => client.cancelDuel(duelId)),
  };
}
