import type { Credentials } from '@fettle/domain/auth';
import type { Clock, LocalDate } from '@fettle/domain/common';
import type { Profile } from '@fettle/domain/profile';
import { type Change, MAX_PUSH_CHANGE_COUNT, type PushResponse } from '@fettle/domain/sync';
import { ApiClient, type Fetch } from '@fettle/mobile/api/client.ts';
import type { Hono } from 'hono';
import type { FakeMailer } from './fakes/mailer.ts';

/** The real or the fake API, called in this process. */
export interface Backend {
  app: Hono;
  mailer: FakeMailer;
  clock: Clock;
}

export interface SignedInUser extends Credentials {
  api: ApiClient;
}

export interface NewUser {
  email: string;
  birthDate: LocalDate;
  /** `null` leaves onboarding incomplete. */
  profile: Profile | null;
  changes?: readonly Change[];
}

export function createBackendFetch(backend: Backend): Fetch {
  return async (url, init) => backend.app.request(url, init);
}

/** Sends `changes` in as many requests as needed. Throws if one is rejected. */
export async function pushAllChanges(api: ApiClient, changes: readonly Change[]): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += MAX_PUSH_CHANGE_COUNT) {
    const body = { changes: changes.slice(offset, offset + MAX_PUSH_CHANGE_COUNT) };
    const { rejections } = await api.sendRequest<PushResponse>('PUT', '/sync', { body });
    const [rejection] = rejections;
    if (rejection)
      throw new Error(`changes[${offset + rejection.index}] was rejected: ${rejection.reason}`);
  }
}

/** Signs up through the public routes, then uploads the user's profile and `changes`. */
export async function registerUser(
  backend: Backend,
  { email, birthDate, profile, changes = [] }: NewUser,
): Promise<SignedInUser> {
  const connection = { apiUrl: '', fetch: createBackendFetch(backend) };
  const publicApi = new ApiClient(connection);
  await publicApi.sendRequest('POST', '/auth/code/request', { body: { email } });
  const credentials = await publicApi.sendRequest<Credentials>('POST', '/auth/code/verify', {
    body: { email, birthDate, code: backend.mailer.findLatestCode(email) },
  });

  const api = new ApiClient({ ...connection, token: credentials.token });
  const updatedAt = backend.clock.getCurrentTime().toISOString();
  const profileChanges: Change[] = profile ? [{ type: 'profile', fields: profile, updatedAt }] : [];
  await pushAllChanges(api, [...profileChanges, ...changes]);
  return { ...credentials, api };
}
