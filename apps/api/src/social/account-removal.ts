import {
  blockedUsers,
  duels,
  friendCodes,
  friendships,
  groupMembers,
  type Transaction,
} from '@fettle/db';
import type { Instant } from '@fettle/domain/common';
import { eq, or } from 'drizzle-orm';
import { deleteGroupWithNotice } from './operations/groups.ts';
import { createPostgresSocialStore } from './postgres/index.ts';
import { acquireLocks } from './postgres/locks.ts';

/**
 * Closes the groups that `userId` owns, deletes their memberships (and so their entries and
 * shares), friendships and blocks, and expires and anonymises their duels.
 */
export async function removeUserFromSocial(
  transaction: Transaction,
  userId: string,
  currentTime: Instant,
): Promise<void> {
  const store = createPostgresSocialStore(transaction);
  const groups = await store.listGroups(userId);
  await acquireLocks(transaction, [userId, ...groups.map(({ id }) => id)]);

  // The user can create or close a group before the locks are acquired.
  for (const group of await store.listGroups(userId)) {
    if (group.ownerId === userId)
      await deleteGroupWithNotice({ store, userId, currentTime }, group);
  }
  await transaction.delete(groupMembers).where(eq(groupMembers.userId, userId));
  await transaction.delete(friendCodes).where(eq(friendCodes.userId, userId));
  await transaction
    .delete(friendships)
    .where(or(eq(friendships.userId, userId), eq(friendships.friendId, userId)));
  await transaction
    .delete(blockedUsers)
    .where(or(eq(blockedUsers.userId, userId), eq(blockedUsers.blockedId, userId)));
  await transaction
    .update(duels)
    .set({ status: 'expired', challengerId: null, challengerResult: null })
    .where(eq(duels.challengerId, userId));
  await transaction
    .update(duels)
    .set({ status: 'expired', opponentId: null, opponentResult: null })
    .where(eq(duels.opponentId, userId));
}
