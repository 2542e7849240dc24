import type { AssessmentResult } from '@fettle/domain/assessment';
import { createDeletion, createUpsert } from '@fettle/domain/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../../support/backends.ts';
import { buildAssessmentResult } from '../../support/records/assessment.ts';
import { createGym, createSocialUser } from '../../support/social.ts';
import { pushChanges } from '../../support/sync-requests.ts';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  let gym: Awaited<ReturnType<typeof createGym>>;
  beforeEach(async () => {
    gym = await createGym(backend);
  });

  async function saveResult(overrides?: Partial<AssessmentResult>) {
    const result = buildAssessmentResult(overrides);
    await pushChanges(gym.member, createUpsert('assessmentResults', result));
    return result;
  }

  async function shareResult(overrides?: Partial<AssessmentResult>) {
    const result = await saveResult(overrides);
    await gym.member.social.setResultSharing(result.id, gym.group.id, true);
    return result;
  }

  async function listSharedResults(viewer = gym.owner, groupId = gym.group.id) {
    return (await viewer.social.listSharedResults(groupId)).items;
  }

  test('discloses only the listed fields of a shared result to the owner', async () => {
    const result = await shareResult();

    expect(await listSharedResults()).toEqual([
      {
        resultId: result.id,
        userId: gym.member.id,
        displayName: 'kettle88',
        testCode: 'pushUp',
        variant: 'toes',
        rawValue: 22,
        previousValue: null,
        baselineValue: null,
        score: 73,
        cameraVerified: false,
        takenAt: result.takenAt,
      },
    ]);
  });

  test.each(['bmi', 'restingHeartRate'] as const)('discloses no score for %s', async (testCode) => {
    await shareResult({ testCode, score: 60 });

    expect(await listSharedResults()).toMatchObject([{ score: null }]);
  });

  test('hides a shared result from other members', async () => {
    const otherMember = await createSocialUser(backend, 'rower42');
    await otherMember.social.joinGroup(gym.group.inviteCode);

    await shareResult();

    expect(await listSharedResults(otherMember)).toEqual([]);
  });

  test('hides a result from the groups that it is not shared with', async () => {
    const otherGroup = await gym.owner.social.createGroup('Sunday Runners');
    await gym.member.social.joinGroup(otherGroup.inviteCode!);

    await shareResult();

    expect(await listSharedResults(gym.owner, otherGroup.id)).toEqual([]);
  });

  test('takes the previous value from shared results only', async () => {
    await shareResult({ rawValue: 10, takenOn: '2026-10-01' });
    await saveResult({ rawValue: 15, takenOn: '2026-11-01' });
    await shareResult({ rawValue: 20, takenOn: '2026-12-01' });

    const [latestResult] = await listSharedResults();

    expect(latestResult).toMatchObject({ rawValue: 20, previousValue: 10 });
  });

  test('takes the oldest value of 180 days as the baseline, or else the previous one', async () => {
    await shareResult({ rawValue: 5, takenOn: '2025-10-01' });
    await shareResult({ rawValue: 10, takenOn: '2026-08-01' });
    await shareResult({ rawValue: 15, takenOn: '2026-10-01' });
    await shareResult({ rawValue: 20, takenOn: '2026-12-01' });

    const results = await listSharedResults();

    expect(results.map(({ baselineValue }) => baselineValue)).toEqual([10, 10, 5, null]);
  });

  test('hides a result as soon as it is unshared', async () => {
    const result = await shareResult();

    await gym.member.social.setResultSharing(result.id, gym.group.id, false);

    expect(await listSharedResults()).toEqual([]);
  });

  test('deletes the share of a deleted result', async () => {
    const result = await shareResult();

    await pushChanges(gym.member, createDeletion('assessmentResults', result));

    expect(await gym.member.social.listResultShares(result.id)).toEqual([]);
  });

  test('does not restore shares when a member leaves and joins again', async () => {
    await shareResult();

    await gym.member.social.removeMember(gym.group.id, gym.member.id);
    await gym.member.social.joinGroup(gym.group.inviteCode);

    expect(await listSharedResults()).toEqual([]);
  });

  test('returns the older results from an offset', async () => {
    await shareResult({ rawValue: 10, takenOn: '2026-10-01' });
    await shareResult({ rawValue: 20, takenOn: '2026-11-01' });
    await shareResult({ rawValue: 30, takenOn: '2026-12-01' });

    const { items } = await gym.owner.social.listSharedResults(gym.group.id, 1);

    expect(items).toMatchObject([{ previousValue: 10 }, { previousValue: null }]);
  });

  test('lists a member’s newest shared result of each test, without a BMI score', async () => {
    await shareResult({ rawValue: 10, takenOn: '2026-09-01' });
    await shareResult({ testCode: 'bmi', takenOn: '2026-10-01' });
    await shareResult({ rawValue: 20, takenOn: '2026-11-01' });
    await saveResult({ rawValue: 30, takenOn: '2026-12-01' });

    expect((await gym.owner.social.listProgress(gym.group.id)).items).toMatchObject([
      {
        displayName: 'kettle88',
        results: [
          { rawValue: 20, previousValue: 10 },
          { testCode: 'bmi', score: null },
        ],
      },
    ]);
  });

  test.each([
    { search: 'KETT', expectedNames: ['kettle88'] },
    { search: 'coach', expectedNames: [] },
  ])('lists the progress of $expectedNames for "$search"', async ({ search, expectedNames }) => {
    await shareResult();

    const { items } = await gym.owner.social.listProgress(gym.group.id, search);

    expect(items.map(({ displayName }) => displayName)).toEqual(expectedNames);
  });

  test('returns a member’s shared history, without BMI scores', async () => {
    await shareResult({ testCode: 'bmi', rawValue: 26, takenOn: '2026-10-01' });
    await saveResult({ testCode: 'bmi', rawValue: 25, takenOn: '2026-11-01' });
    await shareResult({ testCode: 'bmi', rawValue: 24, takenOn: '2026-12-01' });

    const { results } = await gym.owner.social.getMemberProgress(gym.group.id, gym.member.id);

    expect(results).toMatchObject([
      { rawValue: 24, score: null },
      { rawValue: 26, score: null },
    ]);
  });
});
