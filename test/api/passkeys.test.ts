import type { Credentials, PasskeyChallenge, PasskeySummary } from '@fettle/domain/auth';
import { ApiClient } from '@fettle/mobile/api/client.ts';
import {
  authenticateWithPasskey,
  registerPasskey,
} from '@fettle/mobile/hooks/auth/passkey-ceremonies.ts';
import {
  AuthenticatorEmulator,
  PasskeysCredentialsMemoryRepository,
  WebAuthnEmulator,
} from 'nid-webauthn-emulator';
import { expect, test } from 'vitest';
import { listPasskeyOrigins } from '../../apps/api/src/auth/app-association.ts';
import { createBackendFetch, type SignedInUser } from '../../dev/backend.ts';
import { setUpRealBackend } from '../support/backends.ts';
import { createUser } from '../support/users.ts';

const publicUrl = 'https://api.example.com';
const fingerprint = Array(32).fill('FF').join(':');
const appIdentity = {
  appId: 'com.example.fettle',
  appleTeamId: 'ABCDE12345',
  androidCertificateFingerprints: [fingerprint],
};
const backend = await setUpRealBackend({ publicUrl, appIdentity });
const publicApi = new ApiClient({ apiUrl: '', fetch: createBackendFetch(backend) });

async function createUserWithPasskey() {
  const credentialsRepository = new PasskeysCredentialsMemoryRepository();
  const emulator = new WebAuthnEmulator(new AuthenticatorEmulator({ credentialsRepository }));
  const authenticator = {
    isSupported: () => true,
    createCredential: async (options: object) => emulator.createJSON(publicUrl, options as never),
    getCredential: async (options: object) => emulator.getJSON(publicUrl, options as never),
  };
  const user = await createUser(backend);
  await registerPasskey(user.api, authenticator);
  return { user, authenticator };
}

async function listPasskeys({ api }: SignedInUser) {
  return (await api.sendRequest<{ passkeys: PasskeySummary[] }>('GET', '/auth/passkey')).passkeys;
}

async function signChallenge() {
  const { authenticator } = await createUserWithPasskey();
  const { options, challengeToken } = await publicApi.sendRequest<PasskeyChallenge>(
    'POST',
    '/auth/passkey/sign-in/options',
  );
  return { challengeToken, credential: await authenticator.getCredential(options) };
}

function verifySignIn(body: object) {
  return publicApi.sendRequest<Credentials>('POST', '/auth/passkey/sign-in/verify', { body });
}

test('a registered passkey signs its owner in', async () => {
  const { user, authenticator } = await createUserWithPasskey();

  const credentials = await authenticateWithPasskey(publicApi, authenticator);

  expect(credentials?.account).toEqual(user.account);
});

test('the options for a second passkey exclude the first without its transports', async () => {
  const { user } = await createUserWithPasskey();

  const { options } = await user.api.sendRequest<PasskeyChallenge>(
    'POST',
    '/auth/passkey/register/options',
  );

  expect(options).toHaveProperty('excludeCredentials', [
    { id: expect.any(String), type: 'public-key' },
  ]);
});

test('a replayed challenge is refused', async () => {
  const body = await signChallenge();
  await verifySignIn(body);

  await expect(verifySignIn(body)).rejects.toMatchObject({ code: 'invalid_passkey' });
});

test('a signature over another challenge is refused', async () => {
  const { credential } = await signChallenge();
  const { challengeToken } = await signChallenge();

  await expect(verifySignIn({ credential, challengeToken })).rejects.toMatchObject({
    code: 'invalid_passkey',
  });
});

test('a removed passkey no longer signs in', async () => {
  const { user, authenticator } = await createUserWithPasskey();
  const [passkey] = await listPasskeys(user);

  await user.api.sendRequest('DELETE', `/auth/passkey/${passkey!.id}`);

  await expect(authenticateWithPasskey(publicApi, authenticator)).rejects.toMatchObject({
    code: 'invalid_passkey',
  });
});

test('another user cannot remove a passkey', async () => {
  const { user } = await createUserWithPasskey();
  const [passkey] = await listPasskeys(user);

  await (await createUser(backend)).api.sendRequest('DELETE', `/auth/passkey/${passkey!.id}`);

  expect(await listPasskeys(user)).toEqual([passkey]);
});

test('the passkey of a deleted account is refused', async () => {
  const { user, authenticator } = await createUserWithPasskey();

  await user.api.sendRequest('DELETE', '/account');

  await expect(authenticateWithPasskey(publicApi, authenticator)).rejects.toMatchObject({
    code: 'account_deleted',
  });
});

test('the Apple association file names the team and the app', async () => {
  expect(await publicApi.sendRequest('GET', '/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: ['ABCDE12345.com.example.fettle'] },
  });
});

test('the Android association file names the package and its certificate', async () => {
  expect(await publicApi.sendRequest('GET', '/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'com.example.fettle', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test('the Android origin is the certificate fingerprint in base64url', () => {
  expect(listPasskeyOrigins(publicUrl, appIdentity)).toContain(
    `android:apk-key-hash:${'_'.repeat(42)}8`,
  );
});
