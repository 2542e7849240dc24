import type { ChallengeEntryRequest, ChallengeRequest, DuelRequest } from '@fettle/domain/social';
import { SocialClient } from '@fettle/mobile/api/social-client.ts';
import { addDays } from 'date-fns';
import type { Backend, SignedInUser } from '../../dev/backend.ts';
import { createUser, type UserOptions } from './users.ts';

export const DAY_MS = 24 * 3_600_000;

export type SocialUser = ReturnType<typeof toSocialUser>;

export function toSocialUser(user: SignedInUser) {
  return { ...user, id: user.account.id, social: new SocialClient(user.api) };
}

export async function createSocialUser(
  backend: Backend,
  displayName: string,
  options: UserOptions = {},
) {
  const profile = { displayName, ...options.profile };
  return toSocialUser(await createUser(backend, { ...options, profile }));
}

export function createTrainer(backend: Backend) {
  return createSocialUser(backend, 'coach7', { profile: { role: 'trainer' } });
}

export async function createGroup(owner: SocialUser, ...members: SocialUser[]) {
  const group = await owner.social.createGroup('Northside Gym');
  for (const member of members) await member.social.joinGroup(group.inviteCode!);
  return { ...group, inviteCode: group.inviteCode! };
}

/** Builds a push-up challenge that is live for the next 14 days. */
export function buildChallengeRequest(
  backend: Backend,
  groupId: string,
  overrides: Partial<ChallengeRequest> = {},
): ChallengeRequest {
  const currentTime = backend.clock.getCurrentTime();
  return {
    groupId,
    name: 'January push-ups',
    testCode: 'pushUp',
    variant: 'toes',
    startAt: currentTime.toISOString(),
    endAt: addDays(currentTime, 14).toISOString(),
    ...overrides,
  };
}

export function buildEntryRequest(overrides: Partial<ChallengeEntryRequest> = {}) {
  return { id: crypto.randomUUID(), value: 20, cameraVerified: true, shared: true, ...overrides };
}

/** Creates a group with a live challenge, its owner `coach7` and the member `kettle88`. */
export async function createGym(backend: Backend, ...otherMembers: SocialUser[]) {
  const owner = await createTrainer(backend);
  const member = await createSocialUser(backend, 'kettle88');
  const group = await createGroup(owner, member, ...otherMembers);
  const challenge = await owner.social.createChallenge(buildChallengeRequest(backend, group.id));
  return { owner, member, group, challenge };
}

export async function addFriendship(user: SocialUser, friend: SocialUser) {
  await user.social.addFriend((await friend.social.getFriendCode()).code);
}

export function buildDuelRequest(opponent: SocialUser, overrides: Partial<DuelRequest> = {}) {
  return { opponentId: opponent.id, testCode: 'pushUp', variant: 'toes', ...overrides } as const;
}

export async function startDuel(challenger: SocialUser, opponent: SocialUser) {
  await addFriendship(challenger, opponent);
  return challenger.social.startDuel(buildDuelRequest(opponent));
}

/** Creates a pending push-up duel from `rower42` to `kettle88`. */
export async function createPendingDuel(backend: Backend) {
  const challenger = await createSocialUser(backend, 'rower42');
  const opponent = await createSocialUser(backend, 'kettle88');
  const { id: duelId } = await startDuel(challenger, opponent);
  return { challenger, opponent, duelId };
}

export async function createAcceptedDuel(backend: Backend) {
  const fixture = await createPendingDuel(backend);
  await fixture.opponent.social.respondToDuel(fixture.duelId, 'accept');
  return fixture;
}

export function submitCount(user: SocialUser, duelId: string, value: number) {
  return user.social.submitDuelResult(duelId, { value, cameraVerified: true });
}
