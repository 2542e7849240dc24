import { Hono } from 'hono';
import { shareResult, unshareResult } from '../operations/shared-results.ts';
import { type SocialEnv, validateIds } from './context.ts';

export function createResultSharesRouter(): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.get('/:resultId', validateIds, async (context) => {
    const { store, userId } = context.var.scope;
    return context.json(await store.listShares(userId, context.req.param('resultId')));
  });

  router.put('/:resultId/:groupId', validateIds, async (context) => {
    await shareResult(context.var.scope, context.req.param());
    return context.json({});
  });

  router.delete('/:resultId/:groupId', validateIds, async (context) => {
    await unshareResult(context.var.scope, context.req.param());
    return context.json({});
  });

  return router;
}
