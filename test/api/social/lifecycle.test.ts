import { eraseDeletedAccounts } from '@fettle/api/account/deletion';
import { removeUserFromSocial } from '@fettle/api/social/account-removal';
import { expireDuels } from '@fettle/api/social/expiry';
import { duels } from '@fettle/db';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { setUpRealBackend } from '../../support/backends.ts';
import {
  buildEntryRequest,
  createAcceptedDuel,
  createGym,
  createPendingDuel,
  DAY_MS,
  type SocialUser,
  startDuel,
  submitCount,
} from '../../support/social.ts';

const backend = await setUpRealBackend();

function findStoredDuel(duelId: string) {
  return backend.database.query.duels.findFirst({ where: eq(duels.id, duelId) });
}

describe('expireDuels', () => {
  test.each([
    { elapsedMs: 7 * DAY_MS - 60_000, status: 'pending' },
    { elapsedMs: 7 * DAY_MS, status: 'expired' },
  ])('stores $status for a duel unanswered for $elapsedMs ms', async ({ elapsedMs, status }) => {
    const { duelId } = await createPendingDuel(backend);
    backend.clock.advanceTime(elapsedMs);

    await expireDuels(backend.dependencies);

    expect(await findStoredDuel(duelId)).toMatchObject({ status });
  });

  test.each([
    { dayCount: 8, status: 'accepted' },
    { dayCount: 9, status: 'expired' },
  ])('stores $status for an accepted duel after $dayCount days', async ({ dayCount, status }) => {
    const { duelId } = await createAcceptedDuel(backend);
    backend.clock.advanceTime(dayCount * DAY_MS);

    await expireDuels(backend.dependencies);

    expect(await findStoredDuel(duelId)).toMatchObject({ status });
  });

  test('does not change a completed duel', async () => {
    const { challenger, opponent, duelId } = await createAcceptedDuel(backend);
    await submitCount(challenger, duelId, 34);
    await submitCount(opponent, duelId, 41);
    backend.clock.advanceTime(7 * DAY_MS);

    await expireDuels(backend.dependencies);

    expect(await findStoredDuel(duelId)).toMatchObject({ status: 'completed' });
  });
});

describe('removeUserFromSocial', () => {
  function removeUser(user: SocialUser) {
    return backend.database.transaction((transaction) =>
      removeUserFromSocial(transaction, user.id, backend.clock.getCurrentTime().toISOString()),
    );
  }

  test('removes the user from rankings', async () => {
    const { owner, member, challenge } = await createGym(backend);
    await member.social.submitEntry(challenge.id, buildEntryRequest());

    await removeUser(member);

    expect((await owner.social.getRankings(challenge.id, 'all')).items).toEqual([]);
  });

  test('closes the groups that the user owns', async () => {
    const { owner, member } = await createGym(backend);

    await removeUser(owner);

    expect(await member.social.listGroups()).toEqual([]);
  });

  test('removes the user from friend lists', async () => {
    const { challenger, opponent } = await createPendingDuel(backend);

    await removeUser(challenger);

    expect((await opponent.social.listFriends()).items).toEqual([]);
  });

  test('expires a duel and erases the id and the result of the user', async () => {
    const { challenger, duelId } = await createAcceptedDuel(backend);
    await submitCount(challenger, duelId, 34);

    await removeUser(challenger);

    expect(await findStoredDuel(duelId)).toMatchObject({
      status: 'expired',
      challengerId: null,
      challengerResult: null,
    });
  });

  test('leaves the rival of a completed duel only their own result', async () => {
    const { challenger, opponent, duelId } = await createAcceptedDuel(backend);
    await submitCount(challenger, duelId, 34);
    await submitCount(opponent, duelId, 41);

    await removeUser(challenger);

    expect(await opponent.social.getDuel(duelId)).toMatchObject({
      status: 'expired',
      rival: null,
      ownResult: { value: 41 },
      rivalResult: null,
    });
  });
});

test('the export contains the social data of the caller', async () => {
  const { owner, member, challenge } = await createGym(backend);
  await owner.social.submitEntry(challenge.id, buildEntryRequest());
  const entry = await member.social.submitEntry(challenge.id, buildEntryRequest({ shared: false }));
  const duel = await startDuel(member, owner);

  expect(await member.api.sendRequest('GET', '/social/export')).toMatchObject({
    groups: [{ name: 'Northside Gym' }],
    challenges: [challenge],
    challengeEntries: [entry],
    friends: [{ displayName: 'coach7' }],
    duels: [duel],
  });
});

test('the export contains blocks, removals and notices', async () => {
  const { owner, member, group } = await createGym(backend);
  await member.social.setBlocking(owner.id, true);
  await owner.social.removeMember(group.id, member.id);

  expect(await member.api.sendRequest('GET', '/social/export')).toMatchObject({
    blockedPeople: [{ displayName: 'coach7' }],
    groupRemovals: [{ groupId: group.id }],
    notices: [{ type: 'memberRemoved' }],
  });
});

test('the erasure of a trainer deletes the notices that name their groups', async () => {
  const { owner, member } = await createGym(backend);
  await owner.api.sendRequest('DELETE', '/account');
  backend.clock.advanceTime(8 * DAY_MS);

  await eraseDeletedAccounts(backend.dependencies);

  expect(await member.social.listNotices()).toEqual([]);
});
