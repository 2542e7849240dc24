import { pullQuerySchema, pushRequestSchema } from '@fettle/domain/sync';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import type { AccountGuard, SignedInEnv } from '../auth/guard.ts';
import type { AppDependencies } from '../dependencies.ts';
import { limitBodySize } from '../http/body-limit.ts';
import { rejectInvalidInput } from '../http/validation.ts';
import { respondWithChunks } from './json-chunks.ts';
import { pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';
import { limitConcurrentUploads } from './upload-limit.ts';

export function createSyncRouter(
  dependencies: AppDependencies,
  requireAccount: AccountGuard,
): Hono<SignedInEnv> {
  const router = new Hono<SignedInEnv>();
  router.use(requireAccount);

  router.get('/', zValidator('query', pullQuerySchema, rejectInvalidInput), async (context) => {
    const query = context.req.valid('query');
    const chunks = await pullChanges(dependencies.database, context.var.account.id, query);
    return respondWithChunks(context, chunks);
  });

  router.put(
    '/',
    limitConcurrentUploads(),
    limitBodySize,
    zValidator('json', pushRequestSchema, rejectInvalidInput),
    async (context) => {
      const request = context.req.valid('json');
      const chunks = await pushChanges(dependencies, context.var.account.id, request);
      return respondWithChunks(context, chunks);
    },
  );

  return router;
}
