import type { Credentials } from '@fettle/domain/auth';
import { ACCOUNT_KEY } from '@fettle/mobile/storage/key-value-store.ts';

export const FAKE_TOKEN_KEY = 'fake-secure-store:token';

/** Returns the key-value entries with which the app starts signed in. */
export function listCredentialEntries({ token, account }: Credentials): [string, string][] {
  return [
    [FAKE_TOKEN_KEY, token],
    [ACCOUNT_KEY, JSON.stringify(account)],
  ];
}
