import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';

test('a connection that drops before BEGIN is returned to the pool', async () => {
  const { database, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const pool = database.$client;
  pool.once('acquire', (client) => void client.end());

  await database.transaction(async () => {}).catch(() => {});

  expect(pool.totalCount - pool.idleCount).toBe(0);
});
