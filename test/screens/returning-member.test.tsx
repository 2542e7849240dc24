import { ACCOUNT_KEY } from '@fettle/mobile/storage/key-value-store.ts';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../support/users.ts';
import {
  advanceTimers,
  createSignedInPhone,
  pressButton,
  renderApp,
  typeText,
} from './support/app.tsx';

type Phone = Awaited<ReturnType<typeof createSignedInPhone>>;

async function signInAgain({ user, backend }: Phone, email = user.account.email) {
  await typeText('Email', email);
  await pressButton('Email me a code');
  await typeText('Code', backend.mailer.findLatestCode(email)!);
  await pressButton('Continue');
}

async function launchWithExpiredToken() {
  const phone = await createSignedInPhone();
  phone.backend.usersByToken.clear();
  await phone.launchApp();
  await screen.findByText(/Please sign in again/);
  return phone;
}

function listUserKeys({ user, keyValueStore }: Phone) {
  return [...keyValueStore.values.keys()].filter((key) => key.includes(user.account.id));
}

test('“Listen in workouts” stays off after signing out and in', async () => {
  const phone = await renderApp('/settings/voice');
  await fireEvent(
    await screen.findByRole('switch', { name: /Listen in workouts/ }),
    'valueChange',
    false,
  );
  await advanceTimers(0);
  await phone.launchApp('/settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await signInAgain(phone);
  await phone.launchApp('/settings/voice');

  expect(await screen.findByRole('switch', { name: /Listen in workouts/ })).not.toBeChecked();
});

test('signing in to a deleted account erases what its expired token left', async () => {
  const phone = await launchWithExpiredToken();
  phone.backend.usersById.get(phone.user.account.id)!.isDeleted = true;

  await signInAgain(phone);

  expect(listUserKeys(phone)).toEqual([]);
});

test('signing in to an erased account erases what its expired token left', async () => {
  const phone = await launchWithExpiredToken();
  phone.backend.usersById.delete(phone.user.account.id);

  await signInAgain(phone);

  expect(listUserKeys(phone)).toEqual([]);
});

test('signing in to another account keeps what an expired token left', async () => {
  const phone = await launchWithExpiredToken();
  const otherUser = await createUser(phone.backend);

  await signInAgain(phone, otherUser.account.email);

  expect(listUserKeys(phone)).toContainEqual(expect.stringMatching(/:profile$/));
});

test('a damaged stored account leads to sign-in', async () => {
  const phone = await createSignedInPhone();
  phone.keyValueStore.values.set(ACCOUNT_KEY, '{"id":"');

  await phone.launchApp();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
