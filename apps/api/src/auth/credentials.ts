import type { Credentials } from '@fettle/domain/auth';
import type { Auth } from './better-auth.ts';
import { authenticateAccount } from './guard.ts';

/** Reads the signed bearer token from the `responseHeaders` of a Better Auth sign-in call. */
export async function readCredentials(auth: Auth, responseHeaders: Headers): Promise<Credentials> {
  const token = responseHeaders.get('set-auth-token');
  if (token === null) throw new Error('responseHeaders has no set-auth-token header');
  return { token, account: await authenticateAccount(auth, `Bearer ${token}`) };
}
