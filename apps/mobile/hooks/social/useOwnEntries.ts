import type { Instant } from '@fettle/domain/common';
import type { ChallengeEntry, ChallengeEntryRequest } from '@fettle/domain/social';
import { listPendingEntries } from '../../api/result-queue.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useResultQueue } from './useResultQueue.ts';
import { useSocialMutations } from './useSocialMutations.ts';
import { type SocialQuery, useSocialQuery } from './useSocialQuery.ts';

export interface OwnEntry extends ChallengeEntryRequest {
  /** `undefined` while the entry is queued. */
  submittedAt?: Instant;
}

interface OwnEntries {
  query: SocialQuery<ChallengeEntry[]>;
  /** The queued entries and the sent ones, newest first. */
  entries: OwnEntry[];
  setEntrySharing: (entryId: string, shared: boolean) => Promise<unknown>;
  deleteEntry: (entryId: string) => Promise<unknown>;
}

export function useOwnEntries(challengeId: string): OwnEntries {
  const userId = useUserSession().account.id;
  const { queuedResults, enqueueResult } = useResultQueue();
  const { runMutation } = useSocialMutations();
  const query = useSocialQuery(['entries', challengeId], (client) =>
    client.listEntries(challengeId),
  );
  const queuedIds = queuedResults.map(({ id }) => id);
  const sentEntries = query.data?.filter(({ id }) => !queuedIds.includes(id)) ?? [];

  function setEntrySharing(id: string, shared: boolean): Promise<unknown> {
    return runMutation((client, cache) =>
      client.setEntrySharing({ challengeId, userId, id }, shared).then(cache.saveEntry),
    );
  }

  function deleteEntry(id: string): Promise<unknown> {
    const queuedResult = queuedResults.find((result) => result.id === id);
    if (queuedResult) return enqueueResult({ ...queuedResult, isDeleted: true });
    return runMutation((client) => client.deleteEntry({ challengeId, userId, id }));
  }

  const entries = [...listPendingEntries(queuedResults, challengeId), ...sentEntries];
  return { query, entries, setEntrySharing, deleteEntry };
}
