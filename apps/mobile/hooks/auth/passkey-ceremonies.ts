import type { Credentials, PasskeyChallenge } from '@fettle/domain/auth';
import { type ApiClient, ApiError } from '../../api/client.ts';
import type { Passkeys } from '../../providers/services/passkeys.ts';

/** Runs one WebAuthn ceremony under `path`. Resolves to `null` if the user cancels. */
async function runCeremony<Result>(
  api: ApiClient,
  path: string,
  promptUser: (options: object) => Promise<object | null>,
  failureMessage: string,
): Promise<Result | null> {
  const { options, challengeToken } = await api.sendRequest<PasskeyChallenge>(
    'POST',
    `${path}/options`,
  );
  const credential = await promptUser(options).catch(() => {
    throw new ApiError(null, { code: 'authenticator_failed', message: failureMessage });
  });
  if (!credential) return null;
  return api.sendRequest<Result>('POST', `${path}/verify`, {
    body: { challengeToken, credential },
  });
}

/** Resolves to `false` if the user cancels. */
export async function registerPasskey(api: ApiClient, passkeys: Passkeys): Promise<boolean> {
  const result = await runCeremony(
    api,
    '/auth/passkey/register',
    (options) => passkeys.createCredential(options),
    'This phone couldn’t create a passkey. It may have one already, or need a screen lock.',
  );
  return result !== null;
}

/** Resolves to `null` if the user cancels. */
export function authenticateWithPasskey(
  api: ApiClient,
  passkeys: Passkeys,
): Promise<Credentials | null> {
  return runCeremony(
    api,
    '/auth/passkey/sign-in',
    (options) => passkeys.getCredential(options),
    'No Fettle passkey was found on this phone. Use an emailed code instead.',
  );
}
