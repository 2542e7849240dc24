import { blockedUsers, friendships } from '@fettle/db';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../../support/backends.ts';
import { insertMembers, insertUsers } from '../../support/bulk-users.ts';
import { addFriendship, createGym, createSocialUser } from '../../support/social.ts';

const backend = await setUpRealBackend();

test('rejects a valid invite code after 15 failed code lookups', async () => {
  const { group } = await createGym(backend);
  const user = await createSocialUser(backend, 'rower42');
  await Promise.allSettled([
    ...Array.from({ length: 8 }, () => user.social.joinGroup('AAAAAAAA')),
    ...Array.from({ length: 7 }, () => user.social.addFriend('AAAAAAAA')),
  ]);

  await expect(user.social.joinGroup(group.inviteCode)).rejects.toMatchObject({ status: 429 });
});

test('admits one of two concurrent joins to a group of 9,999 members', async () => {
  const { group } = await createGym(backend);
  await insertMembers(backend.database, group, 9997);
  const candidates = [
    await createSocialUser(backend, 'rower42'),
    await createSocialUser(backend, 'trailfox'),
  ];

  const outcomes = await Promise.allSettled(
    candidates.map(({ social }) => social.joinGroup(group.inviteCode)),
  );

  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'group_full' } },
  ]);
});

test('rejects the 201st friend of a user', async () => {
  const user = await createSocialUser(backend, 'rower42');
  const friendIds = await insertUsers(backend.database, user.id, 200);
  await backend.database
    .insert(friendships)
    .values(friendIds.map((friendId) => ({ userId: user.id, friendId })));
  const candidate = await createSocialUser(backend, 'trailfox');

  await expect(addFriendship(candidate, user)).rejects.toMatchObject({ code: 'friend_limit' });
});

test('returns each of 60 members once across two pages', async () => {
  const { owner, group } = await createGym(backend);
  await insertMembers(backend.database, group, 58);

  const firstPage = await owner.social.listMembers(group.id);
  const secondPage = await owner.social.listMembers(group.id, '', firstPage.nextOffset!);

  const userIds = [...firstPage.items, ...secondPage.items].map(({ userId }) => userId);
  expect(userIds).toHaveLength(60);
  expect(new Set(userIds).size).toBe(60);
  expect(secondPage.nextOffset).toBeNull();
});

test('rejects the 6th report of an hour', async () => {
  const { owner, member } = await createGym(backend);
  const report = {
    subjectType: 'person',
    subjectId: owner.id,
    reason: 'other',
    comment: '',
  } as const;
  for (let index = 0; index < 5; index++) await member.social.sendReport(report);

  await expect(member.social.sendReport(report)).rejects.toMatchObject({ status: 429 });
});

test('rejects the 501st block of a user', async () => {
  const { owner, member } = await createGym(backend);
  const blockedIds = await insertUsers(backend.database, member.id, 500);
  await backend.database
    .insert(blockedUsers)
    .values(blockedIds.map((blockedId) => ({ userId: member.id, blockedId })));

  await expect(member.social.setBlocking(owner.id, true)).rejects.toMatchObject({
    code: 'block_limit',
  });
});
