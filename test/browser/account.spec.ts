import type { Page } from '@playwright/test';
import type { RealBackend } from '../support/real-backend.ts';
import { buildEntryRequest, createGym } from '../support/social.ts';
import { pullProfile } from '../support/sync-requests.ts';
import { createUser, generateEmail } from '../support/users.ts';
import { expect, openApp, pressButton, test } from './support/fixtures.ts';

async function submitEmailAndFillCode(page: Page, backend: RealBackend, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByText('Check your email').waitFor();
  await page.getByLabel('Code', { exact: true }).fill(backend.mailer.findLatestCode(email)!);
}

async function signIn(page: Page, backend: RealBackend, email: string) {
  await page.goto('/');
  await submitEmailAndFillCode(page, backend, email);
  await pressButton(page, 'Continue');
}

async function createRankedMember(backend: RealBackend) {
  const gym = await createGym(backend);
  await gym.member.social.submitEntry(gym.challenge.id, buildEntryRequest());
  await gym.owner.social.submitEntry(gym.challenge.id, buildEntryRequest());
  return gym;
}

async function deleteAccountInApp(page: Page, backend: RealBackend) {
  const gym = await createRankedMember(backend);
  await openApp(page, gym.member, '/settings/delete-account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await page.getByText('Your account has been deleted').waitFor();
  return gym;
}

async function deleteAccountOnline(page: Page, backend: RealBackend) {
  const gym = await createRankedMember(backend);
  await page.goto('/delete-account');
  await submitEmailAndFillCode(page, backend, gym.member.account.email);
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await page.getByRole('heading', { name: 'Your account has been deleted' }).waitFor();
  return gym;
}

for (const [location, deleteAccount] of Object.entries({
  'in the app': deleteAccountInApp,
  online: deleteAccountOnline,
})) {
  test(`acceptance 12: sign-in fails after deleting the account ${location}`, async ({
    page,
    backend,
  }) => {
    const { member } = await deleteAccount(page, backend);

    await signIn(page, backend, member.account.email);

    await expect(page.getByRole('alert')).toHaveText('This account has been deleted.');
  });

  test(`acceptance 12: the user leaves the rankings after deleting the account ${location}`, async ({
    page,
    backend,
  }) => {
    const { owner, challenge } = await deleteAccount(page, backend);

    const { items } = await owner.social.getRankings(challenge.id, 'all');

    expect(items.map((row) => row.displayName)).toEqual(['coach7']);
  });
}

test('the profile of a new user reaches PostgreSQL after onboarding', async ({ page, backend }) => {
  const email = generateEmail();
  await signIn(page, backend, email);
  await page.getByLabel('Date of birth').fill('1986-04-02');
  await pressButton(page, 'Create my account');
  await pressButton(page, 'Not now');

  await page.getByLabel('Display name').fill('rower42');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Height').fill('168');
  await page.getByLabel('Weight').fill('65,5');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Fat loss' }).click();
  for (const stepNumber of [3, 4, 5, 6]) {
    await pressButton(page, 'Continue');
    await page.getByText(`${stepNumber} of 6`).waitFor();
  }
  await pressButton(page, 'Finish');

  const secondClient = await createUser(backend, { email, profile: null });
  await expect
    .poll(() => pullProfile(secondClient))
    .toMatchObject({ weightKg: 65.5, goalPath: 'fatLoss' });
});

test('a passkey from the browser’s authenticator signs the user in', async ({ page, backend }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await openApp(page, await createUser(backend), '/settings/passkeys');
  await pressButton(page, 'Add a passkey');
  await page.getByText(/^Added/).waitFor();
  await page.goto('/settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await pressButton(page, 'Sign in with a passkey');

  await expect(page.getByRole('heading', { name: 'Workout', exact: true })).toBeVisible();
});
