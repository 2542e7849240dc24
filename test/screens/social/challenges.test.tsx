import type { Profile } from '@fettle/domain/profile';
import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildChallengeRequest,
  buildEntryRequest,
  createGroup,
  createGym,
  createSocialUser,
} from '../../support/social.ts';
import {
  advanceTimers,
  pressAsSecondTap,
  pressButton,
  pressControl,
  typeText,
} from '../support/app.tsx';
import { createSocialPhone, setSwitch } from './support.ts';

async function createMemberPhone(profile?: Partial<Profile>) {
  const phone = await createSocialPhone({ profile });
  const gym = await createGym(phone.backend, phone.user);
  const openChallenge = () => phone.launchApp(`/challenges/${gym.challenge.id}`);
  return { ...phone, ...gym, openChallenge };
}

/** Creates a phone whose user ranks last, below 60 other members. */
async function createLastRankedPhone() {
  const phone = await createMemberPhone();
  await phone.user.social.submitEntry(phone.challenge.id, buildEntryRequest({ value: 1 }));
  for (let index = 0; index < 60; index++) {
    const { social } = await createSocialUser(phone.backend, `member${index}`);
    await social.joinGroup(phone.group.inviteCode);
    await social.submitEntry(phone.challenge.id, buildEntryRequest({ value: 100 - index }));
  }
  return phone;
}

async function typeCount(count: string) {
  await pressButton('Take the test');
  await typeText('Your count', count);
  await pressButton('Save');
}

test('a trainer creates a challenge with the chosen variant and period', async () => {
  const phone = await createSocialPhone({ profile: { role: 'trainer' } });
  await createGroup(phone.user);
  await phone.launchApp('/challenges/new');

  await typeText('Challenge name', 'Knee week');
  await pressControl('radio', 'On knees');
  await pressControl('radio', 'Next Monday');
  await pressControl('radio', '7 days');
  await pressButton('Create challenge');

  expect(await phone.user.social.listOpenChallenges()).toMatchObject([
    {
      name: 'Knee week',
      variant: 'knees',
      startAt: new Date('2027-01-11T00:00').toISOString(),
      endAt: new Date('2027-01-17T23:59:59.999').toISOString(),
    },
  ]);
});

test('an entry is private by default', async () => {
  const phone = await createMemberPhone();
  await phone.openChallenge();
  await typeCount('26');

  await pressButton('Submit privately');

  expect(await screen.findByText('1 of 30 used · none shared')).toBeOnTheScreen();
});

test('a typed entry in a camera test says which board it ranks on', async () => {
  await (await createMemberPhone()).openChallenge();

  await typeCount('26');

  expect(await screen.findByText(/ranks under “All entries”/)).toBeOnTheScreen();
});

test('the share default presets the switch of an entry', async () => {
  const phone = await createMemberPhone({ sharesEntriesByDefault: true });
  await phone.openChallenge();

  await typeCount('26');

  expect(await screen.findByRole('button', { name: 'Submit and share' })).toBeOnTheScreen();
});

test('a shared typed entry opens the board that holds it', async () => {
  const phone = await createMemberPhone();
  await phone.member.social.submitEntry(phone.challenge.id, buildEntryRequest());
  await phone.openChallenge();
  await typeCount('26');
  await setSwitch('Show in the rankings', true);

  await pressButton('Submit and share');

  expect(await screen.findByText('26 reps')).toBeOnTheScreen();
});

test('the tab previews all entries while none is camera verified', async () => {
  const phone = await createMemberPhone();
  await phone.member.social.submitEntry(
    phone.challenge.id,
    buildEntryRequest({ cameraVerified: false }),
  );

  await phone.launchApp('/social');

  expect(await screen.findByText('kettle88')).toBeOnTheScreen();
});

test('the second tap of a double tap publishes no entry', async () => {
  const phone = await createMemberPhone({ sharesEntriesByDefault: true });
  await phone.openChallenge();

  await typeCount('26');
  await pressAsSecondTap('Submit and share');

  expect(await phone.user.social.listEntries(phone.challenge.id)).toEqual([]);
});

describe('deleting an own entry', () => {
  async function submitEntry() {
    await typeCount('26');
    await pressButton('Submit privately');
  }

  async function deleteEntry() {
    await pressButton(/^Your entries/);
    await pressButton('Delete 26 push-ups');
    await pressButton('Delete entry');
  }

  test('removes a sent one from the server', async () => {
    const phone = await createMemberPhone();
    await phone.user.social.submitEntry(phone.challenge.id, buildEntryRequest({ value: 26 }));
    await phone.openChallenge();

    await deleteEntry();

    expect(await phone.user.social.listEntries(phone.challenge.id)).toEqual([]);
  });

  test('stops a queued one from being sent', async () => {
    const phone = await createMemberPhone();
    await phone.openChallenge();
    await phone.setOnline(false);
    await submitEntry();

    await deleteEntry();
    await phone.setOnline(true);

    expect(await phone.user.social.listEntries(phone.challenge.id)).toEqual([]);
  });

  test('removes one whose response was lost from the server', async () => {
    const phone = await createMemberPhone();
    await phone.openChallenge();
    phone.dropNextResponse(/^POST .*entries$/);
    await submitEntry();

    await deleteEntry();

    expect(await phone.user.social.listEntries(phone.challenge.id)).toEqual([]);
  });
});

test('a trainer who retries the removal of an entry removes only that entry', async () => {
  const phone = await createSocialPhone({ profile: { role: 'trainer' } });
  const member = await createSocialUser(phone.backend, 'kettle88');
  const group = await createGroup(phone.user, member);
  const { id } = await phone.user.social.createChallenge(
    buildChallengeRequest(phone.backend, group.id),
  );
  await member.social.submitEntry(id, buildEntryRequest({ value: 25 }));
  await member.social.submitEntry(id, buildEntryRequest({ value: 150 }));
  await phone.launchApp(`/challenges/${id}`);
  await pressButton(/kettle88/);
  await pressButton(/^Remove this entry/);
  phone.dropNextResponse(/^DELETE/);

  await pressButton('Remove');
  await pressButton('Remove');

  expect(await member.social.listEntries(id)).toMatchObject([{ value: 25 }]);
});

test('reconnecting removes a deleted member from a cached board that is not displayed', async () => {
  const phone = await createMemberPhone();
  await phone.owner.social.submitEntry(phone.challenge.id, buildEntryRequest());
  await phone.member.social.submitEntry(phone.challenge.id, buildEntryRequest());
  await phone.openChallenge();
  await screen.findByText('kettle88');
  await phone.setOnline(false);
  await phone.launchApp('/settings');
  await phone.member.api.sendRequest('DELETE', '/account');

  await phone.setOnline(true);
  await phone.setOnline(false);
  await phone.openChallenge();

  expect(await screen.findByText('coach7')).toBeOnTheScreen();
  expect(screen.queryByText('kettle88')).toBeNull();
});

test('a count is kept in the history if its challenge is deleted before Submit', async () => {
  const phone = await createMemberPhone();
  await phone.openChallenge();
  await typeCount('22');
  await phone.owner.social.deleteChallenge(phone.challenge.id);
  await phone.setOnline(false);
  await phone.setOnline(true);

  await pressButton('Submit privately');

  expect(await screen.findByText(/22 push-ups.*saved it with your results/)).toBeOnTheScreen();
});

test('a link to enter a challenge that screening excludes gives the reason instead', async () => {
  const phone = await createMemberPhone({ screeningFlags: ['medicalCondition'] });

  await phone.launchApp(`/challenges/${phone.challenge.id}/enter`);

  expect(await screen.findByText(/all-out contests.*medical condition/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take the test' })).toBeNull();
});

test('a challenge in a test that this release lacks has readable rankings', async () => {
  const phone = await createMemberPhone();
  await phone.member.social.submitEntry(phone.challenge.id, buildEntryRequest({ value: 41 }));
  phone.respondWithUnknownTest();

  await phone.openChallenge();

  expect(await screen.findByRole('button', { name: /kettle88.*41/ })).toBeOnTheScreen();
});

test('unsharing the only entry removes the user from the board', async () => {
  const phone = await createMemberPhone();
  await phone.user.social.submitEntry(phone.challenge.id, buildEntryRequest({ value: 22 }));
  await phone.openChallenge();
  await pressButton(/^Your entries/);

  await setSwitch('22 push-ups', false);
  await pressButton('Close');

  expect(await screen.findByText('Not on this board')).toBeOnTheScreen();
});

test('an entry recorded offline is sent after reconnecting', async () => {
  const phone = await createMemberPhone();
  await phone.launchApp('/social');
  await phone.setOnline(false);
  await pressButton(/^January push-ups/);
  await typeCount('26');
  await pressButton('Submit privately');

  await phone.setOnline(true);

  expect(await phone.user.social.listEntries(phone.challenge.id)).toMatchObject([{ value: 26 }]);
});

test('an offline restart shows the cached rankings with their time', async () => {
  const phone = await createMemberPhone();
  await phone.member.social.submitEntry(phone.challenge.id, buildEntryRequest());
  await phone.openChallenge();
  await screen.findByText('kettle88');
  await phone.setOnline(false);
  await advanceTimers(5 * 60_000);

  await phone.openChallenge();

  expect(await screen.findByText('kettle88')).toBeOnTheScreen();
  expect(screen.getByText('Offline. Last updated 09:00.')).toBeOnTheScreen();
});

test('the own rank is visible when it is not on the first page', async () => {
  const phone = await createLastRankedPhone();

  await phone.openChallenge();

  expect(await screen.findByText('61 of 61')).toBeOnTheScreen();
});

test('reaching the end of the rankings requests the next page', async () => {
  const phone = await createLastRankedPhone();
  const fetchSpy = jest.spyOn(phone.services, 'fetch');
  await phone.openChallenge();

  await fireEvent(await screen.findByText('member0'), 'endReached');
  await advanceTimers(0);

  expect(fetchSpy.mock.lastCall?.[0]).toContain('/rankings?board=verified&offset=50');
});
