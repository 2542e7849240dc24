import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { connectDatabase, type Database, migrateDatabase, NO_QUERY_TIMEOUT } from '@fettle/db';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost:5432/postgres`;

async function queryServer(statement: string, parameters: string[] = []): Promise<QueryResult> {
  const client = new Client(SERVER_URL);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(SERVER_URL).host} (${reason}). Start it or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` on the server in `DATABASE_URL` if it is missing. Returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await queryServer(
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export interface TemporaryDatabase {
  database: Database;
  databaseUrl: string;
  dropDatabase: () => Promise<void>;
}

/** Creates a migrated database with a random name. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `fettle_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const database = connectDatabase(databaseUrl, () => {}, NO_QUERY_TIMEOUT);
  await migrateDatabase(database);
  return {
    database,
    databaseUrl,
    async dropDatabase() {
      await database.$client.end();
      await queryServer(`drop database ${escapeIdentifier(databaseName)} with (force)`);
    },
  };
}
