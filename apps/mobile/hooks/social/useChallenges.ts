import {
  type ChallengeView,
  getDefaultBoard,
  type ListPage,
  type RankingBoard,
  type RankingsPage,
  sortChallengesByPhase,
} from '@fettle/domain/social';
import { useProfile } from '../useProfile.ts';
import { useCurrentInstant } from './useCurrentInstant.ts';
import { useOwnEntries } from './useOwnEntries.ts';
import {
  type PagedQuery,
  type SocialQuery,
  usePagedQuery,
  useSocialQuery,
} from './useSocialQuery.ts';

/** The live and upcoming challenges of all the user's groups. */
export function useOpenChallenges(): SocialQuery<ChallengeView[]> {
  return useSocialQuery(['open-challenges'], (client) => client.listOpenChallenges());
}

export function useGroupChallenges(groupId: string): PagedQuery<ListPage<ChallengeView>> {
  const currentTime = useCurrentInstant();
  return usePagedQuery({
    key: ['group-challenges', groupId],
    fetchPage: (client, offset) => client.listGroupChallenges(groupId, offset),
    getItemId: (challenge) => challenge.id,
    transformItems: (challenges) => sortChallengesByPhase(challenges, currentTime),
  });
}

export function useChallenge(challengeId: string): SocialQuery<ChallengeView> {
  const { data, dataUpdatedAt } = useOpenChallenges();
  const seed = { data: data?.find(({ id }) => id === challengeId), dataUpdatedAt };
  return useSocialQuery(['challenge', challengeId], (client) => client.getChallenge(challengeId), {
    seed,
  });
}

export function useRankings(challengeId: string, board: RankingBoard): PagedQuery<RankingsPage> {
  const { units } = useProfile();
  return usePagedQuery({
    key: ['rankings', challengeId, board, units],
    fetchPage: (client, offset) => client.getRankings(challengeId, board, offset, units),
    getItemId: (row) => row.userId,
  });
}

/** The board of the member's newest shared entry. An empty verified board is skipped. */
export function useDefaultBoard({ id, testCode }: ChallengeView): RankingBoard {
  const { entries } = useOwnEntries(id);
  const board = getDefaultBoard(testCode, entries);
  const isEmpty = useRankings(id, board).data?.rowCount === 0;
  return isEmpty && !entries.some(({ shared }) => shared) ? 'all' : board;
}
