import { RequestError } from '@fettle/api/http/errors';
import type { Account } from '@fettle/domain/auth';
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

export function rejectDeletedUser(user: FakeUser): void {
  if (user.isDeleted)
    throw new RequestError(410, 'account_deleted', 'This account has been deleted.');
}

export function getBearerToken(context: Context): string {
  return context.req.header('authorization')?.replace('Bearer ', '') ?? '';
}

export function authenticateUser(state: FakeApiState, context: Context): FakeUser {
  const user = state.usersByToken.get(getBearerToken(context));
  if (!user) throw new RequestError(401, 'unauthorized', 'Sign in again to continue.');
  rejectDeletedUser(user);
  return user;
}
