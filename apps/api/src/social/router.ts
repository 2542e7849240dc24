import type { Hono } from 'hono';
import type { AccountGuard } from '../auth/guard.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createRateLimiter, type RateLimit } from '../http/rate-limit.ts';
import { deliverMail, waitForDelivery } from '../mail-delivery.ts';
import { createPostgresSocialStore } from './postgres/index.ts';
import type { SocialEnv } from './routes/context.ts';
import { createSocialRoutes } from './routes/index.ts';

const USER_CODE_LIMIT: RateLimit = {
  name: 'social-code-user',
  maxRequestCount: 15,
  windowSeconds: 15 * 60,
};

// A gym's members can all join from one network address.
const ADDRESS_CODE_LIMIT: RateLimit = {
  name: 'social-code-address',
  maxRequestCount: 300,
  windowSeconds: 15 * 60,
};

const REPORT_LIMIT: RateLimit = {
  name: 'social-report',
  maxRequestCount: 5,
  windowSeconds: 60 * 60,
};

/** The social routes on PostgreSQL. */
export function createSocialRouter(
  dependencies: AppDependencies,
  requireAccount: AccountGuard,
): Hono<SocialEnv> {
  const limitByUser = createRateLimiter(dependencies, USER_CODE_LIMIT);
  const limitByAddress = createRateLimiter(dependencies, ADDRESS_CODE_LIMIT);
  const limitByReporter = createRateLimiter(dependencies, REPORT_LIMIT);
  return createSocialRoutes({
    store: createPostgresSocialStore(dependencies.database),
    clock: dependencies.clock,
    requireAccount,
    async limitCodeAttempts(context, next) {
      await limitByUser(context.var.account.id);
      await limitByAddress(dependencies.getClientAddress(context));
      await next();
    },
    async limitReports(context, next) {
      await limitByReporter(context.var.account.id);
      await next();
    },
    mailOperator: (mail) =>
      waitForDelivery(deliverMail(dependencies, { ...mail, to: dependencies.operator.email })),
  });
}
