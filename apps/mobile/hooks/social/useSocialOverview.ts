import type { ChallengeView, DuelView, GroupView } from '@fettle/domain/social';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useOpenChallenges } from './useChallenges.ts';
import { useDuels } from './useDuels.ts';
import { useGroups } from './useGroups.ts';
import { useSocialCache } from './useSocialCache.ts';
import type { SocialQuery } from './useSocialQuery.ts';

export interface SocialOverview {
  groups: GroupView[];
  challenges: ChallengeView[];
  duels: DuelView[];
}

/** The data of the Social tab. The tab stays mounted, so it is refetched on each focus. */
export function useSocialOverview(): SocialQuery<SocialOverview> {
  const groups = useGroups();
  const challenges = useOpenChallenges();
  const duels = useDuels();
  const { refreshQueries } = useSocialCache();
  useFocusEffect(useCallback(() => void refreshQueries(), [refreshQueries]));

  return {
    data: groups.data &&
      challenges.data &&
      duels.data && {
        groups: groups.data,
        challenges: challenges.data,
        duels: duels.data.items,
      },
    dataUpdatedAt: Math.min(groups.dataUpdatedAt, challenges.dataUpdatedAt, duels.dataUpdatedAt),
    error: groups.error ?? challenges.error ?? duels.error,
    refetch: refreshQueries,
  };
}
