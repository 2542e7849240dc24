import { getAuthenticatorName } from '@better-auth/passkey';
import { passkeys } from '@fettle/db';
import {
  type PasskeyChallenge,
  type PasskeySummary,
  passkeyVerificationSchema,
} from '@fettle/domain/auth';
import { idSchema } from '@fettle/domain/common';
import { zValidator } from '@hono/zod-validator';
import { isAPIError } from 'better-auth/api';
import { and, eq } from 'drizzle-orm';
import { type Context, Hono } from 'hono';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies.ts';
import { RequestError } from '../http/errors.ts';
import { createRateLimiter } from '../http/rate-limit.ts';
import { rejectInvalidInput } from '../http/validation.ts';
import type { Auth } from './better-auth.ts';
import { readCredentials } from './credentials.ts';
import type { AccountGuard, SignedInEnv } from './guard.ts';

const MAX_PASSKEY_COUNT = 20;
const CHALLENGE_RATE_LIMIT = {
  name: 'passkey-challenge',
  maxRequestCount: 600,
  windowSeconds: 15 * 60,
};

const validateVerification = zValidator('json', passkeyVerificationSchema, rejectInvalidInput);
const validatePasskeyId = zValidator('param', z.object({ id: idSchema }), rejectInvalidInput);

/** Better Auth identifies a challenge by a cookie. The app has no cookies, so it gets a field. */
function toChallenge(result: { response: object; headers: Headers }): PasskeyChallenge {
  const cookie = result.headers.getSetCookie().find((text) => text.includes('passkey'));
  const challengeToken = cookie?.split(';')[0];
  if (!challengeToken) throw new Error('result.headers has no passkey challenge cookie');
  return { options: result.response, challengeToken };
}

function buildHeaders(context: Context, challengeToken = ''): Headers {
  return new Headers({
    authorization: context.req.header('authorization') ?? '',
    cookie: challengeToken,
  });
}

function throwPasskeyError(error: unknown): never {
  if (!isAPIError(error) || error.statusCode >= 500) throw error;
  throw new RequestError(
    400,
    'invalid_passkey',
    'That passkey didn’t work. Try again, or use an emailed code.',
  );
}

export function createPasskeyRouter(
  dependencies: AppDependencies,
  auth: Auth,
  requireAccount: AccountGuard,
): Hono<SignedInEnv> {
  const { database, getClientAddress } = dependencies;
  const limitChallenges = createRateLimiter(dependencies, CHALLENGE_RATE_LIMIT);
  const router = new Hono<SignedInEnv>();

  router.post('/register/options', requireAccount, async (context) => {
    const { id, email } = context.var.account;
    await limitChallenges(id);
    if ((await database.$count(passkeys, eq(passkeys.userId, id))) >= MAX_PASSKEY_COUNT) {
      throw new RequestError(
        409,
        'limit_reached',
        `You can have up to ${MAX_PASSKEY_COUNT} passkeys.`,
      );
    }
    const result = await auth.api.generatePasskeyRegistrationOptions({
      headers: buildHeaders(context),
      query: { name: email },
      returnHeaders: true,
    });
    // Better Auth turns absent transports into `['']`, and the iOS library rejects a transport
    // that it does not know. They are only a hint.
    for (const credential of result.response.excludeCredentials ?? []) delete credential.transports;
    return context.json(toChallenge(result));
  });

  router.post('/register/verify', requireAccount, validateVerification, async (context) => {
    const { challengeToken, credential } = context.req.valid('json');
    await auth.api
      .verifyPasskeyRegistration({
        headers: buildHeaders(context, challengeToken),
        body: { response: credential },
      })
      .catch(throwPasskeyError);
    return context.json({});
  });

  router.post('/sign-in/options', async (context) => {
    await limitChallenges(getClientAddress(context));
    const result = await auth.api.generatePasskeyAuthenticationOptions({
      headers: new Headers(),
      returnHeaders: true,
    });
    return context.json(toChallenge(result));
  });

  router.post('/sign-in/verify', validateVerification, async (context) => {
    const { challengeToken, credential } = context.req.valid('json');
    const { headers } = await auth.api
      .verifyPasskeyAuthentication({
        headers: new Headers({ cookie: challengeToken }),
        // Better Auth validates the remaining fields of `credential`.
        body: { response: credential as never },
        returnHeaders: true,
      })
      .catch(throwPasskeyError);
    return context.json(await readCredentials(auth, headers));
  });

  router.get('/', requireAccount, async (context) => {
    const rows = await database
      .select()
      .from(passkeys)
      .where(eq(passkeys.userId, context.var.account.id))
      .orderBy(passkeys.createdAt);
    const summaries: PasskeySummary[] = rows.map(({ id, aaguid, createdAt }) => ({
      id,
      providerName: getAuthenticatorName(aaguid) ?? null,
      createdAt: createdAt.toISOString(),
    }));
    return context.json({ passkeys: summaries });
  });

  router.delete('/:id', requireAccount, validatePasskeyId, async (context) => {
    const { id } = context.req.valid('param');
    await database
      .delete(passkeys)
      .where(and(eq(passkeys.id, id), eq(passkeys.userId, context.var.account.id)));
    return context.json({});
  });

  return router;
}
