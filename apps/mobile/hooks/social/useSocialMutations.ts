import type { SocialClient } from '../../api/social-client.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useSocialClient } from './useSocialClient.ts';
import { useSocialRefresh } from './useSocialQuery.ts';

type Mutation<Result> = (client: SocialClient) => Promise<Result>;

interface SocialMutations {
  /** Resolves after the displayed queries have been refetched. */
  runMutation: <Result>(mutation: Mutation<Result>) => Promise<Result>;
  /** Syncs first, for a request that depends on the profile or on a record. */
  runSyncedMutation: <Result>(mutation: Mutation<Result>) => Promise<Result>;
}

export function useSocialMutations(): SocialMutations {
  const { syncClient } = useUserSession();
  const client = useSocialClient();
  const refreshQueries = useSocialRefresh();

  async function runMutation<Result>(mutation: Mutation<Result>): Promise<Result> {
    try {
      const result = await mutation(client);
      await refreshQueries();
      return result;
    } catch (error) {
      // A rejection often means that the displayed data is outdated.
      void refreshQueries();
      throw error;
    }
  }

  async function runSyncedMutation<Result>(mutation: Mutation<Result>): Promise<Result> {
    await syncClient.runSync();
    return runMutation(mutation);
  }

  return { runMutation, runSyncedMutation };
}
