import { createUpsert } from '@fettle/domain/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Backend } from '../../../dev/backend.ts';
import { createFakeBackend } from '../../../dev/fake-api/index.ts';
import { createFakeSocialRouter } from '../../../dev/fake-api/social/router.ts';
import { setUpBothBackends } from '../../support/backends.ts';
import { buildAssessmentResult } from '../../support/records/assessment.ts';
import {
  buildChallengeRequest,
  buildDuelRequest,
  buildEntryRequest,
  createGroup,
  createGym,
  createSocialUser,
  createTrainer,
  type SocialUser,
  submitCount,
} from '../../support/social.ts';
import { pushChanges } from '../../support/sync-requests.ts';

/** The statuses for a signed-out caller, an outsider, a member and the owner, in that order. */
const EXPECTED_STATUSES = {
  'GET /groups': [401, 200, 200, 200],
  'POST /groups': [401, 200, 403, 200],
  'POST /groups/join': [401, 200, 200, 200],
  'GET /groups/:groupId': [401, 404, 200, 200],
  'DELETE /groups/:groupId': [401, 404, 403, 200],
  'POST /groups/:groupId/invite-code': [401, 404, 403, 200],
  'GET /groups/:groupId/members': [401, 404, 200, 200],
  'DELETE /groups/:groupId/members/:privateMemberId': [401, 404, 403, 200],
  'DELETE /groups/:groupId/members/:ownerId': [401, 404, 403, 409],
  'GET /groups/:groupId/challenges': [401, 404, 200, 200],
  'GET /groups/:groupId/shared-results': [401, 404, 200, 200],
  'GET /groups/:groupId/progress': [401, 404, 403, 200],
  'GET /groups/:groupId/progress/:privateMemberId': [401, 404, 403, 200],
  'GET /notices': [401, 200, 200, 200],
  'DELETE /notices/:noticeId': [401, 200, 200, 200],
  'GET /challenges': [401, 200, 200, 200],
  'POST /challenges': [401, 404, 403, 200],
  'GET /challenges/:challengeId': [401, 404, 200, 200],
  'DELETE /challenges/:challengeId': [401, 404, 403, 200],
  'GET /challenges/:challengeId/rankings': [401, 404, 200, 200],
  'GET /challenges/:challengeId/entries': [401, 404, 200, 200],
  'POST /challenges/:challengeId/entries': [401, 404, 200, 200],
  'PATCH /challenges/:challengeId/entries/:entryId': [401, 404, 200, 404],
  'DELETE /challenges/:challengeId/members/:privateMemberId/entries/:entryId': [401, 404, 403, 200],
  'GET /result-shares/:resultId': [401, 200, 200, 200],
  'PUT /result-shares/:resultId/:groupId': [401, 404, 200, 404],
  'DELETE /result-shares/:resultId/:groupId': [401, 404, 200, 200],
  'GET /friends': [401, 200, 200, 200],
  'POST /friends': [401, 200, 200, 200],
  'GET /friends/code': [401, 200, 200, 200],
  'POST /friends/code': [401, 200, 200, 200],
  'DELETE /friends/:privateMemberId': [401, 200, 200, 200],
  'GET /people/blocked': [401, 200, 200, 200],
  'PUT /people/blocked/:privateMemberId': [401, 404, 200, 200],
  'DELETE /people/blocked/:privateMemberId': [401, 200, 200, 200],
  'POST /people/deleted': [401, 200, 200, 200],
  'POST /reports': [401, 404, 200, 200],
  'GET /duels': [401, 200, 200, 200],
  'POST /duels': [401, 404, 200, 200],
  'GET /duels/:duelId': [401, 404, 200, 404],
  'POST /duels/:duelId/accept': [401, 404, 200, 404],
  'POST /duels/:duelId/decline': [401, 404, 409, 404],
  'POST /duels/:duelId/cancel': [401, 404, 200, 404],
  'POST /duels/:duelId/result': [401, 404, 200, 404],
  'GET /social/export': [401, 200, 200, 200],
};
const ROUTES = Object.keys(EXPECTED_STATUSES);
const PARAMETER_PATTERN = /:(\w+)/g;
const UNSHARED_VALUE = 137;

/**
 * The outsider is the trainer of another group. `privateMember` has `UNSHARED_VALUE` in an entry,
 * in an assessment result and in a duel that the member has not completed.
 */
async function createFixture(backend: Backend) {
  const outsider = await createTrainer(backend);
  await createGroup(outsider);
  const privateResult = buildAssessmentResult({ rawValue: UNSHARED_VALUE });
  const privateMember = await createSocialUser(backend, 'rower42', {
    changes: [createUpsert('assessmentResults', privateResult)],
  });
  const { owner, member, group, challenge } = await createGym(backend, privateMember);
  const privateEntry = buildEntryRequest({ value: UNSHARED_VALUE, shared: false });
  await privateMember.social.submitEntry(challenge.id, privateEntry);
  await privateMember.social.submitEntry(challenge.id, buildEntryRequest());
  const privateDuel = await privateMember.social.startDuel(buildDuelRequest(member));
  await submitCount(privateMember, privateDuel.id, UNSHARED_VALUE);

  const result = buildAssessmentResult();
  await pushChanges(member, createUpsert('assessmentResults', result));
  await member.social.setResultSharing(result.id, group.id, true);
  const entry = await member.social.submitEntry(challenge.id, buildEntryRequest());
  const duelRequest = buildDuelRequest(member, { testCode: 'squat60s', variant: null });
  const duel = await privateMember.social.startDuel(duelRequest);
  await member.social.respondToDuel(duel.id, 'accept');

  const ids: Record<string, string> = {
    groupId: group.id,
    challengeId: challenge.id,
    entryId: entry.id,
    resultId: result.id,
    duelId: duel.id,
    noticeId: crypto.randomUUID(),
    ownerId: owner.id,
    privateMemberId: privateMember.id,
  };
  const bodies: Record<string, unknown> = {
    'POST /groups': { name: 'Sunday Runners' },
    'POST /groups/join': { code: group.inviteCode },
    'POST /challenges': buildChallengeRequest(backend, group.id),
    'POST /challenges/:challengeId/entries': buildEntryRequest(),
    'PATCH /challenges/:challengeId/entries/:entryId': { shared: false },
    'POST /friends': await privateMember.social.getFriendCode(),
    'POST /people/deleted': { userIds: [privateMember.id] },
    'POST /reports': { subjectType: 'person', subjectId: privateMember.id, reason: 'other' },
    'POST /duels': buildDuelRequest(privateMember, { testCode: 'chairStand30s', variant: null }),
    'POST /duels/:duelId/result': { value: 20, cameraVerified: true },
  };

  function callRoute(
    route: string,
    caller: SocialUser | null,
    input: { id?: string; body?: string } = {},
  ) {
    const [method, pattern] = route.split(' ');
    const path = pattern!.replace(PARAMETER_PATTERN, (_match, name) => input.id ?? ids[name]!);
    const headers = new Headers({ 'content-type': 'application/json' });
    if (caller) headers.set('authorization', `Bearer ${caller.token}`);
    const body = input.body ?? JSON.stringify(bodies[route]);
    return backend.app.request(path, { method, headers, body });
  }
  return { outsider, member, owner, group, callRoute, routesWithBody: Object.keys(bodies) };
}

test('the table contains every social route', () => {
  const { routes } = createFakeSocialRouter(createFakeBackend());
  const registeredRoutes = routes
    .filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path}`.replace(PARAMETER_PATTERN, ':id'));

  expect(new Set(ROUTES.map((route) => route.replace(PARAMETER_PATTERN, ':id')))).toEqual(
    new Set(registeredRoutes),
  );
});

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  describe.each(Object.entries(EXPECTED_STATUSES))('%s', (route, expectedStatuses) => {
    const responses: { status: number; text: string }[] = [];
    let inviteCode: string;
    beforeAll(async () => {
      const { outsider, member, owner, group, callRoute } = await createFixture(backend);
      inviteCode = group.inviteCode;
      for (const caller of [null, outsider, member, owner]) {
        const response = await callRoute(route, caller);
        responses.push({ status: response.status, text: await response.text() });
      }
    });

    test('returns the expected status for each role', () => {
      expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
    });

    test('returns no email address', () => {
      for (const { text } of responses) expect(text).not.toContain('@');
    });

    test('returns no unshared value of another user', () => {
      for (const { text } of responses) expect(text).not.toContain(`":${UNSHARED_VALUE}`);
    });

    test('returns the invite code to the owner only', () => {
      for (const { text } of responses.slice(0, -1)) expect(text).not.toContain(inviteCode);
    });
  });

  describe('invalid input', () => {
    let fixture: Awaited<ReturnType<typeof createFixture>>;
    beforeAll(async () => {
      fixture = await createFixture(backend);
    });

    test.each(ROUTES.filter((route) => route.includes(':')))(
      '%s rejects a malformed id',
      async (route) => {
        const response = await fixture.callRoute(route, fixture.owner, { id: 'not-an-id%00' });

        expect(response.status).toBe(400);
      },
    );

    test.each(['{', 'null', '[]', '{"name":"a\\u0000","code":7}'])(
      'every route with a body rejects %s',
      async (body) => {
        for (const route of fixture.routesWithBody) {
          const response = await fixture.callRoute(route, fixture.owner, { body });

          expect(response.status, route).toBe(400);
        }
      },
    );

    test.each([
      'GET /duels?offset=-1',
      'GET /duels?offset=1e99',
      'GET /friends?search=%00',
      'GET /challenges/:challengeId/rankings?board=other',
    ])('rejects %s', async (route) => {
      expect((await fixture.callRoute(route, fixture.owner)).status).toBe(400);
    });
  });
});
