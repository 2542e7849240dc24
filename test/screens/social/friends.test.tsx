import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addFriendship, createSocialUser } from '../../support/social.ts';
import { pressButton, typeText } from '../support/app.tsx';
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
  const phone = await createSocialPhone();
  await addFriendship(phone.user, await createSocialUser(phone.backend, 'rower42'));
  await phone.launchApp('/friends');

  await pressButton('Options for rower42');
  await pressButton(/^Remove friend/);
  await pressButton('Remove');

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});
