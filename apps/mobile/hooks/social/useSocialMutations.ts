import type { SocialCache } from '../../api/social-cache.ts';
import type { SocialClient } from '../../api/social-client.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useSocialCache } from './useSocialCache.ts';
import { useSocialClient } from './useSocialClient.ts';

type Mutation<Result> = (client: SocialClient, cache: SocialCache) => Promise<Result>;

interface SocialMutations {
  /** Runs `mutation`, then `refreshQueries`. */
  runMutation: <Result>(mutation: Mutation<Result>) => Promise<Result>;
  /** Syncs first, for a request that depends on the profile or on a record. */
  runSyncedMutation: <Result>(mutation: Mutation<Result>) => Promise<Result>;
}

export function useSocialMutations(): SocialMutations {
  const { syncClient } = useUserSession();
  const client = useSocialClient();
  const cache = useSocialCache();

  async function runMutation<Result>(mutation: Mutation<Result>): Promise<Result> {
    try {
      const result = await mutation(client, cache);
      await cache.refreshQueries();
      return result;
    } catch (error) {
      // A rejection often means that the displayed data is outdated.
      void cache.refreshQueries();
      throw error;
    }
  }

  async function runSyncedMutation<Result>(mutation: Mutation<Result>): Promise<Result> {
    await syncClient.runSync();
    return runMutation(mutation);
  }

  return { runMutation, runSyncedMutation };
}
