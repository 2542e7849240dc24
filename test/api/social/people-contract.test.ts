import { describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../../support/backends.ts';
import {
  addFriendship,
  buildDuelRequest,
  buildEntryRequest,
  createGym,
  createPendingDuel,
} from '../../support/social.ts';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  describe('a block', () => {
    /** `owner` blocks `member`, who is also their friend by code. */
    async function createBlock() {
      const gym = await createGym(backend);
      await addFriendship(gym.owner, gym.member);
      await gym.owner.social.setBlocking(gym.member.id, true);
      return gym;
    }

    test('removes each person from the other’s friends', async () => {
      const { owner, member } = await createBlock();

      expect((await owner.social.listFriends()).items).toEqual([]);
      expect((await member.social.listFriends()).items).toEqual([]);
    });

    test('rejects a duel from the blocked person like one from a non-friend', async () => {
      const { owner, member } = await createBlock();

      await expect(member.social.startDuel(buildDuelRequest(owner))).rejects.toMatchObject({
        code: 'friend_not_found',
      });
    });

    test('rejects the friend code for the blocked person like an unknown one', async () => {
      const { owner, member } = await createBlock();

      await expect(addFriendship(member, owner)).rejects.toMatchObject({
        code: 'friend_code_not_found',
      });
    });

    test('hides the name in rankings and member lists', async () => {
      const { owner, member, group, challenge } = await createBlock();
      await member.social.submitEntry(challenge.id, buildEntryRequest());

      const rankings = await owner.social.getRankings(challenge.id, 'all');
      const members = await owner.social.listMembers(group.id);

      expect(rankings.items).toMatchObject([{ displayName: 'Blocked member' }]);
      expect(members.items).toMatchObject([
        { displayName: 'coach7' },
        { displayName: 'Blocked member' },
      ]);
    });

    test('cancels an open duel and hides its rival’s name', async () => {
      const { challenger, opponent } = await createPendingDuel(backend);

      await opponent.social.setBlocking(challenger.id, true);

      expect((await opponent.social.listDuels()).items).toMatchObject([
        { status: 'declined', rival: { displayName: 'Blocked member' } },
      ]);
    });

    test('is stored once when it is repeated', async () => {
      const { owner, member } = await createBlock();

      await owner.social.setBlocking(member.id, true);

      expect(await owner.social.listBlockedPeople()).toEqual([
        { userId: member.id, displayName: 'kettle88' },
      ]);
    });

    test('allows duels again once it is removed', async () => {
      const { owner, member } = await createBlock();

      await owner.social.setBlocking(member.id, false);

      expect(await member.social.startDuel(buildDuelRequest(owner))).toMatchObject({
        status: 'pending',
      });
    });

    test('is deleted with the blocked account', async () => {
      const { owner, member } = await createBlock();

      await member.api.sendRequest('DELETE', '/account');

      expect(await owner.social.listBlockedPeople()).toEqual([]);
    });
  });

  describe('a report', () => {
    test.each([
      ['person', 'Name: "coach7"'],
      ['group', 'Name: "Northside Gym"'],
      ['challenge', 'Name: "January push-ups"'],
    ] as const)(
      'of a %s mails its stored name to the operator',
      async (subjectType, expectedLine) => {
        const { owner, member, group, challenge } = await createGym(backend);
        const subjectId = { person: owner.id, group: group.id, challenge: challenge.id }[
          subjectType
        ];

        await member.social.sendReport({
          subjectType,
          subjectId,
          reason: 'offensiveName',
          comment: '',
        });

        expect(backend.mailer.sentMails.at(-1)).toEqual({
          to: 'operator@example.com',
          subject: 'Fettle report: Offensive name',
          text: expect.stringContaining(expectedLine),
        });
      },
    );

    test('keeps the comment on one quoted line', async () => {
      const { owner, member } = await createGym(backend);
      const comment = '<b>Rude</b>"\r\nReported by user: 1';

      await member.social.sendReport({
        subjectType: 'person',
        subjectId: owner.id,
        reason: 'other',
        comment,
      });

      expect(backend.mailer.sentMails.at(-1)!.text.split('\n').at(-1)).toBe(
        'Reporter’s comment: "<b>Rude</b>\\" Reported by user: 1"',
      );
    });

    test('can name a rival who has blocked the reporter', async () => {
      const { challenger, opponent } = await createPendingDuel(backend);
      await challenger.social.setBlocking(opponent.id, true);

      await opponent.social.sendReport({
        subjectType: 'person',
        subjectId: challenger.id,
        reason: 'harassment',
        comment: '',
      });

      expect(backend.mailer.sentMails.at(-1)!.text).toContain('Name: "rower42"');
    });
  });

  test('identifies the deleted accounts among a list of ids', async () => {
    const { owner, member } = await createGym(backend);

    await member.api.sendRequest('DELETE', '/account');

    expect(await owner.social.listDeletedUserIds([owner.id, member.id])).toEqual([member.id]);
  });
});
