import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createUser } from '../support/users.ts';
import {
  advanceTimers,
  createPhone,
  createSignedInPhone,
  pressButton,
  typeText,
} from './support/app.tsx';

const EMAIL = 'new@example.com';

async function requestCode(phone: ReturnType<typeof createPhone>, email = EMAIL) {
  await phone.launchApp();
  await typeText('Email', email);
  await pressButton('Email me a code');
}

async function enterMailedCode(phone: ReturnType<typeof createPhone>) {
  await requestCode(phone);
  await typeText('Code', phone.backend.mailer.findLatestCode(EMAIL)!);
  await pressButton('Continue');
}

async function enterWrongCode() {
  const phone = createPhone();
  await requestCode(phone);
  await typeText('Code', phone.backend.mailer.findLatestCode() === '000000' ? '111111' : '000000');
  await pressButton('Continue');
}

async function signUp(birthDate: string) {
  await enterMailedCode(createPhone());
  await typeText('Date of birth', birthDate);
  await pressButton('Create my account');
}

test('a new adult is offered a passkey', async () => {
  await signUp('1990-05-01');

  expect(await screen.findByText('Skip the code next time')).toBeOnTheScreen();
});

test('a member can sign up on the morning of their 18th birthday', async () => {
  await signUp('2009-01-07');

  expect(await screen.findByText('Skip the code next time')).toBeOnTheScreen();
});

test('a new user under 18 sees the refusal inline', async () => {
  await signUp('2009-01-08');

  expect(await screen.findByRole('alert')).toHaveTextContent(/18 or older/);
});

test('a returning user lands on the Workout tab', async () => {
  const phone = createPhone();
  await createUser(phone.backend, { email: EMAIL });

  await enterMailedCode(phone);

  expect(await screen.findByRole('heading', { name: 'Workout' })).toBeOnTheScreen();
});

test('a malformed email address gets an inline message', async () => {
  await requestCode(createPhone(), 'new@example');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an email address like you@example.com',
  );
});

test('a wrong code gets an inline message', async () => {
  await enterWrongCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
});

test('editing a wrong code removes its message', async () => {
  await enterWrongCode();
  await screen.findByRole('alert');

  await typeText('Code', '222222');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the birth date step shows the age of the chosen date', async () => {
  await enterMailedCode(createPhone());

  await typeText('Date of birth', '1990-05-01');

  expect(screen.getByText(/That makes you 36\./)).toBeOnTheScreen();
});

test('a user can sign out while the first sync keeps failing', async () => {
  const phone = createPhone();
  await createUser(phone.backend, { email: EMAIL });
  const { fetch } = phone.services;
  phone.services.fetch = async (url, init) =>
    url.startsWith('/sync') ? new Response('Bad Gateway', { status: 502 }) : fetch(url, init);
  await enterMailedCode(phone);

  await pressButton('Sign out');
  await advanceTimers(10_000);
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('an unreachable server is reported inline', async () => {
  const phone = createPhone();
  phone.services.connectivity.setOnline(false);

  await requestCode(phone);

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Fettle/);
});

test('a request without a response for 15 s offers a retry', async () => {
  const phone = createPhone();
  phone.services.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
  await requestCode(phone);

  await advanceTimers(15_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a signed-in user can launch the app offline', async () => {
  const phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);

  await phone.launchApp();

  expect(await screen.findByRole('heading', { name: 'Workout' })).toBeOnTheScreen();
});

test('a 401 response returns the user to sign-in', async () => {
  const phone = await createSignedInPhone();
  phone.backend.usersByToken.clear();

  await phone.launchApp();

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});

test('a 401 response keeps the queue', async () => {
  const phone = await createSignedInPhone();
  await (await phone.openStoredSession()).store.updateProfile({ weightKg: 75 });
  phone.backend.usersByToken.clear();

  await phone.launchApp();
  await screen.findByText(/Please sign in again/);

  const { syncStore } = await phone.openStoredSession();
  expect(syncStore.getNextBatch()?.changes[0]).toMatchObject({ fields: { weightKg: 75 } });
});

test('typing an email address hides the passkey error', async () => {
  await createPhone().launchApp();
  await pressButton('Sign in with a passkey');
  const error = await screen.findByRole('alert');

  await typeText('Email', EMAIL);

  expect(error).not.toBeOnTheScreen();
});
