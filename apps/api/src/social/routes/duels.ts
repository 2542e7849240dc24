import {
  buildListPage,
  type DuelAction,
  duelRequestSchema,
  getPageRange,
  resultRequestSchema,
} from '@fettle/domain/social';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { rejectInvalidInput } from '../../http/validation.ts';
import { getDuelView, listDuelViews, performDuelAction, startDuel } from '../operations/duels.ts';
import { type SocialEnv, validateIds, validatePageQuery } from './context.ts';

const validateDuelBody = zValidator('json', duelRequestSchema, rejectInvalidInput);
const validateResultBody = zValidator('json', resultRequestSchema, rejectInvalidInput);

export function createDuelsRouter(): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.get('/', validatePageQuery, async (context) => {
    const { offset } = context.req.valid('query');
    const duels = await listDuelViews(context.var.scope, getPageRange(offset));
    return context.json(buildListPage(duels, offset));
  });

  router.post('/', validateDuelBody, async (context) =>
    context.json(await startDuel(context.var.scope, context.req.valid('json'))),
  );

  router.get('/:id', validateIds, async (context) =>
    context.json(await getDuelView(context.var.scope, context.req.param('id'))),
  );

  for (const type of ['accept', 'decline', 'cancel'] as const) {
    router.post(`/:id/${type}`, validateIds, async (context) =>
      context.json(await performDuelAction(context.var.scope, context.req.param('id'), { type })),
    );
  }

  router.post('/:id/result', validateIds, validateResultBody, async (context) => {
    const action: DuelAction = { type: 'submitResult', result: context.req.valid('json') };
    const duel = await performDuelAction(context.var.scope, context.req.param('id'), action);
    return context.json(duel);
  });

  return router;
}
