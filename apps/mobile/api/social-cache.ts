import type {
  ChallengeEntry,
  ChallengeView,
  DuelView,
  GroupView,
  ListPage,
} from '@fettle/domain/social';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export const SOCIAL_KEY_PREFIX = 'social';

/** A refetch that loses the connection is paused, and would not settle until it returns. */
const REFRESH_TIMEOUT_MS = 1000;

/** A `save` function stores and returns a mutation's response, for display before any refetch. */
export interface SocialCache {
  saveGroup: (group: GroupView) => GroupView;
  saveChallenge: (challenge: ChallengeView) => ChallengeView;
  saveEntry: (entry: ChallengeEntry) => ChallengeEntry;
  saveDuel: (duel: DuelView) => DuelView;
  /** Marks every query as stale. Resolves when the displayed ones are refetched, or on timeout. */
  refreshQueries: () => Promise<void>;
}

/** Replaces the item that has the id of `savedItem`, or else prepends `savedItem`. */
function upsertItem<Item extends { id: string }>(items: Item[], savedItem: Item): Item[] {
  if (!items.some(({ id }) => id === savedItem.id)) return [savedItem, ...items];
  return items.map((item) => (item.id === savedItem.id ? savedItem : item));
}

export function createSocialCache(queryClient: QueryClient): SocialCache {
  function saveInList<Item extends { id: string }>(key: string[], item: Item): Item {
    queryClient.setQueryData<Item[]>(
      [SOCIAL_KEY_PREFIX, ...key],
      (items) => items && upsertItem(items, item),
    );
    return item;
  }

  return {
    saveGroup(group) {
      queryClient.setQueryData([SOCIAL_KEY_PREFIX, 'group', group.id], group);
      return saveInList(['groups'], group);
    },

    saveChallenge(challenge) {
      queryClient.setQueryData([SOCIAL_KEY_PREFIX, 'challenge', challenge.id], challenge);
      return saveInList(['open-challenges'], challenge);
    },

    saveEntry: (entry) => saveInList(['entries', entry.challengeId], entry),

    saveDuel(duel) {
      queryClient.setQueryData([SOCIAL_KEY_PREFIX, 'duel', duel.id], duel);
      queryClient.setQueryData<InfiniteData<ListPage<DuelView>>>(
        [SOCIAL_KEY_PREFIX, 'duels'],
        (data) => {
          const [firstPage, ...otherPages] = data?.pages ?? [];
          if (!data || !firstPage) return undefined;
          const items = upsertItem(firstPage.items, duel);
          return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
        },
      );
      return duel;
    },

    async refreshQueries() {
      const filters = { queryKey: [SOCIAL_KEY_PREFIX] };
      // Invalidation alone reuses a first request in flight, whose response can predate a change.
      await queryClient.cancelQueries(filters);
      await Promise.race([
        queryClient.invalidateQueries(filters),
        new Promise((resolve) => setTimeout(resolve, REFRESH_TIMEOUT_MS)),
      ]);
    },
  };
}
