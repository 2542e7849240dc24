import type { Server } from 'node:http';
import { promisify } from 'node:util';
import type { Database } from '@fettle/db';
import type { PgBoss } from 'pg-boss';
import { waitWithTimeout } from './timeout.ts';

interface ServerResources {
  server: Server;
  scheduler: PgBoss;
  database: Database;
}

/** The listeners stay, because npm forwards a signal that its process group has also received. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

async function closeResources({ server, scheduler, database }: ServerResources): Promise<void> {
  // A proxy could otherwise reuse a keep-alive connection indefinitely.
  server.prependListener('request', (_request, response) => {
    response.setHeader('connection', 'close');
  });
  await promisify(server.close.bind(server))();
  await scheduler.stop();
  await database.$client.end();
}

/** Finishes the requests and jobs in progress, and waits at most `timeoutMs` for them. */
export function shutDownServer(
  resources: ServerResources,
  timeoutMs: number,
): Promise<'finished' | 'timedOut'> {
  return waitWithTimeout(closeResources(resources), timeoutMs);
}
