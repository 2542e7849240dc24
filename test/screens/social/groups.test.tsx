import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createGroup, createGym, createSocialUser } from '../../support/social.ts';
import { advanceTimers, pressButton, typeText } from '../support/app.tsx';
import { createSocialPhone, setSwitch } from './support.ts';

async function openOwnGroup() {
  const phone = await createSocialPhone({ profile: { role: 'trainer' } });
  const member = await createSocialUser(phone.backend, 'kettle88');
  const group = await createGroup(phone.user, member);
  await phone.launchApp(`/groups/${group.id}`);
  return { ...phone, member, group };
}

test('a new member sees the empty state and no trainer controls', async () => {
  const phone = await createSocialPhone();

  await phone.launchApp('/social');

  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
  expect(screen.queryByText('Create group/challenge')).toBeNull();
});

test('the tab shows the offline state when nothing is cached', async () => {
  const phone = await createSocialPhone();
  phone.services.connectivity.setOnline(false);

  await phone.launchApp('/social');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('the tab loads on retry after the server was unreachable', async () => {
  const phone = await createSocialPhone();
  const { fetch } = phone.services;
  let isReachable = false;
  phone.services.fetch = (url, init) =>
    isReachable ? fetch(url, init) : Promise.reject(new TypeError());
  await phone.launchApp('/social');
  await advanceTimers(5000);
  isReachable = true;

  await pressButton('Try again');

  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});

test('joining with a lowercase code opens the group', async () => {
  const phone = await createSocialPhone();
  const { group } = await createGym(phone.backend);
  await phone.launchApp('/groups/join');

  await typeText('Invite code', ` ${group.inviteCode.toLowerCase()} `);
  await pressButton('Join group');

  expect(await screen.findByText('Run by coach7')).toBeOnTheScreen();
});

test.each([
  ['', 'A code has 8 letters and numbers'],
  ['AAAA AAAA', 'No group has that code. Check it with your trainer.'],
])('the invite code "%s" gets an inline message', async (code, expectedMessage) => {
  const phone = await createSocialPhone();
  await phone.launchApp('/groups/join');

  await typeText('Invite code', code);
  await pressButton('Join group');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('leaving a group returns to an empty Social tab', async () => {
  const phone = await createSocialPhone();
  await createGym(phone.backend, phone.user);
  await phone.launchApp('/social');
  await pressButton(/^Northside Gym/);

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});

test('a cached group that has since closed is reported as closed', async () => {
  const phone = await createSocialPhone();
  const { owner, group } = await createGym(phone.backend, phone.user);
  await phone.launchApp('/social');
  await screen.findByText('Northside Gym');
  await owner.social.closeGroup(group.id);

  await pressButton(/^Northside Gym/);

  expect(await screen.findByText(/This group has closed/)).toBeOnTheScreen();
});

test.each(['/groups/x', '/challenges/x', '/duels/x'])(
  'the link %s shows a message',
  async (path) => {
    const phone = await createSocialPhone();

    await phone.launchApp(path);

    expect(await screen.findByText('This link doesn’t lead anywhere.')).toBeOnTheScreen();
  },
);

test('a group can be created immediately after trainer mode is enabled', async () => {
  const phone = await createSocialPhone();
  await phone.launchApp('/social');
  await pressButton('Settings');
  await setSwitch('Trainer mode', true);
  await pressButton('Back');

  await pressButton('New group');
  await typeText('Group name', 'Sunday Runners');
  await pressButton('Create group');

  expect(await screen.findByText('You run this group')).toBeOnTheScreen();
});

test('the owner shares the renewed invite code', async () => {
  const { services, user, group } = await openOwnGroup();
  await pressButton('New code');
  await pressButton('Replace code');

  await pressButton('Share code');

  const { inviteCode } = await user.social.getGroup(group.id);
  expect(inviteCode).not.toBe(group.inviteCode);
  expect(services.sharing.sharedTexts[0]!.replaceAll(' ', '')).toContain(inviteCode);
});

test('the owner removes a member after confirming', async () => {
  const { member } = await openOwnGroup();
  await pressButton(/^Members/);

  await pressButton('Options for kettle88');
  await pressButton(/^Remove from group/);
  await pressButton('Remove');

  expect(await member.social.listGroups()).toEqual([]);
});

test('a member search without matches shows the empty state', async () => {
  await openOwnGroup();
  await pressButton(/^Members/);

  await typeText('Search by name', 'rower');

  expect(await screen.findByText('Nobody by that name')).toBeOnTheScreen();
});

test('joining opens the group even if the connection is lost just afterwards', async () => {
  const phone = await createSocialPhone();
  const { group } = await createGym(phone.backend);
  await phone.launchApp('/social');
  await pressButton('Join with code');
  await typeText('Invite code', group.inviteCode);
  phone.onNextResponse(/join$/, () => {
    jest
      .spyOn(phone.backend.app, 'request')
      .mockImplementation(() => Promise.reject(new TypeError()));
  });

  await pressButton('Join group');
  await act(() => phone.services.connectivity.setOnline(false));
  await advanceTimers(1000);

  expect(await screen.findByText('Run by coach7')).toBeOnTheScreen();
});

test('a name that the trainer already uses gets an inline message', async () => {
  const phone = await createSocialPhone({ profile: { role: 'trainer' } });
  await createGroup(phone.user);
  await phone.launchApp('/groups/new');

  await typeText('Group name', 'Northside Gym');
  await pressButton('Create group');

  expect(await screen.findByText(/You already run a group with this name/)).toBeOnTheScreen();
});

test('a removed member sees a notice until they dismiss it', async () => {
  const phone = await createSocialPhone();
  const { owner, group } = await createGym(phone.backend, phone.user);
  await owner.social.removeMember(group.id, phone.user.id);
  await phone.launchApp('/social');
  await screen.findByText('You were removed from Northside Gym');

  await pressButton('Dismiss');
  await advanceTimers(100);

  expect(screen.queryByText('You were removed from Northside Gym')).toBeNull();
});
