import { type Database, deletedSessions } from '@fettle/db';
import type { Account } from '@fettle/domain/auth';
import { eq } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { createAccountDeletedError, createUnauthorizedError } from '../http/errors.ts';
import type { Auth } from './better-auth.ts';
import { hashSessionToken } from '../hashes.ts';

export interface SignedInEnv {
  Variables: { account: Account };
}

/** Middleware that authenticates the bearer token and sets `context.var.account`. */
export type AccountGuard = MiddlewareHandler<SignedInEnv>;

/** Returns `null` for an unknown `bearerToken`. Throws 410 if its account has been deleted. */
export async function findAccount(auth: Auth, bearerToken: string): Promise<Account | null> {
  const headers = new Headers({ authorization: `Bearer ${bearerToken}` });
  const session = await auth.api.getSession({ headers });
  if (!session) return null;

  const { id, email, birthDate, deletedRequestedAt } = session.user;
  if (deletedRequestedAt) throw createAccountDeletedError(id);
  return { id, email, birthDate };
}

async function isTokenOfErasedAccount(database: Database, bearerToken: string): Promise<boolean> {
  // A bearer token has the form `<session token>.<signature>`.
  const [sessionToken = ''] = bearerToken.split('.');
  const condition = eq(deletedSessions.tokenHash, hashSessionToken(sessionToken));
  return (await database.$count(deletedSessions, condition)) > 0;
}

export function createAccountGuard(auth: Auth, database: Database): AccountGuard {
  return async (context, next) => {
    const bearerToken = context.req.header('authorization')?.match(/^Bearer (.+)/i)?.[1];
    if (!bearerToken) throw createUnauthorizedError();

    const account = await findAccount(auth, bearerToken);
    if (!account) {
      const isErased = await isTokenOfErasedAccount(database, bearerToken);
      throw isErased ? createAccountDeletedError() : createUnauthorizedError();
    }
    context.set('account', account);
    await next();
  };
}
