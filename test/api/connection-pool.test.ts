import { connectDatabase, type Database, migrateDatabase } from '@fettle/db';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';

const QUERY_TIMEOUT_MS = 2000;

const { database, databaseUrl, dropDatabase } = await createTemporaryDatabase();
afterAll(dropDatabase);

async function connectThroughProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const proxiedDatabase = connectDatabase(proxy.url, () => {}, QUERY_TIMEOUT_MS);
  onTestFinished(() => proxiedDatabase.$client.end());
  return { proxy, proxiedDatabase };
}

function runQuery(target: Database) {
  return target.execute('select 1');
}

function runTransaction(target: Database) {
  return target.transaction((transaction) => transaction.execute('select 1'));
}

test('a connection that drops before BEGIN is returned to the pool', async () => {
  const pool = database.$client;
  pool.once('acquire', (client) => void client.end());

  await database.transaction(async () => {}).catch(() => {});

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

test.each([
  ['query', runQuery],
  ['transaction', runTransaction],
])('a %s on a silent connection fails, and the next one succeeds', async (_name, runOperation) => {
  const { proxy, proxiedDatabase } = await connectThroughProxy();
  await runQuery(proxiedDatabase);

  proxy.silenceConnections();

  await expect(runOperation(proxiedDatabase)).rejects.toThrow('Failed query');
  await expect(runOperation(proxiedDatabase)).resolves.toMatchObject({ rowCount: 1 });
});

test('the locks of a transaction on a silent connection are released', async () => {
  const { proxy, proxiedDatabase } = await connectThroughProxy();

  await proxiedDatabase
    .transaction(async (transaction) => {
      await transaction.execute('lock table users');
      proxy.silenceConnections();
    })
    .catch(() => {});

  await expect(database.execute('select from users')).resolves.toMatchObject({ rowCount: 0 });
});

test('two concurrent migrations of an empty database both succeed', async () => {
  await database.execute('drop schema public, drizzle cascade; create schema public');

  const results = await Promise.allSettled([migrateDatabase(database), migrateDatabase(database)]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});
