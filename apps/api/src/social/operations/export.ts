import { ALL_ROWS, type SocialExport } from '@fettle/domain/social';
import { listDuelViews } from './duels.ts';
import { listGroupViews } from './groups.ts';
import type { RequestScope } from './scope.ts';

const UNIX_EPOCH = new Date(0).toISOString();

export async function exportSocialData(scope: RequestScope): Promise<SocialExport> {
  const { store, userId } = scope;
  return {
    groups: await listGroupViews(scope),
    groupRemovals: await store.listRemovals(userId),
    notices: await store.listNotices(userId),
    challenges: await store.listChallengesEndingAfter(userId, UNIX_EPOCH),
    challengeEntries: await store.listEntries(userId),
    resultShares: await store.listShares(userId),
    friendCode: (await store.findFriendCode(userId)) ?? null,
    friends: await store.listAddedFriends(userId),
    blockedPeople: await store.listBlockedPeople(userId),
    duels: await listDuelViews(scope, ALL_ROWS),
  };
}
