import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildFoodLog } from '../../support/records/nutrition.ts';
import {
  createPhone,
  createSignedInPhone,
  pressButton,
  renderApp,
  typeText,
} from '../support/app.tsx';

const changes = [createUpsert('foodLogs', buildFoodLog())];

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Email');
}

test('signing out leaves nothing on the phone', async () => {
  const phone = await renderApp('/settings', { changes });

  await signOut();

  expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
});

test('signing out with unsynced changes warns that they would be lost', async () => {
  const phone = await createSignedInPhone();
  await (await phone.openStoredSession()).store.saveRecord('foodLogs', buildFoodLog());
  phone.services.connectivity.setOnline(false);
  await phone.launchApp('/settings');

  await pressButton('Sign out');

  expect(screen.getByRole('heading', { name: /changes? not synced/ })).toBeOnTheScreen();
});

test('account deletion is disabled until DELETE is typed', async () => {
  await renderApp('/settings/delete-account');

  await typeText('Type DELETE to confirm', 'DEL');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('deleting the account clears the phone', async () => {
  const phone = await renderApp('/settings/delete-account', { changes });
  await typeText('Type DELETE to confirm', 'delete ');

  await pressButton('Delete my account');
  await screen.findByText('Your account has been deleted.');

  expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
});

test('deleting the account offline says that the server is unreachable', async () => {
  const phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);
  await phone.launchApp('/settings/delete-account');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete my account');

  expect(await screen.findByText(/can’t reach Fettle/)).toBeOnTheScreen();
});

test('a phone clears itself when its account was deleted elsewhere', async () => {
  const phone = await createSignedInPhone({ changes });
  await phone.user.api.sendRequest('DELETE', '/account');

  await phone.launchApp();
  await screen.findByText('Your account has been deleted.');

  expect(await phone.keyValueStore.getAllKeys()).toEqual([]);
});

test('a passkey added in Settings signs in from Welcome', async () => {
  await renderApp('/settings');
  await pressButton('Passkeys');
  await pressButton('Add a passkey');
  await pressButton('Back');
  await signOut();

  await pressButton('Sign in with a passkey');

  expect(await screen.findByRole('heading', { name: 'Workout' })).toBeOnTheScreen();
});

test('a removed passkey leaves the list', async () => {
  await renderApp('/settings/passkeys');
  await pressButton('Add a passkey');

  await pressButton('Remove Passkey');
  await pressButton('Remove');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

test('passkey sign-in on a phone without a passkey suggests the emailed code', async () => {
  await createPhone().launchApp();

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(/No Fettle passkey was found/)).toBeOnTheScreen();
});

test('the passkey offer stays open when the system prompt is cancelled', async () => {
  const phone = await renderApp('/', { profile: null });
  phone.services.passkeys.isCancelledByUser = true;

  await pressButton('Create a passkey');

  expect(screen.getByText('Skip the code next time')).toBeOnTheScreen();
});

test('a phone without passkey support goes straight to onboarding', async () => {
  const phone = await createSignedInPhone({ profile: null });
  phone.services.passkeys.hasSupport = false;

  await phone.launchApp();

  expect(await screen.findByText('Let’s get to know you')).toBeOnTheScreen();
});
