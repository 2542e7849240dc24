import { friendCodes, friendships, groupMembers, profiles } from '@fettle/db';
import type { Person, RowRange } from '@fettle/domain/social';
import { and, eq, inArray, ne, not, type SQL, sql } from 'drizzle-orm';
import type { FriendStore } from '../operations/store.ts';
import { buildNameFilter, type Executor, NAME_ORDER, personColumns } from './fragments.ts';

/** Matches the profiles of the friends that `userId` added by code. */
function matchAddedFriends(userId: string): SQL {
  return sql`(${profiles.userId} in (select friend_id from friendships where user_id = ${userId}))`;
}

/** Matches the profiles of the people who have blocked `userId` or are blocked by them. */
function matchBlocks(userId: string): SQL {
  return sql`(${profiles.userId} in (
    select blocked_id from blocked_users where user_id = ${userId}
    union all
    select user_id from blocked_users where blocked_id = ${userId}))`;
}

function selectAddedFriends(executor: Executor, userId: string, search = ''): Promise<Person[]> {
  return executor
    .select(personColumns)
    .from(profiles)
    .where(and(matchAddedFriends(userId), buildNameFilter(search)))
    .orderBy(...NAME_ORDER);
}

/** Selects the people who are friends of `userId` only through a common group. */
async function selectGroupFriends(
  executor: Executor,
  userId: string,
  search: string,
  { offset, limit }: RowRange,
): Promise<Person[]> {
  // With the ids as parameters the planner knows the sizes of the groups. A join would hide them.
  const memberships = await executor
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId));
  const groupIds = memberships.map(({ groupId }) => groupId);
  const memberIds = executor
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .where(inArray(groupMembers.groupId, groupIds));
  return executor
    .select(personColumns)
    .from(profiles)
    .where(
      and(
        inArray(profiles.userId, memberIds),
        ne(profiles.userId, userId),
        not(matchAddedFriends(userId)),
        not(matchBlocks(userId)),
        buildNameFilter(search),
      ),
    )
    .orderBy(...NAME_ORDER)
    .offset(offset)
    .limit(limit);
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
      const { rowCount } = await executor.execute(sql`
        select from friendships where user_id = ${userId} and friend_id = ${friendId}
        union all
        select from group_members own join group_members other using (group_id)
        where own.user_id = ${userId} and other.user_id = ${friendId}`);
      return friendId !== userId && rowCount !== 0;
    },

    async listFriends(userId, search, { offset, limit }) {
      const addedFriends = await selectAddedFriends(executor, userId, search);
      const groupRange = { offset: Math.max(0, offset - addedFriends.length), limit };
      const groupFriends = await selectGroupFriends(executor, userId, search, groupRange);
      return [
        ...addedFriends.slice(offset).map((person) => ({ ...person, isAddedByCode: true })),
        ...groupFriends.map((person) => ({ ...person, isAddedByCode: false })),
      ].slice(0, limit);
    },

    listAddedFriends: (userId) => selectAddedFriends(executor, userId),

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
