import { friendCodes, friendships, profiles } from '@fettle/db';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { FriendStore } from '../store.ts';
import { buildNameFilter, type Executor, NAME_ORDER, personColumns } from './fragments.ts';

/** Matches the profiles of the friends that `userId` added by code. */
function matchAddedFriends(userId: string): SQL<boolean> {
  return sql`${profiles.userId} in (select friend_id from friendships where user_id = ${userId})`;
}

/** Matches the profiles of added friends and of the other members of the groups of `userId`. */
function matchFriends(userId: string): SQL<boolean> {
  return sql`${profiles.userId} in (
    select friend_id from friendships where user_id = ${userId}
    union
    select other.user_id from group_members own join group_members other using (group_id)
    where own.user_id = ${userId} and other.user_id <> own.user_id)`;
}

export function createFriendStore(executor: Executor): FriendStore {
  return {
    async findFriendCode(userId) {
      const [row] = await executor.select().from(friendCodes).where(eq(friendCodes.userId, userId));
      return row?.code;
    },

    async findUserIdByFriendCode(code) {
      const [row] = await executor.select().from(friendCodes).where(eq(friendCodes.code, code));
      return row?.userId;
    },

    async saveFriendCode(userId, code) {
      await executor
        .insert(friendCodes)
        .values({ userId, code })
        .onConflictDoUpdate({ target: friendCodes.userId, set: { code } });
    },

    async isFriend(userId, friendId) {
      const condition = and(eq(profiles.userId, friendId), matchFriends(userId));
      return (await executor.$count(profiles, condition)) > 0;
    },

    listFriends: (userId, search, { offset, limit }) =>
      executor
        .select({ ...personColumns, isAddedByCode: matchAddedFriends(userId) })
        .from(profiles)
        .where(and(matchFriends(userId), buildNameFilter(search)))
        .orderBy(desc(matchAddedFriends(userId)), ...NAME_ORDER)
        .offset(offset)
        .limit(limit),

    listAddedFriends: (userId) =>
      executor.select(personColumns).from(profiles).where(matchAddedFriends(userId)),

    async insertFriendship(userId, friendId) {
      await executor.insert(friendships).values([
        { userId, friendId },
        { userId: friendId, friendId: userId },
      ]);
    },

    async deleteFriendship(userId, friendId) {
      const pairIds = [userId, friendId];
      await executor
        .delete(friendships)
        .where(and(inArray(friendships.userId, pairIds), inArray(friendships.friendId, pairIds)));
    },
  };
}
