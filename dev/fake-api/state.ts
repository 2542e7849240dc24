import { createAccountDeletedError, createUnauthorizedError } from '@fettle/api/http/errors';
import type { Account, Credentials } from '@fettle/domain/auth';
import type { Clock } from '@fettle/domain/common';
import type { Context } from 'hono';
import type { FakeMailer } from '../fakes/mailer.ts';
import type { FakeSyncLog } from './sync-log.ts';

export interface FakeUser {
  account: Account;
  isDeleted: boolean;
  syncLog: FakeSyncLog;
}

export interface FakeApiState {
  clock: Clock;
  mailer: FakeMailer;
  usersById: Map<string, FakeUser>;
  usersByToken: Map<string, FakeUser>;
}

export function issueCredentials(state: FakeApiState, user: FakeUser): Credentials {
  if (user.isDeleted) throw createAccountDeletedError(user.account.id);
  const token = crypto.randomUUID();
  state.usersByToken.set(token, user);
  return { token, account: user.account };
}

export function getBearerToken(context: Context): string {
  return context.req.header('authorization')?.replace('Bearer ', '') ?? '';
}

export function authenticateUser(state: FakeApiState, context: Context): FakeUser {
  const user = state.usersByToken.get(getBearerToken(context));
  if (!user) throw createUnauthorizedError();
  if (user.isDeleted) throw createAccountDeletedError(user.account.id);
  return user;
}
