import { Socket } from 'node:net';
import { join } from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';
import * as schema from './schema/index.ts';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Below the app's 15 s request timeout, and above the pool's 10 s idle timeout. */
const DEFAULT_QUERY_TIMEOUT_MS = 12_000;
export const NO_QUERY_TIMEOUT = 0;

export type Database = NodePgDatabase<typeof schema> & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

class DatabaseTimeoutError extends Error {}

/** Unlike pg's `query_timeout`, this closes the connection, so the pool cannot reuse it. */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    socket.destroy(new DatabaseTimeoutError(`The connection was inactive for ${timeoutMs} ms`));
  });
}

/** Creates a connection pool. `onConnectionError` is called when a connection drops or times out. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  queryTimeoutMs: number = DEFAULT_QUERY_TIMEOUT_MS,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    stream: () => createSocket(queryTimeoutMs),
    // Without these, PostgreSQL keeps the locks of a client that it can no longer reach.
    // oxlint-disable-next-line typescript/no-misused-promises -- the pool awaits it; its type is outdated
    onConnect: (client) =>
      client.query(`
        set statement_timeout = ${queryTimeoutMs};
        set idle_in_transaction_session_timeout = ${queryTimeoutMs}`),
  });
  // An `error` event without a listener terminates the process. The pool listens only to idle
  // clients, so each client also needs a listener for the time that it is checked out.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle({ client: pool, schema, casing: 'snake_case' });
}

/** Applies the pending migrations. Concurrent calls run one after another. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('fettle-migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // `true` closes the connection, which releases the lock.
    client.release(true);
  }
}
