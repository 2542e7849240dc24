import { users } from '@fettle/db';
import {
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
} from '@fettle/domain/auth';
import { zValidator } from '@hono/zod-validator';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import type { AppDependencies } from '../dependencies.ts';
import { createInvalidCodeError } from '../http/errors.ts';
import { rejectInvalidInput } from '../http/validation.ts';
import { requireAdult } from './age-gate.ts';
import type { Auth } from './better-auth.ts';
import { createMailedCodes } from './codes.ts';
import { readCredentials } from './credentials.ts';

/** Returns the id of the user whose email address `verification` has proved. */
async function findOrCreateUser(
  { database, clock }: AppDependencies,
  { email, birthDate, utcOffsetMin }: CodeVerification,
): Promise<string> {
  const existingUser = await database.query.users.findFirst({ where: eq(users.email, email) });
  if (existingUser) return existingUser.id;

  requireAdult(birthDate, clock, utcOffsetMin);
  const [newUser] = await database
    .insert(users)
    .values({ email, birthDate, name: '', emailVerified: true })
    .onConflictDoNothing()
    .returning({ id: users.id });
  // A concurrent request has used the code.
  if (!newUser) throw createInvalidCodeError();
  return newUser.id;
}

export function createAuthRouter(dependencies: AppDependencies, auth: Auth): Hono {
  const codes = createMailedCodes(dependencies, 'signIn');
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
      const verification = context.req.valid('json');
      await codes.checkCode(context, verification.email, verification.code);
      // A sign-up that is refused here leaves the code valid for the next attempt.
      const userId = await findOrCreateUser(dependencies, verification);
      await codes.consumeCodes(verification.email);

      const { headers } = await auth.api.startSession({ body: { userId }, returnHeaders: true });
      return context.json(await readCredentials(auth, headers));
    },
  );

  router.post('/sign-out', async (context) => {
    await auth.api.signOut({ headers: context.req.raw.headers });
    return context.json({});
  });

  return router;
}
