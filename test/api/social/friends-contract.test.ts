import { beforeEach, describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../../support/backends.ts';
import {
  addFriendship,
  createGym,
  createSocialUser,
  type SocialUser,
} from '../../support/social.ts';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  let user: SocialUser;
  let friend: SocialUser;
  beforeEach(async () => {
    user = await createSocialUser(backend, 'rower42');
    friend = await createSocialUser(backend, 'trailfox');
  });

  async function listFriendNames(viewer: SocialUser) {
    return (await viewer.social.listFriends()).items.map((person) => person.displayName);
  }

  test('returns the same friend code on each request', async () => {
    const { code } = await user.social.getFriendCode();

    expect(await user.social.getFriendCode()).toEqual({ code });
  });

  test('adds a friendship in both directions', async () => {
    await addFriendship(user, friend);

    expect(await listFriendNames(user)).toEqual(['trailfox']);
    expect(await listFriendNames(friend)).toEqual(['rower42']);
  });

  test('stores one friendship when both users enter a code', async () => {
    await addFriendship(user, friend);
    await addFriendship(friend, user);

    expect(await listFriendNames(user)).toEqual(['trailfox']);
  });

  test('rejects the own friend code', async () => {
    await expect(addFriendship(user, user)).rejects.toMatchObject({ code: 'own_friend_code' });
  });

  test('invalidates the previous friend code on renewal', async () => {
    const { code } = await friend.social.getFriendCode();

    await friend.social.renewFriendCode();

    await expect(user.social.addFriend(code)).rejects.toMatchObject({
      code: 'friend_code_not_found',
    });
  });

  test('removes a friendship in both directions', async () => {
    await addFriendship(user, friend);

    await user.social.removeFriend(friend.id);

    expect(await listFriendNames(user)).toEqual([]);
    expect(await listFriendNames(friend)).toEqual([]);
  });

  test('lists added friends before fellow group members', async () => {
    await createGym(backend, user);
    await addFriendship(user, friend);

    expect((await user.social.listFriends()).items).toMatchObject([
      { displayName: 'trailfox', isAddedByCode: true },
      { displayName: 'coach7', isAddedByCode: false },
      { displayName: 'kettle88', isAddedByCode: false },
    ]);
  });

  test('continues from added friends to group members across offsets', async () => {
    await createGym(backend, user, friend);
    await addFriendship(user, friend);

    expect((await user.social.listFriends('', 2)).items).toMatchObject([
      { displayName: 'kettle88' },
    ]);
  });
});
