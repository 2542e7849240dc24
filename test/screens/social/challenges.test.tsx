import type { Profile } from '@fettle/domain/profile';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildEntryRequest,
  createGroup,
  createGym,
  createSocialUser,
} from '../../support/social.ts';
import { advanceTimers, pressButton, pressControl, typeText } from '../support/app.tsx';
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

test('a shared typed entry is ranked on the all-entries board', async () => {
  const phone = await createMemberPhone();
  await phone.openChallenge();
  await typeCount('26');
  await setSwitch('Show in the rankings', true);
  await pressButton('Submit and share');

  await pressControl('radio', 'All entries');

  expect(await screen.findByText('26 reps')).toBeOnTheScreen();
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
