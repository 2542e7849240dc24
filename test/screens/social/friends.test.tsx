import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addFriendship, createSocialUser } from '../../support/social.ts';
import { pressButton, pressControl, typeText } from '../support/app.tsx';
import { createSocialPhone } from './support.ts';

test('a friend added by code appears in the list', async () => {
  const phone = await createSocialPhone();
  const friend = await createSocialUser(phone.backend, 'rower42');
  const { code } = await friend.social.getFriendCode();
  await phone.launchApp('/friends');
  await pressButton('Add by code');

  await typeText('Friend code', code);
  await pressButton('Add friend');

  expect(await screen.findByText('rower42')).toBeOnTheScreen();
});

test('removing the only friend shows the empty state', async () => {
  await openFriendOptions();

  await pressButton(/^Remove friend/);
  await pressButton('Remove');

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

async function openFriendOptions() {
  const phone = await createSocialPhone();
  await addFriendship(phone.user, await createSocialUser(phone.backend, 'rower42'));
  await phone.launchApp('/friends');
  await pressButton('Options for rower42');
  return phone;
}

test('a member blocks a friend after confirming', async () => {
  const { user } = await openFriendOptions();

  await pressButton(/^Block/);
  await pressButton('Block');

  expect(await user.social.listBlockedPeople()).toMatchObject([{ displayName: 'rower42' }]);
});

test('a member unblocks a person from the blocked list', async () => {
  const phone = await createSocialPhone();
  const friend = await createSocialUser(phone.backend, 'rower42');
  await addFriendship(phone.user, friend);
  await phone.user.social.setBlocking(friend.id, true);
  await phone.launchApp('/friends');
  await pressButton(/^Blocked people/);

  await pressButton('Unblock rower42');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('a report reaches the operator with its reason and details', async () => {
  const { backend } = await openFriendOptions();
  await pressButton(/^Report/);

  await pressControl('radio', 'Harassment or bullying');
  await typeText('Details (optional)', 'Ten duels a day');
  await pressButton('Send report');

  expect(backend.mailer.sentMails.at(-1)).toMatchObject({
    subject: 'Fettle report: Harassment or bullying',
    text: expect.stringContaining('Ten duels a day'),
  });
});
