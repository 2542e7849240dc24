import { Hono } from 'hono';
import type { AccountGuard, SignedInEnv } from '../auth/guard.ts';
import type { AppDependencies } from '../dependencies.ts';

export function createAiRouter(
  _dependencies: AppDependencies,
  requireAccount: AccountGuard,
): Hono<SignedInEnv> {
  const router = new Hono<SignedInEnv>();
  router.use(requireAccount);
  return router;
}
