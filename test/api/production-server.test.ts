import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connectDatabase } from '@fettle/db';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import {
  buildProductionEnvironment,
  startProductionProcess,
} from '../../dev/server/production-process.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { generateEmail } from '../support/users.ts';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
afterAll(dropDatabase);

/** Starts the API with a loopback SMTP server that passes each message to `onMessage`. */
async function startServers(onMessage: (message: string) => unknown = () => {}) {
  const smtpUrl = await startSmtpServer({ onMessage });
  const api = await startProductionProcess({
    ...buildProductionEnvironment(databaseUrl),
    SMTP_URL: smtpUrl,
  });
  onTestFinished(() => void api.child.kill('SIGKILL'));
  return api;
}

function requestCode(url: string) {
  const headers = { 'content-type': 'application/json' };
  return fetch(`${url}/auth/code/request`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ email: generateEmail() }),
  });
}

function runEntryPoint(fileName: string, overrides = {}) {
  const env = { ...buildProductionEnvironment(databaseUrl), ...overrides };
  return spawnSync(process.execPath, [`apps/api/src/${fileName}`], {
    env,
    encoding: 'utf8',
    timeout: 60_000,
  });
}

test('delivers a sign-in code by SMTP', async () => {
  const messages: string[] = [];
  const { url } = await startServers((message) => messages.push(message));

  await requestCode(url);

  expect(messages).toEqual([expect.stringMatching(/Your Fettle sign-in code is \d{6}/)]);
});

test('reports that it is healthy', async () => {
  const { url } = await startServers();

  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
});

test('finishes a request that is in progress at SIGTERM', async () => {
  const { child, url } = await startServers(() => {
    child.kill('SIGTERM');
    return once(child.stdout!, 'data');
  });

  expect((await requestCode(url)).status).toBe(200);
});

test('npm start exits with code 0 after SIGTERM', async () => {
  const environment = { ...buildProductionEnvironment(databaseUrl), PATH: process.env.PATH! };
  const { child, url } = await startProductionProcess(environment, [
    'npm',
    'start',
    '--silent',
    '--no-update-notifier',
  ]);
  onTestFinished(() => void child.kill('SIGTERM'));
  await fetch(`${url}/health`);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test.each([
  ['AUTH_SECRET', ''],
  ['AUTH_SECRET', 'short'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['TRUSTED_PROXY_COUNT', ''],
  ['AI_MODEL_ID', 'model-without-url'],
])('refuses to start when %s is %j', (name, value) => {
  expect(runEntryPoint('main.ts', { [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(name),
  });
});

test('the migration command succeeds on a migrated database', () => {
  expect(runEntryPoint('migrate.ts').stdout).toBe('The database is up to date.\n');
});

test('the migration command collects the statistics of the query planner', async () => {
  const { $client: pool } = connectDatabase(databaseUrl, () => {});
  onTestFinished(() => pool.end());

  runEntryPoint('migrate.ts');

  // `reltuples` is -1 until a table is analysed.
  const { rows } = await pool.query(
    `select reltuples from pg_class where relname = 'result_shares'`,
  );
  expect(rows).toEqual([{ reltuples: 0 }]);
});
