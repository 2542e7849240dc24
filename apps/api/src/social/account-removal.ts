import {
  duels,
  friendCodes,
  friendships,
  groupMembers,
  groups,
  type Transaction,
} from '@fettle/db';
import { eq, or } from 'drizzle-orm';
import { acquireLocks } from './postgres/locks.ts';

/**
 * Closes the groups that `userId` owns, deletes their memberships (and so their entries and
 * shares) and friendships, and expires and anonymises their duels.
 */
export async function removeUserFromSocial(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const memberships = await transaction
    .select()
    .from(groupMembers)
    .where(eq(groupMembers.userId, userId));
  await acquireLocks(transaction, [userId, ...memberships.map(({ groupId }) => groupId)]);

  await transaction.delete(groups).where(eq(groups.ownerId, userId));
  await transaction.delete(groupMembers).where(eq(groupMembers.userId, userId));
  await transaction.delete(friendCodes).where(eq(friendCodes.userId, userId));
  await transaction
    .delete(friendships)
    .where(or(eq(friendships.userId, userId), eq(friendships.friendId, userId)));
  await transaction
    .update(duels)
    .set({ status: 'expired', challengerId: null, challengerResult: null })
    .where(eq(duels.challengerId, userId));
  await transaction
    .update(duels)
    .set({ status: 'expired', opponentId: null, opponentResult: null })
    .where(eq(duels.opponentId, userId));
}
