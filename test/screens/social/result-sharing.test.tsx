import type { Profile } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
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

test('the share default does not apply to an earlier result', async () => {
  await openResult({ sharesResultsByDefault: true }, '2027-01-07T08:00');

  expect(screen.queryByRole('button', { name: 'Confirm and share' })).toBeNull();
});

test('the share default alone shares nothing', async () => {
  const { listSharedResults } = await openResult({ sharesResultsByDefault: true });

  expect(await listSharedResults()).toEqual([]);
});

test('confirming a preset switch shares the result', async () => {
  const { listSharedResults } = await openResult({ sharesResultsByDefault: true });

  await pressButton('Confirm and share');

  expect(await listSharedResults()).toMatchObject([{ rawValue: 22 }]);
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

  await phone.launchApp(`/groups/${group.id}/progress`);

  expect(await screen.findByText('88.2 lb')).toBeOnTheScreen();
});
