import { profiles } from '@fettle/db';
import { aiCommandRequestSchema, aiPlanRequestSchema } from '@fettle/domain/ai';
import { zValidator } from '@hono/zod-validator';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import type { AccountGuard, SignedInEnv } from '../auth/guard.ts';
import type { AppDependencies } from '../dependencies.ts';
import { RequestError } from '../http/errors.ts';
import { createRateLimiter, type RateLimit } from '../http/rate-limit.ts';
import { rejectInvalidInput } from '../http/validation.ts';
import { interpretCommand } from './command.ts';
import type { AiModel } from './model.ts';
import { generatePlan } from './plan.ts';

const PLAN_LIMIT: RateLimit = { name: 'ai-plan', maxRequestCount: 10, windowSeconds: 3600 };
const COMMAND_LIMIT: RateLimit = { name: 'ai-command', maxRequestCount: 60, windowSeconds: 3600 };

export function createAiRouter(
  dependencies: AppDependencies,
  requireAccount: AccountGuard,
): Hono<SignedInEnv> {
  const { aiModel, database, logger } = dependencies;
  const limitPlans = createRateLimiter(dependencies, PLAN_LIMIT);
  const limitCommands = createRateLimiter(dependencies, COMMAND_LIMIT);

  const requireConsent: AccountGuard = async (context, next) => {
    const [profile] = await database
      .select({ aiHelpConsent: profiles.aiHelpConsent })
      .from(profiles)
      .where(eq(profiles.userId, context.var.account.id));
    if (!profile?.aiHelpConsent) {
      throw new RequestError(403, 'ai_consent_required', 'Turn on AI help in Settings first.');
    }
    await next();
  };

  async function callModel<Answer>(query: (model: AiModel) => Promise<Answer>): Promise<Answer> {
    if (!aiModel)
      throw new RequestError(503, 'ai_not_configured', 'AI help isn’t set up on this server.');
    try {
      return await query(aiModel);
    } catch (error) {
      logger.warn({ error }, 'AI model request failed');
      throw new RequestError(502, 'ai_failed', 'AI help didn’t give a usable answer.');
    }
  }

  const router = new Hono<SignedInEnv>();
  router.use(requireAccount, requireConsent);

  router.post(
    '/plan',
    zValidator('json', aiPlanRequestSchema, rejectInvalidInput),
    async (context) => {
      await limitPlans(context.var.account.id);
      return context.json(
        await callModel((model) => generatePlan(model, context.req.valid('json'))),
      );
    },
  );

  router.post(
    '/command',
    zValidator('json', aiCommandRequestSchema, rejectInvalidInput),
    async (context) => {
      await limitCommands(context.var.account.id);
      const { transcript } = context.req.valid('json');
      return context.json(await callModel((model) => interpretCommand(model, transcript)));
    },
  );

  return router;
}
