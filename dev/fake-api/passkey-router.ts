import { RequestError } from '@fettle/api/http/errors';
import { type PasskeySummary, passkeyVerificationSchema } from '@fettle/domain/auth';
import { Hono } from 'hono';
import { authenticateUser, type FakeApiState, type FakeUser, issueCredentials } from './state.ts';

/** Identifies a passkey by its id, without verifying signatures. */
export function createFakePasskeyRouter(state: FakeApiState): Hono {
  const passkeysById = new Map<string, { user: FakeUser; summary: PasskeySummary }>();
  const router = new Hono();

  router.post('/:ceremony/options', (context) =>
    context.json({ options: {}, challengeToken: crypto.randomUUID() }),
  );

  router.post('/register/verify', async (context) => {
    const { id } = passkeyVerificationSchema.parse(await context.req.json()).credential;
    const summary = {
      id,
      providerName: null,
      createdAt: state.clock.getCurrentTime().toISOString(),
    };
    passkeysById.set(id, { user: authenticateUser(state, context), summary });
    return context.json({});
  });

  router.post('/sign-in/verify', async (context) => {
    const { id } = passkeyVerificationSchema.parse(await context.req.json()).credential;
    const passkey = passkeysById.get(id);
    if (!passkey) throw new RequestError(400, 'invalid_passkey', 'That passkey didn’t work.');
    return context.json(issueCredentials(state, passkey.user));
  });

  router.get('/', (context) => {
    const user = authenticateUser(state, context);
    const ownPasskeys = [...passkeysById.values()].filter((passkey) => passkey.user === user);
    return context.json({ passkeys: ownPasskeys.map((passkey) => passkey.summary) });
  });

  router.delete('/:id', (context) => {
    const id = context.req.param('id');
    if (passkeysById.get(id)?.user === authenticateUser(state, context)) passkeysById.delete(id);
    return context.json({});
  });

  return router;
}
