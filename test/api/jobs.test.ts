import { startJobs } from '@fettle/api/jobs';
import { duels, users } from '@fettle/db';
import { ERASURE_DELAY_DAYS } from '@fettle/domain/auth';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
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

/** Returns the longest time between two of the next 100 runs of the job `name`. */
async function getMaxRunIntervalMs(name: string) {
  const [schedule] = await scheduler.getSchedules(name);
  const runTimes = scheduler.previewSchedule(schedule!.cron, { count: 100 }).map(Number);
  return Math.max(...runTimes.slice(1).map((runTime, index) => runTime - runTimes[index]!));
}

test('an overdue duel waits less than an hour for the expiry job', async () => {
  expect(await getMaxRunIntervalMs('expire-duels')).toBeLessThan(millisecondsInHour);
});

test('an account is erased within 8 days, which leaves 22 of the 30 for backups', async () => {
  const intervalDays = (await getMaxRunIntervalMs('erase-deleted-accounts')) / millisecondsInDay;

  expect(ERASURE_DELAY_DAYS + intervalDays).toBeLessThanOrEqual(8);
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
