import type { AssessmentResult } from '@fettle/domain/assessment';
import type { Profile } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildAssessmentResult } from '../../support/records/assessment.ts';
import { createGroup, createGym, createSocialUser } from '../../support/social.ts';
import { advanceTimers, pressButton, pressControl, typeText } from '../support/app.tsx';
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

describe('a trainer', () => {
  /** Creates a trainer's phone, and the member `kettle88` who shares `results` with them. */
  async function createTrainerPhone(results: AssessmentResult[], profile?: Partial<Profile>) {
    const phone = await createSocialPhone({ profile: { ...profile, role: 'trainer' } });
    const member = await createSocialUser(phone.backend, 'kettle88', {
      changes: results.map((result) => createUpsert('assessmentResults', result)),
    });
    const group = await createGroup(phone.user, member);
    for (const { id } of results) await member.social.setResultSharing(id, group.id, true);
    return { ...phone, openProgress: () => phone.launchApp(`/groups/${group.id}/progress`) };
  }

  test('sees a member’s result in their own units', async () => {
    const result = buildAssessmentResult({ testCode: 'gripStrength', rawValue: 40 });
    const phone = await createTrainerPhone([result], { units: 'imperial' });
    await phone.openProgress();

    await pressButton(/kettle88/);

    expect(await screen.findByText('88.2 lb')).toBeOnTheScreen();
  });

  test('sees each member’s trend in the list', async () => {
    const phone = await createTrainerPhone([
      buildAssessmentResult({ rawValue: 10, takenOn: '2026-11-01' }),
      buildAssessmentResult({ rawValue: 22, takenOn: '2027-01-01' }),
    ]);

    await phone.openProgress();

    expect(await screen.findByRole('button', { name: /kettle88.*Improving/ })).toBeOnTheScreen();
  });

  test('searches the list by name', async () => {
    await (await createTrainerPhone([buildAssessmentResult()])).openProgress();

    await typeText('Search by name', 'rower');

    expect(await screen.findByText('Nobody by that name')).toBeOnTheScreen();
  });

  test('can read a member’s result in a test that this release lacks', async () => {
    const phone = await createTrainerPhone([
      buildAssessmentResult({ takenOn: '2026-11-01' }),
      buildAssessmentResult({ rawValue: 30 }),
    ]);
    phone.respondWithUnknownTest();
    await phone.openProgress();

    await pressButton(/kettle88/);

    expect(await screen.findByText(/^Side plank/)).toBeOnTheScreen();
  });

  test('can read the latest result in a test that this release lacks', async () => {
    const phone = await createTrainerPhone([buildAssessmentResult()]);
    phone.respondWithUnknownTest();
    await phone.openProgress();

    await pressControl('radio', 'Latest');

    expect(await screen.findByText(/^Side plank/)).toBeOnTheScreen();
  });
});
