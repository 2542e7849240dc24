import { addDays } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../../support/backends.ts';
import {
  buildChallengeRequest,
  buildEntryRequest,
  createGym,
  createSocialUser,
  DAY_MS,
} from '../../support/social.ts';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  let gym: Awaited<ReturnType<typeof createGym>>;
  beforeEach(async () => {
    gym = await createGym(backend);
  });

  function getInstant(dayOffset: number) {
    return addDays(backend.clock.getCurrentTime(), dayOffset).toISOString();
  }

  function createChallenge(overrides?: Parameters<typeof buildChallengeRequest>[2]) {
    return gym.owner.social.createChallenge(
      buildChallengeRequest(backend, gym.group.id, overrides),
    );
  }

  function submitEntry(overrides?: Parameters<typeof buildEntryRequest>[0]) {
    return gym.member.social.submitEntry(gym.challenge.id, buildEntryRequest(overrides));
  }

  async function listRankedValues(board: 'all' | 'verified' = 'all') {
    const { items } = await gym.owner.social.getRankings(gym.challenge.id, board);
    return items.map((row) => row.value);
  }

  test.each([
    { testCode: 'bmi', variant: null },
    { testCode: 'restingHeartRate', variant: null },
    { testCode: 'pushUp', variant: null },
    { testCode: 'squat60s', variant: 'toes' },
  ] as const)('rejects a challenge in $testCode with variant $variant', async (overrides) => {
    await expect(createChallenge(overrides)).rejects.toMatchObject({ status: 400 });
  });

  test.each([
    { startDay: 2, endDay: 1, code: 'invalid_request' },
    { startDay: 0, endDay: 92, code: 'invalid_request' },
    { startDay: -2, endDay: -1, code: 'challenge_ended' },
  ])(
    'rejects a challenge from day $startDay to day $endDay',
    async ({ startDay, endDay, code }) => {
      const period = { startAt: getInstant(startDay), endAt: getInstant(endDay) };

      await expect(createChallenge(period)).rejects.toMatchObject({ code });
    },
  );

  test('rejects the 11th open challenge of a group', async () => {
    for (let index = 1; index < 10; index++) await createChallenge({ name: `Challenge ${index}` });

    await expect(createChallenge({ name: 'Challenge 10' })).rejects.toMatchObject({
      code: 'challenge_limit',
    });
  });

  test('creates one challenge for a repeated request', async () => {
    const request = buildChallengeRequest(backend, gym.group.id, { name: 'Spring push-ups' });
    const challenge = await gym.owner.social.createChallenge(request);

    expect(await gym.owner.social.createChallenge(request)).toEqual(challenge);
  });

  test('lists an ended challenge in its group only', async () => {
    backend.clock.advanceTime(15 * DAY_MS);

    expect(await gym.member.social.listOpenChallenges()).toEqual([]);
    expect((await gym.member.social.listGroupChallenges(gym.group.id)).items).toEqual([
      gym.challenge,
    ]);
  });

  test('ranks a member by the best shared value', async () => {
    await submitEntry({ value: 30 });
    await submitEntry({ value: 50, shared: false });
    await submitEntry({ value: 25 });

    expect(await listRankedValues()).toEqual([30]);
  });

  test('ranks only camera counts on the verified board', async () => {
    await submitEntry({ value: 25 });
    await submitEntry({ value: 40, cameraVerified: false });

    expect(await listRankedValues('verified')).toEqual([25]);
  });

  test('does not share an entry by default', async () => {
    await submitEntry({ shared: undefined });

    expect(await listRankedValues()).toEqual([]);
  });

  test('removes an entry from the rankings when it is unshared', async () => {
    const entry = await submitEntry();

    await gym.member.social.setEntrySharing(entry, false);

    expect(await listRankedValues()).toEqual([]);
  });

  test('keeps an entry unshared when its submission is repeated', async () => {
    const entry = await submitEntry();
    await gym.member.social.setEntrySharing(entry, false);

    await submitEntry({ id: entry.id });

    expect(await gym.member.social.listEntries(gym.challenge.id)).toEqual([
      { ...entry, shared: false },
    ]);
  });

  test.each([-1, 20.5, 151])('rejects an entry of %d push-ups', async (value) => {
    await expect(submitEntry({ value })).rejects.toMatchObject({ code: 'implausible_value' });
  });

  test('stores no camera verification for a test without a camera mode', async () => {
    const { id } = await createChallenge({ testCode: 'gripStrength', variant: null });

    const entry = await gym.member.social.submitEntry(id, buildEntryRequest({ value: 40 }));

    expect(entry.cameraVerified).toBe(false);
  });

  test('rejects an entry before the start', async () => {
    const { id } = await createChallenge({ startAt: getInstant(1) });

    await expect(gym.member.social.submitEntry(id, buildEntryRequest())).rejects.toMatchObject({
      code: 'challenge_not_started',
    });
  });

  test('rejects an entry after the end', async () => {
    backend.clock.advanceTime(15 * DAY_MS);

    await expect(submitEntry()).rejects.toMatchObject({ code: 'challenge_ended' });
  });

  test('rejects the 31st entry of a member', async () => {
    for (let index = 0; index < 30; index++) await submitEntry();

    await expect(submitEntry()).rejects.toMatchObject({ code: 'entry_limit' });
  });

  test('returns the own row on a page that does not contain it', async () => {
    await submitEntry({ value: 30 });
    await gym.owner.social.submitEntry(gym.challenge.id, buildEntryRequest({ value: 10 }));

    expect(await gym.member.social.getRankings(gym.challenge.id, 'all', 1)).toMatchObject({
      items: [
        { userId: gym.owner.id, displayName: 'coach7', value: 10, cameraVerified: true, rank: 2 },
      ],
      ownRow: {
        userId: gym.member.id,
        displayName: 'kettle88',
        value: 30,
        cameraVerified: true,
        rank: 1,
      },
      rowCount: 2,
      nextOffset: null,
    });
  });

  test('ranks an entry that was recorded in time and arrives a day late', async () => {
    const recordedAt = getInstant(13);
    backend.clock.advanceTime(15 * DAY_MS);

    await submitEntry({ value: 30, recordedAt });

    expect(await listRankedValues()).toEqual([30]);
  });

  test('rejects an entry that was recorded in time and arrives three days late', async () => {
    const recordedAt = getInstant(13);
    backend.clock.advanceTime(17 * DAY_MS);

    await expect(submitEntry({ recordedAt })).rejects.toMatchObject({ code: 'challenge_ended' });
  });

  test('gives one rank to three entries that all display as 45.4 kg', async () => {
    const { id } = await createChallenge({ testCode: 'gripStrength', variant: null });
    const thirdMember = await createSocialUser(backend, 'rower42');
    await thirdMember.social.joinGroup(gym.group.inviteCode);
    await gym.owner.social.submitEntry(id, buildEntryRequest({ value: 45.4 }));
    await gym.member.social.submitEntry(id, buildEntryRequest({ value: 45.4 }));
    await thirdMember.social.submitEntry(id, buildEntryRequest({ value: 45.359237 }));

    const { items } = await gym.owner.social.getRankings(id, 'all');

    expect(items.map(({ rank }) => rank)).toEqual([1, 1, 1]);
  });

  test.each([
    ['metric', [1, 2]],
    ['imperial', [1, 1]],
  ] as const)(
    'in %s units, ranks 30.6 cm and 30.4 cm, both 12 in, as %j',
    async (units, expectedRanks) => {
      const { id } = await createChallenge({ testCode: 'functionalReach', variant: null });
      await gym.owner.social.submitEntry(id, buildEntryRequest({ value: 30.6 }));
      await gym.member.social.submitEntry(id, buildEntryRequest({ value: 30.4 }));

      const { items } = await gym.owner.social.getRankings(id, 'all', 0, units);

      expect(items.map(({ rank }) => rank)).toEqual(expectedRanks);
    },
  );

  test('lets a member delete a private entry', async () => {
    await gym.member.social.deleteEntry(await submitEntry({ shared: false }));

    expect(await gym.member.social.listEntries(gym.challenge.id)).toEqual([]);
  });

  test('ranks the next best entry after the owner removes the best one twice', async () => {
    await submitEntry({ value: 25 });
    const falseEntry = await submitEntry({ value: 150 });

    await gym.owner.social.deleteEntry(falseEntry);
    await gym.owner.social.deleteEntry(falseEntry);

    expect(await listRankedValues()).toEqual([25]);
  });

  test('notifies a member whose entry the owner removed', async () => {
    await gym.owner.social.deleteEntry(await submitEntry());

    expect(await gym.member.social.listNotices()).toMatchObject([
      { type: 'entryRemoved', subjectName: 'January push-ups' },
    ]);
  });

  test('does not let the owner remove a private entry', async () => {
    const entry = await submitEntry({ shared: false });

    await gym.owner.social.deleteEntry(entry);

    expect(await gym.member.social.listEntries(gym.challenge.id)).toEqual([entry]);
  });
});
