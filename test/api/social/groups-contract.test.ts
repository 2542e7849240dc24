import { describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../../support/backends.ts';
import {
  buildEntryRequest,
  createGym,
  createSocialUser,
  createTrainer,
  toSocialUser,
} from '../../support/social.ts';
import { createUser } from '../../support/users.ts';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  test('makes the creator of a group its owner and first member', async () => {
    const trainer = await createTrainer(backend);

    const group = await trainer.social.createGroup('  Sunday   Runners ');

    expect(group).toMatchObject({ name: 'Sunday Runners', isOwner: true, memberCount: 1 });
  });

  test('creates one group for a repeated request', async () => {
    const trainer = await createTrainer(backend);
    const group = await trainer.social.createGroup('Sunday Runners');

    expect(await trainer.social.createGroup('Sunday Runners')).toEqual(group);
  });

  test('creates a group with the name of one that the trainer has only joined', async () => {
    const trainer = await createTrainer(backend);
    const { group } = await createGym(backend, trainer);

    expect(await trainer.social.createGroup(group.name)).toMatchObject({ isOwner: true });
  });

  test('requires trainer mode to create a group', async () => {
    const user = await createSocialUser(backend, 'rower42');

    await expect(user.social.createGroup('Gym')).rejects.toMatchObject({
      code: 'trainer_required',
    });
  });

  test('rejects the 21st group of a user and stores nothing of it', async () => {
    const trainer = await createTrainer(backend);
    for (let index = 0; index < 20; index++) await trainer.social.createGroup(`Group ${index}`);

    await expect(trainer.social.createGroup('Gym')).rejects.toMatchObject({ code: 'group_limit' });
    expect(await trainer.social.listGroups()).toHaveLength(20);
  });

  test('joins with a code in lowercase and with spaces', async () => {
    const { group } = await createGym(backend);
    const user = await createSocialUser(backend, 'rower42');

    const joinedGroup = await user.social.joinGroup(
      group.inviteCode.toLowerCase().split('').join(' '),
    );

    expect(joinedGroup).toMatchObject({ id: group.id, ownerName: 'coach7', memberCount: 3 });
  });

  test('stores one membership when a join is repeated', async () => {
    const { group, member } = await createGym(backend);

    expect(await member.social.joinGroup(group.inviteCode)).toMatchObject({ memberCount: 2 });
  });

  test('rejects a join before the profile has synced', async () => {
    const { group } = await createGym(backend);
    const user = toSocialUser(await createUser(backend, { profile: null }));

    await expect(user.social.joinGroup(group.inviteCode)).rejects.toMatchObject({
      code: 'profile_required',
    });
  });

  test('invalidates the previous invite code on renewal', async () => {
    const { group, owner } = await createGym(backend);
    const user = await createSocialUser(backend, 'rower42');

    await owner.social.renewInviteCode(group.id);

    await expect(user.social.joinGroup(group.inviteCode)).rejects.toMatchObject({
      code: 'invite_code_not_found',
    });
  });

  test('removes the group from the list of a member who leaves', async () => {
    const { group, member } = await createGym(backend);

    await member.social.removeMember(group.id, member.id);

    expect(await member.social.listGroups()).toEqual([]);
  });

  test('deletes the entries of a removed member', async () => {
    const { group, owner, member, challenge } = await createGym(backend);
    await member.social.submitEntry(challenge.id, buildEntryRequest());

    await owner.social.removeMember(group.id, member.id);

    expect(await owner.social.getRankings(challenge.id, 'all')).toMatchObject({ rowCount: 0 });
  });

  test('deletes the challenges of a closed group', async () => {
    const { group, owner, member } = await createGym(backend);

    await owner.social.closeGroup(group.id);

    expect(await member.social.listOpenChallenges()).toEqual([]);
  });

  test.each([
    { search: '', expectedNames: ['coach7', 'Élan5', 'kettle88'] },
    { search: ' KETT ', expectedNames: ['kettle88'] },
    { search: 'elan', expectedNames: ['Élan5'] },
    { search: '%', expectedNames: [] },
    { search: '_', expectedNames: [] },
    { search: '\\', expectedNames: [] },
  ])('lists $expectedNames for the member search "$search"', async ({ search, expectedNames }) => {
    const { group, owner } = await createGym(backend, await createSocialUser(backend, 'Élan5'));

    const { items } = await owner.social.listMembers(group.id, search);

    expect(items.map((member) => member.displayName)).toEqual(expectedNames);
  });

  test('creates one group for a repeated id', async () => {
    const trainer = await createTrainer(backend);
    const group = await trainer.social.createGroup('Sunday Runners', crypto.randomUUID());

    expect(await trainer.social.createGroup('Sunday Runners', group.id)).toEqual(group);
  });

  test('rejects a new id with the name of an own group', async () => {
    const { owner } = await createGym(backend);

    await expect(
      owner.social.createGroup('northside gym', crypto.randomUUID()),
    ).rejects.toMatchObject({ code: 'group_name_taken' });
  });

  test('rejects the id of another trainer’s group', async () => {
    const trainer = await createTrainer(backend);
    const { group } = await createGym(backend, trainer);

    await expect(trainer.social.createGroup('Gym', group.id)).rejects.toMatchObject({
      code: 'group_id_taken',
    });
  });

  describe('a removed member', () => {
    async function removeMember() {
      const gym = await createGym(backend);
      await gym.owner.social.removeMember(gym.group.id, gym.member.id);
      return gym;
    }

    test('cannot rejoin with the same code', async () => {
      const { member, group } = await removeMember();

      await expect(member.social.joinGroup(group.inviteCode)).rejects.toMatchObject({
        code: 'removed_from_group',
      });
    });

    test('can rejoin with a renewed code', async () => {
      const { owner, member, group } = await removeMember();

      const { inviteCode } = await owner.social.renewInviteCode(group.id);

      expect(await member.social.joinGroup(inviteCode!)).toMatchObject({ id: group.id });
    });

    test('gets one notice when the removal is repeated', async () => {
      const { owner, member, group } = await removeMember();

      await owner.social.removeMember(group.id, member.id);

      expect(await member.social.listNotices()).toMatchObject([
        { type: 'memberRemoved', subjectName: 'Northside Gym' },
      ]);
    });
  });

  test('notifies every member of a closed group except its owner', async () => {
    const { owner, member, group } = await createGym(backend);

    await owner.social.closeGroup(group.id);

    expect(await member.social.listNotices()).toMatchObject([{ type: 'groupClosed' }]);
    expect(await owner.social.listNotices()).toEqual([]);
  });

  test('notifies the members of a group whose owner deletes their account', async () => {
    const { owner, member } = await createGym(backend);

    await owner.api.sendRequest('DELETE', '/account');

    expect(await member.social.listNotices()).toMatchObject([{ type: 'groupClosed' }]);
  });
});
