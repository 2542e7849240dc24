import { deleteGroupWithNotice } from '@fettle/api/social/operations/groups';
import type { SocialEnv } from '@fettle/api/social/routes/context';
import { createSocialRoutes } from '@fettle/api/social/routes/index';
import type { Hono } from 'hono';
import { DEV_OPERATOR } from '../../settings.ts';
import { authenticateUser, type FakeApiState } from '../state.ts';
import { createFakeSocialStore } from './store.ts';
import { FakeSocialTables } from './tables.ts';

/** The server's social routes on an in-memory store, without rate limits. */
export function createFakeSocialRouter(state: FakeApiState): Hono<SocialEnv> {
  const tables = new FakeSocialTables(state.usersById);
  const store = createFakeSocialStore(tables);

  async function closeOrphanedGroups(): Promise<void> {
    const currentTime = state.clock.getCurrentTime().toISOString();
    for (const group of tables.groups.listRows()) {
      if (tables.findProfile(group.ownerId)) continue;
      await deleteGroupWithNotice({ store, userId: group.ownerId, currentTime }, group);
    }
  }

  return createSocialRoutes({
    store,
    clock: state.clock,
    async requireAccount(context, next) {
      context.set('account', authenticateUser(state, context).account);
      await store.runTransaction([], closeOrphanedGroups);
      tables.deleteOrphanedRows();
      await next();
    },
    limitCodeAttempts: (_context, next) => next(),
    limitReports: (_context, next) => next(),
    mailOperator: (mail) => state.mailer.sendMail({ ...mail, to: DEV_OPERATOR.email }),
  });
}
