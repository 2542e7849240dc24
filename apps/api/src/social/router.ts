import { Hono } from 'hono';
import type { AccountGuard, SignedInEnv } from '../auth/guard.ts';
import type { AppDependencies } from '../dependencies.ts';

export function createSocialRouter(
  _dependencies: AppDependencies,
  requireAccount: AccountGuard,
): Hono<SignedInEnv> {
  const router = new Hono<SignedInEnv>();
  router.use('/groups/*', requireAccount);
  return router;
}
