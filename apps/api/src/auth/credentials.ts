import type { Credentials } from '@fettle/domain/auth';
import type { Auth } from './better-auth.ts';
import { findAccount } from './guard.ts';

/** Reads the signed bearer token from the `responseHeaders` of a Better Auth sign-in call. */
export async function readCredentials(auth: Auth, responseHeaders: Headers): Promise<Credentials> {
  const token = responseHeaders.get('set-auth-token') ?? '';
  const account = await findAccount(auth, token);
  if (!account) throw new Error('responseHeaders has no valid set-auth-token header');
  return { token, account };
}
