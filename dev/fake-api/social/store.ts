import type { SocialStore } from '@fettle/api/social/operations/store';
import { sortByKey } from '@fettle/domain/common';
import { groupResultsByTest, isDuelOpen } from '@fettle/domain/social';
import {
  searchPeople,
  selectChallenges,
  selectDuels,
  selectFriends,
  selectGroups,
  selectRanking,
  selectSharedResults,
  sliceRange,
} from './queries.ts';
import type { FakeSocialTables } from './tables.ts';

export function createFakeSocialStore(tables: FakeSocialTables): SocialStore {
  const { groups, memberships, challenges, entries, shares, friendCodes, friendships } = tables;
  const { removals, notices, blocks } = tables;
  let lastTransaction: Promise<unknown> = Promise.resolve();

  const store: SocialStore = {
    runTransaction(_lockIds, operation) {
      const result = lastTransaction.then(() => operation(store));
      lastTransaction = Promise.allSettled([result]);
      return result;
    },
    async findProfile(userId) {
      const profile = tables.findProfile(userId);
      return profile && { userId, displayName: profile.displayName, role: profile.role };
    },
    listActiveUserIds: async (userIds) => userIds.filter((id) => tables.findProfile(id)),

    findGroup: async (id) => groups.findRow({ id }),
    findGroupByInviteCode: async (inviteCode) => groups.findRow({ inviteCode }),
    listGroups: async (userId) => selectGroups(tables, userId),
    saveGroup: async (group) => groups.saveRow(group),
    deleteGroup: async (id) => groups.deleteRows({ id }),
    isMember: async (groupId, userId) => memberships.hasRow({ groupId, userId }),
    countMembers: async (groupId) => memberships.listRows({ groupId }).length,
    async listMembers(groupId, search, range) {
      const members = memberships
        .listRows({ groupId })
        .map(({ userId, joinedAt }) => ({ ...tables.getPerson(userId), joinedAt }));
      return sliceRange(searchPeople(members, search), range);
    },
    insertMembership: async (membership) => memberships.saveRow(membership),
    deleteMembership: async (groupId, userId) => memberships.deleteRows({ groupId, userId }),
    listRemovals: async (userId) => removals.listRows({ userId }),
    insertRemoval: async (removal) => removals.saveRow(removal),
    deleteRemovals: async (groupId) => removals.deleteRows({ groupId }),

    listNotices: async (userId) => notices.listRows({ userId }).reverse(),
    insertNotice: async (notice) => notices.saveRow(notice),
    async broadcastNotice(groupId, notice) {
      for (const { userId } of memberships.listRows({ groupId })) {
        if (userId !== notice.trainerId) notices.saveRow({ ...notice, userId });
      }
    },
    deleteNotice: async (userId, id) => notices.deleteRows({ userId, id }),

    findChallenge: async (id) => selectChallenges(tables, { id })[0],
    listGroupChallenges: async (groupId, range) =>
      sliceRange(selectChallenges(tables, { groupId }).reverse(), range),
    listChallengesEndingAfter: async (userId, time) =>
      selectChallenges(tables).filter(
        ({ groupId, endAt }) => endAt > time && memberships.hasRow({ groupId, userId }),
      ),
    insertChallenge: async (challenge) => challenges.saveRow(challenge),
    deleteChallenge: async (id) => challenges.deleteRows({ id }),
    listEntries: async (userId, challengeId) =>
      sortByKey(entries.listRows({ userId, challengeId }), (entry) => entry.submittedAt).reverse(),
    saveEntry: async (entry) => entries.saveRow(entry),
    deleteEntry: async (key) => entries.deleteRows(key),
    getRanking: async (query) => selectRanking(tables, query),

    hasResult: async (userId, resultId) => tables.findResult(userId, resultId) !== undefined,
    listShares: async (userId, resultId) => shares.listRows({ userId, resultId }),
    listSharedResults: async (filter, range) =>
      sliceRange(selectSharedResults(tables, filter), range),
    async listSharingMembers(groupId, search, range) {
      const userIds = new Set(shares.listRows({ groupId }).map(({ userId }) => userId));
      const members = [...userIds].map((userId) => tables.getPerson(userId));
      return sliceRange(searchPeople(members, search), range);
    },
    async listLatestResults(groupId, userIds) {
      const results = userIds
        .flatMap((userId) => groupResultsByTest(selectSharedResults(tables, { groupId, userId })))
        .flatMap((history) => history.slice(0, 1));
      return sortByKey(results, ({ takenAt }) => takenAt).reverse();
    },
    saveShare: async (share) => shares.saveRow(share),
    deleteShare: async (share) => shares.deleteRows(share),

    findFriendCode: async (userId) => friendCodes.findRow({ userId })?.code,
    findUserIdByFriendCode: async (code) => friendCodes.findRow({ code })?.userId,
    saveFriendCode: async (userId, code) => friendCodes.saveRow({ userId, code }),
    isFriend: async (userId, friendId) =>
      selectFriends(tables, userId).some((friend) => friend.userId === friendId),
    async listFriends(userId, search, range) {
      const matches = searchPeople(selectFriends(tables, userId), search)
        .filter((friend) => !blocks.hasRow({ userId, blockedId: friend.userId }))
        .filter((friend) => !blocks.hasRow({ userId: friend.userId, blockedId: userId }));
      const friends = sortByKey(matches, (friend) => (friend.isAddedByCode ? 0 : 1));
      return sliceRange(friends, range);
    },
    listAddedFriends: async (userId) =>
      friendships.listRows({ userId }).map(({ friendId }) => tables.getPerson(friendId)),
    async insertFriendship(userId, friendId) {
      friendships.saveRow({ userId, friendId });
      friendships.saveRow({ userId: friendId, friendId: userId });
    },
    async deleteFriendship(userId, friendId) {
      friendships.deleteRows({ userId, friendId });
      friendships.deleteRows({ userId: friendId, friendId: userId });
    },

    async listBlockedPeople(userId) {
      const people = blocks.listRows({ userId }).map((row) => tables.getPerson(row.blockedId));
      return searchPeople(people, '');
    },
    hasBlock: async (userId, blockedId) => blocks.hasRow({ userId, blockedId }),
    insertBlock: async (userId, blockedId) => blocks.saveRow({ userId, blockedId }),
    deleteBlock: async (userId, blockedId) => blocks.deleteRows({ userId, blockedId }),

    findDuel: async (id) => selectDuels(tables, { id })[0],
    async listDuels(userId, currentTime, range) {
      const duels = [
        ...selectDuels(tables, { challengerId: userId }),
        ...selectDuels(tables, { opponentId: userId }),
      ];
      const newestFirst = sortByKey(duels, (duel) => duel.createdAt).reverse();
      const openFirst = sortByKey(newestFirst, (duel) => (isDuelOpen(duel, currentTime) ? 0 : 1));
      return sliceRange(openFirst, range);
    },
    saveDuel: async (duel) => tables.duels.saveRow(duel),
  };
  return store;
}
