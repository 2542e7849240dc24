import type { SocialEnv } from '@fettle/api/social/routes/context';
import { createSocialRoutes } from '@fettle/api/social/routes/index';
import type { Hono } from 'hono';
import { authenticateUser, type FakeApiState } from '../state.ts';
import { createFakeSocialStore } from './store.ts';
import { FakeSocialTables } from './tables.ts';

/** The server's social routes on an in-memory store, without rate limits. */
export function createFakeSocialRouter(state: FakeApiState): Hono<SocialEnv> {
  const tables = new FakeSocialTables(state.usersById);
  return createSocialRoutes({
    store: createFakeSocialStore(tables),
    clock: state.clock,
    requireAccount(context, next) {
      context.set('account', authenticateUser(state, context).account);
      tables.deleteOrphanedRows();
      return next();
    },
    limitCodeAttempts: (_context, next) => next(),
  });
}
