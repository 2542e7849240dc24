import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { createAiRouter } from './ai/router.ts';
import { createAuth } from './auth/better-auth.ts';
import { createAccountGuard } from './auth/guard.ts';
import { createAuthRouter } from './auth/router.ts';
import type { AppDependencies } from './dependencies.ts';
import { createErrorHandler, RequestError } from './http/errors.ts';
import { createSocialRouter } from './social/router.ts';
import { createSyncRouter } from './sync/router.ts';

const MAX_BODY_BYTES = 4 * 1024 * 1024;

export function createApp(dependencies: AppDependencies): Hono {
  const auth = createAuth(dependencies);
  const requireAccount = createAccountGuard(auth);

  const app = new Hono();
  app.use(
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: () => {
        throw new RequestError(413, 'body_too_large', `The body exceeds ${MAX_BODY_BYTES} bytes.`);
      },
    }),
  );
  app.route('/auth', createAuthRouter(dependencies, auth));
  app.route('/sync', createSyncRouter(dependencies, requireAccount));
  app.route('/ai', createAiRouter(dependencies, requireAccount));
  app.route('/', createSocialRouter(dependencies, requireAccount));
  app.notFound((context) => context.json({ code: 'not_found', message: 'No such route.' }, 404));
  app.onError(createErrorHandler(dependencies.logger));
  return app;
}
