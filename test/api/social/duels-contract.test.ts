import { describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../../support/backends.ts';
import {
  addFriendship,
  buildDuelRequest,
  createAcceptedDuel,
  createGym,
  createPendingDuel,
  createSocialUser,
  DAY_MS,
  startDuel,
  submitCount,
} from '../../support/social.ts';

const SQUAT_TEST = { testCode: 'squat60s', variant: null } as const;

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  test('lists a new duel for the opponent', async () => {
    const { opponent } = await createPendingDuel(backend);

    expect((await opponent.social.listDuels()).items).toMatchObject([
      { status: 'pending', isChallenger: false, rival: { displayName: 'rower42' } },
    ]);
  });

  test('rejects a duel with oneself', async () => {
    const { member } = await createGym(backend);

    await expect(member.social.startDuel(buildDuelRequest(member))).rejects.toMatchObject({
      code: 'friend_not_found',
    });
  });

  test('rejects a test that the camera does not count', async () => {
    const { owner, member } = await createGym(backend);
    const request = buildDuelRequest(owner, { testCode: 'gripStrength', variant: null });

    await expect(member.social.startDuel(request)).rejects.toMatchObject({ status: 400 });
  });

  test('rejects a second open duel of the same pair and test', async () => {
    const { challenger, opponent } = await createPendingDuel(backend);

    await expect(startDuel(opponent, challenger)).rejects.toMatchObject({ code: 'duel_exists' });
  });

  test('allows a rematch after a duel has closed', async () => {
    const { challenger, opponent, duelId } = await createPendingDuel(backend);
    await opponent.social.respondToDuel(duelId, 'decline');

    expect(await startDuel(challenger, opponent)).toMatchObject({ status: 'pending' });
  });

  test('rejects the 21st open duel of a user', async () => {
    const user = await createSocialUser(backend, 'rower42');
    for (let index = 0; index < 10; index++) {
      const friend = await createSocialUser(backend, `friend${index}`);
      await addFriendship(friend, user);
      await user.social.startDuel(buildDuelRequest(friend));
      await user.social.startDuel(buildDuelRequest(friend, SQUAT_TEST));
    }
    const challenger = await createSocialUser(backend, 'kettle88');

    await expect(startDuel(challenger, user)).rejects.toMatchObject({ code: 'duel_limit' });
  });

  test('hides the rival result until the own result is submitted', async () => {
    const { challenger, opponent, duelId } = await createAcceptedDuel(backend);

    await submitCount(challenger, duelId, 34);

    expect(await opponent.social.getDuel(duelId)).toMatchObject({
      hasRivalSubmitted: true,
      rivalResult: null,
    });
  });

  test('completes a duel with the second result', async () => {
    const { challenger, opponent, duelId } = await createAcceptedDuel(backend);
    await submitCount(challenger, duelId, 34);

    expect(await submitCount(opponent, duelId, 41)).toMatchObject({
      status: 'completed',
      ownResult: { value: 41, cameraVerified: true },
      rivalResult: { value: 34, cameraVerified: true },
    });
  });

  test('rejects a result after 7 days, before the expiry job has run', async () => {
    const { opponent, duelId } = await createAcceptedDuel(backend);

    backend.clock.advanceTime(7 * DAY_MS);

    await expect(submitCount(opponent, duelId, 41)).rejects.toMatchObject({ code: 'duel_expired' });
  });

  test('lists an open duel before a newer closed one', async () => {
    const { challenger, opponent } = await createPendingDuel(backend);
    const newerDuel = await challenger.social.startDuel(buildDuelRequest(opponent, SQUAT_TEST));
    await opponent.social.respondToDuel(newerDuel.id, 'decline');

    const { items } = await challenger.social.listDuels();

    expect(items.map((duel) => duel.status)).toEqual(['pending', 'declined']);
  });

  test('returns the stored duel for a repeated request', async () => {
    const { challenger, opponent, duelId } = await createPendingDuel(backend);

    expect(await startDuel(challenger, opponent)).toMatchObject({ id: duelId });
  });

  function buildCurrentResult() {
    const recordedAt = backend.clock.getCurrentTime().toISOString();
    return { value: 41, cameraVerified: true, recordedAt };
  }

  test('completes a duel with a result that was recorded in time and arrives a day late', async () => {
    const { challenger, opponent, duelId } = await createAcceptedDuel(backend);
    await submitCount(challenger, duelId, 34);
    const result = buildCurrentResult();

    backend.clock.advanceTime(8 * DAY_MS);

    expect(await opponent.social.submitDuelResult(duelId, result)).toMatchObject({
      status: 'completed',
    });
  });

  test('gives an unanswered duel no grace period', async () => {
    const { challenger, duelId } = await createPendingDuel(backend);
    const result = buildCurrentResult();

    backend.clock.advanceTime(7 * DAY_MS);

    await expect(challenger.social.submitDuelResult(duelId, result)).rejects.toMatchObject({
      code: 'duel_expired',
    });
  });

  test('lets the challenger cancel an unanswered duel after recording', async () => {
    const { challenger, opponent, duelId } = await createPendingDuel(backend);
    await submitCount(challenger, duelId, 34);

    await challenger.social.cancelDuel(duelId);

    expect(await opponent.social.getDuel(duelId)).toMatchObject({
      status: 'declined',
      cancelledBy: 'challenger',
      rivalResult: null,
    });
  });

  test('rejects a withdrawal after the own result', async () => {
    const { opponent, duelId } = await createAcceptedDuel(backend);
    await submitCount(opponent, duelId, 41);

    await expect(opponent.social.cancelDuel(duelId)).rejects.toMatchObject({
      code: 'result_already_submitted',
    });
  });

  test('does not disclose a screening answer by rejecting the invitation', async () => {
    const challenger = await createSocialUser(backend, 'rower42');
    const opponent = await createSocialUser(backend, 'kettle88', {
      profile: { hasWarningSymptom: true },
    });

    expect(await startDuel(challenger, opponent)).toMatchObject({ status: 'pending' });
  });
});
