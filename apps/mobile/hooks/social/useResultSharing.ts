import type { ResultShare } from '@fettle/domain/social';
import { useSocialMutations } from './useSocialMutations.ts';
import { type SocialQuery, useSocialQuery } from './useSocialQuery.ts';

interface ResultSharing {
  shares: SocialQuery<ResultShare[]>;
  shareResult: (groupIds: string[]) => Promise<unknown>;
  unshareResult: (groupId: string) => Promise<unknown>;
}

export function useResultSharing(resultId: string): ResultSharing {
  const { runMutation, runSyncedMutation } = useSocialMutations();
  const shares = useSocialQuery(['result-shares', resultId], (client) =>
    client.listResultShares(resultId),
  );
  return {
    shares,
    shareResult: (groupIds) =>
      runSyncedMutation((client) =>
        Promise.all(groupIds.map((groupId) => client.setResultSharing(resultId, groupId, true))),
      ),
    unshareResult: (groupId) =>
      runMutation((client) => client.setResultSharing(resultId, groupId, false)),
  };
}
