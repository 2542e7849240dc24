import { requireAdult } from '@fettle/api/auth/age-gate';
import { createInvalidCodeError } from '@fettle/api/http/errors';
import {
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
} from '@fettle/domain/auth';
import { Hono } from 'hono';
import {
  authenticateUser,
  type FakeApiState,
  type FakeUser,
  getBearerToken,
  issueCredentials,
} from './state.ts';
import { FakeSyncLog } from './sync-log.ts';

function findOrCreateUser(
  state: FakeApiState,
  { email, birthDate, utcOffsetMin }: CodeVerification,
): FakeUser {
  const existingUser = [...state.usersById.values()].find((user) => user.account.email === email);
  if (existingUser) return existingUser;
  requireAdult(birthDate, state.clock, utcOffsetMin);
  const account = { id: crypto.randomUUID(), email, birthDate };
  const user = { account, isDeleted: false, syncLog: new FakeSyncLog(state.clock) };
  state.usersById.set(account.id, user);
  return user;
}

export function createFakeAccountRouter(state: FakeApiState): Hono {
  const router = new Hono();

  router.post('/auth/code/request', async (context) => {
    const { email } = codeRequestSchema.parse(await context.req.json());
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
    await state.mailer.sendMail({ to: email, subject: 'Your Fettle sign-in code', text: code });
    return context.json({});
  });

  router.post('/auth/code/verify', async (context) => {
    const verification = codeVerificationSchema.parse(await context.req.json());
    const expectedCode = state.mailer.findLatestCode(verification.email);
    if (verification.code !== expectedCode) throw createInvalidCodeError();
    return context.json(issueCredentials(state, findOrCreateUser(state, verification)));
  });

  router.post('/auth/sign-out', (context) => {
    state.usersByToken.delete(getBearerToken(context));
    return context.json({});
  });

  router.delete('/account', (context) => {
    authenticateUser(state, context).isDeleted = true;
    return context.json({});
  });

  return router;
}
