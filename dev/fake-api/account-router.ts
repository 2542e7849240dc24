import { RequestError } from '@fettle/api/http/errors';
import {
  codeRequestSchema,
  codeVerificationSchema,
  isAdult,
  UNDERAGE_MESSAGE,
} from '@fettle/domain/auth';
import { type LocalDate, toLocalDate } from '@fettle/domain/common';
import { Hono } from 'hono';
import { type FakeApiState, type FakeUser, getBearerToken, rejectDeletedUser } from './state.ts';
import { FakeSyncLog } from './sync-log.ts';

function findOrCreateUser(state: FakeApiState, email: string, birthDate?: LocalDate): FakeUser {
  const existingUser = [...state.usersById.values()].find((user) => user.account.email === email);
  if (existingUser) return existingUser;
  if (!birthDate) throw new RequestError(422, 'birth_date_required', 'Enter your date of birth.');
  if (!isAdult(birthDate, toLocalDate(state.clock.getCurrentTime()))) {
    throw new RequestError(403, 'underage', UNDERAGE_MESSAGE);
  }
  const account = { id: crypto.randomUUID(), email, birthDate };
  const user = { account, isDeleted: false, syncLog: new FakeSyncLog() };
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
    const { email, code, birthDate } = codeVerificationSchema.parse(await context.req.json());
    if (code !== state.mailer.findLatestCode(email)) {
      throw new RequestError(400, 'invalid_code', 'That code isn’t right. Check the latest email.');
    }
    const user = findOrCreateUser(state, email, birthDate);
    rejectDeletedUser(user);
    const token = crypto.randomUUID();
    state.usersByToken.set(token, user);
    return context.json({ token, account: user.account });
  });

  router.post('/auth/sign-out', (context) => {
    state.usersByToken.delete(getBearerToken(context));
    return context.json({});
  });

  return router;
}
