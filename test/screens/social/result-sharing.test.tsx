import type { Profile } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildAssessmentResult } from '../../support/records/assessment.ts';
import { createGroup, createGym, createSocialUser } from '../../support/social.ts';
import { advanceTimers, pressButton } from '../support/app.tsx';
import { createSocialPhone, setSwitch } from './support.ts';

async function openResult(profile: Partial<Profile> = {}, takenAt = '2027-01-07T08:59') {
  const result = buildAssessmentResult({ takenAt: new Date(takenAt).toISOString() });
  const phone = await createSocialPhone({
    profile,
    changes: [createUpsert('assessmentResults', result)],
  });
  const { owner, group } = await createGym(phone.backend, phone.user);
  await phone.launchApp(`/results/${result.id}`);
  await screen.findByText('Only coach7 sees it');
  await advanceTimers(100);

  const listSharedResults = async () => (await owner.social.listSharedResults(group.id)).items;
  return { ...phone, group, listSharedResults };
}

test('a new result is not shared by default', async () => {
  const { listSharedResults } = await openResult();

  expect(await listSharedResults()).toEqual([]);
});

test('the switch shares a result with the trainer', async () => {
  const { listSharedResults } = await openResult();

  await setSwitch('Northside Gym', true);

  expect(await listSharedResults()).toMatchObject([{ rawValue: 22 }]);
});

describe('with "Share test results" on', () => {
  const PROFILE = { sharesResultsByDefault: true };

  test('Done asks for a confirmation, which shares the result', async () => {
    const { listSharedResults } = await openResult(PROFILE);

    await pressButton('Done');
    await pressButton('Confirm and share');

    expect(await listSharedResults()).toMatchObject([{ rawValue: 22 }]);
  });

  test('keeping the result private closes it without sharing', async () => {
    const { listSharedResults } = await openResult(PROFILE);

    await pressButton('Done');
    await pressButton('Keep private');

    expect(screen.queryByText('Your result')).toBeNull();
    expect(await listSharedResults()).toEqual([]);
  });

  test('an earlier result closes without a confirmation', async () => {
    await openResult(PROFILE, '2027-01-07T08:00');

    await pressButton('Done');

    expect(screen.queryByText('Your result')).toBeNull();
  });

  test('a deleted result closes without a confirmation', async () => {
    await openResult(PROFILE);

    await pressButton('Delete result');
    await pressButton('Delete');

    expect(screen.queryByText('Your result')).toBeNull();
  });
});

test('a member unshares a result from the group’s shared progress', async () => {
  const phone = await openResult();
  await setSwitch('Northside Gym', true);
  await phone.launchApp(`/groups/${phone.group.id}/progress`);

  await pressButton('Unshare');

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

test('a trainer sees a shared result in their own units', async () => {
  const phone = await createSocialPhone({ profile: { role: 'trainer', units: 'imperial' } });
  const result = buildAssessmentResult({ testCode: 'gripStrength', rawValue: 40 });
  const member = await createSocialUser(phone.backend, 'kettle88', {
    changes: [createUpsert('assessmentResults', result)],
  });
  const group = await createGroup(phone.user, member);
  await member.social.setResultSharing(result.id, group.id, true);

  await phone.launchApp(`/groups/${group.id}/progress/${member.id}`);

  expect(await screen.findByText('88.2 lb')).toBeOnTheScreen();
});
