import { peopleLookupRequestSchema } from '@fettle/domain/social';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { rejectInvalidInput } from '../../http/validation.ts';
import { blockPerson, listDeletedUserIds } from '../operations/people.ts';
import { type SocialEnv, validateIds } from './context.ts';

const validateLookupBody = zValidator('json', peopleLookupRequestSchema, rejectInvalidInput);

export function createPeopleRouter(): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.get('/blocked', async (context) => {
    const { store, userId } = context.var.scope;
    return context.json(await store.listBlockedPeople(userId));
  });

  router.put('/blocked/:userId', validateIds, async (context) => {
    await blockPerson(context.var.scope, context.req.param('userId'));
    return context.json({});
  });

  router.delete('/blocked/:userId', validateIds, async (context) => {
    const { store, userId } = context.var.scope;
    await store.deleteBlock(userId, context.req.param('userId'));
    return context.json({});
  });

  router.post('/deleted', validateLookupBody, async (context) =>
    context.json(await listDeletedUserIds(context.var.scope, context.req.valid('json').userIds)),
  );

  return router;
}
