import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { createRealBackend, type RealBackend } from '../../support/real-backend.ts';
import { PREVIEW_DIRECTORY } from './build-preview.ts';

/** Serves the exported preview on a loopback port, with the real API under `/api` and its web pages. */
export async function startPreviewServer(overrides: Parameters<typeof createRealBackend>[0] = {}) {
  const app = new Hono();
  app.get('/api/dev/latest-code', (context) =>
    context.json({ code: backend.mailer.findLatestCode() }),
  );
  app.all('/api/*', (context) =>
    backend.app.request(context.req.url.replace('/api', ''), context.req.raw),
  );
  app.on(['GET', 'POST'], ['/delete-account/*', '/privacy', '/static/*'], (context) =>
    backend.app.fetch(context.req.raw),
  );
  app.use(serveStatic({ root: PREVIEW_DIRECTORY }));
  app.use(serveStatic({ root: PREVIEW_DIRECTORY, path: 'index.html' }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }) as Server;
  await once(server, 'listening');

  const url = `http://localhost:${(server.address() as AddressInfo).port}`;
  const backend: RealBackend = await createRealBackend({ publicUrl: url, ...overrides });
  return {
    url,
    backend,
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await backend.dropDatabase();
    },
  };
}
