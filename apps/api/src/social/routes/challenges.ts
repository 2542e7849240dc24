import {
  challengeEntryRequestSchema,
  challengeRequestSchema,
  entrySharingRequestSchema,
  rankingsQuerySchema,
} from '@fettle/domain/social';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { rejectInvalidInput } from '../../http/validation.ts';
import {
  createChallenge,
  deleteChallenge,
  deleteEntry,
  getRankingsPage,
  requireChallenge,
  submitEntry,
  updateEntrySharing,
} from '../operations/challenges.ts';
import { type SocialEnv, validateIds } from './context.ts';

const validateChallengeBody = zValidator('json', challengeRequestSchema, rejectInvalidInput);
const validateEntryBody = zValidator('json', challengeEntryRequestSchema, rejectInvalidInput);
const validateSharingBody = zValidator('json', entrySharingRequestSchema, rejectInvalidInput);
const validateRankingsQuery = zValidator('query', rankingsQuerySchema, rejectInvalidInput);

export function createChallengesRouter(): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.get('/', async (context) => {
    const { store, userId, currentTime } = context.var.scope;
    return context.json(await store.listChallengesEndingAfter(userId, currentTime));
  });

  router.post('/', validateChallengeBody, async (context) =>
    context.json(await createChallenge(context.var.scope, context.req.valid('json'))),
  );

  router.get('/:id', validateIds, async (context) =>
    context.json(await requireChallenge(context.var.scope, context.req.param('id'))),
  );

  router.delete('/:id', validateIds, async (context) => {
    await deleteChallenge(context.var.scope, context.req.param('id'));
    return context.json({});
  });

  router.get('/:id/rankings', validateIds, validateRankingsQuery, async (context) => {
    const query = context.req.valid('query');
    return context.json(await getRankingsPage(context.var.scope, context.req.param('id'), query));
  });

  router.get('/:id/entries', validateIds, async (context) => {
    const { scope } = context.var;
    const challenge = await requireChallenge(scope, context.req.param('id'));
    return context.json(await scope.store.listEntries(scope.userId, challenge.id));
  });

  router.post('/:id/entries', validateIds, validateEntryBody, async (context) => {
    const fields = context.req.valid('json');
    return context.json(await submitEntry(context.var.scope, context.req.param('id'), fields));
  });

  router.patch('/:id/entries/:entryId', validateIds, validateSharingBody, async (context) => {
    const { id: challengeId, entryId } = context.req.param();
    const { shared } = context.req.valid('json');
    const entry = await updateEntrySharing(context.var.scope, { challengeId, entryId }, shared);
    return context.json(entry);
  });

  router.delete('/:id/members/:userId/entries/:entryId', validateIds, async (context) => {
    const { id: challengeId, userId, entryId } = context.req.param();
    await deleteEntry(context.var.scope, { challengeId, userId, id: entryId });
    return context.json({});
  });

  return router;
}
