import { createApp } from '@fettle/api';
import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { ipRestriction } from 'hono/ip-restriction';
import { PREVIEW_PORT } from '../settings.ts';
import type { DevDependencies } from './dependencies.ts';

/** The real API, plus CORS for the preview and `GET /dev/latest-code` for loopback clients. */
export function createDevApp(dependencies: DevDependencies): Hono {
  const app = new Hono();
  app.use(
    cors({ origin: [`http://localhost:${PREVIEW_PORT}`, `http://127.0.0.1:${PREVIEW_PORT}`] }),
  );
  app.use(
    '/dev/*',
    ipRestriction(getConnInfo, { allowList: ['127.0.0.1', '::1', '::ffff:127.0.0.1'] }),
  );
  app.get('/dev/latest-code', (context) =>
    context.json({ code: dependencies.mailer.findLatestCode(context.req.query('email')) }),
  );
  const api = createApp(dependencies);
  app.all('*', (context) => api.fetch(context.req.raw, context.env));
  return app;
}
