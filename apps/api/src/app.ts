import { users } from '@fettle/db';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { createAccountRouter } from './account/router.ts';
import { createAiRouter } from './ai/router.ts';
import { createAppAssociationRouter } from './auth/app-association.ts';
import { createAuth } from './auth/better-auth.ts';
import { createAccountGuard } from './auth/guard.ts';
import { createPasskeyRouter } from './auth/passkey-router.ts';
import { createAuthRouter } from './auth/router.ts';
import type { AppDependencies } from './dependencies.ts';
import { limitBodySize } from './http/body-limit.ts';
import { createErrorHandler } from './http/errors.ts';
import { createSocialRouter } from './social/router.ts';
import { createSyncRouter } from './sync/router.ts';
import { renderNotFoundPage } from './web/pages.ts';
import { createWebRouter } from './web/router.ts';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  imgSrc: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export function createApp(dependencies: AppDependencies): Hono {
  const auth = createAuth(dependencies);
  const requireAccount = createAccountGuard(auth, dependencies.database);

  // `strict: false` ignores a trailing slash.
  const app = new Hono({ strict: false });
  app.use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.use(async (context, next) => {
    // Keeps personal data out of proxies and the phone's HTTP cache.
    context.header('cache-control', 'no-store');
    await next();
  });
  app.use(compress());
  // This router limits the body itself, after it has admitted the request.
  app.route('/sync', createSyncRouter(dependencies, requireAccount));
  app.use(limitBodySize);
  app.route('/auth', createAuthRouter(dependencies, auth));
  app.route('/auth/passkey', createPasskeyRouter(dependencies, auth, requireAccount));
  app.route('/.well-known', createAppAssociationRouter(dependencies.appIdentity));
  app.route('/account', createAccountRouter(dependencies, requireAccount));
  app.route('/ai', createAiRouter(dependencies, requireAccount));
  app.route('/', createSocialRouter(dependencies, requireAccount));
  app.route('/', createWebRouter(dependencies));
  app.get('/health', async (context) => {
    await dependencies.database.select({ id: users.id }).from(users).limit(1);
    return context.json({ status: 'ok' });
  });
  app.notFound((context) =>
    context.req.header('accept')?.includes('text/html')
      ? context.html(renderNotFoundPage(), 404)
      : context.json({ code: 'not_found', message: 'No such route.' }, 404),
  );
  app.onError(createErrorHandler(dependencies.logger));
  return app;
}
