import { setTimeout as sleep } from 'node:timers/promises';
import { openUserSession } from '@fettle/mobile/providers/user-session.ts';
import { expect, onTestFinished, test } from 'vitest';
import type { SignedInUser } from '../../dev/backend.ts';
import { FakeKeyValueStore } from '../../dev/fakes/key-value-store.ts';
import {
  buildProductionEnvironment,
  startProductionProcess,
} from '../../dev/server/production-process.ts';
import { setUpRealBackend } from '../support/backends.ts';
import { buildSetLog } from '../support/records/workout.ts';
import { createUser } from '../support/users.ts';

const USER_COUNT = 200;
const SET_COUNT_PER_USER = 3;
const MAX_ATTEMPT_COUNT = 40;

const backend = await setUpRealBackend();

async function startInstance() {
  const instance = await startProductionProcess({
    ...buildProductionEnvironment(backend.databaseUrl),
    PGAPPNAME: 'instance',
  });
  onTestFinished(() => void instance.child.kill('SIGKILL'));
  return instance;
}

function dropInstanceConnections() {
  return backend.database.$client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'instance'`,
  );
}

/** Logs and syncs sets through `urls` in rotation. Returns the ids that were acknowledged. */
async function syncSets(user: SignedInUser, urls: string[], onSynced: () => Promise<void>) {
  let requestCount = 0;
  const { store, syncClient } = await openUserSession(
    {
      apiUrl: '',
      fetch: (path, init) => fetch(urls[requestCount++ % urls.length] + path, init),
      clock: backend.clock,
      keyValueStore: new FakeKeyValueStore(),
    },
    user,
  );

  const setLogs = Array.from({ length: SET_COUNT_PER_USER }, () => buildSetLog());
  for (const setLog of setLogs) {
    await store.saveRecord('setLogs', setLog);
    for (let attemptCount = 1; !(await syncClient.runSync()); attemptCount++) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw new Error(`Sync failed ${attemptCount} times`);
      await sleep(200);
    }
    await onSynced();
  }
  return setLogs.map((setLog) => setLog.id);
}

test(
  '200 users lose no acknowledged change when an instance is killed and connections drop',
  { timeout: 600_000 },
  async () => {
    const [runningInstance, killedInstance] = await Promise.all([startInstance(), startInstance()]);
    const urls = [runningInstance.url, killedInstance.url];
    const users: SignedInUser[] = [];
    while (users.length < USER_COUNT) users.push(await createUser(backend));

    let syncedCount = 0;
    async function injectFaults() {
      syncedCount += 1;
      if (syncedCount === USER_COUNT + 1) {
        killedInstance.child.kill('SIGKILL');
        urls.pop();
      }
      if (syncedCount % 25 === 0) await dropInstanceConnections();
    }
    const acknowledgedIds = await Promise.all(
      users.map((user) => syncSets(user, urls, injectFaults)),
    );

    const { rows } = await backend.database.$client.query('select id from set_logs order by id');
    expect(rows.map((row) => row.id)).toEqual(acknowledgedIds.flat().sort());
  },
);
