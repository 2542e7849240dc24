import { startJobs } from '@fettle/api/jobs';
import { duels, users } from '@fettle/db';
import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { createPendingDuel } from '../support/social.ts';
import { createUser } from '../support/users.ts';

/** A pg-boss worker polls every 2 seconds. */
const POLL_OPTIONS = { timeout: 15_000 };

const backend = await setUpRealBackend();
const { database } = backend;
const scheduler = await startJobs(backend.databaseUrl, backend.dependencies);
afterAll(() => scheduler.stop());

test.each([
  { name: 'expire-duels', cron: '*/10 * * * *' },
  { name: 'erase-deleted-accounts', cron: '0 3 * * *' },
])('$name is scheduled at $cron', async (schedule) => {
  expect(await scheduler.getSchedules(schedule.name)).toMatchObject([schedule]);
});

test('an expire-duels job expires an overdue duel', async () => {
  const { duelId } = await createPendingDuel(backend);
  backend.clock.advanceTime(8 * millisecondsInDay);

  await scheduler.send('expire-duels');

  await expect
    .poll(() => database.query.duels.findFirst({ where: eq(duels.id, duelId) }), POLL_OPTIONS)
    .toMatchObject({ status: 'expired' });
});

test('an erase-deleted-accounts job erases an account deleted 8 days ago', async () => {
  const { api, account } = await createUser(backend);
  await api.sendRequest('DELETE', '/account');
  backend.clock.advanceTime(8 * millisecondsInDay);

  await scheduler.send('erase-deleted-accounts');

  await expect.poll(() => database.$count(users, eq(users.id, account.id)), POLL_OPTIONS).toBe(0);
});
