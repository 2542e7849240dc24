import { codeRequestSchema, codeVerificationSchema } from '@fettle/domain/auth';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import type { AppDependencies } from '../dependencies.ts';
import { rejectInvalidInput } from '../http/validation.ts';
import { requireAdult } from './age-gate.ts';
import type { Auth } from './better-auth.ts';
import { createMailedCodes, throwCodeError } from './codes.ts';
import { readCredentials } from './credentials.ts';

export function createAuthRouter(dependencies: AppDependencies, auth: Auth): Hono {
  const codes = createMailedCodes(dependencies, auth, 'signIn');
  const router = new Hono();

  router.post(
    '/code/request',
    zValidator('json', codeRequestSchema, rejectInvalidInput),
    async (context) => {
      await codes.sendCode(context, context.req.valid('json').email);
      return context.json({});
    },
  );

  router.post(
    '/code/verify',
    zValidator('json', codeVerificationSchema, rejectInvalidInput),
    async (context) => {
      const { email, code, birthDate } = context.req.valid('json');
      // A sign-up that is refused here leaves the code valid for the next attempt.
      const { hasAccount } = await codes.checkCode(context, email, code);
      if (!hasAccount) requireAdult(birthDate, dependencies.clock);

      const { headers } = await auth.api
        .signInEmailOTP({ body: { email, otp: code, birthDate }, returnHeaders: true })
        .catch(throwCodeError);
      return context.json(await readCredentials(auth, headers));
    },
  );

  router.post('/sign-out', async (context) => {
    await auth.api.signOut({ headers: context.req.raw.headers });
    return context.json({});
  });

  return router;
}
