import { Hono } from 'hono';
import type { AccountGuard, SignedInEnv } from '../auth/guard.ts';
import type { AppDependencies } from '../dependencies.ts';
import { requestAccountDeletion } from './deletion.ts';

export function createAccountRouter(
  dependencies: AppDependencies,
  requireAccount: AccountGuard,
): Hono<SignedInEnv> {
  const router = new Hono<SignedInEnv>();

  router.delete('/', requireAccount, async (context) => {
    await requestAccountDeletion(dependencies, context.var.account.email);
    return context.json({});
  });

  return router;
}
