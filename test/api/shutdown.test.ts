import { once } from 'node:events';
import { createServer } from 'node:http';
import { startJobs } from '@fettle/api';
import { shutDownServer } from '@fettle/api/shutdown';
import { connectDatabase } from '@fettle/db';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';

const backend = await setUpRealBackend({ logger: pino({ enabled: false }) });

test('a shutdown ends at its timeout while a query waits on a silent connection', async () => {
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const database = connectDatabase(proxy.url, () => {});
  const scheduler = await startJobs(backend.databaseUrl, backend.dependencies);
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  await database.execute('select 1');
  proxy.silenceConnections();
  database.execute('select 1').catch(() => {});

  expect(await shutDownServer({ server, scheduler, database }, 500)).toBe('timedOut');
});
