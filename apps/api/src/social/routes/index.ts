import type { Clock } from '@fettle/domain/common';
import { Hono } from 'hono';
import type { AccountGuard } from '../../auth/guard.ts';
import { exportSocialData } from '../operations/export.ts';
import type { SocialStore } from '../operations/store.ts';
import { createChallengesRouter } from './challenges.ts';
import type { SocialEnv, SocialMiddleware } from './context.ts';
import { createDuelsRouter } from './duels.ts';
import { createFriendsRouter } from './friends.ts';
import { createGroupsRouter } from './groups.ts';
import { createNoticesRouter } from './notices.ts';
import { createPeopleRouter } from './people.ts';
import { createReportsRouter, type ReportDependencies } from './reports.ts';
import { createResultSharesRouter } from './result-shares.ts';

interface SocialRouteDependencies extends ReportDependencies {
  store: SocialStore;
  clock: Clock;
  requireAccount: AccountGuard;
  /** Runs before each request that looks up an invite code or a friend code. */
  limitCodeAttempts: SocialMiddleware;
}

function createExportRouter(): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();
  router.get('/', async (context) => context.json(await exportSocialData(context.var.scope)));
  return router;
}

export function createSocialRoutes({
  store,
  clock,
  requireAccount,
  limitCodeAttempts,
  ...reportDependencies
}: SocialRouteDependencies): Hono<SocialEnv> {
  const setScope: SocialMiddleware = (context, next) => {
    const currentTime = clock.getCurrentTime().toISOString();
    context.set('scope', { store, userId: context.var.account.id, currentTime });
    return next();
  };
  const routersByPrefix = {
    '/groups': createGroupsRouter(limitCodeAttempts),
    '/notices': createNoticesRouter(),
    '/challenges': createChallengesRouter(),
    '/result-shares': createResultSharesRouter(),
    '/friends': createFriendsRouter(limitCodeAttempts),
    '/people': createPeopleRouter(),
    '/reports': createReportsRouter(reportDependencies),
    '/duels': createDuelsRouter(),
    '/social/export': createExportRouter(),
  };

  const routes = new Hono<SocialEnv>();
  for (const [prefix, router] of Object.entries(routersByPrefix)) {
    routes.use(`${prefix}/*`, requireAccount, setScope);
    routes.route(prefix, router);
  }
  return routes;
}
