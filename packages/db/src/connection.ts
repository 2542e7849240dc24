import { join } from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';
import * as schema from './schema/index.ts';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase<typeof schema> & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** Creates a connection pool. `onConnectionError` is called when the server drops a connection. */
export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener terminates the process. The pool listens only to idle
  // clients, so each client also needs a listener for the time that it is checked out.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle({ client: pool, schema, casing: 'snake_case' });
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
