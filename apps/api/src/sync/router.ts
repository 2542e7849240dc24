import { pullQuerySchema, pushRequestSchema } from '@fettle/domain/sync';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import type { AccountGuard, SignedInEnv } from '../auth/guard.ts';
import type { AppDependencies } from '../dependencies.ts';
import { rejectInvalidInput } from '../http/validation.ts';
import { pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';

export function createSyncRouter(
  { database }: AppDependencies,
  requireAccount: AccountGuard,
): Hono<SignedInEnv> {
  const router = new Hono<SignedInEnv>();
  router.use(requireAccount);

  router.get('/', zValidator('query', pullQuerySchema, rejectInvalidInput), async (context) => {
    const { cursor } = context.req.valid('query');
    return context.json(await pullChanges(database, context.var.account.id, cursor));
  });

  router.put('/', zValidator('json', pushRequestSchema, rejectInvalidInput), async (context) => {
    const { changes } = context.req.valid('json');
    return context.json(await pushChanges(database, context.var.account.id, changes));
  });

  return router;
}
