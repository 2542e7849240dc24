import { createErrorHandler } from '@fettle/api/http/errors';
import { rejectInvalidInput } from '@fettle/api/http/validation';
import { pullQuerySchema, pushRequestSchema } from '@fettle/domain/sync';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { FakeClock } from '../fakes/clock.ts';
import { FakeMailer } from '../fakes/mailer.ts';
import { DEV_OPERATOR } from '../settings.ts';
import { createFakeAccountRouter } from './account-router.ts';
import { createFakePasskeyRouter } from './passkey-router.ts';
import { createFakeSocialRouter } from './social/router.ts';
import { authenticateUser, type FakeApiState } from './state.ts';

export interface FakeBackend extends FakeApiState {
  app: Hono;
  clock: FakeClock;
}

/** Creates an in-memory implementation of the API. The contract tests run against both. */
export function createFakeBackend(): FakeBackend {
  const clock = new FakeClock();
  const state: FakeApiState = {
    clock,
    mailer: new FakeMailer(),
    usersById: new Map(),
    usersByToken: new Map(),
  };

  const app = new Hono();
  app.get('/sync', zValidator('query', pullQuerySchema, rejectInvalidInput), (context) => {
    const { syncLog } = authenticateUser(state, context);
    return context.json(syncLog.pullChanges(context.req.valid('query')));
  });
  app.put('/sync', zValidator('json', pushRequestSchema, rejectInvalidInput), async (context) => {
    const { syncLog } = authenticateUser(state, context);
    return context.json(await syncLog.pushChanges(context.req.valid('json')));
  });
  app.get('/operator', (context) => context.json(DEV_OPERATOR));
  app.route('/', createFakeAccountRouter(state));
  app.route('/auth/passkey', createFakePasskeyRouter(state));
  app.route('/', createFakeSocialRouter(state));
  app.onError(createErrorHandler(console));
  return { ...state, app, clock };
}
