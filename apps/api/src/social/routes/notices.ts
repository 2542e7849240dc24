import { Hono } from 'hono';
import { type SocialEnv, validateIds } from './context.ts';

export function createNoticesRouter(): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.get('/', async (context) => {
    const { store, userId } = context.var.scope;
    return context.json(await store.listNotices(userId));
  });

  router.delete('/:id', validateIds, async (context) => {
    const { store, userId } = context.var.scope;
    await store.deleteNotice(userId, context.req.param('id'));
    return context.json({});
  });

  return router;
}
