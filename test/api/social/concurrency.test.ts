import { createApp } from '@fettle/api';
import { connectDatabase } from '@fettle/db';
import { ApiClient } from '@fettle/mobile/api/client.ts';
import { afterAll, expect, test } from 'vitest';
import { createBackendFetch } from '../../../dev/backend.ts';
import { setUpRealBackend } from '../../support/backends.ts';
import {
  buildDuelRequest,
  buildEntryRequest,
  createAcceptedDuel,
  createGym,
  createPendingDuel,
  createSocialUser,
  type SocialUser,
  submitCount,
  toSocialUser,
} from '../../support/social.ts';

const REQUEST_COUNT = 12;

const backend = await setUpRealBackend();
const secondDatabase = connectDatabase(backend.databaseUrl, () => {});
const secondApp = createApp({ ...backend.dependencies, database: secondDatabase });
afterAll(() => secondDatabase.$client.end());

function connectToSecondInstance(user: SocialUser) {
  const fetch = createBackendFetch({ ...backend, app: secondApp });
  return toSocialUser({ ...user, api: new ApiClient({ apiUrl: '', fetch, token: user.token }) });
}

/** Sends concurrent requests, alternating between two instances. Returns the successful ones. */
async function sendConcurrently<Result>(
  user: SocialUser,
  sendRequest: (client: SocialUser, index: number) => Promise<Result>,
) {
  const clients = [user, connectToSecondInstance(user)];
  const outcomes = await Promise.allSettled(
    Array.from({ length: REQUEST_COUNT }, (_, index) => sendRequest(clients[index % 2]!, index)),
  );
  for (const outcome of outcomes) {
    if (outcome.status === 'rejected') expect(outcome.reason.status).toBeLessThan(500);
  }
  return outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
}

test('concurrent joins store one membership', async () => {
  const { group } = await createGym(backend);
  const user = await createSocialUser(backend, 'rower42');

  const groups = await sendConcurrently(user, ({ social }) => social.joinGroup(group.inviteCode));

  expect(groups.map(({ memberCount }) => memberCount)).toEqual(Array(REQUEST_COUNT).fill(3));
});

test('concurrent submissions of one entry store it once', async () => {
  const { member, challenge } = await createGym(backend);
  const entry = buildEntryRequest();

  await sendConcurrently(member, ({ social }) => social.submitEntry(challenge.id, entry));

  expect(await member.social.listEntries(challenge.id)).toHaveLength(1);
});

test('entries that race with the closing of their group leave no row', async () => {
  const { owner, member, group, challenge } = await createGym(backend);

  await Promise.all([
    sendConcurrently(member, ({ social }) => social.submitEntry(challenge.id, buildEntryRequest())),
    owner.social.closeGroup(group.id),
  ]);

  expect(await member.api.sendRequest('GET', '/social/export')).toMatchObject({
    challengeEntries: [],
  });
});

test('concurrent requests for a first friend code return one code', async () => {
  const user = await createSocialUser(backend, 'rower42');

  const responses = await sendConcurrently(user, ({ social }) => social.getFriendCode());

  expect(new Set(responses.map(({ code }) => code)).size).toBe(1);
});

test('two users who challenge each other concurrently get one duel', async () => {
  const { owner, member } = await createGym(backend);

  await Promise.all([
    sendConcurrently(owner, ({ social }) => social.startDuel(buildDuelRequest(member))),
    sendConcurrently(member, ({ social }) => social.startDuel(buildDuelRequest(owner))),
  ]);

  expect((await member.social.listDuels()).items).toHaveLength(1);
});

test('concurrent accepts and declines give one status', async () => {
  const { opponent, duelId } = await createPendingDuel(backend);

  const duels = await sendConcurrently(opponent, ({ social }, index) =>
    social.respondToDuel(duelId, index % 2 === 0 ? 'accept' : 'decline'),
  );

  const { status } = await opponent.social.getDuel(duelId);
  expect(duels.map((duel) => duel.status)).toEqual(Array(REQUEST_COUNT / 2).fill(status));
});

test('one of several concurrent different results is stored', async () => {
  const { opponent, duelId } = await createAcceptedDuel(backend);

  const duels = await sendConcurrently(opponent, (client, index) =>
    submitCount(client, duelId, index),
  );

  expect(duels).toEqual([await opponent.social.getDuel(duelId)]);
});

test('concurrent results of both members complete the duel', async () => {
  const { challenger, opponent, duelId } = await createAcceptedDuel(backend);

  await Promise.all([
    sendConcurrently(challenger, (client) => submitCount(client, duelId, 34)),
    sendConcurrently(opponent, (client) => submitCount(client, duelId, 41)),
  ]);

  expect(await opponent.social.getDuel(duelId)).toMatchObject({
    status: 'completed',
    ownResult: { value: 41 },
    rivalResult: { value: 34 },
  });
});
