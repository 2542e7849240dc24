import { MAX_FRIEND_COUNT, type Person } from '@fettle/domain/social';
import { requireProfile } from './access.ts';
import { generateUnusedCode } from './codes.ts';
import { createSocialError } from './errors.ts';
import { type RequestScope, runWithLocks } from './scope.ts';

async function assignFriendCode(scope: RequestScope): Promise<string> {
  await requireProfile(scope);
  const code = await generateUnusedCode(scope.store.findUserIdByFriendCode);
  await scope.store.saveFriendCode(scope.userId, code);
  return code;
}

/** Creates the caller's code on first use. */
export function getFriendCode(request: RequestScope): Promise<string> {
  return runWithLocks(
    request,
    [request.userId],
    async (scope) => (await scope.store.findFriendCode(scope.userId)) ?? assignFriendCode(scope),
  );
}

export function renewFriendCode(request: RequestScope): Promise<string> {
  return runWithLocks(request, [request.userId], assignFriendCode);
}

export async function addFriend(request: RequestScope, code: string): Promise<Person> {
  const friendId = await request.store.findUserIdByFriendCode(code);
  if (friendId === undefined) throw createSocialError('friend_code_not_found');
  if (friendId === request.userId) throw createSocialError('own_friend_code');

  return runWithLocks(request, [request.userId, friendId], async (scope) => {
    const { store, userId } = scope;
    await requireProfile(scope);
    const friendProfile = await store.findProfile(friendId);
    if (await store.hasBlock(userId, friendId)) throw createSocialError('friend_blocked');
    if (!friendProfile || (await store.hasBlock(friendId, userId))) {
      throw createSocialError('friend_code_not_found');
    }
    const friend = { userId: friendId, displayName: friendProfile.displayName };

    const ownFriends = await store.listAddedFriends(userId);
    if (ownFriends.some((person) => person.userId === friendId)) return friend;
    const theirFriends = await store.listAddedFriends(friendId);
    if (Math.max(ownFriends.length, theirFriends.length) >= MAX_FRIEND_COUNT) {
      throw createSocialError('friend_limit');
    }
    await store.insertFriendship(userId, friendId);
    return friend;
  });
}
