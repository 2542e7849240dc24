import { codeRequestSchema, codeVerificationSchema } from '@fettle/domain/auth';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import type { AppDependencies } from '../dependencies.ts';
import { createRateLimiter, type RateLimiter } from '../http/rate-limit.ts';
import { rejectInvalidInput } from '../http/validation.ts';
import type { Auth } from './better-auth.ts';
import { sendSignInCode, signInWithCode } from './sign-in-codes.ts';

const RATE_LIMIT_WINDOW_SECONDS = 15 * 60;

export function createAuthRouter(dependencies: AppDependencies, auth: Auth): Hono {
  function createLimiter(name: string, maxRequestCount: number): RateLimiter {
    const windowSeconds = RATE_LIMIT_WINDOW_SECONDS;
    return createRateLimiter(dependencies, { name, maxRequestCount, windowSeconds });
  }
  // The address limits are higher because the members of a gym share one address.
  const limitRequestsByEmail = createLimiter('code-request-email', 5);
  const limitRequestsByAddress = createLimiter('code-request-address', 60);
  const limitAttemptsByEmail = createLimiter('code-attempt-email', 15);
  const limitAttemptsByAddress = createLimiter('code-attempt-address', 180);

  const router = new Hono();

  router.post(
    '/code/request',
    zValidator('json', codeRequestSchema, rejectInvalidInput),
    async (context) => {
      const { email } = context.req.valid('json');
      await limitRequestsByAddress(dependencies.getClientAddress(context));
      await limitRequestsByEmail(email);
      await sendSignInCode(dependencies, auth, email);
      return context.json({});
    },
  );

  router.post(
    '/code/verify',
    zValidator('json', codeVerificationSchema, rejectInvalidInput),
    async (context) => {
      const verification = context.req.valid('json');
      await limitAttemptsByAddress(dependencies.getClientAddress(context));
      await limitAttemptsByEmail(verification.email);
      return context.json(await signInWithCode(dependencies, auth, verification));
    },
  );

  router.post('/sign-out', async (context) => {
    await auth.api.signOut({ headers: context.req.raw.headers });
    return context.json({});
  });

  return router;
}
