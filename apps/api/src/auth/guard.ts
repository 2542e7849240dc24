import type { Account } from '@fettle/domain/auth';
import type { MiddlewareHandler } from 'hono';
import { RequestError } from '../http/errors.ts';
import type { Auth } from './better-auth.ts';

export interface SignedInEnv {
  Variables: { account: Account };
}

/** Middleware that authenticates the bearer token and sets `context.var.account`. */
export type AccountGuard = MiddlewareHandler<SignedInEnv>;

/** Resolves an `Authorization` header. Throws 401 `unauthorized` or 410 `account_deleted`. */
export async function authenticateAccount(auth: Auth, authorization: string): Promise<Account> {
  const session = await auth.api.getSession({ headers: new Headers({ authorization }) });
  if (!session) throw new RequestError(401, 'unauthorized', 'Sign in again to continue.');

  const { id, email, birthDate, deletedRequestedAt } = session.user;
  if (deletedRequestedAt) {
    throw new RequestError(410, 'account_deleted', 'This account has been deleted.');
  }
  return { id, email, birthDate };
}

export function createAccountGuard(auth: Auth): AccountGuard {
  return async (context, next) => {
    const authorization = context.req.header('authorization') ?? '';
    context.set('account', await authenticateAccount(auth, authorization));
    await next();
  };
}
